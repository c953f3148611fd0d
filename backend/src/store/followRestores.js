import { readStoreInfo } from './storeInfo.js';

export const EPOCH_CHECK_MS = 1000;

/** Calls `onRestored` after each restore from a backup, by any process. Gives a function that stops. */
export async function followRestores(onRestored) {
  let { epoch: known } = await readStoreInfo();
  async function check() {
    const { epoch } = await readStoreInfo();
    if (epoch === known) return;
    await onRestored();
    known = epoch;
  }
  // While the database is away a check fails, and the next one tries again.
  const timer = setInterval(() => check().catch(() => {}), EPOCH_CHECK_MS);
  return () => clearInterval(timer);
}
