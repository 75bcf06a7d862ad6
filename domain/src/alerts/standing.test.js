import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isOldNews, needsRadio, offersAlert, standingOf } from './standing.js';

const at = '2027-06-12T12:00:00.000Z';
const after = (seconds) => Date.parse(at) + seconds * 1000;
const delivered = { type: 'emergency', at, receivedAt: at, deliveredAt: at, delivery: 'delivered', answers: [] };
const undelivered = { ...delivered, deliveredAt: null, delivery: 'undelivered' };

for (const [name, alert, circumstances, standing, radio] of [
  ['just sent', undelivered, { now: after(1) }, 'sending', false],
  ['whose first try failed', undelivered, { now: after(0), hasFailed: true }, 'undelivered', true],
  ['whose request hangs', undelivered, { now: after(3) }, 'undelivered', true],
  ['unsent on a clock that runs ahead', undelivered, { now: after(-3600) }, 'undelivered', true],
  ['that was refused', { ...undelivered, delivery: 'refused' }, { now: after(0) }, 'refused', true],
  ['ended before it left', { ...undelivered, endedAt: at }, { now: after(9) }, 'withdrawn', false],
  ['delivered 59 s ago', delivered, { now: after(59) }, 'waiting', false],
  ['delivered a minute ago', delivered, { now: after(60) }, 'unanswered', true],
  ['with nobody to hear it', delivered, { now: after(0), hasTeam: false }, 'unanswered', true],
  ['with an answer', { ...delivered, answers: [{}] }, { now: after(90) }, 'answered', false],
]) {
  test(`an alert ${name} is ${standing}`, () => {
    assert.equal(standingOf(alert, { hasTeam: true, ...circumstances }), standing);
    assert.equal(needsRadio(standing), radio);
  });
}

test('an open emergency is news for as long as the race runs, and a resume for an hour', () => {
  const running = { status: 'active', endAt: '2027-06-12T21:00:00.000Z' };
  const resume = { ...delivered, type: 'resume' };

  assert.equal(isOldNews(delivered, running, after(7200)), false);
  assert.equal(isOldNews(delivered, running, after(86_400)), true);
  assert.equal(isOldNews(delivered, { ...running, status: 'closed' }, after(7200)), true);
  assert.equal(isOldNews(delivered, { ...running, status: 'closed' }, after(5)), false);
  assert.equal(isOldNews(resume, running, after(3600)), false);
  assert.equal(isOldNews(resume, running, after(3601)), true);
});

test('the alert is offered at class III, and again only at IV', () => {
  const offered = (before) => [undefined, 'I', 'II', 'III', 'IV'].filter((severity) => offersAlert(severity, before));

  assert.deepEqual([undefined, 'I', 'III', 'IV'].map(offered), [['III', 'IV'], ['III', 'IV'], ['IV'], []]);
});
