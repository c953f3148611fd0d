// Where the keyboard leads, so that a plan can be typed straight through.
import { fieldText, foodGroups, lastStep, parentPath, partAt } from '@coachplan/domain';

// The fields that Enter walks through in each kind of part, and the list that it then goes into.
const FLOW = {
  dayTypes: { fields: ['label'], into: 'meals' },
  meals: { fields: ['name', 'time'], into: 'items' },
  items: { fields: ['food', 'portion'] },
  session: { fields: ['name'], into: 'exercises' },
  exercises: { fields: ['name', 'sets', 'reps', 'restSec'] },
  shopItems: { fields: ['product', 'store', 'brand', 'quantity', 'priceCents'] },
};

export const kindOf = (partPath) =>
  lastStep(lastStep(partPath) === 'session' ? partPath : parentPath(partPath));

export const firstField = (partPath) => `${partPath}.${FLOW[kindOf(partPath)].fields[0]}`;

/** The part after `id` as the list is drawn, the first without an `id`, or else a new one. */
function onTo(plan, listPath, id) {
  const parts = partAt(plan, listPath);
  const rows = lastStep(listPath) === 'items' ? foodGroups(parts).flat() : parts;
  const next = rows[rows.findIndex((row) => row.id === id) + 1];
  return next ? { focusPath: firstField(`${listPath}.${next.id}`) } : { addTo: listPath };
}

/** What Enter in a field does: { focusPath } or { addTo: listPath }, after removing any `dropPath`. */
export function afterEnter(draft, path) {
  const partPath = parentPath(path);
  const listPath = parentPath(partPath);
  const kind = kindOf(partPath);
  const { fields, into } = FLOW[kind];
  const following = onTo(
    draft.plan,
    into ? `${partPath}.${into}` : listPath,
    into ? null : lastStep(partPath),
  );

  // A second Enter, on the blank row that the first one made, ends the meal.
  const isBlank = fields.every((field) => !fieldText(draft, `${partPath}.${field}`));
  if (kind === 'items' && isBlank && following.addTo) {
    const mealPath = parentPath(listPath);
    return { dropPath: partPath, ...onTo(draft.plan, parentPath(mealPath), lastStep(mealPath)) };
  }
  const at = fields.indexOf(lastStep(path));
  return at >= 0 && at < fields.length - 1 ? { focusPath: `${partPath}.${fields[at + 1]}` } : following;
}

/** When a new food below another is begun with "or ", what follows that word. Otherwise null. */
export function alternativeIn(draft, path, text) {
  const [, rest] = /^\s*or\s+(.*)$/is.exec(text) ?? [];
  if (lastStep(path) !== 'food' || rest === undefined || !/^(or?)?$/i.test(fieldText(draft, path)))
    return null;
  const itemPath = parentPath(path);
  const groups = foodGroups(partAt(draft.plan, parentPath(itemPath)));
  const row = groups.findIndex(([first]) => first.id === lastStep(itemPath));
  return row > 0 ? rest : null;
}
