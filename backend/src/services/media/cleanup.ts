import { rmSync } from 'node:fs';
import { opendir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { playableUrlOf } from '@field-guide/core';
import { and, count, eq, lt, notExists, sql, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import { mediaUses } from '../../models/derived';
import { media } from '../../models/media';
import { perDatabase } from '../../models/statements';
import { mediaPath, mediaUrlOf, thumbnailUrlOf } from './files';
import { findMedia } from './uses';

const DAY_MS = 86_400_000;
const UNCLAIMED_DAYS = 30;

const isReleased = sql`${media.released} = 1`;
const firstReleased = perDatabase((db) =>
  db.select({ url: media.url }).from(media).where(isReleased).limit(1).prepare(),
);

const releasedCount = perDatabase((db) =>
  db.select({ files: count() }).from(media).where(isReleased).prepare(),
);

/** How many files the next commit may have to remove. */
export const countReleased = ({ db }: Context) => releasedCount(db).get()!.files;

function removeUnused(context: Context, condition: SQL): void {
  const { db } = context;
  const uses = db.select().from(mediaUses).where(eq(mediaUses.url, media.url));
  const removed = db
    .delete(media)
    .where(and(condition, notExists(uses)))
    .returning({ url: media.url })
    .all();
  for (const { url } of removed) {
    for (const file of [url, thumbnailUrlOf(url), playableUrlOf(url)]) {
      rmSync(mediaPath(context, file), { force: true });
    }
  }
}

export function removeReleasedMedia(context: Context): void {
  if (!firstReleased(context.db).get()) return;
  removeUnused(context, isReleased);
  context.db.update(media).set({ released: false }).where(isReleased).run();
}

/** Removes uploads that no record claimed, and files that a crash or a failed import left. */
export async function sweepMedia(context: Context): Promise<void> {
  const now = context.now().getTime();
  removeReleasedMedia(context);
  removeUnused(context, lt(media.uploadedAt, now - UNCLAIMED_DAYS * DAY_MS));

  for await (const { name } of await opendir(context.mediaDir)) {
    if (findMedia(context.db, mediaUrlOf(name))) continue;
    const path = join(context.mediaDir, name);
    const written = await stat(path).catch(() => null);
    // A newer one may be part of an upload or an import that is still running.
    if (written?.isFile() && written.mtimeMs < now - DAY_MS) await rm(path, { force: true });
  }
}
