import { randomUUID } from 'node:crypto';

import { outboxItem } from '../../dev/race-client.js';
import { answerTo, emergency, ending, resumption, suspension } from './alert-items.js';
import { amend, decide, edit } from './bare-race.js';

const FIX = { lat: 46, lon: 12, accuracyM: 5 };

const alone = (make) => () => [make()];

const after = (make, follow) => () => {
  const first = make();

  return [first, follow(first)].flat();
};

function setupItems(race) {
  const fields = {
    event: () => ({ ...race.event, id: randomUUID(), emergencyPhone: '118', starters: 900 }),
    station: () => ({ name: 'Base', type: 'base', lat: 46, lon: 12, radiusM: 50, active: true }),
    vehicle: () => ({ callSign: 'Alfa 2', type: 'quad' }),
    checklistTemplate: () => ({ stationType: 'base', items: [{ id: race.malga, label: 'Radio' }] }),
    assignment: () => ({ userId: race.luca.id, stationId: race.malga, vehicleId: null }),
    participant: () =>
      race.runner({ birthYear: 1980, sex: 'F', nfcUid: randomUUID().slice(0, 8), history: { allergies: ['Lattice'] } })
        .payload,
  };

  return Object.fromEntries(
    Object.entries(fields).map(([entity, fieldsOf]) => {
      const put = () => race.put(entity, fieldsOf());

      return [entity, { put: alone(put), delete: after(put, ({ payload }) => race.remove(entity, payload.id)) }];
    }),
  );
}

function recordItems(race) {
  const at = race.event.startAt;
  const record = (op) => () =>
    race.record(op, {
      ...{ tier: 3, closedAt: at, baseRevision: null, participantId: null, accuracyM: 5, notes: 'Nota' },
      vitals: [{ id: 1, at, tempC: 37.5, marks: { hr: 'absent' } }],
      injuries: [{ id: 2, kind: 'blister' }],
      treatments: [{ id: 3, at, description: 'Riposo' }],
      pathologies: [{ id: 4, kind: 'eac' }],
      medications: [{ id: 5, at, atcCode: 'N02BE01', drugName: 'Paracetamolo', dose: 1, unit: 'g', route: 'oral' }],
    });

  return {
    save: alone(record('save')),
    close: alone(record('close')),
    amend: after(record('close'), amend),
    discard: after(record('save'), (draft) => edit(draft, 'discard')),
    settle: after(record('close'), (closing) => {
      const [current, rival] = [amend(closing), amend(closing)];

      return [current, rival, edit(current, 'settle', { settles: [rival.id] })];
    }),
  };
}

/**
 * By entity and op, a function that makes a new batch whose last item is of that operation, and is accepted from a
 * coordinator. `nextReview()` gives an open review of an item that can be accepted.
 */
export function soundItems(race, nextReview) {
  const { eventId } = race;
  const at = race.event.startAt;
  const setup = setupItems(race);
  const alarm = () => emergency(eventId, { message: 'Aiuto', ...FIX, fixAt: at });
  const halt = () => suspension(eventId);
  const raisings = [alone(alarm), alone(halt), after(halt, resumption)];
  const duty = (entity, fields) =>
    outboxItem(entity, 'create', { id: randomUUID(), eventId, stationId: race.malga, at, ...fields });
  const decision = (op) => alone(() => decide(op, nextReview(), 'Visto'));
  const results = [{ itemId: race.malga, ok: false, note: 'Manca', label: 'Radio' }];
  let raised = 0;

  return {
    ...setup,
    intervention: recordItems(race),
    review: { accept: decision('accept'), dismiss: decision('dismiss') },
    alert: { create: () => raisings[(raised += 1) % raisings.length](), end: after(alarm, ending) },
    alertAnswer: { create: after(alarm, (alert) => answerTo(alert, 'going')) },
    shift: {
      create: alone(() => duty('shift', { kind: 'in', ...FIX, note: 'In cammino', knownZone: { ...FIX, radiusM: 9 } })),
    },
    checklistRun: {
      create: after(setup.checklistTemplate.put, ([{ payload }]) =>
        duty('checklistRun', { templateId: payload.id, results }),
      ),
    },
  };
}
