import { readFile } from 'node:fs/promises';

import { LIMITS, playableUrlOf, type FileRef } from '@field-guide/core';
import { and, eq, isNotNull } from 'drizzle-orm';

import type { Context } from '../../context';
import { media } from '../../models/media';
import { runTask } from '../../workers/pool';
import { sha256 } from '../hash';
import { mediaPath, writeDurably } from './files';
import type { ConvertedRecording } from './sound/convert';
import type { RecordingExtension } from './sound/formats';

/** Spares an import of the guide's own export from converting every recording again. */
async function convertedBefore(context: Context, hash: string): Promise<ConvertedRecording | null> {
  const isSame = and(eq(media.sha256, hash), isNotNull(media.durationSec));
  const { playable, durationSec } = context.db.select().from(media).where(isSame).get() ?? {};
  if (!playable || !durationSec) return null;
  const mp3 = await readFile(mediaPath(context, playable.url)).catch(() => null);
  return mp3 && sha256(mp3) === playable.sha256 ? { mp3, durationSec } : null;
}

/** Writes the copy of a recording that devices play. The original is not touched. */
export async function writePlayable(
  context: Context,
  original: Pick<FileRef, 'url' | 'sha256'>,
  bytes: Buffer,
  extension: RecordingExtension,
): Promise<{ playable: FileRef; durationSec: number }> {
  const { mp3, durationSec } =
    (await convertedBefore(context, original.sha256)) ??
    (await runTask('convertRecording', bytes, extension, LIMITS.recordingSeconds));
  const playable = { url: playableUrlOf(original.url), sha256: sha256(mp3), bytes: mp3.length };
  await writeDurably(context, playable.url, mp3);
  return { playable, durationSec };
}
