import { migrate } from '#server/database/migrate.js';
import { createPool } from '#server/database/pool.js';
import { createLog } from '#server/log.js';
import { readSettings } from '#server/settings.js';

/** What each command starts from: checked settings and a migrated database. */
export async function openServices(env) {
  const settings = readSettings(env);
  const log = createLog();

  await migrate(settings.databaseUrl).catch((cause) => {
    // A refused connection to a host with two addresses has a code and no message.
    throw new Error(`Could not prepare the database at DATABASE_URL: ${cause.message || cause.code}`, { cause });
  });

  return { settings, log, clock: Date, pool: createPool(settings.databaseUrl, log) };
}
