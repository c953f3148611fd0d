/** AsyncStorage in memory. `items` is its Map, and `capacity` its size in characters. */
export function createMemoryBackend(initial = {}) {
  const items = new Map(Object.entries(initial));
  const sizeOf = (key, value) => (value === undefined ? 0 : key.length + value.length);

  function put(key, value) {
    const growth = sizeOf(key, value) - sizeOf(key, items.get(key));
    if (backend.capacity < Infinity && growth > 0 && backend.size() + growth > backend.capacity) {
      throw new Error('QuotaExceededError');
    }
    items.set(key, value);
  }

  const backend = {
    items,
    capacity: Infinity,
    size: () => [...items].reduce((sum, [key, value]) => sum + sizeOf(key, value), 0),
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => put(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    // One key at a time, as on iOS and the web.
    async multiSet(pairs) {
      for (const [key, value] of pairs) await backend.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await backend.removeItem(key);
    },
  };
  return backend;
}
