import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addPart, removePart } from '@coachplan/domain';
import { samplePlan, sizedPlan } from '@coachplan/domain/samples';
import fc from 'fast-check';
import { createFakeDrafts } from '../../fakes/fakeDrafts.js';
import { editOn, startDevice } from './support.js';

async function setUp() {
  const server = createFakeDrafts(samplePlan(randomUUID));
  return { server, phone: await editOn(server) };
}

async function typeWhile(network, device, text) {
  device.network = network;
  device.type(text);
  await device.wait();
}

const rivalNotes = (device) => device.state().rivals.map(({ plan }) => plan.note);

test('a burst of typing is one save, and leaves nothing unsent', async () => {
  const { server, phone } = await setUp();
  for (const text of ['D', 'Dr', 'Drink']) {
    phone.type(text);
    await phone.wait(100);
  }
  await phone.wait();
  assert.deepEqual([server.draft.revision, server.draft.plan.note], [2, 'Drink']);
  assert.equal(phone.state().savedTo, 'server');
  assert.equal(await phone.storage.countUnsent(), 0);
});

test('typing that never pauses is still stored within seconds', async () => {
  const { phone } = await setUp();
  for (let count = 1; count <= 40; count += 1) {
    phone.type('x'.repeat(count));
    await phone.wait(100);
  }
  const restarted = await (await phone.restart({ network: 'down' })).open();
  assert.ok(restarted.state().plan.note.length >= 30);
});

test('opening a draft, or adding a blank row to it, sends nothing', async () => {
  const { server, phone } = await setUp();
  phone.draft.edit({ plan: addPart(phone.state().plan, 'shopItems', randomUUID).plan }, {});
  await phone.wait();
  assert.deepEqual([server.draft.revision, phone.state().savedTo], [1, 'server']);
});

test('an offline draft outlives a sign-out, and is sent at the next sign-in with no editor open', async () => {
  const { server, phone } = await setUp();
  phone.network = 'down';
  phone.type('Unsent');
  await phone.drafts.close();
  await phone.storage.clearCache();

  const later = await phone.restart();
  await later.drafts.wake();
  assert.deepEqual(await later.drafts.waiting(), [
    { clientId: 'client', name: 'Sample Client', needsChoice: false },
  ]);
  later.network = 'up';
  await later.wait(10_000);
  assert.equal(server.draft.plan.note, 'Unsent');
  assert.deepEqual(await later.drafts.waiting(), []);
});

test('a lost answer is no conflict, even after more edits and a restart', async () => {
  const { server, phone } = await setUp();
  await typeWhile('deaf', phone, 'First');
  assert.equal(server.draft.plan.note, 'First');
  await typeWhile('down', phone, 'Second');
  const restarted = await (await phone.restart({ network: 'up' })).open();
  assert.deepEqual([rivalNotes(restarted), server.draft.plan.note], [[], 'Second']);
});

test('an answer that isn’t the server’s does not count as saved', async () => {
  const { server, phone } = await setUp();
  await typeWhile('portal', phone, 'Mine');
  assert.equal(phone.state().savedTo, 'device');
  phone.network = 'up';
  await phone.wait(60_000);
  assert.equal(server.draft.plan.note, 'Mine');
});

test('a device with no changes of its own follows another', async () => {
  const { server, phone } = await setUp();
  await typeWhile('up', await editOn(server), 'From the laptop');
  await phone.drafts.wake();
  assert.deepEqual([phone.state().plan.note, rivalNotes(phone)], ['From the laptop', []]);
});

test('two devices that disagree keep both copies, and the one not chosen is an undo away', async () => {
  for (const [which, chosen, other] of [
    ['mine', 'Phone', 'Laptop'],
    ['theirs', 'Laptop', 'Phone'],
  ]) {
    const { server, phone } = await setUp();
    await typeWhile('up', await editOn(server), 'Laptop');
    await typeWhile('up', phone, 'Phone');
    assert.deepEqual(
      [phone.state().plan.note, rivalNotes(phone), server.draft.plan.note],
      ['Phone', ['Laptop'], 'Laptop'],
    );
    await assert.rejects(phone.draft.publish(), /another device/);

    await phone.draft.choose(phone.state().rivals[0], which);
    assert.deepEqual([server.draft.plan.note, await phone.storage.countUnsent()], [chosen, 0]);
    phone.draft.undo();
    assert.equal(phone.state().plan.note, other);
  }
});

test('two tabs that edit offline overwrite nothing', async () => {
  const { server, phone: first } = await setUp();
  const second = await editOn(server, { backend: first.backend, now: 5000 });
  await typeWhile('down', first, 'First tab');
  await typeWhile('down', second, 'Second tab');

  const reopened = await (await second.restart({ network: 'up' })).open();
  assert.deepEqual([reopened.state().plan.note, rivalNotes(reopened)], ['Second tab', ['First tab']]);
  await reopened.draft.choose(reopened.state().rivals[0], 'theirs');
  assert.deepEqual([server.draft.plan.note, await reopened.storage.countUnsent()], ['First tab', 0]);
});

test('a server restored from a backup does not take a newer draft away', async () => {
  const { server, phone } = await setUp();
  const backup = server.draft;
  await typeWhile('up', phone, 'Since the backup');
  server.draft = backup;
  await phone.drafts.wake();
  assert.deepEqual([phone.state().plan.note, rivalNotes(phone)], ['Since the backup', ['']]);
  assert.equal(await phone.storage.countUnsent(), 1);
});

