import mongoose from 'mongoose';
import { unavailable } from '../errors.js';
import { STORE_FORMAT } from '../migrations/index.js';
import { readStoreInfo } from '../store/storeInfo.js';

/** The store's { epoch, versionFloor }. Fails quickly when it is away, or a newer server has migrated it. */
export async function usableStore() {
  if (mongoose.connection.readyState !== mongoose.STATES.connected) throw unavailable();
  const store = await readStoreInfo();
  if (store?.format !== STORE_FORMAT) throw unavailable('The server is being updated. Try again in a moment');
  if (store.restoring) throw unavailable('The server is being restored from a backup. Try again soon');
  return store;
}

export async function storeGate(req, _res, next) {
  req.store = await usableStore();
  next();
}
