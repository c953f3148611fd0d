import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { LIMITS } from '@coachplan/domain';
import {
  coachedClient,
  eventually,
  ok,
  sendText,
  startTestServer,
} from '../../../../backend/test/support/index.js';
import { phoneOf } from './support.js';

const PAGE = LIMITS.messagesPerPage;

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function scene() {
  const { client, pro, link } = await coachedClient(server);
  const phone = phoneOf(client, link);
  const app = await phone.launch();
  async function proSends(count) {
    let last;
    for (let n = 0; n < count; n += 1) last = await sendText(pro, link.id);
    return last;
  }
  const unreadOnServer = async () => (await ok(client.get(`/messages?linkId=${link.id}`))).unread;
  return { client, link, phone, app, thread: app.thread, proSends, unreadOnServer };
}

const numbers = (thread) => thread.state().messages?.map(({ number }) => number);
const countdown = (from, to) => Array.from({ length: from - to + 1 }, (_, at) => from - at);

test('the newest page and the unread count open with no connection', async () => {
  const { phone, thread, proSends } = await scene();
  await proSends(PAGE + 5);
  await thread.refresh();
  await thread.loadOlder();
  await thread.refresh();
  assert.deepEqual([numbers(thread), thread.state().unread], [countdown(PAGE + 5, 1), PAGE + 5]);

  phone.network.fail('offline');
  const { thread: reopened } = await phone.launch();
  await reopened.refresh();
  await reopened.loadOlder();
  const { unread, older, error } = reopened.state();
  assert.deepEqual(numbers(reopened), countdown(PAGE + 5, 6));
  assert.deepEqual([unread, older, error.code], [PAGE + 5, 'failed', 'offline']);
});

test('missed messages leave no hole, whether a few or more than a page', async () => {
  const { app, thread, proSends } = await scene();
  await proSends(2);
  await thread.refresh();
  app.events.emit('message:new', { message: await proSends(3) });
  await eventually(() => numbers(thread).length === 5);

  await proSends(PAGE + 2);
  await thread.refresh();
  assert.deepEqual([numbers(thread), thread.state().unread], [countdown(PAGE + 7, 8), PAGE + 7]);
  await thread.loadOlder();
  assert.deepEqual([numbers(thread), thread.state().older], [countdown(PAGE + 7, 1), 'none']);
});

test('a message that overtakes a slow page is kept, and counted once', async () => {
  const { phone, app, thread, proSends } = await scene();
  await proSends(1);
  await thread.refresh();
  async function overtaken(deliver) {
    const answer = await deliver();
    app.events.emit('message:new', { message: await proSends(1) });
    await eventually(() => numbers(thread).length === 2);
    return answer;
  }
  phone.network.fail(overtaken, { times: 1 });
  await thread.refresh();
  assert.deepEqual([numbers(thread), thread.state().unread], [[2, 1], 2]);
});

test('only a thread in view is marked read, and only as far as it was shown', async () => {
  const { thread, proSends, unreadOnServer } = await scene();
  await proSends(2);
  await thread.refresh();
  await proSends(1);
  assert.equal(await unreadOnServer(), 3);
  thread.setInView(true);
  await eventually(() => thread.state().unread === 0);
  assert.equal(await unreadOnServer(), 1);
});

test('messages that a restore took from the server leave the phone too', async () => {
  const { link, thread, proSends } = await scene();
  await proSends(4);
  await thread.refresh();
  await server.db.collection('messages').deleteMany({ linkId: link.id, number: { $gt: 1 } });
  const replacement = await proSends(1);
  await thread.refresh();
  assert.deepEqual([numbers(thread), thread.state().messages[0]], [[2, 1], replacement]);
});

test("an ended link's thread leaves the phone", async () => {
  const { client, phone, thread, proSends } = await scene();
  const { id } = await proSends(1);
  const isOnPhone = () => [...phone.backend.items.values()].join().includes(id);
  await thread.refresh();
  assert.ok(isOnPhone());
  await ok(client.delete('/link'));
  await thread.refresh();
  assert.deepEqual([thread.state().messages, isOnPhone()], [null, false]);
});
