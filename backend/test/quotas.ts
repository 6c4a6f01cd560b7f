import { randomUUID } from 'node:crypto';

import { media } from '../src/models/media';
import { expectOk, type Client, type TestServer } from './harness';

/** Books a file of that size to someone, without writing it. */
export function fillStorage({ context, now }: TestServer, owner: Client, bytes: number): void {
  const file = { url: `/media/${randomUUID()}.jpg`, sha256: '', bytes, released: false };
  context.db
    .insert(media)
    .values({ ...file, ownerId: owner.user.id, uploadedAt: now().getTime() })
    .run();
}

export async function confirm(reviewer: Client, teacher: Client, confirmed = true) {
  expectOk(await reviewer.put(`/users/${teacher.user.id}/confirmed`, { confirmed }));
}
