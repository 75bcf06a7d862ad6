import { createAdmin } from '@staffetta/server/users/create-admin';
import { hash } from 'node:crypto';
import { v4 } from 'react-native-uuid/dist/v4.js';

import { outboxItem } from '../race-client.js';
import { stageRace } from '../stage-race.js';
import { caseItems } from './case-items.js';
import { demoCourseForm } from './course.js';
import { stageDuty } from './duty.js';
import { EVERYDAY_CASES } from './everyday-cases.js';
import { startList } from './participants.js';
import { PEOPLE } from './people.js';
import { STATIONS, VEHICLES } from './places.js';
import { raceUnderWay } from './race-under-way.js';
import { SERIOUS_CASES } from './serious-cases.js';

const idOf = (now, name) => v4({ random: hash('md5', `${now}/${name}`, 'buffer') });

/** The event is the first thing to be given an id. */
export const demoEventId = (seededAt) => idOf(seededAt, 1);

export async function closeDemoRace(coordinator, seededAt) {
  const { events } = await coordinator.get('/events');
  const open = events.filter(({ id, status }) => id === demoEventId(seededAt) && status !== 'closed');

  await coordinator.send(open.map(({ id }) => outboxItem('event', 'put', { id, status: 'closed' })));
}

/** Makes the demo race as it stands at `now`. Repeated with the same `now`, it adds only what is missing. */
export async function stageDemoRace(services, api, now) {
  const { marta, ...people } = PEOPLE;
  let made = 0;
  const newId = () => idOf(now, (made += 1));

  await createAdmin(services, marta).catch((error) => {
    if (error.code !== 'email_taken') throw error;
  });

  const participants = startList(new Date(now).getUTCFullYear());
  const plan = { event: raceUnderWay(now), stations: STATIONS, vehicles: VEHICLES, people, participants };
  const race = await stageRace(api, await api.signIn(marta), plan, { newId, createdAt: plan.event.startAt });

  await race.people.elena.api.post(`/events/${race.event.id}/course`, demoCourseForm());

  for (const record of [...EVERYDAY_CASES, ...SERIOUS_CASES]) {
    await race.people[record.by].api.send(caseItems(race, record, { now, newId }));
  }

  await stageDuty(race, { newId });

  return race;
}
