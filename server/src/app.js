import compression from 'compression';
import express from 'express';

import { accessLogRoutes } from '#server/access-logs/routes.js';
import { auditRefusals } from '#server/audit/refusals.js';
import { auditRoutes } from '#server/audit/routes.js';
import { authenticate } from '#server/auth/authenticate.js';
import { passwordResetRoutes, passwordRoutes } from '#server/auth/password-routes.js';
import { registrationRoutes } from '#server/auth/registration-routes.js';
import { authRoutes } from '#server/auth/routes.js';
import { courseRoutes } from '#server/courses/routes.js';
import { erasureRoutes } from '#server/erasure/routes.js';
import { eventRoutes } from '#server/events/routes.js';
import { answerErrors, notFound } from '#server/http/error-handler.js';
import { healthRoutes } from '#server/http/health.js';
import { smallJsonBody } from '#server/http/json-body.js';
import { requireHttps, securityHeaders } from '#server/http/transport.js';
import { interventionRoutes } from '#server/interventions/routes.js';
import { careRoutes } from '#server/participants/care-routes.js';
import { tagRoutes } from '#server/participants/tag-routes.js';
import { deviceRoutes } from '#server/push/routes.js';
import { reportRoutes } from '#server/reports/routes.js';
import { startListRoutes } from '#server/start-lists/routes.js';
import { syncRoutes } from '#server/sync/routes.js';
import { coordinatorRoutes } from '#server/users/coordinator-routes.js';
import { profileRoutes } from '#server/users/profile-routes.js';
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
  app.use(passwordResetRoutes(context));

  app.use(authenticate(context));
  app.use(syncRoutes(context));
  app.use(smallJsonBody);
  app.use(eventRoutes(context));
  app.use(courseRoutes(context));
  app.use(startListRoutes(context));
  app.use(interventionRoutes(context));
  app.use(reportRoutes(context));
  app.use(tagRoutes(context));
  app.use(careRoutes(context));
  app.use(accessLogRoutes(context));
  app.use(auditRoutes(context));
  app.use(profileRoutes(context));
  app.use(deviceRoutes(context));
  app.use(passwordRoutes(context));
  app.use(userRoutes(context));
  app.use(coordinatorRoutes(context));
  app.use(erasureRoutes(context));

  app.use(notFound, auditRefusals(context), answerErrors(log));

  return app;
}
