import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { test } from 'node:test';
import { addDays, localDate, recordKey } from '@coachplan/domain';
import { eventually, ok, publish } from '../../../backend/test/support/index.js';
import { installation } from '../../../backend/test/support/processes.js';
import { openStore } from '../../src/services/storage/accountStorage.js';
import { createSync } from '../../src/services/sync/index.js';
import { createMemoryBackend } from '../fakes/memoryBackend.js';

const today = () => localDate(new Date());

/** The sync code that ships, on a store of its own, against the real server. */
async function phoneOf(t, client) {
  const sync = createSync({
    storage: (await openStore(createMemoryBackend())).forAccount(client.id),
    async transport({ method = 'GET', url, params = {}, data }) {
      const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value != null));
      const { status, body } = await client.request(method.toUpperCase(), `${url}?${query}`, data);
      return { status, data: body };
    },
    clock: { now: Date.now, today, setTimeout, clearTimeout },
    newId: randomUUID,
    onSignedOut: assert.fail,
  });
  t.after(sync.close);
  await sync.wake();
  return sync;
}

async function settle(phones) {
  for (const phone of [...phones, ...phones]) {
    await eventually(async () => (await phone.wake()) && phone.getSnapshot().waitingCount === 0);
  }
}

const summary = (records) =>
  records
    .filter(({ deleted }) => !deleted)
    .map((record) => `${recordKey(record)} ${record.payload.done ?? record.payload.weightKg}`)
    .sort();

test('after a restore, phones and server agree again, with the writes made since the backup', async (t) => {
  const site = installation(t);
  const { client, pro, plan } = await site.coachedClient(await site.start());
  const phones = [await phoneOf(t, client), await phoneOf(t, client)];
  const [first, second] = phones;
  const [breakfast, lunch, snack] = plan.dayTypes[0].meals;
  const date = addDays(today(), -1);
  const tick = (phone, meal, done, planVersion = plan.version) =>
    phone.write('mealCheck', { date, mealId: meal.id, planVersion, done });
  const onServer = async () => summary((await ok(client.get('/logs/changes'))).records);

  await tick(first, breakfast, true);
  await first.write('bodyEntry', { date, weightKg: 72.4 });
  await settle(phones);
  const file = path.join(site.dataDir, 'night.backup');
  assert.equal((await site.operator('backup', file)).code, 0);
  const backedUp = await onServer();

  await tick(first, breakfast, false);
  await tick(second, lunch, true);
  await second.remove('bodyEntry', { date });
  const lost = await publish(pro, client, { ...plan, note: 'Published after the backup' });
  await settle(phones);
  await tick(first, snack, true, lost.version);
  await settle(phones);
  const latest = await onServer();
  assert.equal(latest.length, 3);

  assert.equal((await site.operator('restore', file)).code, 0);
  assert.deepEqual(await onServer(), backedUp);
  await settle(phones);

  assert.deepEqual(await onServer(), latest);
  for (const phone of phones) {
    await phone.loadDates([date]);
    assert.deepEqual(summary(phone.getSnapshot().recordsOn(date)), latest);
    assert.equal(phone.getSnapshot().plan.version, plan.version);
  }
  assert.ok((await publish(pro, client)).version > lost.version);
});
