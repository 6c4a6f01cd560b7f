import { rmSync } from 'node:fs';

import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { media } from '../../models/media';
import { mediaPath } from '../media/files';
import { registerMedia, type PreparedMedia } from '../media/uploads';
import { findMedia } from '../media/uses';
import { transact } from '../sources/transaction';
import { withinQuota } from './quotas';

/** Registers an upload if its owner has room. A refused one leaves no file behind. */
export function keepUpload(context: Context, ownerId: string, prepared: PreparedMedia): string {
  const isNew = !findMedia(context.db, prepared.url);
  try {
    return withinQuota(context.db, ownerId, () => registerMedia(context, prepared));
  } catch (error) {
    if (isNew) rmSync(mediaPath(context, prepared.url), { force: true });
    throw error;
  }
}

/** Removes one of the user's uploads, unless something names it. */
export function releaseUpload(context: Context, ownerId: string, url: string): void {
  const isTheirs = and(eq(media.url, url), eq(media.ownerId, ownerId));
  transact(context, () => context.db.update(media).set({ released: true }).where(isTheirs).run());
}
