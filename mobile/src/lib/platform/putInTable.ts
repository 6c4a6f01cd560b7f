import { promisifyRequest, type UseStore } from 'idb-keyval';

/** idb-keyval's `set` rejects with the transaction's error, which is null when the request failed. */
export function putInTable(store: UseStore, key: string, value: unknown): Promise<void> {
  return store('readwrite', (table) => {
    const request = table.put(value, key);
    return promisifyRequest<void>(table.transaction).catch((error: unknown) => {
      throw error ?? request.error;
    });
  });
}
