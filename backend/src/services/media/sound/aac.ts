import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { getAudioDecoder } from 'audio-file-decoder';

import type { Channels } from './pcm';

// This build of FFmpeg is under the LGPL, where the other AAC decoders for Node are under the GPL.
// It was made for browsers: it fetches its WebAssembly, and under Node it expects `__dirname`.
const wasmPath = createRequire(import.meta.url).resolve('audio-file-decoder/decode-audio.wasm');
const WASM_URL = `data:application/wasm;base64,${readFileSync(wasmPath, 'base64')}`;
Object.assign(globalThis, { __dirname: '' });

/** Each decoder adds listeners to the process, which would keep its memory for good. */
function withoutNewListeners<Result>(start: () => Result): Result {
  const emitter: NodeJS.EventEmitter = process;
  const events = ['uncaughtException', 'unhandledRejection'];
  const before = new Set(events.flatMap((event) => emitter.listeners(event)));
  const result = start();
  for (const event of events) {
    const added = emitter.listeners(event).filter((listener) => !before.has(listener));
    for (const listener of added) emitter.off(event, listener as () => void);
  }
  return result;
}

export default async function decodeAac(bytes: Buffer): Promise<Channels> {
  const copy = new Uint8Array(bytes).buffer;
  const decoder = await withoutNewListeners(() => getAudioDecoder(WASM_URL, copy));
  return { channelData: [decoder.decodeAudioData()], sampleRate: decoder.sampleRate };
}
