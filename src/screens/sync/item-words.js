import { PATIENT_KINDS, STATION_TYPES } from '@staffetta/domain/clinical/vocabulary';
import { operationOf } from '@staffetta/domain/operations/index';
import { describeParticipant, describePatient, dotted } from '@staffetta/domain/records/describe';
import { shallowEqual, useSelector } from 'react-redux';

import { useWords } from '#src/i18n/use-words.js';
import { confirmedTable } from '#src/store/tables.js';
import { selectRow } from '#src/store/view.js';

const patientOf = (record, rowOf, words) => describePatient(record, rowOf('participant', record.participantId), words);
const stationOf = ({ stationId }, rowOf) => rowOf('station', stationId)?.name;

/** A new entity adds a line here, and words for each of its ops under `sync.item`. */
const ENTITIES = {
  intervention: { icon: 'clipboard-text-outline', name: patientOf },
  event: { icon: 'calendar-outline', name: ({ name }) => name },
  station: { icon: 'tent', name: ({ name }) => name },
  vehicle: { icon: 'ambulance', name: ({ callSign }) => callSign },
  checklistTemplate: {
    icon: 'format-list-checks',
    name: ({ stationType }, _rowOf, { t }) =>
      STATION_TYPES.includes(stationType) && t(`vocabulary.stationType.${stationType}`),
  },
  participant: { icon: 'run', name: describeParticipant },
  assignment: { icon: 'account-group-outline', name: ({ userId }, rowOf) => rowOf('person', userId)?.fullName },
  alert: { icon: 'alarm-light-outline', name: ({ message }) => message },
  alertAnswer: {
    icon: 'reply-outline',
    name: ({ alertId }, rowOf) => rowOf('person', rowOf('alert', alertId)?.senderId)?.fullName,
  },
  shift: {
    icon: 'clock-check-outline',
    name: (shift, rowOf, { t }) =>
      dotted([['in', 'out'].includes(shift.kind) && t(`shifts.${shift.kind}.title`), stationOf(shift, rowOf)]),
  },
  checklistRun: { icon: 'bag-personal-outline', name: stationOf },
  review: {
    icon: 'clipboard-check-outline',
    name({ entityId }, rowOf, words) {
      const record = rowOf('intervention', entityId);

      return record && patientOf(record, rowOf, words);
    },
  },
};

export const iconOfEntity = (entity) => ENTITIES[entity]?.icon;

// An item held for review was refused, so its payload can be anything.
const isReadable = ([field, value]) =>
  field === 'patientKind' ? PATIENT_KINDS.includes(value) : typeof value === 'string';
const textFields = (payload) => Object.fromEntries(Object.entries(payload ?? {}).filter(isReadable));

/** An item as `{ icon, action, subject }`: "Closed record", "58 · Sara D'Amico". The subject is null when unknown. */
export function describeItem(item, rowOf, words) {
  if (!operationOf(item ?? {})) {
    return { icon: 'help-circle-outline', action: words.t('sync.item.unknown'), subject: null };
  }

  const { icon, name } = ENTITIES[item.entity];
  const fields = textFields(item.payload);
  const subject = name({ ...rowOf(item.entity, fields.id), ...fields }, rowOf, words) || null;

  return { icon, action: words.t(`sync.item.${item.entity}.${item.op}`), subject };
}

/** `describeItem` over the rows of an event, by default the open one. */
export function useItemWords(item, eventId) {
  const words = useWords();

  return useSelector((state) => {
    const event = eventId ?? state.account.eventId;
    // What the outbox deletes is hidden from the view, and still has its name among the confirmed rows.
    const rowOf = (entity, id) =>
      selectRow(state, entity, id, event) ?? confirmedTable(state.rows, event, entity).get(id);

    return describeItem(item, rowOf, words);
  }, shallowEqual);
}
