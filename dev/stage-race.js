import { ENTRY_LISTS } from '@staffetta/domain/records/entry-schemas';
import { randomUUID } from 'node:crypto';

import { outboxItem } from './race-client.js';

export const registrationOf = ({ email, password, fullName, profession, licenceNo, locale }) => ({
  email,
  password,
  fullName,
  profession,
  licenceNo,
  locale,
});

/** Registers the person and, when they have a role, approves them and signs them in as `api`. Safe to repeat. */
export async function enrol(api, admin, person) {
  const { email, role } = person;
  const registration = await api.request('POST', '/auth/register', registrationOf(person));

  if (![201, 409].includes(registration.status)) throw new Error(`${email}: ${JSON.stringify(registration)}`);

  const { users } = await admin.get('/users?status=pending');
  const pending = users.find((user) => user.email === email);

  if (!role) return { ...person, id: pending?.id };
  if (pending) await admin.post(`/users/${pending.id}/approve`, { role });

  const client = await api.signIn(person);

  return { ...person, id: client.user.id, api: client };
}

/**
 * Sets a race up through the API, as its admin and coordinator would, and gives the plan back with ids. With the same
 * `newId` sequence and `createdAt` it sends the same items, which the server stores once. `admit` takes the place of
 * `enrol` for each of its people.
 */
export async function stageRace(api, admin, plan, options = {}) {
  const { newId = randomUUID, createdAt, admit = (person) => enrol(api, admin, person) } = options;
  const identify = (thing) => ({ id: newId(), ...thing });
  const identifyEach = (things = {}) =>
    Object.fromEntries(Object.entries(things).map(([key, thing]) => [key, identify(thing)]));

  const event = identify(plan.event);
  const stations = identifyEach(plan.stations);
  const vehicles = identifyEach(plan.vehicles);
  const participants = plan.participants.map(identify);
  const people = {};

  for (const [key, person] of Object.entries(plan.people)) people[key] = await admit(person);

  const coordinator = Object.values(people).find(({ role }) => role === 'coordinator');
  const put = (entity, payload) => outboxItem(entity, 'put', payload, { id: newId(), createdAt });
  const putEach = (entity, things) =>
    Object.values(things).map((thing) => put(entity, { ...thing, eventId: event.id }));

  const staff = Object.values(people).filter(({ station }) => station in stations);
  const assignments = staff.map(({ id, station, vehicle }) =>
    identify({ userId: id, stationId: stations[station].id, vehicleId: vehicles[vehicle]?.id }),
  );

  await coordinator.api.send([
    put('event', event),
    ...putEach('station', stations),
    ...putEach('vehicle', vehicles),
    ...putEach('assignment', assignments),
    ...putEach('participant', participants),
  ]);

  return { event, stations, vehicles, people, assignments, participants };
}

/** A record's payload as `author`'s phone would make it at their station. Entries are numbered, and `bib` looked up. */
export function recordPayload(race, author, { bib, ...fields }) {
  const station = race.stations[author.station];
  const participant = race.participants.find((candidate) => candidate.bib === bib);
  const located = station && !fields.locationMissing;
  const lists = ENTRY_LISTS.map((list) => [list, fields[list]?.map((entry, index) => ({ id: index + 1, ...entry }))]);

  return {
    id: randomUUID(),
    eventId: race.event.id,
    baseRevision: null,
    stationId: station?.id,
    locationMissing: !located,
    ...(located && { lat: station.lat, lon: station.lon, accuracyM: 8 }),
    ...(participant ? { participantId: participant.id } : { bib }),
    ...fields,
    ...Object.fromEntries(lists),
  };
}
