import { recoverSchema, resetSchema } from '@coachplan/domain/schemas';
import { Router } from 'express';
import { byAddress, byEmail, limitRate } from '../../middleware/rateLimit.js';
import { validate } from '../../middleware/validate.js';
import { confirmRecovery, postRecover, postReset } from './recovery.controller.js';

export function recoveryRoutes(settings) {
  // Past a limit no mail goes out, and the answer is still the same.
  const mails = [
    limitRate(settings, { name: 'recover-address', limit: 100, key: byAddress, onLimit: confirmRecovery }),
    limitRate(settings, { name: 'recover', limit: 5, key: byEmail, onLimit: confirmRecovery }),
  ];
  const wrongLinks = limitRate(settings, {
    name: 'reset-address',
    what: 'wrong links',
    limit: 300,
    key: byAddress,
    onlyStatus: 400,
  });
  return Router()
    .post('/auth/recover', validate(recoverSchema), mails, postRecover(settings))
    .post('/auth/reset', validate(resetSchema), wrongLinks, postReset);
}
