import { LIMITS, Refusal, type FileRef } from '@field-guide/core';

import type { Context } from '../../context';
import { runTask } from '../../workers/pool';
import { sha256 } from '../hash';
import { MEDIA_PREFIX, writeDurably } from './files';
import type { RecordingExtension } from './sound/formats';

export const isReportSound = (file: { url: string; playable: FileRef | null }) =>
  file.playable?.url === file.url;

/** Keeps only the converted sound, as the original's tags may say who made it and where. */
export async function writeReportSound(
  context: Context,
  ownerId: string | null,
  bytes: Buffer,
  extension: RecordingExtension,
) {
  if (bytes.length > LIMITS.soundBytes) {
    const most = `${LIMITS.soundSeconds} seconds and ${LIMITS.soundBytes / 1_000_000} MB`;
    throw new Refusal(413, 'too_large', `A sound can be at most ${most}.`);
  }
  const sound = await runTask('convertRecording', bytes, extension, LIMITS.soundSeconds);
  const hash = sha256(sound.mp3);
  // Named apart from the same bytes uploaded for the guide, so that one never becomes the other.
  const name = sha256(`${ownerId}:sound:${hash}`).slice(0, 32);
  const file = { url: `${MEDIA_PREFIX}${name}.mp3`, sha256: hash, bytes: sound.mp3.length };
  await writeDurably(context, file.url, sound.mp3);
  return { ...file, playable: file, durationSec: sound.durationSec };
}
