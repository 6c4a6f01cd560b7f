import { createStore, del, get, promisifyRequest } from 'idb-keyval';

import type { Values } from '~/db/ports';

import { keysStartingWith } from './keyRange';
import { putInTable } from './putInTable';

const store = createStore('field-guide-values', 'values');

export const values: Values = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  set: (key, text) => putInTable(store, key, text),
  remove: (key) => del(key, store),

  getAll: (keyPrefix) =>
    store('readonly', async (table) => {
      const range = keysStartingWith(keyPrefix);
      const [keys, texts] = await Promise.all([
        promisifyRequest(table.getAllKeys(range)),
        promisifyRequest<string[]>(table.getAll(range)),
      ]);
      return keys.map((key, index): [string, string] => [key as string, texts[index]!]);
    }),
};
