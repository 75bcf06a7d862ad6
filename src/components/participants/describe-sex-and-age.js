import { ageAt } from '@staffetta/domain/participants/age';
import { dotted } from '@staffetta/domain/records/describe';

/** "F · 41 anni" */
export const describeSexAndAge = (participant, at, t) =>
  dotted([participant.sex, participant.birthYear && t('record.age', { count: ageAt(participant, at) })]);
