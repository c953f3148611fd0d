// The shape of a draft, which may be incomplete. `planProblems` says what publishing needs on top.
import { z } from 'zod';
import { LIMITS, MAX_PRICE_CENTS, RANGES } from '../limits.js';
import { idSchema, listUpTo, nameText, noteText, numberIn, textUpTo } from './common.js';

const wholeOrEmpty = (range) => numberIn(range).int('Enter a whole number').nullable().default(null);

const itemSchema = z.object({
  id: idSchema,
  food: textUpTo(LIMITS.foodChars),
  portion: nameText.default(''),
  isDefault: z.boolean(),
  optionGroup: nameText,
});

const mealSchema = z.object({
  id: idSchema,
  name: nameText,
  time: nameText.nullable().default(null),
  note: noteText.default(''),
  items: listUpTo(itemSchema, LIMITS.itemsPerMeal, 'items in a meal'),
});

const exerciseSchema = z.object({
  id: idSchema,
  name: nameText,
  sets: wholeOrEmpty(RANGES.sets),
  reps: nameText.default(''),
  restSec: wholeOrEmpty(RANGES.restSec),
  howTo: noteText.default(''),
});

const sessionSchema = z.object({
  id: idSchema,
  name: nameText,
  exercises: listUpTo(exerciseSchema, LIMITS.exercises, 'exercises in a workout'),
});

const dayTypeSchema = z.object({
  id: idSchema,
  label: nameText,
  weekdays: listUpTo(z.int().min(1).max(7), 7, 'weekdays'),
  note: noteText.default(''),
  meals: listUpTo(mealSchema, LIMITS.mealsPerDay, 'meals in a day type'),
  session: sessionSchema.nullable().default(null),
});

const shopItemSchema = z.object({
  id: idSchema,
  store: nameText,
  product: nameText,
  brand: nameText.default(''),
  quantity: nameText.default(''),
  priceCents: z.int().min(0).max(MAX_PRICE_CENTS).nullable().default(null),
  barcode: nameText.nullable().default(null),
});

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, like EUR');

export const draftPlanSchema = z.object({
  currency: currencySchema,
  note: noteText.default(''),
  dayTypes: listUpTo(dayTypeSchema, LIMITS.dayTypes, 'day types'),
  shopItems: listUpTo(shopItemSchema, LIMITS.shopItems, 'shopping items').default([]),
});
