import { ApiError } from '../../errors.js';
import { sendMail } from '../../mail/mailer.js';
import { forgetRateCounts } from '../../middleware/rateLimitStore.js';
import { disconnectUser } from '../../realtime/hub.js';
import { inTransaction } from '../../store/transaction.js';
import { updateUser, userByEmail } from '../account/account.service.js';
import { hashPassword, revokeAccessOf } from '../auth/auth.service.js';
import { ticketsFor } from '../auth/tickets.service.js';

const resets = ticketsFor('reset', 3_600_000);

const invalidLink = () => new ApiError(400, 'invalid', 'This link has expired or has already been used');

// Short lines of ASCII go out unencoded, so the link can also be copied from a saved file.
const resetText = (link) => `To choose a new password for Coaching Plan, open this link:

${link}

It works once, within an hour.
If you did not ask for it, ignore this mail. Nothing has changed.
`;

export async function mailResetLink(settings, email) {
  const user = await userByEmail(email);
  if (!user) return;
  const link = `${settings.publicUrl}/app/reset?token=${await resets.issue({ userId: user.id })}`;
  await sendMail(settings, { to: user.email, subject: 'Reset your password', text: resetText(link) });
}

/** Sets the password, and ends every sign-in and every other reset link of the account. */
export async function resetPassword({ token, password }) {
  // Checked first, so that a wrong token costs no hashing.
  if (!(await resets.find(token))) throw invalidLink();
  const passwordHash = await hashPassword(password);
  const userId = await inTransaction(async (session) => {
    const ticket = await resets.take(token, session);
    const user = ticket && (await updateUser(ticket.userId, { passwordHash, emailProven: true }, session));
    if (!user) throw invalidLink();
    await revokeAccessOf(user.id, session);
    // Whoever forgot their password has often used up their tries.
    await forgetRateCounts(user.email, session);
    return user.id;
  });
  disconnectUser(userId);
}
