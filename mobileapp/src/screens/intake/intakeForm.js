import { RANGES, parseAmount, parseTags } from '@coachplan/domain';
import { intakeSchema, noteText } from '@coachplan/domain/schemas';

export const COMMON_INTOLERANCES = [
  'Gluten',
  'Lactose',
  'Egg',
  'Nuts',
  'Peanuts',
  'Fish',
  'Shellfish',
  'Soy',
];

const isCommon = (tag) => COMMON_INTOLERANCES.includes(tag);

export const formValuesOf = (intake) => ({
  ageYears: String(intake?.ageYears ?? ''),
  heightCm: String(intake?.heightCm ?? ''),
  sex: intake?.sex ?? '',
  goal: intake?.goal ?? '',
  foods: intake?.foods ?? '',
  training: intake?.training ?? '',
  tags: intake?.intolerances.filter(isCommon) ?? [],
  intolerances: intake?.intolerances.filter((tag) => !isCommon(tag)).join(', ') ?? '',
});

export const intakeForm = {
  parsers: {
    ageYears: (text) => parseAmount(text, RANGES.ageYears, { whole: true }),
    heightCm: (text) => parseAmount(text, RANGES.heightCm),
    intolerances: (text, { tags }) => {
      const { error } = noteText.safeParse(text);
      return error ? { error: error.issues[0].message } : { value: parseTags(text, tags) };
    },
  },
  schema: intakeSchema,
};
