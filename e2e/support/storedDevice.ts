import type { Page } from '@playwright/test';

/** The tables of the app's two IndexedDB databases. A Blob is its type and its bytes. */
export type StoredDevice = Record<
  'values' | 'files',
  Record<string, string | { type: string; base64: string }>
>;

/** Replaces all that the browser has stored for the page's origin. The app must not be open. */
export function replaceIndexedDb(page: Page, { values, files }: StoredDevice) {
  return page.evaluate(
    async (tables) => {
      const resultOf = (request: IDBRequest) =>
        new Promise<any>((resolve, reject) => {
          request.onsuccess = () => resolve(request.result);
          request.onerror = () => reject(request.error);
        });
      const blobOf = ({ type, base64 }) =>
        new Blob([Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0))], { type });

      for (const { name } of await indexedDB.databases()) {
        await resultOf(indexedDB.deleteDatabase(name!));
      }
      for (const [name, rows] of Object.entries(tables)) {
        const opening = indexedDB.open(`field-guide-${name}`);
        opening.onupgradeneeded = () => {
          const table = opening.result.createObjectStore(name);
          for (const [key, value] of Object.entries(rows)) {
            table.put(typeof value === 'string' ? value : blobOf(value), key);
          }
        };
        (await resultOf(opening)).close();
      }
    },
    { values, files },
  );
}

/** All that the app has stored in the page's browser. */
export function readIndexedDb(page: Page): Promise<StoredDevice> {
  // No named function in here: tsx would wrap it in a helper that the page lacks.
  return page.evaluate(async () => {
    const stored = { values: {}, files: {} };
    for (const [name, rows] of Object.entries(stored)) {
      const opening = indexedDB.open(`field-guide-${name}`);
      await new Promise((resolve) => opening.addEventListener('success', resolve));
      const table = opening.result.transaction(name).objectStore(name);
      const [keys, items] = [table.getAllKeys(), table.getAll()];
      await new Promise((resolve) => table.transaction.addEventListener('complete', resolve));
      for (const [index, item] of items.result.entries()) {
        const key = String(keys.result[index]);
        if (typeof item === 'string') {
          rows[key] = item;
          continue;
        }
        const bytes = new Uint8Array(await item.arrayBuffer());
        const letters = Array.from(bytes, (byte) => String.fromCharCode(byte));
        rows[key] = { type: item.type, base64: btoa(letters.join('')) };
      }
    }
    return stored;
  });
}
