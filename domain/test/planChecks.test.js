import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { emptyPlan, planProblems, shoppingByStore, unclaimedWeekdays } from '../index.js';
import { samplePlan } from '../samples.js';
import { revised } from './support.js';

const plan = samplePlan(randomUUID);

test('each thing that blocks publishing is reported at its field', () => {
  const faults = {
    'dayTypes.1.label': ({ dayTypes }) => (dayTypes[1].label = '  '),
    'dayTypes.1.weekdays': ({ dayTypes }) => dayTypes[1].weekdays.push(1),
    'dayTypes.1.id': ({ dayTypes }) => (dayTypes[1].id = dayTypes[0].meals[0].id),
    'dayTypes.0.meals.1.time': ({ dayTypes }) => (dayTypes[0].meals[1].time = '25:00'),
    'dayTypes.0.meals.1.items.2.food': ({ dayTypes }) => (dayTypes[0].meals[1].items[2].food = ''),
    'dayTypes.0.meals.1.items.0.isDefault': ({ dayTypes }) =>
      (dayTypes[0].meals[1].items[1].isDefault = true),
    'dayTypes.0.meals.1.items.3.isDefault': ({ dayTypes }) =>
      (dayTypes[0].meals[1].items[3].isDefault = false),
    'dayTypes.0.session.exercises.2.sets': ({ dayTypes }) => (dayTypes[0].session.exercises[2].sets = null),
    'shopItems.1.priceCents': ({ shopItems }) => (shopItems[1].priceCents = null),
  };
  const pathsOf = (draft) => planProblems(draft).map(({ path }) => path);
  assert.deepEqual(pathsOf(plan), []);
  assert.deepEqual(pathsOf(emptyPlan()), ['dayTypes']);
  for (const [path, spoil] of Object.entries(faults)) assert.deepEqual(pathsOf(revised(plan, spoil)), [path]);
});

test('weekdays that no day type claims are listed', () => {
  assert.deepEqual(unclaimedWeekdays(plan), []);
  assert.deepEqual(unclaimedWeekdays(revised(plan, (draft) => draft.dayTypes.pop())), [2, 4, 6, 7]);
});

test('a store is one store however it was typed', () => {
  const { shopItems } = revised(plan, (draft) => (draft.shopItems[1].store = ' market '));
  assert.deepEqual(
    shoppingByStore(shopItems).map(({ store, totalCents }) => [store, totalCents]),
    [
      ['Market', 470],
      ['Fishmonger', 890],
    ],
  );
});
