import { shifted } from '@staffetta/domain/geo';
import { randomUUID } from 'node:crypto';

import { outboxItem } from '../../dev/race-client.js';

// Each takes the small race.

/** Gives the medical points a checklist. */
export const addChecklist = (race, labels = ['Radio', 'Oxygen', 'Spare pads']) =>
  race.setUp('checklistTemplate', 'put', {
    stationType: 'medical_point',
    items: labels.map((label) => ({ id: randomUUID(), label })),
  });

function atOwnStation(race, person, entity, fields) {
  const stationId = race.stations[person.station]?.id;

  return outboxItem(entity, 'create', {
    id: randomUUID(),
    eventId: race.event.id,
    stationId,
    at: race.event.startAt,
    ...fields,
  });
}

/** A clock-in `northM` from the person's station, but for `fields`. */
export const shiftItem = (race, person, { northM = 0, ...fields } = {}) =>
  atOwnStation(race, person, 'shift', {
    kind: 'in',
    ...shifted(race.stations[person.station], { northM }),
    accuracyM: 8,
    ...fields,
  });

/** A run with everything in order but the labels that `faults` has a note for. */
export const runItem = (race, person, template, faults = {}) =>
  atOwnStation(race, person, 'checklistRun', {
    templateId: template.id,
    results: template.items.map(({ id, label }) => ({ itemId: id, ok: !faults[label], note: faults[label] })),
  });

/** The rows of an entity that a person's phone would get. */
export async function pulledBy(race, person, entity) {
  const { changes } = await (await race.api.signIn(person)).pull(race.event.id);

  return changes.filter((change) => change.entity === entity && change.data).map(({ data }) => data);
}
