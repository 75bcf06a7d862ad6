import { formularyDrug } from '@staffetta/domain/clinical/formulary';
import { MINUTE_MS } from '@staffetta/domain/time-units';

import { outboxItem } from '../race-client.js';
import { recordPayload } from '../stage-race.js';

function named(medication) {
  const { atcCode, names } = formularyDrug(medication.formularyId);

  return { ...medication, atcCode, drugName: names.it };
}

/** The items that the author's phone would have sent for a case, written as case-notation.js describes. */
export function caseItems(race, { by, ago, lasted, amendment, ...content }, { now, newId }) {
  const id = newId();
  const instant = (minutes) => new Date(now + (minutes - ago) * MINUTE_MS).toISOString();
  const timed = (entries) => entries?.map((entry) => ({ ...entry, at: instant(entry.at) }));

  function item(op, { at, vitals, treatments, medications, ...fields }) {
    const payload = recordPayload(race, race.people[by], {
      ...fields,
      id,
      startedAt: instant(0),
      closedAt: lasted && instant(lasted),
      vitals: timed(vitals),
      treatments: timed(treatments),
      medications: timed(medications)?.map(named),
    });

    return outboxItem('intervention', op, payload, { id: newId(), createdAt: instant(at) });
  }

  const first = item(lasted ? 'close' : 'save', { ...content, at: lasted ?? ago });

  return amendment ? [first, item('amend', { ...content, ...amendment, baseRevision: first.id })] : [first];
}
