import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';

import type { FileRef } from '@field-guide/core';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Context } from '../../context';
import { media } from '../../models/media';
import { markStale } from '../derived/stale';
import { mediaPath } from '../media/files';
import { writePlayable } from '../media/recordings';
import type { RecordingExtension } from '../media/sound/formats';
import { findMedia, usersOf } from '../media/uses';
import { transact } from '../sources/transaction';

async function convertOne(context: Context, original: FileRef): Promise<void> {
  const { db } = context;
  const { url } = original;
  const bytes = await readFile(mediaPath(context, url));
  const extension = extname(url).slice(1) as RecordingExtension;
  const { playable } = await writePlayable(context, original, bytes, extension);
  transact(context, () => {
    db.update(media).set({ playable }).where(eq(media.url, url)).run();
    markStale(db, usersOf(db, url));
  });
}

/**
 * Gives each recording that an earlier release stored its playable copy. Devices get the original
 * until the copy is on disk and in the table, so a kill or a file that fails loses nothing.
 */
export async function convertStoredRecordings(context: Context): Promise<void> {
  const lacksCopy = and(isNotNull(media.durationSec), isNull(media.playable));
  for (const original of context.db.select().from(media).where(lacksCopy).all()) {
    try {
      await convertOne(context, original);
    } catch (error) {
      if (!findMedia(context.db, original.url)) continue;
      context.print(`${original.url} stays as it is. ${(error as Error).message}`);
    }
  }
}
