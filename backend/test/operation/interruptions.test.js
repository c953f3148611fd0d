import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import mongoose from 'mongoose';
import { backUp } from '../../cli/backup.js';
import { restore } from '../../cli/restore.js';
import { coachedClient, ok, outcome, signUpClient, stored, useTestServer } from '../support/index.js';

const server = useTestServer();

test('a backup that is called off leaves no file', async () => {
  const folder = path.join(server.settings.dataDir, 'called-off');
  await assert.rejects(backUp(path.join(folder, 'a.backup'), AbortSignal.abort()), { name: 'AbortError' });
  assert.deepEqual(fs.readdirSync(folder), []);
});

test('accounts deleted since a backup stay deleted, even if its restore is cut short and run again', async (t) => {
  const { client, pro } = await coachedClient(server);
  const file = path.join(server.settings.dataDir, 'good.backup');
  await backUp(file);
  const newcomer = await signUpClient(server);
  for (const person of [client, newcomer]) await ok(person.delete('/account'));

  const afterSwap = t.mock.method(mongoose.models.users, 'createIndexes', async () => {
    throw new Error('Sample interruption');
  });
  await assert.rejects(restore(file, server.settings), /Sample interruption/);
  afterSwap.mock.restore();
  await restore(file, server.settings);

  for (const person of [client, newcomer]) {
    assert.equal(await outcome(person.get('/account')), '401 account_deleted');
  }
  assert.deepEqual((await ok(pro.get('/pro/clients'))).clients, []);
  assert.deepEqual(await stored(server, 'plans'), []);
});
