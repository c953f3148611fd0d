import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { oneAtATime } from '../src/store/oneAtATime.js';
import { startTestServer } from './support/index.js';

test('with the database away, a call fails without starting its work', async () => {
  await assert.rejects(oneAtATime(assert.fail)(), /not available/);
});

test('calls run in order and never overlap, and one that fails holds up no other', async (t) => {
  const server = await startTestServer();
  t.after(() => server.stop());
  const steps = [];
  const halve = oneAtATime(async (number) => {
    steps.push(`start ${number}`);
    await nextTurn();
    steps.push(`end ${number}`);
    if (number % 2 === 1) throw new Error('Odd');
    return number / 2;
  });
  const results = await Promise.allSettled([2, 3, 4].map((number) => halve(number)));
  assert.deepEqual(
    results.map(({ value, reason }) => value ?? reason.message),
    [1, 'Odd', 2],
  );
  assert.deepEqual(steps, ['start 2', 'end 2', 'start 3', 'end 3', 'start 4', 'end 4']);
});
