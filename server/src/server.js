import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';

import { createApp } from '#server/app.js';
import { createKeyring } from '#server/sealing/keyring.js';

// A new connection costs a phone on a weak link a second or more. Android keeps an idle one for five minutes.
const OPTIONS = { keepAliveTimeout: 310_000 };

/** Gives a server that is not yet listening. `clock.now()` is the time in milliseconds. */
export function createServer(services) {
  const { tls } = services.settings;
  const app = createApp({ ...services, keyring: createKeyring(services.settings) });

  if (!tls) return http.createServer(OPTIONS, app);

  return https.createServer({ ...OPTIONS, cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) }, app);
}
