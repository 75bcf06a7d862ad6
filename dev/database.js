import pg from 'pg';

import { stop } from './stop.js';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/staffetta_dev';
const INSUFFICIENT_PRIVILEGE = '42501';

export const databaseUrl = process.env.DATABASE_URL || DEFAULT_URL;

/** The address of another database on the same PostgreSQL. */
export function siblingDatabaseUrl(name) {
  const url = new URL(databaseUrl);

  url.pathname = `/${encodeURIComponent(name)}`;
  return url.href;
}

/**
 * Runs `task(client)` on the maintenance database, from which others are created and dropped. Nothing can go on
 * without PostgreSQL, so when it is away or refuses us the process ends with one line of advice.
 */
export async function withAdminClient(task) {
  if (!URL.canParse(databaseUrl)) stop(`DATABASE_URL is not an address: set it to one like ${DEFAULT_URL}.`);

  const client = new pg.Client({ connectionString: siblingDatabaseUrl('postgres'), connectionTimeoutMillis: 5000 });
  const server = `PostgreSQL at ${client.host}:${client.port}`;

  try {
    await client.connect();
  } catch (error) {
    const answered = error instanceof pg.DatabaseError || error.message.startsWith('SASL');

    stop(
      answered
        ? `${server} refused the login (${error.message}): set DATABASE_URL with a user and password that it accepts.`
        : `${server} does not answer: start it, or set DATABASE_URL to one that is running.`,
    );
  }

  try {
    return await task(client);
  } catch (error) {
    if (error.code === INSUFFICIENT_PRIVILEGE) {
      stop(`${server} said "${error.message}": set DATABASE_URL with a user who may create databases.`);
    }

    throw error;
  } finally {
    await client.end();
  }
}

/** Gives the name of the database at DATABASE_URL, once it exists. */
export const createDatabaseIfMissing = () =>
  withAdminClient(async (client) => {
    const { database } = new pg.Client(databaseUrl);
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [database]);

    if (rowCount === 0) await client.query(`CREATE DATABASE ${client.escapeIdentifier(database)}`);
    return database;
  });
