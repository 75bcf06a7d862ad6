/**
 * Words for a record that began at `startedAt`. A time after a change of the clocks carries its own offset: without
 * it, a record could end before it began.
 */
export function withRecordClock({ t, format }, timeZone, startedAt) {
  const zone = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'shortOffset' });
  const offset = (at) => zone.formatToParts(new Date(at)).at(-1).value.replace('GMT', 'UTC');
  const first = offset(startedAt);
  const marked = (show) => (at) => (offset(at) === first ? show(at) : `${show(at)} ${offset(at)}`);

  return { t, format: { ...format, offset, dateTime: marked(format.dateTime), exactTime: marked(format.exactTime) } };
}
