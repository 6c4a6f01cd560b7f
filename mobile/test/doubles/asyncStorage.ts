// AsyncStorage with Android's limits.
const VALUE_BYTES = 2_000_000;
const TOTAL_BYTES = 6_000_000;

export const storedValues = new Map<string, string>();

async function getItem(key: string) {
  const value = storedValues.get(key) ?? null;
  if (value && value.length > VALUE_BYTES) throw new Error('Row too big to fit into CursorWindow');
  return value;
}

export default {
  getItem,
  multiGet: (keys: string[]) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
  getAllKeys: async () => [...storedValues.keys()],
  removeItem: async (key: string) => void storedValues.delete(key),
  async setItem(key: string, value: string) {
    const others = [...storedValues].reduce(
      (sum, [name, text]) => sum + (name === key ? 0 : text.length),
      0,
    );
    if (others + value.length > TOTAL_BYTES)
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    storedValues.set(key, value);
  },
};
