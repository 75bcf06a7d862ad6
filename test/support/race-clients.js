import { createRaceClient } from '../../dev/race-client.js';

/** A signed-out client of the test server or of the fake one, and that of a new admin. */
export async function clientsOf(server) {
  const api = createRaceClient({ baseURL: server.url, adapter: server.adapter });

  return { api, admin: await api.signIn(await server.signedIn('admin')) };
}
