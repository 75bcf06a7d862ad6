import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fromPhoneClock, toPhoneClock } from './race-clock.js';

for (const [zone, picked, instant] of [
  ['Indian/Reunion', '2027-10-14T22:00', '2027-10-14T18:00:00.000Z'],
  ['America/Denver', '2027-03-14T01:30', '2027-03-14T08:30:00.000Z'],
  ['America/Denver', '2027-03-14T06:00', '2027-03-14T12:00:00.000Z'],
]) {
  test(`${picked} in ${zone} is one instant, wherever the phone is`, () => {
    const onPhone = new Date(picked).toISOString();

    assert.equal(fromPhoneClock(onPhone, zone), instant);
    assert.equal(toPhoneClock(instant, zone), onPhone);
  });
}
