import { displayNameSchema, idSchema, timeZoneSchema } from '@coachplan/domain/schemas';
import { Router } from 'express';
import { z } from 'zod';
import { signedIn } from '../../middleware/access.js';
import { validate } from '../../middleware/validate.js';
import { changeAccount, removeAccount, showAccount, showDeleted } from './account.controller.js';

const changesSchema = z.object({ displayName: displayNameSchema, timeZone: timeZoneSchema }).partial();

export const accountRoutes = () =>
  Router()
    .get('/account', signedIn, showAccount)
    .get('/account/deleted/:id', validate(z.object({ id: idSchema }), 'params'), showDeleted)
    .put('/account', signedIn, validate(changesSchema), changeAccount)
    .delete('/account', signedIn, removeAccount);
