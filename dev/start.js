import { openServices } from '@staffetta/server/open-services';
import { createServer } from '@staffetta/server/server';
import { once } from 'node:events';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { createDatabaseIfMissing, databaseUrl } from './database.js';
import { DEMO_HOST } from './demo/host.js';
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
  options: { port: { type: 'string', default: '5173' }, frozen: { type: 'boolean' }, server: { type: 'string' } },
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

async function servePreview(name, serverUrl) {
  const address = { port: Number(flags.port), serverUrl, pushGateway };
  // A folder for each database or server, so that runs side by side leave each other's files alone.
  const folder = join(import.meta.dirname, '../node_modules/.vite', encodeURIComponent(name));
  const outDir = join(folder, 'frozen');

  if (!flags.frozen) return serveSources({ ...address, cacheDir: folder });

  await buildPreview(outDir);
  return serveBuild({ ...address, outDir });
}

async function runDemo() {
  const database = await createDatabaseIfMissing();
  const services = await openServices({ ...DEMO_KEYS, ...DEMO_HOST, DATABASE_URL: databaseUrl });
  const serverUrl = await listenFrom(createServer({ ...services, pushGateway }), services.settings.port);

  try {
    const eventId = await seed(services, createRaceClient({ baseURL: serverUrl }));

    if (eventId) moveTeams(serverUrl, eventId);
    else
      stop(
        `The database "${database}" has accounts of its own: set DATABASE_URL to another name for the demo race, or start its own server and pass that address as --server.`,
      );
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
}

/** The screens alone, for trying a server that is already running. Its database is left as it is. */
async function runAgainst(serverUrl) {
  const health = await fetch(`${serverUrl}/health`).catch(() => null);

  if (!health?.ok) stop(`No Staffetta server answers at ${serverUrl}: start it, or correct --server.`);

  const preview = await servePreview(serverUrl, serverUrl);

  console.log(`\n  The screens are at ${preview.url}, and talk to the server at ${serverUrl}\n`);
}

await (flags.server ? runAgainst(flags.server.replace(/\/$/, '')) : runDemo());
