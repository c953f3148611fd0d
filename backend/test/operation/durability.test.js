import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@coachplan/domain';
import { eventually, listenAs, ok, outcome, publish, sendOps, tickOp } from '../support/index.js';
import { freeze, installation, untilGone, untilHealthy, via } from '../support/processes.js';

const KILLS = 20;
const WRITERS = 4;

async function storedOpIds(client) {
  const ids = [];
  let page = { more: true };
  while (page.more) {
    page = await ok(
      client.get(`/logs/changes${page.cursor ? `?cursor=${encodeURIComponent(page.cursor)}` : ''}`),
    );
    ids.push(...page.records.map(({ opId }) => opId));
  }
  return ids;
}

test(`killing the server and mongod ${KILLS} times under write load loses no acknowledged write`, async (t) => {
  const site = installation(t);
  let server = await site.start();
  const { client, plan } = await site.coachedClient(server);
  const [meal] = plan.dayTypes[0].meals;
  const acknowledged = [];
  let sent = 0;

  async function writeUntilKilled(writer) {
    for (;;) {
      // Each tick has a date of its own, so none can stand in for another.
      const ops = Array.from({ length: 1 + (sent % 3) }, () =>
        tickOp(plan, meal, addDays('2025-01-01', -sent++)),
      );
      const answer = await writer.put('/logs/batch', { ops }).catch(() => null);
      if (!answer) return;
      const accepted = answer.body.results?.filter(({ status }) => status === 'accepted') ?? [];
      acknowledged.push(...accepted.map(({ id }) => id));
    }
  }

  for (let kill = 0; kill < KILLS; kill += 1) {
    const enough = acknowledged.length + 10 + 3 * kill;
    const writers = Array.from({ length: WRITERS }, () => writeUntilKilled(via(server, client)));
    await eventually(() => acknowledged.length >= enough);
    const mongod = site.mongodPid();
    await Promise.all([server.signalGroup('SIGKILL'), untilGone(mongod), ...writers]);
    server = await site.start();
  }

  const stored = await storedOpIds(via(server, client));
  const distinct = new Set(stored);
  assert.deepEqual(
    acknowledged.filter((id) => !distinct.has(id)),
    [],
  );
  assert.equal(stored.length, distinct.size);
});

test('when the local database dies, the server answers 503, starts it again and carries on', async (t) => {
  const site = installation(t);
  const server = await site.start();
  const { client, pro, plan } = await site.coachedClient(server);
  const tick = tickOp(plan, plan.dayTypes[0].meals[0], '2025-01-06');

  const mongod = site.mongodPid();
  process.kill(mongod, 'SIGKILL');
  await eventually(async () => (await server.api.get('/health')).status === 503);
  await untilHealthy(server);

  assert.notEqual(site.mongodPid(), mongod);
  assert.equal((await sendOps(client, [tick]))[0].status, 'accepted');
  const phone = await listenAs(t, client);
  const { version } = await publish(pro, client);
  await eventually(() => phone.heard('plan:updated').some((event) => event.version === version));

  const revived = site.mongodPid();
  assert.equal((await server.signalAlone('SIGTERM')).code, 0);
  await untilGone(revived);
});

test('while the database hangs, requests get 503 and the web app is still served', async (t) => {
  const site = installation(t);
  const server = await site.start();
  const { client, plan } = await site.coachedClient(server);
  const ops = [tickOp(plan, plan.dayTypes[0].meals[0], '2025-01-06')];

  await freeze(site.mongodPid());
  const answers = [
    server.api.get('/health'),
    client.get('/plan'),
    client.put('/logs/batch', { ops }),
    server.api.post('/auth/signin', { email: client.email, password: client.password }),
  ];
  for (const answer of answers) assert.equal(await outcome(answer), '503 unavailable');
  assert.equal((await server.api.get('/')).status, 302);

  process.kill(site.mongodPid(), 'SIGCONT');
  await untilHealthy(server);
  assert.equal((await sendOps(client, ops))[0].status, 'accepted');

  const logged = server.output.stdout + server.output.stderr;
  for (const secret of [client.token, client.password, client.email]) assert.ok(!logged.includes(secret));
});
