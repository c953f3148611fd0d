import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesBetween, lastWeek } from '../index.js';

test('the last week is seven dates that end today, cut short by a later start', () => {
  assert.deepEqual(lastWeek('2027-01-06', '2026-03-01'), datesBetween('2026-12-31', '2027-01-06'));
  assert.deepEqual(lastWeek('2027-01-06', '2027-01-05'), ['2027-01-05', '2027-01-06']);
  assert.deepEqual(lastWeek('2027-01-06', '2027-01-07'), []);
});
