const UNSENT = 'unsent/draft/';
const CACHED = 'draft/';
const RECENT = 'recent-drafts';
const MOST_CACHED = 12;

const clientOf = (key) => key.slice(UNSENT.length).split('/')[0];

/**
 * Drafts on the device. One that the server lacks is under `unsent/`, which outlives a sign-out, with
 * a key for each writer, so that two browser tabs never overwrite each other. The rest are a small cache.
 */
export function createShelf(storage, writerId) {
  const ownKey = (clientId) => `${UNSENT}${clientId}/${writerId}`;
  const readable = (keys) => storage.getMany(keys, () => {});

  /** [{ key, record }], newest first. */
  async function unsent(clientId = '') {
    const keys = await storage.keys(UNSENT + clientId);
    return (await readable(keys))
      .map((record, at) => ({ key: keys[at], record }))
      .filter(({ record }) => record)
      .sort((a, b) => b.record.savedAt - a.record.savedAt);
  }

  async function keepCached(isKept) {
    const unwanted = (await storage.keys(CACHED)).filter((key) => !isKept(key.slice(CACHED.length)));
    if (unwanted.length > 0) await storage.removeMany(unwanted);
  }

  async function cache(clientId, record) {
    const [earlier] = await readable([RECENT]);
    const recent = [...new Set([clientId, ...(earlier ?? [])])].slice(0, MOST_CACHED);
    await keepCached((id) => recent.includes(id));
    await storage.setMany([
      [RECENT, recent],
      [CACHED + clientId, record],
    ]);
  }

  return {
    unsent,
    keepCached,
    unsentClients: async () => [...new Set((await storage.keys(UNSENT)).map(clientOf))],
    cached: async (clientId) => (await readable([CACHED + clientId]))[0],

    async cachedNames() {
      const keys = await storage.keys(CACHED);
      const records = await readable(keys);
      return keys.flatMap((key, at) =>
        records[at] ? [{ clientId: key.slice(CACHED.length), name: records[at].context.name }] : [],
      );
    },

    async putUnsent(clientId, record) {
      try {
        await storage.set(ownKey(clientId), record);
      } catch {
        // The device may be full, and the server has all that is cached.
        await keepCached(() => false);
        await storage.set(ownKey(clientId), record);
      }
    },

    async putSent(clientId, record) {
      // A stale copy would be worse than none.
      await cache(clientId, record).catch(() => storage.remove(CACHED + clientId));
      await storage.remove(ownKey(clientId));
    },

    /** Removes an entry of `unsent`, unless its writer has saved to it since. */
    async release({ key, record }) {
      const [stored] = await readable([key]);
      if (stored?.savedAt === record.savedAt) await storage.remove(key);
    },

    async erase(clientId) {
      await storage.removeMany([CACHED + clientId, ...(await storage.keys(UNSENT + clientId))]);
    },
  };
}
