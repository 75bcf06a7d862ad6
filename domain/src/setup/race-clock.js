import moment from 'moment/moment.js';

import { wallClockIn } from '../words/format.js';

// The system's pickers know only the phone's zone, while a race starts by the clocks of the place where it is run.

/** The instant at which the phone's clock shows what a clock in `timeZone` shows at `at`. */
export const toPhoneClock = (at, timeZone) => wallClockIn(timeZone)(at).local(true).toISOString();

/** The instant at which a clock in `timeZone` shows what the phone's clock shows at `at`. */
export function fromPhoneClock(at, timeZone) {
  const wallClock = wallClockIn(timeZone);
  const shown = moment(at).utc(true).valueOf();
  const corrected = (guess) => shown - (wallClock(guess).valueOf() - guess);

  // Twice, since the first guess can fall on the other side of a change to summer time.
  return new Date(corrected(corrected(shown))).toISOString();
}
