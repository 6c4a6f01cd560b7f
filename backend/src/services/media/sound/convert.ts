import { Refusal } from '@field-guide/core';
import { parseBuffer } from 'music-metadata';
import { createMp3Encoder } from 'wasm-media-encoders';

import type { RecordingExtension } from './formats';
import { evenLoudness } from './loudness';
import { mixedToMono, type Channels, type Sound } from './pcm';

type Decoder = { default: (bytes: Buffer) => Channels | Promise<Channels> };

const DECODERS: Record<RecordingExtension | 'alac', () => Promise<Decoder>> = {
  mp3: () => import('@audio/decode-mp3'),
  wav: () => import('@audio/decode-wav'),
  m4a: () => import('./aac'),
  aac: () => import('./aac'),
  alac: () => import('./alac'),
  flac: () => import('@audio/decode-flac'),
  ogg: () => import('@audio/decode-vorbis'),
  opus: () => import('@audio/decode-opus'),
  webm: () => import('@audio/decode-webm'),
  aif: () => import('@audio/decode-aiff'),
  amr: () => import('@audio/decode-amr'),
};

/** At a constant bit rate every player knows the length, and 64 kbit/s keeps a bird's top notes. */
const MP3 = { channels: 1, bitrate: 64, outputSampleRate: 44_100 } as const;
const SAMPLES_AT_ONCE = 65_536;
/** Encoders pad a sound, so one that was just short enough must still be when it is sent again. */
const PADDING_SECONDS = 0.1;

export interface ConvertedRecording {
  mp3: Buffer;
  durationSec: number;
}

function undecodable(): Refusal {
  const cause = 'This recording is empty, damaged or of a rare kind.';
  return new Refusal(400, 'media_damaged', `${cause} Try another copy, or save it as MP3 or WAV.`);
}

function refuseIfLonger(seconds: number, mostSeconds: number): void {
  if (seconds <= mostSeconds + PADDING_SECONDS) return;
  const most = mostSeconds < 120 ? `${mostSeconds} seconds` : `${mostSeconds / 60} minutes`;
  throw new Refusal(413, 'too_large', `A recording can last at most ${most}. Cut it shorter.`);
}

async function decode(bytes: Buffer, kind: keyof typeof DECODERS): Promise<Sound> {
  const decoder = await DECODERS[kind]();
  try {
    return mixedToMono(await decoder.default(bytes));
  } catch {
    throw undecodable();
  }
}

async function toMp3({ samples, sampleRate }: Sound): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  encoder.configure({ ...MP3, sampleRate });
  // The encoder uses its output's memory again, so each part is copied.
  const parts: Buffer[] = [];
  for (let at = 0; at < samples.length; at += SAMPLES_AT_ONCE) {
    parts.push(Buffer.from(encoder.encode([samples.subarray(at, at + SAMPLES_AT_ONCE)])));
  }
  return Buffer.concat([...parts, encoder.finalize()]);
}

/** A small mono MP3 at the common loudness, with no tags. It blocks, so it runs in a worker. */
export async function convertRecording(
  bytes: Buffer,
  extension: RecordingExtension,
  mostSeconds: number,
): Promise<ConvertedRecording> {
  // A header that cannot be read is left for the decoder to judge.
  const header = await parseBuffer(bytes, undefined, { skipCovers: true }).catch(() => null);
  if (header?.format.hasVideo) {
    throw new Refusal(415, 'media_unsupported', 'This is a video. Save its sound as MP3 or M4A.');
  }
  refuseIfLonger(header?.format.duration ?? 0, mostSeconds);

  const sound = await decode(bytes, header?.format.codec === 'ALAC' ? 'alac' : extension);
  const seconds = sound.samples.length / sound.sampleRate;
  if (!seconds || !sound.samples.every(Number.isFinite)) throw undecodable();
  refuseIfLonger(seconds, mostSeconds);
  evenLoudness(sound);
  return { mp3: await toMp3(sound), durationSec: Number(seconds.toFixed(2)) };
}
