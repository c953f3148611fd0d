import { unavailable } from '../errors.js';
import { STORE_FORMAT } from '../migrations/index.js';
import { requireConnection } from '../store/connection.js';
import { readStoreInfo } from '../store/storeInfo.js';

const PATIENCE_MS = 3000;

// The driver takes ten seconds or more to give up on a database that hangs without closing its sockets.
const storeInfoInTime = () =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(unavailable()), PATIENCE_MS);
    readStoreInfo()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/** The store's { epoch, versionFloor }. Fails quickly when it is away, or a newer server has migrated it. */
export async function usableStore() {
  requireConnection();
  const store = await storeInfoInTime();
  if (store?.format !== STORE_FORMAT) throw unavailable('The server is being updated. Try again in a moment');
  if (store.restoring) throw unavailable('The server is being restored from a backup. Try again soon');
  return store;
}

export async function storeGate(req, _res, next) {
  req.store = await usableStore();
  next();
}
