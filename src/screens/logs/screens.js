import { ROUTES } from '#src/navigation/routes.js';

import { AccessLogScreen } from './access-log-screen.jsx';
import { AuditTrailScreen } from './audit-trail-screen.jsx';
import { VerifyScreen } from './verify-screen.jsx';

export const logScreens = {
  [ROUTES.auditTrail]: AuditTrailScreen,
  [ROUTES.accessLog]: AccessLogScreen,
  [ROUTES.verifyLogs]: VerifyScreen,
};
