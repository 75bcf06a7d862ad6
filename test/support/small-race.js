import { randomUUID } from 'node:crypto';

import { caseItems } from '../../dev/demo/case-items.js';
import { featuredRunners } from '../../dev/demo/participants.js';
import { PEOPLE } from '../../dev/demo/people.js';
import { STATIONS, VEHICLES } from '../../dev/demo/places.js';
import { raceUnderWay } from '../../dev/demo/race-under-way.js';
import { outboxItem } from '../../dev/race-client.js';
import { enrol, registrationOf, stageRace } from '../../dev/stage-race.js';
import { clientsOf } from './race-clients.js';

const BLISTERS = {
  by: 'giulia',
  bib: '377',
  ago: 60,
  lasted: 5,
  tier: 1,
  complaint: 'blisters',
  schwellnus: 'I',
  outcome: 'returned_to_race',
};

const withOwnEmail = (person) => ({ ...person, email: person.email.replace('@', `.${randomUUID().slice(0, 8)}@`) });

/**
 * A corner of the demo race, with accounts of its own and no records: Giulia and Paolo at the Rifugio, Luca at the
 * Malga, Elena coordinating, and the featured runners. `server` is the test server or the fake one. With
 * `registered` the staff apply and are approved, which takes longer and shows in the audit trail.
 */
export async function stageSmallRace(server, { registered = false } = {}) {
  const { clock } = server;
  const { api, admin } = await clientsOf(server);
  const { rifugio, malga } = STATIONS;
  const stamp = () => ({ createdAt: new Date(clock.now()).toISOString() });
  const plan = {
    event: raceUnderWay(clock.now()),
    stations: { rifugio, malga },
    vehicles: { alfa2: VEHICLES.alfa2 },
    people: Object.fromEntries(['giulia', 'paolo', 'luca', 'elena'].map((key) => [key, withOwnEmail(PEOPLE[key])])),
    participants: featuredRunners(new Date(clock.now()).getUTCFullYear()),
  };

  async function admit(person) {
    const { id } = await server.addUser(person.role, registrationOf(person));

    return { ...person, id, api: await api.signIn(person) };
  }

  const race = await stageRace(api, admin, plan, { ...stamp(), ...(!registered && { admit }) });
  // Afresh each time, since a test may have moved the clock past an access token's life.
  const signInAs = (key) => api.signIn(race.people[key]);

  /** The rows of an entity that have reached the coordinator. */
  async function rows(wanted) {
    const { changes } = await (await signInAs('elena')).pull(race.event.id);

    return changes.filter(({ entity, data }) => entity === wanted && data).map(({ data }) => data);
  }

  return {
    ...race,
    ...race.people,
    api,
    admin,

    /** One more account, not assigned to the race. With no `role` it is left awaiting approval. */
    enrol: (details) => enrol(api, admin, withOwnEmail({ ...PEOPLE.chiara, ...details })),

    /** Sends a setup operation as the coordinator. */
    async setUp(entity, op, fields) {
      const payload =
        entity === 'event' ? { id: race.event.id, ...fields } : { id: randomUUID(), eventId: race.event.id, ...fields };

      await (await signInAs('elena')).send([outboxItem(entity, op, payload, stamp())]);
      return payload;
    },

    /** Stores a case in the demo race's notation, and gives its last payload with its `revision`. */
    async addCase(record) {
      const items = caseItems(race, record, { now: clock.now(), newId: randomUUID });

      await (await signInAs(record.by)).send(items);
      return { ...items.at(-1).payload, revision: items.at(-1).id };
    },

    /** Stores a closed Tier 1 record, but for `changes`. `lasted: null` leaves it a draft. */
    addRecord(changes) {
      return this.addCase({ ...BLISTERS, ...changes });
    },

    rows,
    records: () => rows('intervention'),
  };
}
