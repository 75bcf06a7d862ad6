import { dotted } from '@staffetta/domain/records/describe';

/** "Today · 06:00–23:00" for an event of one day, and the range of its days for a longer one. */
export function describeDates({ startAt, endAt }, now, { t, format }) {
  const day = format.date(startAt);

  if (day !== format.date(endAt)) return format.dateRange(startAt, endAt);

  return dotted([day === format.date(now) ? t('events.today') : day, format.timeRange(startAt, endAt, startAt)]);
}
