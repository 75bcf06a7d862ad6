import { migrate } from '@staffetta/server/database/migrate';
import { randomBytes } from 'node:crypto';

import { siblingDatabaseUrl, withAdminClient } from '../../dev/database.js';

/** A database of its own, on the server that DATABASE_URL names. */
export async function createScratchDatabase({ migrated = true } = {}) {
  const name = `staffetta_test_${randomBytes(6).toString('hex')}`;
  const url = siblingDatabaseUrl(name);
  const drop = () => withAdminClient((admin) => admin.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`));

  await withAdminClient((admin) => admin.query(`CREATE DATABASE ${name}`));

  try {
    if (migrated) await migrate(url);
  } catch (error) {
    await drop();
    throw error;
  }

  return { url, drop };
}
