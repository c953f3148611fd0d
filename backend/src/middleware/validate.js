import { messagesByPath } from '@coachplan/domain/schemas';
import { badRequest } from '../errors.js';

// A plan can break a rule thousands of times, and the answer should stay small.
const MAX_FIELDS = 100;

/** Checks `req.body`, `req.query` or `req.params`, and adds the clean values to `req.input`. */
export const validate =
  (schema, part = 'body') =>
  (req, _res, next) => {
    const { data, error } = schema.safeParse(req[part] ?? {});
    if (error) {
      throw badRequest(error.issues[0].message, messagesByPath(error.issues.slice(0, MAX_FIELDS)));
    }
    req.input = { ...req.input, ...data };
    next();
  };
