// First, since it reaches only the schemas made after it. It halves the time that checking a record takes.
import 'zod/compile';
import { once } from 'node:events';

import { openServices } from '#server/open-services.js';
import { registerDataKey } from '#server/sealing/key-register.js';
import { createKeyring } from '#server/sealing/keyring.js';
import { createServer } from '#server/server.js';

// No phone waits longer than this for an answer.
const GRACE_MS = 15_000;

async function serve() {
  const services = await openServices(process.env);
  const { pool, settings, log } = services;
  const server = createServer(services);
  // Listening for good, since under npm one Ctrl-C arrives twice.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

  await registerDataKey(pool, createKeyring(settings));
  await once(server.listen(settings.port, settings.host), 'listening');
  log.info(server.address(), 'Staffetta is listening');

  if (!settings.isEncrypted) log.warn('Phones need HTTPS: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXY');

  await stopSignal;
  log.info('Finishing the requests under way');
  // close() drops only the connections that are idle at that moment.
  setInterval(() => server.closeIdleConnections(), 100).unref();
  setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
  await once(server.close(), 'close');
  await pool.end();
}

await serve().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
