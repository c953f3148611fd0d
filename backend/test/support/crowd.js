// Many sample people, made through the services so that no password has to be hashed for each.
import { randomUUID } from 'node:crypto';
import { addDays, usualDayType } from '@coachplan/domain';
import { sizedPlan } from '@coachplan/domain/samples';
import { createUser } from '../../src/modules/account/account.service.js';
import { startSignIn } from '../../src/modules/auth/auth.service.js';
import { insertLink } from '../../src/modules/links/links.service.js';
import { fetchClient } from './fetchClient.js';
import { newEmail, publish, tickOp } from './people.js';

const AT_ONCE = 16;

/** `make(index)` for each index below `count`, a few at a time. */
export async function makeMany(count, make) {
  const made = [];
  for (let from = 0; from < count; from += AT_ONCE) {
    const length = Math.min(AT_ONCE, count - from);
    made.push(...(await Promise.all(Array.from({ length }, (_, at) => make(from + at)))));
  }
  return made;
}

export async function quickClient({ url }, displayName = 'Sample Client') {
  const { token, user } = await startSignIn(await createUser({ email: newEmail(), displayName }));
  return { ...user, ...fetchClient(url, token), token, url };
}

/** Clients of `pro`, each with a published plan of the usual size as `plan`. */
export const crowdOf = (server, pro, count) =>
  makeMany(count, async (at) => {
    const client = await quickClient(server, `Sample Client ${at + 1}`);
    await insertLink(client.id, pro.id);
    return { ...client, plan: await publish(pro, client, sizedPlan(randomUUID)) };
  });

/** A tick for every meal of the `days` dates that end on `lastDate`. */
export const ticksUpTo = (plan, lastDate, days) =>
  Array.from({ length: days }, (_, back) => addDays(lastDate, -back)).flatMap((date) =>
    usualDayType(plan, date).meals.map((meal) => tickOp(plan, meal, date)),
  );

export const utcToday = () => new Date().toISOString().slice(0, 10);
