// What a client does and sees in the simulation.

// Few dates, so that writes collide, and two months, so that a batch spans shelves.
export const DATES = ['2024-01-31', '2024-02-01'];

/** All the live records that a snapshot shows. Where it has only a payload, the text holds the op's id. */
export const recordsIn = ({ recordsOn, bodyEntries, intake }) => [
  ...DATES.flatMap(recordsOn),
  ...(bodyEntries ?? []).map((payload) => ({ table: 'bodyEntry', opId: payload.note, payload })),
  ...(intake ? [{ table: 'intake', opId: intake.goal, payload: intake }] : []),
];

const INTAKE = { ageYears: 34, sex: 'other', heightCm: 172, foods: '', training: '', intolerances: [] };

/** { table, key, value }. With no value it is a delete. */
function chooseWrite(random, plan, id) {
  const date = random.pick(DATES);
  const planVersion = plan.version;
  const [training] = plan.dayTypes;
  const meal = random.pick(training.meals.slice(0, 2));
  const [planned, other] = meal.items;
  const orDelete = (value) => (random.chance(0.35) ? undefined : value);
  const makers = {
    mealCheck: () => [
      { date, mealId: meal.id },
      { planVersion, done: random.chance(0.6) },
    ],
    swap: () => [
      { date, mealId: meal.id, optionGroup: planned.optionGroup },
      orDelete({ planVersion, mealItemId: planned.id, replacementItemId: other.id }),
    ],
    workoutLog: () => [
      { date, sessionId: training.session.id },
      orDelete({ planVersion, completedAt: `${date}T12:00:00.000Z` }),
    ],
    dayChoice: () => [{ date }, orDelete({ planVersion, dayTypeId: random.pick(plan.dayTypes).id })],
    bodyEntry: () => [{ date }, orDelete({ weightKg: 60 + random.below(30), note: id })],
    intake: () => [{}, { ...INTAKE, goal: id }],
  };
  const table = random.weighted({
    mealCheck: 8,
    swap: 2,
    workoutLog: 2,
    dayChoice: 1,
    bodyEntry: 2,
    intake: 1,
  });
  const [key, value] = makers[table]();
  return { table, key, value };
}

/** One tap, in a tab whose screen is ready. */
export function tap({ random, oracle, tally, sinksBatch }, tab) {
  const snapshot = tab.sync.getSnapshot();
  if (!snapshot.plan) return;
  const id = random.id();
  const { table, key, value } = chooseWrite(random, snapshot.plan, id);

  // A bad write names a plan version that never was. Some earn their whole batch a 400.
  const isBad = Boolean(value?.planVersion) && random.chance(0.07);
  const payload = { ...key, ...value, ...(isBad && { planVersion: 999_999 }) };
  if (isBad) tally('badWrite');
  if (isBad && random.chance(0.5)) sinksBatch.add(id);

  const { accountId } = tab;
  const showing = recordsIn(snapshot);
  const write = oracle.began(id, { accountId, table, payload, isDelete: !value, isBad, showing });
  tab.ids.push(id);
  tab.unstored.add(write);
  return (value ? tab.sync.write(table, payload) : tab.sync.remove(table, key))
    .then(
      () => {
        tally('savedWrite');
        write.isSaved = true;
        tab.watcher.raise(write);
      },
      () => tally('unsavedWrite'),
    )
    .finally(() => tab.unstored.delete(write));
}

/** Retry on any listed write, or Discard on a refused one. */
export function handleProblem({ random, oracle, tally }, tab) {
  const { problems } = tab.sync.getSnapshot();
  if (problems.length === 0) return;
  const { opId, state } = random.pick(problems);
  const discards = state === 'refused' && random.chance(0.5);
  tally(discards ? 'discarded' : 'retried');
  if (discards) oracle.writes.get(opId).isDiscarded = true;
  (discards ? tab.sync.discard(opId) : tab.sync.retry(opId)).catch(() => tally('unsavedWrite'));
}
