import helmet from 'helmet';

import { ApiError } from './api-error.js';

function forbidCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** Those that mean something for an API. Helmet's full set adds 600 bytes to each answer, on links where bytes count. */
export const securityHeaders = [
  helmet.contentSecurityPolicy({ useDefaults: false, directives: { defaultSrc: "'none'", frameAncestors: "'none'" } }),
  helmet.strictTransportSecurity({ includeSubDomains: false }),
  helmet.xContentTypeOptions(),
  forbidCaching,
];

export function requireHttps(request, _response, next) {
  if (!request.secure) throw new ApiError(400, 'https_required');

  next();
}