test('publishing sends the last keystroke, and never what the review did not show', async () => {
  const { server, phone } = await setUp();
  phone.type('Just typed');
  assert.equal((await phone.draft.publish()).note, 'Just typed');

  await typeWhile('up', await editOn(server), 'Unseen');
  await assert.rejects(phone.draft.publish(), /Look it over/);
  assert.deepEqual([server.versions.length, phone.state().plan.note], [2, 'Unseen']);
});

test('versions are counted, whatever numbers a restored server gives them', async () => {
  const server = createFakeDrafts(samplePlan(randomUUID));
  server.versions[0].version = 63_000_001;
  const phone = await editOn(server);
  assert.equal(phone.state().context.versionCount, 1);
  phone.type('Revised');
  await phone.draft.publish();
  await phone.draft.publish();
  assert.deepEqual([phone.state().context.live.version, phone.state().context.versionCount], [63_000_002, 2]);
});

test('undo takes back one field’s typing at a time', async () => {
  const { phone } = await setUp();
  const { plan } = phone.state();
  phone.draft.edit({ plan: removePart(plan, `dayTypes.${plan.dayTypes[1].id}`) }, { label: 'Deleted Rest' });
  phone.type('A');
  phone.type('AB');
  phone.draft.undo();
  assert.deepEqual([phone.state().plan.note, phone.state().plan.dayTypes.length], ['', 1]);
  phone.draft.undo();
  assert.deepEqual([phone.state().plan, phone.state().canUndo], [plan, false]);
});

test('a plan over the size limit stays on the device, and the limit is named', async () => {
  const { server, phone } = await setUp();
  phone.draft.edit({ plan: sizedPlan(randomUUID, { dayTypes: 7, meals: 12, rows: 30 }) }, {});
  await phone.wait();
  assert.match(phone.state().trouble.message, /at most 500 kB, and this one is \d+ kB/);
  assert.deepEqual([phone.state().savedTo, server.draft.revision], ['device', 1]);
});

test('on a full device cached drafts make room, and failing that the draft is not called saved', async () => {
  const { server, phone } = await setUp();
  await phone.open('another');
  phone.backend.capacity = phone.backend.size();
  await typeWhile('down', phone, 'Fits');
  assert.equal(phone.state().savedTo, 'device');

  phone.backend.capacity = 0;
  await typeWhile('down', phone, 'Does not fit');
  assert.equal(phone.state().savedTo, 'nowhere');
  phone.network = 'up';
  await phone.wait(10_000);
  assert.deepEqual([phone.state().savedTo, server.draft.plan.note], ['server', 'Does not fit']);
});

test('only the most recent drafts are cached', async () => {
  const device = await startDevice(createFakeDrafts(samplePlan(randomUUID)));
  for (let count = 1; count <= 20; count += 1) (await device.open(`client-${count}`)).closeEditor();
  const cached = (await device.drafts.cached()).map(({ clientId }) => clientId);
  assert.equal(cached.length, 12);
  assert.ok(cached.includes('client-20') && !cached.includes('client-8'));
});

test('when a client leaves their intake goes, and only unsent work stays until it is discarded', async () => {
  const { server, phone } = await setUp();
  const laptop = await editOn(server);
  server.isLinked = false;
  await laptop.drafts.wake();
  await typeWhile('up', phone, 'Unsent');
  const held = (device) => [...device.backend.items.values()].join();
  assert.doesNotMatch(held(laptop), /Lactose|Rice/);
  assert.doesNotMatch(held(phone), /Lactose/);
  assert.match(held(phone), /Unsent/);
  await phone.draft.discard();
  assert.doesNotMatch(held(phone), /Rice/);
});

test('whatever the network does, two devices lose no edit and one alone meets no conflict', async () => {
  const step = fc.record({
    at: fc.nat(1),
    network: fc.constantFrom('up', 'down', 'deaf', 'portal'),
    action: fc.constantFrom('type', 'type', 'wake', 'restart'),
  });
  const property = fc.asyncProperty(
    fc.boolean(),
    fc.array(step, { maxLength: 12 }),
    async (isAlone, steps) => {
      const server = createFakeDrafts(samplePlan(randomUUID));
      const devices = [await editOn(server), await editOn(server)];
      const words = [];
      for (const { at: either, network, action } of steps) {
        const at = isAlone ? 0 : either;
        devices[at].network = network;
        if (action === 'restart') devices[at] = await (await devices[at].restart()).open();
        if (action === 'wake') await devices[at].drafts.wake();
        if (action === 'type') {
          words.push(`<${words.length}>`);
          devices[at].type(devices[at].state().plan.note + words.at(-1));
        }
        await devices[at].wait();
      }
      for (const device of devices) {
        device.network = 'up';
        await device.drafts.wake();
      }
      const disputed = devices.filter((device) => rivalNotes(device).length > 0);
      const kept = [server.draft, ...disputed.map((device) => device.state())]
        .map(({ plan }) => plan.note)
        .join();
      for (const word of words) assert.ok(kept.includes(word), word);
      if (isAlone) assert.equal(disputed.length, 0);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 150 });
});
