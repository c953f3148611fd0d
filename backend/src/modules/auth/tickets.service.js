// Single-use tokens. Only their hashes are stored, so a copy of the database opens no account.
import { createHash, randomBytes } from 'node:crypto';
import { Ticket } from './auth.model.js';

/** One kind of token, good for `lifeMs`. `find` and `take` give { userId, details }, or null. */
export function ticketsFor(purpose, lifeMs) {
  const idOf = (token) => `${purpose}:${createHash('sha256').update(token).digest('base64url')}`;
  // The index that removes expired ones can be a minute late.
  const valid = (token) => ({ _id: idOf(token), expiresAt: { $gt: new Date() } });
  return {
    async issue({ userId, details }) {
      // Hexadecimal, since mail readers leave a final - or _ out of a link.
      const token = randomBytes(16).toString('hex');
      await Ticket.create({ _id: idOf(token), userId, details, expiresAt: Date.now() + lifeMs });
      return token;
    },
    find: (token) => Ticket.findOne(valid(token)).lean(),
    take: (token, session) => Ticket.findOneAndDelete(valid(token), { session }).lean(),
  };
}
