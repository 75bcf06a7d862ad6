import pg from 'pg';

const { INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseDate = pg.types.getTypeParser(TIMESTAMPTZ);

const types = new pg.TypeOverrides();

types.setTypeParser(INT8, Number);
// Null for 'infinity' and the like: a log entry altered to such a time must fail its check, not stop it.
types.setTypeParser(TIMESTAMPTZ, (value) => new Date(parseDate(value)).toJSON());

export function createPool(databaseUrl, log, options) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    // Statements that are not awaited one by one leave together, and still run in the order they were made.
    pipeline: true,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    // After a failover the old connections neither answer nor close, and would fill the pool until TCP gave up.
    query_timeout: 30_000,
    // A process that vanishes in mid-transaction must not hold the audit chain's lock against all the others.
    idle_in_transaction_session_timeout: 60_000,
    ...options,
  });

  // An 'error' event with no listener ends the process, and the pool listens only to its idle clients.
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'A database connection was lost')));
  pool.on('error', () => {});

  return pool;
}
