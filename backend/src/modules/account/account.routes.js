import { displayNameSchema, timeZoneSchema } from '@coachplan/domain/schemas';
import { Router } from 'express';
import { z } from 'zod';
import { signedIn } from '../../middleware/access.js';
import { validate } from '../../middleware/validate.js';
import { changeAccount, removeAccount, showAccount } from './account.controller.js';

const changesSchema = z.object({ displayName: displayNameSchema, timeZone: timeZoneSchema }).partial();

export const accountRoutes = () =>
  Router()
    .get('/account', signedIn, showAccount)
    .put('/account', signedIn, validate(changesSchema), changeAccount)
    .delete('/account', signedIn, removeAccount);
