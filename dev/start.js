import { openServices } from '@staffetta/server/open-services';
import { createServer } from '@staffetta/server/server';
import { once } from 'node:events';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { createDatabaseIfMissing, databaseUrl } from './database.js';
import { moveTeams } from './demo/moving-teams.js';
import { PASSWORD, PEOPLE } from './demo/people.js';
import { seed } from './demo/seed.js';
import { createFakePushGateway } from './fake-push-gateway.js';
import { buildPreview, serveBuild, serveSources } from './preview-server.js';
import { createRaceClient } from './race-client.js';
import { stop } from './stop.js';

const HOST = '127.0.0.1';

// Public on purpose: they guard invented people, and must open tomorrow what they sealed today.
const DEMO_KEYS = {
  TOKEN_SECRET: 'for the demo race and for nothing else',
  DATA_KEY: Buffer.alloc(32, 'demo race').toString('base64'),
};

const { values: flags } = parseArgs({
  options: { port: { type: 'string', default: '5173' }, frozen: { type: 'boolean' } },
});

const pushGateway = createFakePushGateway();

async function listenFrom(server, port) {
  try {
    await once(server.listen(port, HOST), 'listening');
    return `http://${HOST}:${port}`;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return listenFrom(server, port + 1);
  }
}

async function servePreview(database, serverUrl) {
  const address = { port: Number(flags.port), serverUrl, pushGateway };
  // A folder for each database, so that runs side by side leave each other's files alone.
  const folder = join(import.meta.dirname, '../node_modules/.vite', encodeURIComponent(database));
  const outDir = join(folder, 'frozen');

  if (!flags.frozen) return serveSources({ ...address, cacheDir: folder });

  await buildPreview(outDir);
  return serveBuild({ ...address, outDir });
}

const database = await createDatabaseIfMissing();
const services = await openServices({ ...DEMO_KEYS, DATABASE_URL: databaseUrl });
const serverUrl = await listenFrom(createServer({ ...services, pushGateway }), services.settings.port);

try {
  const eventId = await seed(services, createRaceClient({ baseURL: serverUrl }));

  if (eventId) moveTeams(serverUrl, eventId);
  else stop(`The database "${database}" has accounts of its own: set DATABASE_URL to another name for the demo race.`);
} catch ({ message }) {
  // Whoever tried the app may have suspended a test user or changed a password. What they made is still there to open.
  console.warn(`No new demo race could be made (${message}). Drop the database "${database}" for a fresh one.`);
}

const preview = await servePreview(database, serverUrl);

console.log(`
  Staffetta is running: open ${preview.url}

  Sign in from the side panel, or as ${PEOPLE.giulia.email} with the password ${PASSWORD}
  The server is at ${serverUrl}, on the database "${database}"
`);
