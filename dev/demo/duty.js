import { shifted } from '@staffetta/domain/geo';
import { starterChecklist } from '@staffetta/domain/setup/starter-checklists';
import { MINUTE_MS } from '@staffetta/domain/time-units';

import { outboxItem } from '../race-client.js';

/** The starter list that each type of station was given. */
const LISTS = { medical_point: 'backpack', backpack: 'backpack', aed: 'aed', ambulance: 'ambulance' };

/** Times are minutes into the race. Giulia has yet to clock in, so that whoever tries the app can. */
const SHIFTS = {
  elena: { start: -35 },
  luca: { start: -12, checked: -4 },
  paolo: { start: 64, checked: 73 },
  anna: { start: 131, checked: 140, away: { eastM: 1400, northM: -1100 }, note: 'Strada chiusa, salgo a piedi.' },
  davide: { start: 178, checked: 190, faults: { 2: 'Bombola portatile a 60 bar, serve il ricambio.' } },
};

/** The checklists of the demo race, and its team's clock-ins and equipment checks. */
export async function stageDuty({ event, people, stations }, { newId }) {
  const into = (minutes) => new Date(Date.parse(event.startAt) + minutes * MINUTE_MS).toISOString();
  const item = (entity, op, fields) =>
    outboxItem(
      entity,
      op,
      { id: newId(), eventId: event.id, ...fields },
      { id: newId(), createdAt: fields.at ?? into(0) },
    );

  const templates = Object.entries(LISTS).map(([stationType, starter]) =>
    item('checklistTemplate', 'put', {
      stationType,
      items: starterChecklist(starter, 'it').map((label) => ({ id: newId(), label })),
    }),
  );

  await people.elena.api.send(templates);

  for (const [key, { away = {}, checked, faults = {}, note, start }] of Object.entries(SHIFTS)) {
    const station = stations[people[key].station];
    const template = templates.find(({ payload }) => payload.stationType === station.type)?.payload;
    const stationId = station.id;
    const results = template?.items.map(({ id }, index) => ({ itemId: id, ok: !faults[index], note: faults[index] }));

    await people[key].api.send([
      item('shift', 'create', {
        kind: 'in',
        at: into(start),
        stationId,
        ...shifted(station, away),
        accuracyM: 8,
        note,
      }),
      ...(template
        ? [item('checklistRun', 'create', { at: into(checked), stationId, templateId: template.id, results })]
        : []),
    ]);
  }
}
