import { fromPhoneClock, toPhoneClock } from '@staffetta/domain/setup/race-clock';
import moment from 'moment/moment.js';

import { useServices } from '#src/services/services-context.js';

import { useSetupForm } from '../use-setup-form.js';
import { phoneTimeZone } from './time-zones.js';

function blankValues(now) {
  const tomorrowAt = (hour) => moment(now).add(1, 'day').startOf('day').hour(hour).toISOString();

  return {
    name: '',
    startAt: tomorrowAt(8),
    endAt: tomorrowAt(18),
    timeZone: phoneTimeZone(),
    emergencyPhone: '',
    status: 'planned',
  };
}

const valuesOf = ({ emergencyPhone, endAt, name, startAt, timeZone }) => ({
  name,
  startAt: toPhoneClock(startAt, timeZone),
  endAt: toPhoneClock(endAt, timeZone),
  timeZone,
  emergencyPhone: emergencyPhone ?? '',
});

// A number copied from the contacts comes wrapped in invisible direction marks, and with non-breaking hyphens.
const plainNumber = (text) =>
  text
    .replace(/[\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .trim();

const toFields = (values) => ({
  ...values,
  startAt: fromPhoneClock(values.startAt, values.timeZone),
  endAt: fromPhoneClock(values.endAt, values.timeZone),
  emergencyPhone: plainNumber(values.emergencyPhone) || null,
});

export function useEventForm(event, onDone) {
  const { clock } = useServices();

  return useSetupForm('event', {
    onDone,
    row: event,
    toFields,
    values: event ? valuesOf(event) : blankValues(clock.now()),
  });
}
