import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { nextStamp, opOfRecord, opRefusal, winningRecord } from '../index.js';
import { samplePlan } from '../samples.js';
import { parseOp } from '../schemas.js';
import { SEEDED, record, swap, tick } from './support.js';

test('the winner does not depend on order or repeats', () => {
  const stamped = fc.record({ opId: fc.uuid(), at: fc.integer({ min: 0, max: 3 }) });
  fc.assert(
    fc.property(fc.uniqueArray(stamped, { minLength: 1, selector: ({ opId }) => opId }), (writes) => {
      const records = writes.map(({ opId, at }) => ({
        opId,
        payload: { updatedAt: new Date(at).toISOString() },
      }));
      const latest = Math.max(...writes.map(({ at }) => at));
      const expected = writes
        .filter(({ at }) => at === latest)
        .map(({ opId }) => opId)
        .sort()
        .at(-1);
      for (const order of [records, records.toReversed(), [...records, ...records]]) {
        assert.equal(order.reduce(winningRecord, null).opId, expected);
      }
    }),
    SEEDED,
  );
});

test('a stamp beats the last one even when the clock has gone back', () => {
  const noon = Date.parse('2027-01-06T12:00:00Z');
  assert.equal(nextStamp(noon, '2027-01-06T13:00:00.000Z'), '2027-01-06T13:00:00.001Z');
  assert.equal(nextStamp(noon, '2027-01-06T11:00:00.000Z'), '2027-01-06T12:00:00.000Z');
});

test('an op is refused for a future tick, an unknown version, or ids that its version lacks', () => {
  const plan = samplePlan(randomUUID);
  const lunch = plan.dayTypes[0].meals[1];
  const [rice, potato, , hake] = lunch.items;
  const codeOf = (made, held = plan) =>
    opRefusal(opOfRecord(made), { plan: held, latestDate: '2027-01-06' })?.code;
  assert.equal(codeOf(tick('2027-01-06', lunch)), undefined);
  assert.equal(codeOf(tick('2027-01-07', lunch)), 'future_date');
  assert.equal(codeOf(swap('2027-01-07', lunch, rice, potato)), undefined);
  assert.equal(codeOf(swap('2027-01-06', lunch, rice, hake)), 'not_in_plan');
  assert.equal(codeOf(tick('2027-01-06', { id: randomUUID() })), 'not_in_plan');
  assert.equal(codeOf(tick('2027-01-06', lunch), null), 'unknown_version');
});

test('a malformed op is named by its field', () => {
  const entry = (payload) => parseOp(opOfRecord(record('bodyEntry', payload)), '/body-entries');
  assert.equal(entry({ date: '2027-01-06', weightKg: 20 }).op.payload.weightKg, 20);
  assert.deepEqual(entry({ date: '2027-01-06', weightKg: 19.9 }).error.fields, {
    'payload.weightKg': 'Must be between 20 and 400 kg',
  });
  assert.deepEqual(Object.keys(entry({ date: '2027-02-30', weightKg: 70 }).error.fields), ['payload.date']);
  assert.equal(parseOp({ table: 'constructor' }, '/logs/batch').error.code, 'bad_request');
});
