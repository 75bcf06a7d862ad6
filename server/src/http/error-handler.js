import { ApiError } from './api-error.js';

/** Express and its body parser mark what is the request's own fault with a 4xx status. */
function codeOfBadRequest({ status, type, code }) {
  if (status === 413) return 'too_large';
  if (status === 415) return 'unsupported_encoding';
  if (type === 'entity.parse.failed') return 'malformed_json';

  return code?.startsWith('Z_') ? 'malformed_gzip' : 'bad_request';
}

function answerTo(error) {
  if (error instanceof ApiError) return error;
  if (error.status >= 400 && error.status < 500) return new ApiError(error.status, codeOfBadRequest(error));

  return new ApiError(500, 'server_error');
}

export const answerErrors = (log) => (error, request, response, _next) => {
  const { status, code, extra } = answerTo(error);

  // The route's pattern, since an address can hold a tag or a name that someone searched for.
  if (status === 500) log.error({ err: error, method: request.method, route: request.route?.path }, 'A request failed');

  if (response.headersSent) return response.destroy();
  if (extra.retryAfterS) response.set('Retry-After', String(extra.retryAfterS));

  response.status(status).json({ error: { code, ...extra } });
};

export function notFound() {
  throw new ApiError(404, 'not_found');
}
