import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';

import { createApp } from '#server/app.js';
import { NO_PUSH_GATEWAY } from '#server/push/gateway.js';
import { serveRealtime } from '#server/realtime/serve-realtime.js';
import { createKeyring } from '#server/sealing/keyring.js';

// A new connection costs a phone on a weak link a second or more. Android keeps an idle one for five minutes.
const OPTIONS = { keepAliveTimeout: 310_000 };

/** Gives a server that is not yet listening. `clock.now()` is the time in milliseconds; `pushGateway` is optional. */
export function createServer(services) {
  const { tls, isEncrypted } = services.settings;
  const context = {
    pushGateway: NO_PUSH_GATEWAY,
    ...services,
    keyring: createKeyring(services.settings, services.log),
  };
  const app = createApp(context);
  const server = tls
    ? https.createServer({ ...OPTIONS, cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) }, app)
    : http.createServer(OPTIONS, app);
  // An upgrade never reaches Express, which alone knows which proxy to believe.
  const protocolOf = (upgrade) => Object.setPrototypeOf(upgrade, app.request).protocol;
  const isAllowed = (upgrade) => !isEncrypted || ['https', 'wss'].includes(protocolOf(upgrade));

  return serveRealtime(server, context, isAllowed);
}
