// A person is a signed-in fetch client, with { id, email, password, displayName, token, url }.
import { randomUUID } from 'node:crypto';
import { TABLES } from '@coachplan/domain';
import { samplePlan } from '@coachplan/domain/samples';
import { setRole } from '../../src/service.js';
import { fetchClient, ok } from './fetchClient.js';

export const PASSWORD = 'sample password';

export const newEmail = () => `${randomUUID()}@example.com`;

const personOf = ({ url }, { token, user }, password) => ({
  ...user,
  ...fetchClient(url, token),
  password,
  token,
  url,
});

export async function signUpClient(
  server,
  { email = newEmail(), password = PASSWORD, displayName = 'Sample Client' } = {},
) {
  const answer = await ok(fetchClient(server.url).post('/auth/signup', { email, password, displayName }));
  return personOf(server, answer, password);
}

export async function signUpPro(server, details = {}) {
  const person = await signUpClient(server, { displayName: 'Sample Professional', ...details });
  await setRole(person.email, 'pro');
  return { ...person, role: 'pro' };
}

/** The same person on another device. */
export async function signInAgain(server, { email, password }) {
  return personOf(
    server,
    await ok(fetchClient(server.url).post('/auth/signin', { email, password })),
    password,
  );
}

export const newCode = async (pro) => (await ok(pro.post('/pro/codes', {}))).code;

/** Links the two with a new code, ending any other link of the client's. Gives the link. */
export async function link(client, pro) {
  const code = await newCode(pro);
  return (await ok(client.post('/link', { code, replace: true }))).link;
}

/** Saves `plan` as the draft and publishes it. Gives the published plan. */
export async function publish(pro, client, plan = samplePlan(randomUUID)) {
  const path = `/pro/clients/${client.id}`;
  const { revision: baseRevision } = await ok(pro.get(`${path}/draft`));
  const { revision } = await ok(pro.put(`${path}/draft`, { baseRevision, plan }));
  return (await ok(pro.post(`${path}/publish`, { revision }))).plan;
}

/** A new client, linked to `pro` or a new professional, with the sample plan: { client, pro, link, plan }. */
export async function coachedClient(server, pro) {
  const [client, coach] = await Promise.all([signUpClient(server), pro ?? signUpPro(server)]);
  return { client, pro: coach, link: await link(client, coach), plan: await publish(coach, client) };
}

let lastStampMs = 0;

/** An op stamped later than every one made here before it, unless its payload has a stamp. */
export function makeOp(table, payload, op = 'upsert') {
  lastStampMs = Math.max(Date.now(), lastStampMs + 1);
  return {
    id: randomUUID(),
    table,
    op,
    payload: { updatedAt: new Date(lastStampMs).toISOString(), ...payload },
  };
}

export const tickOp = (plan, meal, date, more) =>
  makeOp('mealCheck', { date, mealId: meal.id, planVersion: plan.version, done: true, ...more });

export const SAMPLE_INTAKE = {
  ageYears: 34,
  sex: 'female',
  heightCm: 172.5,
  goal: 'Run a half marathon',
  foods: 'Mostly home cooking',
  training: 'Three middays a week',
  intolerances: ['Lactose'],
};

/** Sends ops to the route of the first one's table. Gives their results. */
export const sendOps = async (client, ops) =>
  (await ok(client.put(TABLES[ops[0].table].route, { ops }))).results;
