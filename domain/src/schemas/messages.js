import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { idSchema, nameText, noteText } from './common.js';

const durationMessage = `A voice note lasts at most ${LIMITS.voiceSeconds / 60} minutes`;

export const messageSchema = z.discriminatedUnion('kind', [
  z.object({ linkId: idSchema, kind: z.literal('text'), text: noteText.trim().min(1, 'Write a message') }),
  z.object({ linkId: idSchema, kind: z.literal('photo'), mediaKey: nameText, text: noteText.nullish() }),
  z.object({
    linkId: idSchema,
    kind: z.literal('voice'),
    mediaKey: nameText,
    durationSec: z.number().min(0).max(LIMITS.voiceSeconds, durationMessage),
  }),
]);
