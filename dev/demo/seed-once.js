import { stageDemoRace } from './demo-race.js';

/**
 * Seeds an empty database, or finishes a seed that was interrupted. Resolves to false, having added no account, when
 * the database was in use before: the test logins have a public password.
 */
export async function seedOnce(services, api) {
  const { pool } = services;

  await pool.query(`
    create table if not exists demo_seed (started_at timestamptz not null, finished boolean not null);
    insert into demo_seed select now(), false where not exists (select from demo_seed union all select from users)`);

  const { rows } = await pool.query('select started_at as "startedAt", finished from demo_seed');
  const [seed] = rows;

  if (seed && !seed.finished) {
    await stageDemoRace(services, api, Date.parse(seed.startedAt));
    await pool.query('update demo_seed set finished = true');
  }

  return Boolean(seed);
}
