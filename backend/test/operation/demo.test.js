import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_PASSWORD, seedSamples } from '../../cli/demo/seed.js';
import { ok, signInAgain, signUpClient, useTestServer } from '../support/index.js';

const server = useTestServer();

test('the demo has clients marked as samples, with history, and a code that works', async () => {
  const {
    pro: { email },
    client,
    openCode,
  } = await seedSamples(server.url);
  const pro = await signInAgain(server, { email, password: SAMPLE_PASSWORD });

  const { clients } = await ok(pro.get('/pro/clients'));
  assert.equal(clients.filter(({ displayName }) => displayName.endsWith('(sample)')).length, 5);
  assert.equal(clients.filter(({ planVersion }) => !planVersion).length, 1);
  const { week, unread } = clients.find(({ id }) => id === client.id);
  assert.ok(week.done >= 14 && week.done < week.total);
  assert.equal(unread, 2);

  const visitor = await signUpClient(server);
  assert.equal((await ok(visitor.post('/link', { code: openCode }))).link.pro.id, pro.id);
});
