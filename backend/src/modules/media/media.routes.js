import { idSchema } from '@coachplan/domain/schemas';
import { Router } from 'express';
import { z } from 'zod';
import { signedIn } from '../../middleware/access.js';
import { byUser, limitRate } from '../../middleware/rateLimit.js';
import { validate } from '../../middleware/validate.js';
import { postMedia, showMedia } from './media.controller.js';
import { receiveUpload } from './upload.js';

const formSchema = z.object({ linkId: idSchema });

export function mediaRoutes(settings) {
  const uploads = limitRate(settings, { name: 'upload', what: 'uploads', limit: 200, key: byUser });
  return Router()
    .post('/media', signedIn, uploads, receiveUpload, validate(formSchema), postMedia)
    .get('/media/:mediaKey', signedIn, showMedia);
}
