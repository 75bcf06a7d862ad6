import { closeDemoRace, demoEventId, stageDemoRace } from './demo-race.js';
import { raceUnderWay } from './race-under-way.js';

async function readSeeds(pool) {
  await pool.query('CREATE TABLE IF NOT EXISTS demo_seed (started_at timestamptz NOT NULL, finished boolean NOT NULL)');

  const { rows } = await pool.query('SELECT started_at AS at, finished FROM demo_seed ORDER BY started_at');

  return rows.map(({ at, finished }) => ({ at: Date.parse(at), finished }));
}

/**
 * Gives the event id of a demo race that is under way. It seeds an empty database, finishes a seed that was
 * interrupted, and follows a race that has run its time with a new one. Gives null, having added no account, when the
 * database was in use before: the test logins have a public password.
 */
export async function seed(services, api) {
  const { pool, clock } = services;
  const now = clock.now();
  const seeds = await readSeeds(pool);

  if (seeds.length === 0 && (await pool.query('SELECT FROM users LIMIT 1')).rowCount > 0) return null;

  if (seeds.every(({ at }) => Date.parse(raceUnderWay(at).endAt) <= now)) {
    await pool.query('INSERT INTO demo_seed VALUES ($1, false)', [new Date(now)]);
    seeds.push({ at: now, finished: false });
  }

  const { at, finished } = seeds.pop();

  if (!finished) {
    const { people } = await stageDemoRace(services, api, at);

    for (const earlier of seeds) await closeDemoRace(people.elena.api, earlier.at);
    await pool.query('UPDATE demo_seed SET finished = true');
  }

  return demoEventId(at);
}
