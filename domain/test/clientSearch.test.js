import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchOver } from '../index.js';

const NAMES = ['José Núñez', 'Søren O’Brien', 'Anne-Marie Weiß'];
const search = searchOver(NAMES.map((displayName) => ({ displayName })));
const found = (text) => search(text).map(({ displayName }) => displayName);

test('a search ignores case, accents, punctuation and the order of words', () => {
  assert.deepEqual(found(' NUNEZ, jose '), ['José Núñez']);
  assert.deepEqual(found("soren o'brien"), ['Søren O’Brien']);
  assert.deepEqual(found('anne marie weiss'), ['Anne-Marie Weiß']);
});

test('an empty search finds everyone, and a pattern is only text', () => {
  assert.deepEqual([found(' '), found('.*')], [NAMES, []]);
});
