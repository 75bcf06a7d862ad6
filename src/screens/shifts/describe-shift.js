import { madeAt } from '@staffetta/domain/shifts/duty';

/** "On shift since 06:04" or "Shift ended at 14:00", with the date when it is not today's. */
export function describeShift(shift, now, { t, format }) {
  const at = madeAt(shift);
  const [date, time] = [format.date(at), format.time(at)];

  return t(shift.kind === 'in' ? 'shifts.since' : 'shifts.ended', {
    time: date === format.date(now) ? time : t('shifts.onDay', { date, time }),
  });
}
