import { nameText, noteText } from '@coachplan/domain/schemas';
import { Router } from 'express';
import { z } from 'zod';
import { byAddress, limitRate } from '../../middleware/rateLimit.js';
import { validate } from '../../middleware/validate.js';
import { googleController } from './google.controller.js';

const offerSchema = z.object({ returnTo: noteText });
const startSchema = offerSchema.extend({
  challenge: nameText.regex(/^[\w-]{43}$/, 'Must be a SHA-256 hash in base64url'),
});
const callbackSchema = z.object({ state: nameText, code: noteText, error: nameText }).partial();
const tradeSchema = z.object({
  token: nameText,
  verifier: nameText.regex(/^[\w.~-]{43,128}$/, 'Must be 43 to 128 letters, digits or - . _ ~'),
});

export function googleRoutes(settings) {
  const { showOffer, start, finish, trade } = googleController(settings);
  const starts = limitRate(settings, { name: 'google', what: 'sign-ins', limit: 1000, key: byAddress });
  return Router()
    .get('/auth/google/offer', validate(offerSchema, 'query'), showOffer)
    .get('/auth/google', validate(startSchema, 'query'), starts, start)
    .get('/auth/google/callback', validate(callbackSchema, 'query'), finish)
    .post('/auth/google/trade', validate(tradeSchema), trade);
}
