import { LIMITS } from '@coachplan/domain';
import { disconnectUser } from '../../realtime/hub.js';
import { inTransaction } from '../../store/transaction.js';
import {
  createUser,
  holdUser,
  updateUser,
  userByEmail,
  userByGoogleSub,
} from '../account/account.service.js';
import { revokeAccessOf } from '../auth/auth.service.js';

// Anyone can sign up with another person's email, so a password that never proved it gives way.
async function joinWithin(session, userId, googleSub) {
  const user = await holdUser(userId, session);
  if (!user || (user.googleSub && user.googleSub !== googleSub)) return null;
  const passwordDropped = !user.emailProven;
  const dropping = passwordDropped && { $unset: { passwordHash: 1 } };
  await updateUser(userId, { $set: { googleSub, emailProven: true }, ...dropping }, session);
  if (passwordDropped) await revokeAccessOf(userId, session);
  return { userId, passwordDropped };
}

/**
 * Finds, joins or makes the account of a Google user whose email is verified: { userId, passwordDropped }.
 * Null when that email's account belongs to another Google user.
 */
export async function accountForGoogle({ sub, email, name }) {
  const known = await userByGoogleSub(sub);
  if (known) return { userId: known.id, passwordDropped: false };

  const holder = await userByEmail(email);
  if (holder) {
    const joined = await inTransaction((session) => joinWithin(session, holder.id, sub));
    if (joined?.passwordDropped) disconnectUser(holder.id);
    return joined;
  }
  const displayName = name?.trim().slice(0, LIMITS.nameChars);
  const made = await createUser({ email, displayName, googleSub: sub, emailProven: true });
  return { userId: made.id, passwordDropped: false };
}
