import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '~/db/ports';

import { baseNameOf, mediaTypeOf } from './mediaTypes';

// A move cannot replace a file here. So new content is written as NAME.part, becomes NAME.next once
// it is whole, and takes the place of NAME after that has been deleted.
const PARTIAL = '.part';
const WHOLE = '.next';

const FULL_BELOW_BYTES = 1_000_000;

/** Resolved at each use, because iOS moves the documents folder when the app is updated. */
const at = (name: string) => new File(Paths.document, name);

function removeIfThere(file: File) {
  if (file.exists) file.delete();
}

/** Finishes a replacement that a kill has interrupted. */
export function upToDate(name: string): File {
  const whole = at(name + WHOLE);
  if (whole.exists) {
    removeIfThere(at(name));
    whole.move(at(name));
  }
  return at(name);
}

export function replace(name: string, fill: (partial: File) => void) {
  const partial = at(name + PARTIAL);
  upToDate(name).parentDirectory.create({ intermediates: true, idempotent: true });
  removeIfThere(partial);
  try {
    fill(partial);
  } catch (error) {
    // iOS gives the reason only in the device's language, so the disk is asked too. It may say null.
    const isFull = (Paths.availableDiskSpace ?? Infinity) < FULL_BELOW_BYTES;
    removeIfThere(partial);
    throw isFull ? new Error('No space left on device', { cause: error }) : error;
  }
  partial.move(at(name + WHOLE));
  upToDate(name);
}

function dataUriOf(mediaType: string, bytes: Uint8Array): string {
  const CHUNK = 8192;
  let binary = '';
  for (let start = 0; start < bytes.length; start += CHUNK) {
    binary += String.fromCharCode(...bytes.subarray(start, start + CHUNK));
  }
  return `data:${mediaType};base64,${btoa(binary)}`;
}

export const files: Files = {
  has: async (name) => upToDate(name).exists,

  async readText(name) {
    const file = upToDate(name);
    return file.exists ? file.text() : null;
  },

  write: async (name, content) => replace(name, (partial) => partial.write(content)),

  copyIn: async (uri, name) => replace(name, (partial) => new File(uri).copy(partial)),

  remove: async (name) => removeIfThere(upToDate(name)),

  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    if (!directory.exists) return [];
    const names = new Set<string>();
    for (const entry of directory.list()) {
      if (entry.name.endsWith(PARTIAL)) entry.delete();
      else names.add(`${folder}/${entry.name.replace(WHOLE, '')}`);
    }
    return [...names];
  },

  async uriOf(name) {
    const file = upToDate(name);
    return file.exists ? file.uri : null;
  },

  async asUpload(name) {
    const uri = await files.uriOf(name);
    return uri ? { uri, name: baseNameOf(name), mimeType: mediaTypeOf(name) } : null;
  },

  async openBytes(name, bytes) {
    const mediaType = mediaTypeOf(name);
    // A child's photo must not stay on someone else's disk. Only the audio player needs a file.
    if (mediaType.startsWith('image/')) return { uri: dataUriOf(mediaType, bytes), release() {} };
    const file = new File(Paths.cache, `${randomUUID()}-${baseNameOf(name)}`);
    file.write(bytes);
    return { uri: file.uri, release: () => removeIfThere(file) };
  },
};
