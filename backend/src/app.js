import { LIMITS } from '@coachplan/domain';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { notFound } from './errors.js';
import { errorHandler } from './middleware/errorHandler.js';
import { storeGate } from './middleware/storeGate.js';
import { accountRoutes } from './modules/account/account.routes.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { googleRoutes } from './modules/google/google.routes.js';
import { linksRoutes } from './modules/links/links.routes.js';
import { logsRoutes } from './modules/logs/logs.routes.js';
import { mediaRoutes } from './modules/media/media.routes.js';
import { messagesRoutes } from './modules/messages/messages.routes.js';
import { plansRoutes } from './modules/plans/plans.routes.js';
import { recoveryRoutes } from './modules/recovery/recovery.routes.js';
import { pushRoutes } from './modules/push/push.routes.js';
import { rosterRoutes } from './modules/roster/roster.routes.js';
import { webApp } from './webApp.js';

// Each takes the settings and gives a router whose routes have their full paths and their own guards.
const MODULES = [
  // The busiest come first.
  logsRoutes,
  plansRoutes,
  authRoutes,
  accountRoutes,
  recoveryRoutes,
  googleRoutes,
  linksRoutes,
  rosterRoutes,
  messagesRoutes,
  mediaRoutes,
  pushRoutes,
];

function neverCached(_req, res, next) {
  res.setHeader('Cache-Control', 'no-store');
  next();
}

export function buildApp(settings) {
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  app.set('etag', false);
  app.disable('x-powered-by');

  app.use(webApp());
  // Any origin may call: access rests on the bearer token, and there are no cookies.
  app.use(helmet(), cors({ exposedHeaders: ['Retry-After'], maxAge: 7200 }), compression(), neverCached);
  // Whatever its stated type: a body that went unread would pass for an empty one.
  app.use(express.json({ limit: LIMITS.bodyBytes, type: (req) => !req.is('multipart') }), storeGate);

  app.get('/health', (_req, res) => res.json({ status: 'ok' }));
  for (const routes of MODULES) app.use(routes(settings));

  app.use((_req, _res, next) => next(notFound()));
  app.use(errorHandler);
  return app;
}
