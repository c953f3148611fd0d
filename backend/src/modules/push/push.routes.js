import { nameText, noteText } from '@coachplan/domain/schemas';
import { Router } from 'express';
import { z } from 'zod';
import { signedIn } from '../../middleware/access.js';
import { byUser, limitRate } from '../../middleware/rateLimit.js';
import { validate } from '../../middleware/validate.js';
import { putPushToken } from './push.controller.js';

const deviceSchema = z.object({
  token: noteText.trim().min(1, 'Send a token'),
  platform: nameText.trim().min(1, 'Name the platform'),
});

export function pushRoutes(settings) {
  const saves = limitRate(settings, { name: 'push-token', what: 'registrations', limit: 100, key: byUser });
  return Router().put('/push-token', signedIn, validate(deviceSchema), saves, putPushToken);
}
