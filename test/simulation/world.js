import { loadRows } from '@staffetta/server/sync/row-queries';
import { createHash } from 'node:crypto';

import { push, stageBareRace } from '../support/bare-race.js';
import { createTestPhone } from '../support/test-phone.js';
import { createJournal } from './marks.js';

function seededBytes(name) {
  let draws = 0;

  return (outputLength) =>
    new Uint8Array(
      createHash('shake128', { outputLength })
        .update(`${name} ${(draws += 1)}`)
        .digest(),
    );
}

/** A race and four phones. Elena has none: she changes the staff and the roster from a desk with a good connection. */
export async function createWorld(host, tally) {
  const race = await stageBareRace(host.server);
  const sara = await host.server.signedIn('coordinator');
  const fromDesk = (...items) => push(host.clientOf(race.elena), ...items);
  const phones = [];

  await fromDesk(race.assign(sara), ...race.runners(60));

  for (const [number, user] of [race.giulia, race.paolo, race.marco, sara].entries()) {
    const phone = createTestPhone(() => host.server.url, { randomBytes: seededBytes(number) });

    phone.link.smallPages = number % 2 === 0;
    await phone.launch();
    await phone.signIn(user, race.eventId);
    phones.push(Object.assign(phone, { number, users: new Set([user]), editing: null }));
  }

  return {
    host,
    race,
    phones,
    fromDesk,
    people: [race.giulia, race.paolo, race.marco, sara],
    journal: createJournal(),
    count: (what, times = 1) => (tally[what] = (tally[what] ?? 0) + times),

    /** Every row of an entity, read from its table and not through the feed. Revisions come oldest first. */
    async stored(entity) {
      const { pool: db, keyring } = host.server;
      const order = entity === 'revision' ? 'position' : 'id';
      const table = entity === 'alertAnswer' ? 'alert_answers' : `${entity}s`;
      const ids = (await db.query(`SELECT id FROM ${table} ORDER BY ${order}`)).rows.map(({ id }) => id);
      const rows = new Map((await loadRows({ db, keyring }, entity, ids)).map((row) => [row.id, row]));

      return ids.map((id) => rows.get(id));
    },
  };
}
