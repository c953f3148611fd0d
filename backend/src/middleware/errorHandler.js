import { LIMITS } from '@coachplan/domain';
import mongoose from 'mongoose';
import { logger } from '../config/logger.js';
import { ApiError, badRequest, notFound, tooLarge, unavailable } from '../errors.js';
import { isConnected } from '../store/connection.js';

const { mongo } = mongoose;

const AWAY_ERRORS = [
  mongo.MongoNetworkError,
  mongo.MongoServerSelectionError,
  mongo.MongoOperationTimeoutError,
  mongo.MongoNotConnectedError,
  mongo.MongoTopologyClosedError,
  mongo.MongoWriteConcernError,
  mongoose.Error.MongooseServerSelectionError,
];

// MongoDB's codes for a time-out, a shutdown and a change of primary.
const AWAY_CODES = new Set([50, 91, 189, 262, 10107, 11600, 11602, 13435, 13436]);

const isDatabaseAway = (error) =>
  AWAY_ERRORS.some((kind) => error instanceof kind) ||
  (error instanceof mongo.MongoError &&
    (AWAY_CODES.has(error.code) || error.hasErrorLabel('TransientTransactionError'))) ||
  !isConnected();

/** The answer for any error. One that nobody expected is logged. */
export function toApiError(error, where) {
  if (error instanceof ApiError) return error;
  // Express and its body parser mark what the caller got wrong.
  if (error?.status === 413) return tooLarge(`A request can be at most ${LIMITS.bodyBytes / 1e6} MB`);
  if (error?.type === 'entity.parse.failed') return badRequest('The body must be a JSON object');
  if (error?.status === 404) return notFound();
  if (error?.status >= 400 && error.status < 500) return badRequest('The request could not be read');
  if (isDatabaseAway(error)) {
    logger.warn({ where, cause: error?.name }, 'The database did not answer');
    return unavailable();
  }
  logger.error({ where, err: error }, 'Unexpected error');
  return new ApiError(500, 'server_error', 'Something went wrong on the server');
}

export function errorHandler(error, req, res, _next) {
  // The route's pattern, since the address itself can hold a code or a token.
  const { status, code, message, extra } = toApiError(error, `${req.method} ${req.route?.path ?? ''}`);
  if (res.headersSent) return res.destroy();
  if (status === 503) res.set('Retry-After', '2');
  res
    .status(status)
    .type('json')
    .json({ error: { code, message, ...extra } });
}
