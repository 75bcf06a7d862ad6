import { useServices } from '#src/services/services-context.js';
import { createHttp } from '#src/session/http.js';

/** Posts with no session. Only the `expected` status is a success, since a captive portal says 200 to anything. */
export function useSignedOutPost(url, expected) {
  const services = useServices();

  return (body) => createHttp(services).post(url, body, { validateStatus: (status) => status === expected });
}
