// Gives sample clients a past, which the API alone can't.
import { randomUUID } from 'node:crypto';
import { addDays, dateInZone } from '@coachplan/domain';
import { samplePlan } from '@coachplan/domain/samples';
import { link, publish, signUpClient, signUpPro } from '../../backend/test/support/index.js';

export const daysAgo = (days, timeZone = 'UTC') => addDays(dateInZone(new Date(), timeZone), -days);

/** The sample plan, with its training day (four meals and a workout) on every weekday. */
export function dailyTraining() {
  const plan = samplePlan(randomUUID);
  const [training, rest] = plan.dayTypes;
  training.weekdays = [1, 2, 3, 4, 5, 6, 7];
  rest.weekdays = [];
  return plan;
}

export const dateVersion = ({ db }, { clientId, version }, date) =>
  db
    .collection('planlists')
    .updateOne(
      { _id: clientId, 'versions.version': version },
      { $set: { 'versions.$.effectiveFrom': date } },
    );

export function dateLastSync({ db }, client, date) {
  const noon = new Date(`${date}T12:00:00Z`);
  return db
    .collection('users')
    .updateOne({ _id: client.id }, { $set: { lastSyncedAt: noon, lastActivityAt: noon } });
}

/** A client who has been linked, and on `dailyTraining`, since `date`: { client, pro, plan }. */
export async function coachedSince(server, date, { pro: given, displayName } = {}) {
  const [client, pro] = await Promise.all([
    signUpClient(server, { displayName }),
    given ?? signUpPro(server),
  ]);
  await link(client, pro);
  const plan = await publish(pro, client, dailyTraining());
  await dateVersion(server, plan, date);
  await server.db
    .collection('links')
    .updateOne({ clientId: client.id }, { $set: { createdAt: new Date(`${date}T00:00:00Z`) } });
  return { client, pro, plan };
}
