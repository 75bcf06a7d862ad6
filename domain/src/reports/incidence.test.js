import assert from 'node:assert/strict';
import { test } from 'node:test';

import { incidence, poissonInterval } from './incidence.js';

test('the interval of a count is the exact Poisson one', () => {
  const limitsOf = (count) => Object.values(poissonInterval(count)).map((limit) => limit.toFixed(6));

  assert.deepEqual([0, 1, 5, 539].map(limitsOf), [
    ['0.000000', '3.688879'],
    ['0.025318', '5.571643'],
    ['1.623486', '11.668332'],
    ['494.451175', '586.485077'],
  ]);
});

test('each limit leaves 2.5% of the Poisson distribution beyond the count, however large', () => {
  function atMost(count, mean) {
    let [logTerm, sum] = [-mean, Math.exp(-mean)];

    for (let each = 1; each <= count; each += 1) sum += Math.exp((logTerm += Math.log(mean / each)));

    return sum;
  }

  for (const count of [2, 3, 17, 100, 1000, 10_000, 50_000]) {
    const { lower, upper } = poissonInterval(count);

    assert.deepEqual([atMost(count - 1, lower).toFixed(6), atMost(count, upper).toFixed(6)], ['0.975000', '0.025000']);
  }
});

test('539 encounters in 102,251 starters are 5.2713 for 1,000, from 4.8357 to 5.7357', () => {
  const { rate, lower, upper } = incidence(539, 102_251);

  assert.equal([rate, lower, upper].map((value) => value.toFixed(4)).join(' '), '5.2713 4.8357 5.7357');
});

test('there is no rate among nobody', () => {
  assert.deepEqual(incidence(3, 0), { count: 3, rate: null, lower: null, upper: null });
});
