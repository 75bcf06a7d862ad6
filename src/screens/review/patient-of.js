import { describePatient } from '@staffetta/domain/records/describe';

export const patientOf = (record, rowOf, words) =>
  record
    ? describePatient(record, rowOf('participant', record.participantId), words)
    : words.t('interventions.page.gone');
