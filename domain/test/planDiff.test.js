import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { diffPlans, formatMoney } from '../index.js';
import { sampleMeal, samplePlan } from '../samples.js';

const before = samplePlan(randomUUID);

function changesAfter(edit) {
  const after = structuredClone(before);
  edit(after, after.dayTypes[0], after.dayTypes[0].meals[1]);
  return diffPlans(before, after).map(({ place, text }) => [...place, text].join(' / '));
}

test('an unchanged plan has no changes, whatever publishing added or left out', () => {
  const changes = changesAfter((plan, training) => {
    Object.assign(plan, { version: 3, note: undefined });
    training.weekdays.reverse();
    training.label += ' ';
  });
  assert.deepEqual(changes, []);
});

test('a portion, a food, a time and a note are each named where they are', () => {
  const changes = changesAfter((_plan, _training, lunch) => {
    lunch.time = null;
    lunch.items[0].portion = '100 g';
    lunch.items[3].food = 'Cod';
    lunch.note = '';
  });
  assert.deepEqual(changes, [
    'Training midday / Lunch / Time: 13:30 → none',
    'Training midday / Lunch / Rice: 90 g → 100 g',
    'Training midday / Lunch / Hake → Cod',
    'Training midday / Lunch / Note removed',
  ]);
});

test('a renamed and moved meal is still the same meal', () => {
  const changes = changesAfter((_plan, training, lunch) => {
    lunch.name = 'Main meal';
    training.meals.reverse();
  });
  assert.deepEqual(changes, [
    'Training midday / Meals are in a new order',
    'Training midday / Main meal / Name: Lunch → Main meal',
  ]);
});

test('an added or removed part is one change, and no reordering', () => {
  const changes = changesAfter((plan, training) => {
    training.meals.splice(0, 1, sampleMeal(randomUUID, 'Brunch', '10:00', [[['Eggs', '2']]]));
    training.session = null;
    plan.dayTypes.pop();
  });
  assert.deepEqual(changes, [
    'Removed the day type Rest',
    'Training midday / Added Brunch at 10:00',
    'Training midday / Removed Breakfast at 07:30',
    'Training midday / Removed the workout Legs',
  ]);
});

test('alternatives name the food that they stand in for', () => {
  const changes = changesAfter((_plan, _training, { items }) => {
    items.splice(2, 1);
    [items[0].isDefault, items[1].isDefault] = [false, true];
  });
  assert.deepEqual(changes, [
    'Training midday / Lunch / Removed Wholemeal pasta, 85 g (alternative to Rice)',
    'Training midday / Lunch / Potato is now the default',
  ]);
});

test('exercises and prices are given in their own units', () => {
  const changes = changesAfter((plan, { session }) => {
    Object.assign(session.exercises[0], { sets: 5, restSec: 0 });
    plan.shopItems[0].priceCents = 135;
  });
  assert.deepEqual(changes, [
    'Training midday / Legs / Squat: 4 × 6-8 → 5 × 6-8',
    'Training midday / Legs / Squat, rest: 120 s → 0 s',
    `Shopping / Oats, price: ${formatMoney(120, 'EUR')} → ${formatMoney(135, 'EUR')}`,
  ]);
});

test('a first plan is all additions', () => {
  assert.deepEqual(
    diffPlans(null, before).map(({ kind }) => kind),
    Array(5).fill('added'),
  );
});

function fieldsOf(part) {
  return Object.entries(part).flatMap(([field, value]) => {
    if (['id', 'weekdays', 'isDefault', 'currency'].includes(field)) return [];
    return value && typeof value === 'object' ? fieldsOf(value) : [[part, field]];
  });
}

test('no edit of a field goes unreported, in either direction', () => {
  const property = fc.property(fc.nat(), (choice) => {
    const after = structuredClone(before);
    const fields = fieldsOf(after).filter(([, field]) => field !== 'session');
    const [part, field] = fields[choice % fields.length];
    part[field] = typeof part[field] === 'number' ? part[field] + 1 : `${part[field] ?? ''}x`;
    assert.notEqual(diffPlans(before, after).length, 0, field);
    assert.notEqual(diffPlans(after, before).length, 0, field);
  });
  fc.assert(property, { seed: 1, numRuns: 400 });
});
