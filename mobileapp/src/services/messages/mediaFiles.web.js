// localStorage is too small for media, so it lives in IndexedDB, under [account, area, name].
const DATABASE = 'cp-media';
const STORE = 'files';
const CACHED_FILES = 100;

/** Runs `work(store)` in one transaction. Gives the result of the request that it returns. */
function inStore(mode, work) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open(DATABASE, 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE, { keyPath: 'key' });
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(STORE, mode, { durability: 'strict' });
      const request = work(transaction.objectStore(STORE));
      transaction.oncomplete = () => resolve(request?.result);
      transaction.onabort = () => reject(transaction.error);
      // It closes once the transaction is over.
      opening.result.close();
    };
  });
}

// An array sorts after any string.
const startingWith = (...key) => IDBKeyRange.bound(key, [...key, []]);

const blobAt = async (uri) => (await fetch(uri)).blob();

function opened(blob) {
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export const sizeOfTemporary = async (uri) => (await blobAt(uri)).size;

export const discardTemporary = (uri) => URL.revokeObjectURL(uri);

export function createMediaFiles(accountId) {
  let wiped = false;
  const unsentKey = ({ id }) => [accountId, 'unsent', id];
  const cacheKey = (mediaKey) => [accountId, 'cache', mediaKey];
  const read = async (key) => (await inStore('readonly', (store) => store.get(key)))?.blob ?? null;

  function dropOldestCached(store) {
    store.getAll(startingWith(accountId, 'cache')).onsuccess = ({ target }) => {
      const newestFirst = target.result.sort((a, b) => b.savedAt - a.savedAt);
      for (const { key } of newestFirst.slice(CACHED_FILES)) store.delete(key);
    };
  }

  const write = (key, blob) =>
    inStore('readwrite', (store) => {
      if (wiped) return store.transaction.abort();
      store.put({ key, blob, savedAt: Date.now() });
      dropOldestCached(store);
    });
  const erase = (keys) => inStore('readwrite', (store) => store.delete(keys));

  return {
    async keep(message, uri) {
      await write(unsentKey(message), await blobAt(uri));
      discardTemporary(uri);
    },
    formPart: (message) => read(unsentKey(message)),
    remove: (message) => erase(unsentKey(message)),
    async copyToCache(message, mediaKey) {
      const blob = await read(unsentKey(message));
      if (blob) await write(cacheKey(mediaKey), blob);
    },
    async cache({ mediaKey }, { bytes, type }) {
      const blob = new Blob([bytes], { type });
      // With no room to keep it, it can still be shown.
      await write(cacheKey(mediaKey), blob).catch(() => {});
      return opened(blob);
    },
    async open(message) {
      const blob = await read(message.mediaKey ? cacheKey(message.mediaKey) : unsentKey(message));
      return blob && opened(blob);
    },
    wipe({ unsentToo }) {
      wiped = true;
      return erase(unsentToo ? startingWith(accountId) : startingWith(accountId, 'cache'));
    },
  };
}
