import { existsSync } from 'node:fs';

import { LIMITS, Refusal, type FileRef } from '@field-guide/core';

import type { Context } from '../../context';
import { media } from '../../models/media';
import { rowWriter } from '../../models/statements';
import { sha256, sha256InBackground } from '../hash';
import { MEDIA_PREFIX, mediaPath, thumbnailUrlOf, writeDurably } from './files';
import { writePlayable } from './recordings';
import { writeReportSound } from './reportSounds';
import { recordingExtensionOf } from './sound/formats';
import { findMedia } from './uses';

const IMAGE_TYPES = ['jpg', 'png', 'apng', 'webp', 'gif', 'tif', 'avif', 'heic'];

export interface Uploader {
  /** Null for an import. */
  ownerId: string | null;
  /** The guide takes long recordings and drawings too, and its images get thumbnails. */
  forGuide: boolean;
}

/** A file that is safely on disk. Nothing can name it until it is registered. */
export interface PreparedMedia extends FileRef {
  ownerId: string | null;
  durationSec: number | null;
  thumbnail: FileRef | null;
  playable: FileRef | null;
}

export const tooLarge = () =>
  new Refusal(413, 'too_large', `A file can be at most ${LIMITS.uploadBytes / 1_000_000} MB.`);

const unsupported = (message: string) => new Refusal(415, 'media_unsupported', message);

const isSvg = (bytes: Buffer) => /<svg[\s>]/.test(bytes.toString('utf8', 0, 4096));

/** Judges the file by its bytes, whatever it is called. */
async function convert(bytes: Buffer, forGuide: boolean) {
  if (bytes.length === 0) throw new Refusal(400, 'media_damaged', 'This file is empty.');
  if (bytes.length > LIMITS.uploadBytes) throw tooLarge();
  const { fileTypeFromBuffer } = await import('file-type');
  // Editors leave padding or a second tag before an MP3's first frame.
  const found = await fileTypeFromBuffer(bytes, { mpegOffsetTolerance: 4096 }).catch(
    () => undefined,
  );
  const type = found?.ext ?? '';
  if (IMAGE_TYPES.includes(type) || (forGuide && isSvg(bytes))) {
    const { cleanImage, makeThumbnail } = await import('./images');
    const image = await cleanImage(bytes, type, forGuide);
    const thumbnail = forGuide ? await makeThumbnail(image) : null;
    return { isRecording: false as const, ...image, thumbnail };
  }
  const extension = recordingExtensionOf(type);
  if (!extension && !forGuide) {
    throw unsupported('This file is not a photo or a sound. Choose a JPEG, HEIC or PNG image.');
  }
  if (!extension) {
    throw unsupported(
      'Choose a JPEG, HEIC, PNG, WebP or SVG image, or an MP3, M4A, WAV, FLAC, Ogg or WebM recording.',
    );
  }
  return { isRecording: true as const, bytes, extension, thumbnail: null };
}

/** Checks, converts and writes a file. It touches no table, so it runs outside any transaction. */
export async function prepareMedia(
  context: Context,
  bytes: Buffer,
  { ownerId, forGuide }: Uploader,
): Promise<PreparedMedia> {
  const converted = await convert(bytes, forGuide);
  if (converted.isRecording && !forGuide) {
    const sound = await writeReportSound(context, ownerId, bytes, converted.extension);
    return { ...sound, ownerId, thumbnail: null };
  }
  const hash = await sha256InBackground(converted.bytes);
  // With the owner in the name, nobody can learn that someone else has the same picture.
  const name = sha256(`${ownerId}:${hash}`).slice(0, 32);
  const url = `${MEDIA_PREFIX}${name}.${converted.extension}`;
  const file = { url, sha256: hash, bytes: converted.bytes.length };
  // This comes first, so that a recording that is refused leaves no file.
  const sound = converted.isRecording
    ? await writePlayable(context, file, bytes, converted.extension)
    : { playable: null, durationSec: null };
  await writeDurably(context, url, converted.bytes);

  let thumbnail: FileRef | null = null;
  if (converted.thumbnail) {
    const small = converted.thumbnail;
    thumbnail = { url: thumbnailUrlOf(url), sha256: sha256(small), bytes: small.length };
    await writeDurably(context, thumbnail.url, small);
  }
  return { ...file, ...sound, ownerId, thumbnail };
}

const writeMedia = rowWriter(media, [media.url]);

/** Makes a prepared file available to records, and gives its URL. */
export function registerMedia(context: Context, prepared: PreparedMedia): string {
  // The last record that named an earlier copy may have been deleted since this one was written.
  if (!existsSync(mediaPath(context, prepared.url))) {
    throw new Refusal(503, 'busy', 'The file could not be kept just now. Send it again.');
  }
  writeMedia(context.db, {
    ...prepared,
    thumbnail: prepared.thumbnail ?? findMedia(context.db, prepared.url)?.thumbnail ?? null,
    uploadedAt: context.now().getTime(),
    released: false,
  });
  return prepared.url;
}
