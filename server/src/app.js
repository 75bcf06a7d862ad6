import compression from 'compression';
import express from 'express';

import { auditRefusals } from '#server/audit/refusals.js';
import { authenticate } from '#server/auth/authenticate.js';
import { registrationRoutes } from '#server/auth/registration-routes.js';
import { authRoutes } from '#server/auth/routes.js';
import { eventRoutes } from '#server/events/routes.js';
import { answerErrors, notFound } from '#server/http/error-handler.js';
import { healthRoutes } from '#server/http/health.js';
import { smallJsonBody } from '#server/http/json-body.js';
import { requireHttps, securityHeaders } from '#server/http/transport.js';
import { interventionRoutes } from '#server/interventions/routes.js';
import { syncRoutes } from '#server/sync/routes.js';
import { userRoutes } from '#server/users/routes.js';

export function createApp(context) {
  const { settings, log } = context;
  const app = express();

  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', settings.trustedProxies);

  app.use(securityHeaders, compression());
  app.use(healthRoutes(context));

  if (settings.isEncrypted) app.use(requireHttps);

  app.use('/auth', smallJsonBody);
  app.use(registrationRoutes(context));
  app.use(authRoutes(context));

  app.use(authenticate(context));
  app.use(syncRoutes(context));
  app.use(smallJsonBody);
  app.use(eventRoutes(context));
  app.use(interventionRoutes(context));
  app.use(userRoutes(context));

  app.use(notFound, auditRefusals(context), answerErrors(log));

  return app;
}
