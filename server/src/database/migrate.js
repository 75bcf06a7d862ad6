import { runner } from 'node-pg-migrate';
import { fileURLToPath } from 'node:url';

const quiet = () => {};

/** Gives the names of the migrations it applied, at most `count`. Processes that start together take turns. */
export async function migrate(databaseUrl, { count } = {}) {
  const applied = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    count,
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: quiet,
  });

  return applied.map(({ name }) => name);
}
