// A token only names a stored sign-in. That record decides whether it still holds.
import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';

let key;

export function useSigningSecret(secret) {
  // jsonwebtoken would otherwise try to parse the string as a public key on every call.
  key = createSecretKey(Buffer.from(secret));
}

export const signToken = ({ userId, signInId }) => jwt.sign({ sub: userId, sid: signInId }, key);

/** { userId, signInId }, or null for anything that this server didn't sign as a sign-in. */
export function readToken(token) {
  try {
    const { sub, sid } = jwt.verify(token, key, { algorithms: ['HS256'] });
    return sub && sid ? { userId: sub, signInId: sid } : null;
  } catch {
    return null;
  }
}
