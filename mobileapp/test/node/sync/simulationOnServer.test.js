import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startRealServer } from '../../simulation/realServer.js';
import { simulate } from '../../simulation/simulate.js';

test('25 seeded storms on the real server and database lose, double and revert nothing', async (t) => {
  const server = await startRealServer();
  t.after(server.stop);
  for (let seed = 1; seed <= 25; seed += 1) {
    const { violations, counts } = await simulate(seed, { server });
    assert.deepEqual(violations, [], `Seed ${seed} failed:\n${violations.join('\n')}`);
    assert.ok(counts.savedWrite > 0);
  }
});
