import { recordKey, winningRecord } from '@coachplan/domain';
import { createQueue } from '../tasks.js';
import { groupByShelf, LOGS_PREFIX, logsShelf, SHELF_PREFIX, shelfOf } from './shelves.js';

// A stored shelf is { records, partial?, stampFloor? }. A partial one was emptied to make room, or was
// damaged, and must be fetched again. `stampFloor` is the greatest stamp that it used to hold.

/** Merges into a Map by key, and says whether anything changed. */
export function mergeInto(byKey, records) {
  let changed = false;
  for (const record of records) {
    const key = recordKey(record);
    if (winningRecord(byKey.get(key), record) !== record || byKey.get(key) === record) continue;
    byKey.set(key, record);
    changed = true;
  }
  return changed;
}

/** Removes that very record from a Map by key, and says whether it was there. */
export const dropFrom = (byKey, record) =>
  byKey.get(recordKey(record))?.opId === record.opId && byKey.delete(recordKey(record));

export const greatestStamp = (stamps) => stamps.reduce((a, b) => (b > a ? b : a), '');

/** The records that the server has confirmed: all of them in storage, and the loaded shelves in memory. */
export function createConfirmed({ storage, lock, withRoom, onChange, onUnreadable }) {
  const loaded = new Map();
  const followed = new Set();
  const isFollowed = (shelf) => [...followed].some((prefix) => shelf.startsWith(prefix));
  const inTurn = createQueue();
  const alone = (task) => inTurn(() => lock(task));

  async function readMany(shelves) {
    const damaged = new Set();
    const values = await storage.getMany(shelves, (shelf) => damaged.add(shelf));
    return values.map((value, at) => {
      const isDamaged = damaged.has(shelves[at]) || (value !== null && !Array.isArray(value.records));
      if (isDamaged) onUnreadable();
      const {
        records = [],
        partial = false,
        stampFloor = '',
      } = isDamaged ? { partial: true } : (value ?? {});
      return { byKey: new Map(records.map((record) => [recordKey(record), record])), partial, stampFloor };
    });
  }

  const read = async (shelf) => (await readMany([shelf]))[0];

  const save = (shelf, { byKey, partial, stampFloor }) =>
    storage.set(shelf, { records: [...byKey.values()], ...(partial && { partial, stampFloor }) });

  async function loadMissing(shelves) {
    const missing = [...new Set(shelves)].filter((shelf) => !loaded.has(shelf));
    (await readMany(missing)).forEach((stored, at) => loaded.set(missing[at], stored));
    onChange(missing);
  }

  async function show(shelf, records, { whole = false } = {}) {
    if (isFollowed(shelf) && !loaded.has(shelf)) await loadMissing([shelf]);
    const held = loaded.get(shelf);
    if (!held) return;
    const completed = whole && held.partial;
    if (completed) held.partial = false;
    if (mergeInto(held.byKey, records) || completed) onChange([shelf]);
  }

  // Storage is read again each time, since another tab may have written to it.
  const store = (shelf, records, whole) =>
    alone(async () => {
      const stored = await read(shelf);
      const changed = mergeInto(stored.byKey, records) || (whole && stored.partial);
      if (whole) stored.partial = false;
      if (changed) await save(shelf, stored);
      await show(shelf, stored.byKey.values(), { whole });
    });

  async function mergeShelf(shelf, records, { whole = false } = {}) {
    try {
      await withRoom(() => store(shelf, records, whole));
    } catch (error) {
      await inTurn(() => show(shelf, records, { whole }));
      throw error;
    }
  }

  return {
    shelf: (shelf) => loaded.get(shelf),
    loadedShelves: () => [...loaded.keys()],
    storedShelves: () => storage.keys(SHELF_PREFIX),

    async load(shelves) {
      if (!shelves.every((shelf) => loaded.has(shelf))) await inTurn(() => loadMissing(shelves));
    },

    /** Loads every shelf under a prefix, and each new one as it comes. */
    follow: (prefix) =>
      inTurn(async () => {
        await loadMissing(await storage.keys(prefix));
        followed.add(prefix);
      }),

    /** Stores the winners. What can't be stored is still shown, and then this rejects. */
    async merge(records) {
      const merges = Array.from(groupByShelf(records), ([shelf, group]) => mergeShelf(shelf, group));
      const failure = (await Promise.allSettled(merges)).find(({ status }) => status === 'rejected');
      if (failure) throw failure.reason;
    },

    /** `records` are all that the server has for this shelf. */
    refill: (shelf, records) => mergeShelf(shelf, records, { whole: true }),

    /** Takes in what another tab stored, and puts back anything that its write ran over. */
    async reread(shelf) {
      if (!loaded.has(shelf) && !isFollowed(shelf)) return;
      await alone(async () => {
        const stored = await read(shelf);
        await show(shelf, stored.byKey.values());
        // A partial shelf was emptied on purpose.
        if (!stored.partial && mergeInto(stored.byKey, loaded.get(shelf).byKey.values()))
          await save(shelf, stored);
      });
    },

    /** All that this phone holds on a shelf, loaded or not. */
    recordsOn: (shelf) =>
      inTurn(async () => {
        const { byKey } = await read(shelf);
        mergeInto(byKey, loaded.get(shelf)?.byKey.values() ?? []);
        return [...byKey.values()];
      }),

    /** Drops a record that turns out not to be on the server, if it is held. */
    forget: (record) =>
      alone(async () => {
        const shelf = shelfOf(record);
        const stored = await read(shelf);
        if (dropFrom(stored.byKey, record)) await save(shelf, stored);
        if (loaded.has(shelf) && dropFrom(loaded.get(shelf).byKey, record)) onChange([shelf]);
      }),

    /** Empties the oldest month of logs before that of `date`. False when there is none left to empty. */
    evictOldest: (date) =>
      alone(async () => {
        const older = (await storage.keys(LOGS_PREFIX)).filter((shelf) => shelf < logsShelf(date));
        for (const shelf of older.sort()) {
          const { byKey, stampFloor } = await read(shelf);
          if (byKey.size === 0) continue;
          const stamps = Array.from(byKey.values(), (record) => record.payload.updatedAt);
          await save(shelf, {
            byKey: new Map(),
            partial: true,
            stampFloor: greatestStamp([stampFloor, ...stamps]),
          });
          return true;
        }
        return false;
      }),
  };
}
