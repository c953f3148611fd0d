import { inBackground } from '../../jobs/background.js';
import { forgetRateCounts } from '../../middleware/rateLimitStore.js';
import { disconnectUser } from '../../realtime/hub.js';
import { inTransaction } from '../../store/transaction.js';
import { revokeAccessOf } from '../auth/auth.service.js';
import { eraseCodesOf } from '../links/codes.service.js';
import { announceLinks, endLinksWithin, eraseLinksOf } from '../links/links.service.js';
import { eraseRecordsOf } from '../logs/logs.service.js';
import { erasePlansOf } from '../plans/plans.service.js';
import { holdUser, reduceToMarker } from './account.service.js';

/** Removes all that refers to a deleted account, of either role. Safe to repeat, from any point. */
export async function eraseDataOf(userId) {
  await revokeAccessOf(userId);
  await eraseCodesOf(userId);
  await eraseRecordsOf(userId);
  await erasePlansOf(userId);
  await eraseLinksOf(userId);
  await forgetRateCounts(userId);
}

async function closeWithin(session, userId) {
  const user = await holdUser(userId, session);
  if (!user) return [];
  await reduceToMarker(userId, session);
  // These can't be found once the email is gone.
  await forgetRateCounts(user.email, session);
  return endLinksWithin(session, userId);
}

/** Ends all access and frees the email in one step, then erases. The sweep finishes what fails here. */
export async function deleteAccount(userId) {
  const ended = await inTransaction((session) => closeWithin(session, userId));
  disconnectUser(userId);
  announceLinks(userId, { ended });
  await inBackground('An erasure', () => eraseDataOf(userId));
}
