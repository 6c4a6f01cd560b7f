import { randomUUID } from 'node:crypto';
import { open, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { originalUrlOf, type FileRef } from '@field-guide/core';
import { coalesce } from '@field-guide/core/tasks';

import type { Context } from '../../context';
import { requireRoom } from '../diskSpace';

export const MEDIA_PREFIX = '/media/';
const THUMBNAIL_PREFIX = 'thumb-';

export const thumbnailUrlOf = (url: string) => MEDIA_PREFIX + THUMBNAIL_PREFIX + basename(url);

/** The URL of the stored file that a name in the media folder is, or is a small copy of. */
export const mediaUrlOf = (name: string) =>
  originalUrlOf(MEDIA_PREFIX + name.replace(THUMBNAIL_PREFIX, ''));

export const mediaPath = (context: Pick<Context, 'mediaDir'>, url: string) =>
  join(context.mediaDir, basename(url));

async function flush(path: string, flags: string, bytes?: Uint8Array): Promise<void> {
  const handle = await open(path, flags, 0o600);
  try {
    if (bytes) await handle.writeFile(bytes);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

const folderFlushes = new Map<string, () => Promise<void>>();

/** Files that arrive together share one flush of their folder. */
function flushFolder(folder: string): Promise<void> {
  if (!folderFlushes.has(folder))
    folderFlushes.set(
      folder,
      coalesce(() => flush(folder, 'r')),
    );
  return folderFlushes.get(folder)!();
}

/** When this resolves, the whole file survives a power cut. No part of one ever has its name. */
export async function writeDurably(
  context: Context,
  url: FileRef['url'],
  bytes: Uint8Array,
): Promise<void> {
  requireRoom(context.mediaDir, 'files', bytes.length);
  const partial = join(context.mediaDir, `${randomUUID()}.partial`);
  try {
    await flush(partial, 'wx', bytes);
    await rename(partial, mediaPath(context, url));
  } catch (error) {
    await rm(partial, { force: true });
    throw error;
  }
  await flushFolder(context.mediaDir);
}
