// What must be true, worked out from the writes alone. It shares no code with the engine or the domain.
import { isDeepStrictEqual } from 'node:util';

const keyOf = ({ table, payload: { date, mealId, optionGroup, sessionId } }) =>
  JSON.stringify([table, date, mealId, optionGroup, sessionId]);

const beats = (a, b) => (Date.parse(a.stamp) - Date.parse(b.stamp) || (a.id > b.id) - (a.id < b.id)) > 0;

const latest = (writes) => writes.reduce((best, write) => (best && !beats(write, best) ? best : write), null);

const describe = (write) => `${write.isDelete ? 'delete' : 'write'} ${write.id} of ${write.key}`;

export function createOracle() {
  const writes = new Map();
  const violations = [];
  const check = (holds, rule, detail) => holds || violations.push(`${rule}: ${detail()}`);
  const writesTo = (accountId, key) =>
    [...writes.values()].filter((write) => write.accountId === accountId && write.key === key);

  /** An op or a record, met anywhere, must be some write of that account, unchanged. */
  function recognise(accountId, id, { updatedAt, ...value }) {
    const write = writes.get(id);
    check(write?.accountId === accountId, 'crossed accounts', () => id);
    if (!write) return null;
    write.stamp ??= updatedAt;
    check(write.stamp === updatedAt, 'restamped', () => describe(write));
    check(isDeepStrictEqual(value, write.payload), 'changed value', () => describe(write));
    return write;
  }

  function byKey(accountId, records) {
    const found = new Map(
      records.map((record) => [keyOf(record), recognise(accountId, record.opId, record.payload)]),
    );
    check(found.size === records.length, 'doubled', () => JSON.stringify(records));
    return found;
  }

  return {
    violations,
    writes,
    fail: (rule, detail) => check(false, rule, () => detail),

    /** `isBad`: the server will refuse it. `showing`: the records on screen as the client acts. */
    began(id, { accountId, table, payload, isDelete, isBad, showing }) {
      const key = keyOf({ table, payload });
      const replaces = byKey(accountId, showing).get(key);
      writes.set(id, { id, accountId, key, payload, isDelete, isBad, replaces, troubles: 0 });
      return writes.get(id);
    },

    stored(accountId, { id, payload, attempts, state }) {
      const write = recognise(accountId, id, payload);
      if (!write) return;
      check(attempts <= write.troubles, 'attempt used offline', () => describe(write));
      check(state !== 'failed' || attempts >= 5, 'failed early', () => describe(write));
      check(state !== 'refused' || write.isBad, 'refused wrongly', () => describe(write));
      check(!write.replaces || beats(write, write.replaces), 'edit lost to what it replaced', () =>
        describe(write),
      );
    },

    sent: (accountId, ops) => ops.forEach(({ id, payload }) => recognise(accountId, id, payload)),

    metTrouble: (ops) => ops.forEach(({ id }) => (writes.get(id).troubles += 1)),

    /** Watches one screen: once it has shown a saved write, it never shows that key as it was before. */
    watch(accountId) {
      const floors = new Map();
      const raise = (write) => {
        if (write?.isSaved && !write.isBad)
          floors.set(write.key, latest([floors.get(write.key) ?? write, write]));
      };
      return {
        raise,
        /** `unstored`: this screen's writes that are shown while they are being stored. */
        sees(records, unstored) {
          const shown = byKey(accountId, records);
          for (const floor of floors.values()) {
            const write = shown.get(floor.key);
            const stands = write
              ? !beats(floor, write)
              : writesTo(accountId, floor.key).some(
                  (other) => other.isDelete && (other.stamp ? !beats(floor, other) : unstored.has(other)),
                );
            check(stands, floor.isDelete ? 'deleted record returned' : 'flickered back', () =>
              describe(floor),
            );
          }
          shown.forEach(raise);
        },
      };
    },

    /** Once all is quiet. `views` are the live records of each phone and of the professional. */
    settle(accountId, { server, views, listedAsRefused }) {
      const kept = byKey(accountId, server);
      for (const write of writes.values()) {
        if (write.accountId !== accountId || !write.isSaved) continue;
        const winner = kept.get(write.key);
        if (write.isBad) {
          check(write.isDiscarded || listedAsRefused.has(write.id), 'refusal hidden', () => describe(write));
        } else {
          check(winner && write.stamp && !beats(write, winner), 'lost', () => describe(write));
        }
      }
      for (const record of server) {
        check(record.deleted === writes.get(record.opId)?.isDelete, 'changed value', () => record.opId);
      }
      const live = server.filter((record) => !record.deleted);
      for (const [name, { records, skips }] of Object.entries(views)) {
        const expected = byKey(
          accountId,
          live.filter(({ table }) => table !== skips),
        );
        check(
          isDeepStrictEqual(byKey(accountId, records), expected),
          'disagrees with the server',
          () => name,
        );
      }
    },
  };
}
