import { randomUUID } from 'node:crypto';
import { LIMITS, emptyPlan, planProblems } from '@coachplan/domain';
import { messagesByPath } from '@coachplan/domain/schemas';
import { ApiError, notFound, tooLarge } from '../../errors.js';
import { emitToUsers } from '../../realtime/hub.js';
import { inTransaction } from '../../store/transaction.js';
import { todayOf, userById } from '../account/account.service.js';
import { holdLink } from '../links/links.service.js';
import { Draft, Plan, PlanList, draftId, planId } from './plans.model.js';

/** { revision, content }. Publishing keeps the draft, so it is also the professional's newest version. */
export async function draftOf(link, session) {
  const draft = await Draft.findById(draftId(link), null, { session }).lean();
  return draft ?? { revision: 0, content: JSON.stringify(emptyPlan()) };
}

/** The draft, in a transaction that no other write on this link can overlap. */
async function holdDraft(link, revision, session) {
  await holdLink(link.id, session);
  const draft = await draftOf(link, session);
  if (draft.revision === revision) return draft;
  const message = 'This draft was changed on another device';
  throw new ApiError(409, 'draft_conflict', message, { revision: draft.revision });
}

export async function saveDraft(link, { baseRevision, plan }) {
  const content = JSON.stringify(plan);
  if (Buffer.byteLength(content) > LIMITS.planBytes) {
    throw tooLarge(`A plan can be at most ${LIMITS.planBytes / 1000} kB`);
  }
  const draft = { proId: link.proId, clientId: link.clientId, revision: baseRevision + 1, content };
  await inTransaction(async (session) => {
    await holdDraft(link, baseRevision, session);
    await Draft.updateOne({ _id: draftId(link) }, draft, { session, upsert: true });
  });
  return draft.revision;
}

const outlineOf = ({ dayTypes }) => ({
  dayTypes: dayTypes.map(({ id, weekdays, meals, session }) => ({
    id,
    weekdays,
    meals: meals.map((meal) => ({ id: meal.id })),
    session: session && { id: session.id },
  })),
});

function requireComplete(plan) {
  const problems = planProblems(plan);
  if (problems.length === 0) return;
  const message = `The plan is not ready to publish. ${problems[0].message}`;
  throw new ApiError(422, 'plan_incomplete', message, { fields: messagesByPath(problems) });
}

async function publishWithin(session, link, revision, versionFloor) {
  const { clientId, proId } = link;
  const { content } = await holdDraft(link, revision, session);
  const list = await PlanList.findById(clientId, { versions: { $slice: -1 } }, { session }).lean();
  const newest = list?.versions[0];
  if (newest?.proId === proId && newest.revision === revision) return { listing: newest, isNew: false };

  const plan = JSON.parse(content);
  requireComplete(plan);
  const client = await userById(clientId, session);
  if (!client || client.deletedAt) throw notFound('That is not one of your clients');
  const publishedAt = new Date();
  const today = todayOf(client, publishedAt);
  const listing = {
    id: randomUUID(),
    version: Math.max(newest?.version ?? 0, versionFloor) + 1,
    proId,
    revision,
    publishedAt,
    effectiveFrom: newest?.effectiveFrom > today ? newest.effectiveFrom : today,
  };
  const outline = JSON.stringify(outlineOf(plan));
  await Plan.create([{ _id: planId(clientId, listing.version), clientId, content, outline }], { session });
  await PlanList.updateOne({ _id: clientId }, { $push: { versions: listing } }, { session, upsert: true });
  return { listing, isNew: true };
}

/** Publishes that revision of the draft, unless it is the newest version already. Gives its listing. */
export async function publishDraft(link, revision, { versionFloor }) {
  const { listing, isNew } = await inTransaction((session) =>
    publishWithin(session, link, revision, versionFloor),
  );
  if (isNew) emitToUsers([link.clientId, link.proId], 'plan:updated', { version: listing.version });
  return listing;
}
