import { createStore, del, get, promisifyRequest } from 'idb-keyval';

import type { Files } from '~/db/ports';

import { keysStartingWith } from './keyRange';
import { baseNameOf, mediaTypeOf } from './mediaTypes';
import { putInTable } from './putInTable';

const store = createStore('field-guide-files', 'files');

/** One URL a file, so that the browser decodes each picture once. */
const objectUrls = new Map<string, string>();

const blobOf = (name: string, content: Blob | string | Uint8Array) =>
  content instanceof Blob ? content : new Blob([content as BlobPart], { type: mediaTypeOf(name) });

const read = (name: string) => get<Blob | string>(name, store);

export const files: Files = {
  has: async (name) =>
    (await store('readonly', (table) => promisifyRequest(table.count(name)))) > 0,

  async readText(name) {
    const content = await read(name);
    return content instanceof Blob ? content.text() : (content ?? null);
  },

  write: (name, content) =>
    putInTable(store, name, typeof content === 'string' ? content : blobOf(name, content)),

  async copyIn(uri, name) {
    const response = await fetch(uri);
    await files.write(name, new Uint8Array(await response.arrayBuffer()));
  },

  async remove(name) {
    await del(name, store);
    const url = objectUrls.get(name);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(name);
  },

  list: (folder) =>
    store('readonly', (table) =>
      promisifyRequest(table.getAllKeys(keysStartingWith(`${folder}/`))),
    ) as Promise<string[]>,

  async uriOf(name) {
    const content = objectUrls.has(name) ? undefined : await read(name);
    if (content !== undefined && !objectUrls.has(name)) {
      objectUrls.set(name, URL.createObjectURL(blobOf(name, content)));
    }
    return objectUrls.get(name) ?? null;
  },

  async asUpload(name) {
    const content = await read(name);
    if (content === undefined) return null;
    return { uri: name, name: baseNameOf(name), file: blobOf(name, content) };
  },

  async openBytes(name, bytes) {
    const uri = URL.createObjectURL(blobOf(name, bytes));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
