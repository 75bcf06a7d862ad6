import { runner } from 'node-pg-migrate';
import { fileURLToPath } from 'node:url';

const quiet = () => {};

/** Gives the names of the migrations it applied. Processes that start together take turns. */
export async function migrate(databaseUrl) {
  const applied = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: quiet,
  });

  return applied.map(({ name }) => name);
}
