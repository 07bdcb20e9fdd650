// AsyncStorage's limits on Android.
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

export function createMemoryKeyValueStore() {
  const values = new Map();
  const countBytes = (texts) => texts.reduce((total, text) => total + Buffer.byteLength(text), 0);

  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      if (countBytes([value]) > MAX_VALUE_BYTES)
        throw new Error(`The value of ${key} is too large`);
      if (countBytes([...values.values(), value]) > MAX_TOTAL_BYTES) {
        throw new Error('The database is full');
      }
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
