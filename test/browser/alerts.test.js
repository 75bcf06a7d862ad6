import { gunzipSync } from 'node:zlib';

import { emergency, ending, LANDSLIDE, suspension } from '../support/alert-items.js';
import { readRequest } from '../support/read-request.js';
import { answerAlert, incoming, phonesAtHome, raiseAlert } from './support/alerts.js';
import {
  button,
  chip,
  closeRecord,
  field,
  fillRecord,
  recordIntervention,
  startRecord,
  TIER_1,
} from './support/editor.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const RED = 'rgb(190, 30, 36)';

const heading = (phone, name) => phone.getByRole('heading', { name, exact: true });
const redBanner = (phone) =>
  phone
    .getByRole('button')
    .or(phone.getByRole('alert'))
    .filter({ hasText: /Event suspended since \d\d:\d\d/ });
const conditionsOf = (phone) => phone.evaluate(() => window.phoneConditions.get());

async function alertsOnServer(race) {
  const { changes } = await race.elena.api.pull(race.event.id);

  return changes.filter(({ entity }) => entity === 'alert');
}

/** Copies the one waiting record until there are `count`, which would take an hour to type. */
async function growBacklog(phone, count) {
  await phone.evaluate((length) => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('/outbox'));
    const outbox = JSON.parse(localStorage[key].slice(1));
    const { item } = outbox.entries.at(-1);
    const copy = (_, index) => ({
      ...item,
      id: crypto.randomUUID(),
      createdAt: new Date(Date.parse(item.createdAt) + index).toISOString(),
      payload: { ...item.payload, id: crypto.randomUUID(), baseRevision: null },
    });

    outbox.entries = Array.from({ length }, copy).map((each) => ({ item: each, state: 'waiting', attempts: 0 }));
    localStorage[key] = `=${JSON.stringify(outbox)}`;
    // The running app must not write its own outbox over this one before the reload.
    Storage.prototype.setItem = () => {};
  }, count);
  await phone.reload();
}

function entitiesSent(request) {
  const body = request.postDataBuffer();
  const { items = [] } = readRequest(request.headers()['content-encoding'] === 'gzip' ? gunzipSync(body) : body);

  return items.map(({ entity }) => entity);
}

test('acceptance 10: an operator taps Alert and confirms, and every teammate is pushed and rings', async ({
  race,
  openPhone,
  server,
}) => {
  const [giulia, luca, elena] = await phonesAtHome(race, openPhone, ['giulia', 'luca', 'elena']);

  await button(giulia, 'alerts.button').click();
  await giulia.getByRole('checkbox', { name: 'AED needed' }).click();
  await expect(giulia.getByText('An alert does not call 112 or 118.')).toBeVisible();
  await expectAccessible(giulia);
  await button(giulia, 'alerts.raise.emergency.send').click();

  for (const phone of [luca, elena]) {
    await expect(incoming(phone)).toContainText('AED needed');
    await expect(incoming(phone)).toContainText('Giulia Ferri · PMA Rifugio Alto');
    expect((await conditionsOf(phone)).ringing).toMatchObject([
      { title: 'Emergency', body: 'Giulia Ferri · Trail delle Cime' },
    ]);
  }

  const pushed = () =>
    server.pushGateway.messages
      .filter(({ payload }) => payload.eventId === race.event.id)
      .flatMap(({ userIds }) => userIds)
      .sort();

  await expect.poll(pushed).toEqual([race.paolo.id, race.luca.id, race.elena.id].sort());
  await expect(incoming(luca)).toContainText(/km.* from you/);
  await expect(heading(giulia, 'Delivered, no answer yet')).toBeVisible();
  await expectAccessible(luca);

  await answerAlert(luca, 'going');
  await expect(heading(giulia, 'Luca Conti is on the way')).toBeVisible();
  await expect(incoming(elena)).toContainText('Luca Conti is on the way');
  await expectAccessible(giulia);

  await button(giulia, 'alerts.end.action').click();
  await giulia.getByRole('dialog').getByRole('button', { name: 'End alert' }).click();
  await expect(incoming(elena)).toBeHidden();
  expect(await conditionsOf(elena)).toMatchObject({ ringing: [], rings: 1 });
  expect(await conditionsOf(giulia)).toMatchObject({ rings: 0 });
});

test('acceptance 9: a suspension turns every banner red within 5 s and blocks clock-in, until the resume', async ({
  race,
  openPhone,
}) => {
  const phones = await phonesAtHome(race, openPhone, ['elena', 'giulia', 'luca']);
  const [elena, giulia, luca] = phones;
  const post = (name) => elena.getByText(name, { exact: true }).locator('../..');

  await expect(button(giulia, 'shifts.in.title')).toBeVisible();
  await button(elena, 'alerts.button').click();
  await button(elena, 'alerts.raise.suspend.send').click();
  await field(elena, 'alerts.raise.suspend.field').fill(LANDSLIDE);
  await button(elena, 'alerts.raise.suspend.send').click();
  await Promise.all(
    phones.map((phone) => expect(redBanner(phone)).toHaveCSS('background-color', RED, { timeout: 5000 })),
  );

  await expect(incoming(luca, 'suspend')).toContainText(LANDSLIDE);
  await answerAlert(giulia);
  await expect(redBanner(giulia)).toContainText(LANDSLIDE);
  await expect(giulia.getByText(giulia.t('shifts.blocked'))).toBeVisible();
  await expect(button(giulia, 'shifts.in.title')).toHaveCount(0);
  await expectAccessible(giulia);

  await expect(post('PMA Rifugio Alto')).toContainText('Seen');
  await expect(post('PMA Malga')).toContainText('No answer');
  await expectAccessible(elena);

  await button(elena, 'alerts.raise.resume.send').click();
  await elena.getByRole('dialog').getByRole('button', { name: 'Resume event' }).click();
  await expect(incoming(luca, 'resume')).toBeVisible();
  await expectAccessible(luca);
  await answerAlert(giulia);
  await expect(button(giulia, 'shifts.in.title')).toBeVisible();
  for (const phone of phones) await expect(redBanner(phone)).toHaveCount(0);
});

test('a phone that was offline learns of the suspension, and Tier 1 still fits under its banner', async ({
  race,
  openPhone,
}) => {
  const [phone] = await phonesAtHome(race, openPhone, ['giulia']);

  await phone.setAirplaneMode(true);
  await race.elena.api.send([suspension(race.event.id, { message: `${LANDSLIDE}. `.repeat(50) })]);
  await phone.setAirplaneMode(false);
  await answerAlert(phone);
  // What is left of this phone between its status bar and its home bar.
  await phone.setViewportSize({ width: 390, height: 773 });
  await startRecord(phone);
  await field(phone, 'record.field.bib').fill('377');
  await expect(redBanner(phone)).toBeVisible();
  await expect(chip(phone, 'outcomeShort.deceased')).toBeInViewport({ ratio: 1 });
  await fillRecord(phone, TIER_1);
  await closeRecord(phone);
  await expect.poll(race.records).toMatchObject([{ status: 'closed' }]);
});

test('an alert raised offline is not delivered, then leaves ahead of 200 records and rings once on each phone', async ({
  race,
  openPhone,
}) => {
  const [giulia, ...team] = await phonesAtHome(race, openPhone, ['giulia', 'luca', 'elena']);
  const sent = [];

  await giulia.setAirplaneMode(true);
  await recordIntervention(giulia, TIER_1);
  await growBacklog(giulia, 200);
  await raiseAlert(giulia);
  await expect(heading(giulia, 'Not delivered: use the radio')).toBeVisible();
  await expectAccessible(giulia);

  giulia.on('request', (request) => request.url().endsWith('/sync') && sent.push(...entitiesSent(request)));
  await giulia.setAirplaneMode(false);
  await expect(heading(giulia, 'Delivered, no answer yet')).toBeVisible();
  await expect.poll(() => sent.filter((entity) => entity === 'intervention').length).toBe(200);
  expect(sent[0]).toBe('alert');

  for (const phone of team) {
    await expect(incoming(phone)).toBeVisible();
    await phone.reload();
    await answerAlert(phone);
    await expect(incoming(phone)).toBeHidden();
    expect(await conditionsOf(phone)).toMatchObject({ ringing: [], rings: 1 });
  }
});

test('a double press on confirm raises one alert, and one that reaches nobody says to use the radio', async ({
  race,
  openPhone,
}) => {
  await race.setUp('event', 'put', { emergencyPhone: '+39 0436 000 000' });

  const [phone] = await phonesAtHome(race, openPhone, ['giulia']);
  const send = button(phone, 'alerts.raise.emergency.send');

  await phone.clock.install();
  await button(phone, 'alerts.button').click();
  await field(phone, 'alerts.raise.emergency.field').fill('Bib 902 is unconscious');
  await send.evaluate((element) => [element.click(), element.click()]);
  await expect(heading(phone, 'Delivered, no answer yet')).toBeVisible();
  expect(await alertsOnServer(race)).toHaveLength(1);

  // Offline, so that the phone does not take the minute that follows for a wrong clock.
  await phone.setAirplaneMode(true);
  await phone.clock.fastForward(63_000);
  await expect(heading(phone, 'Nobody has answered: use the radio')).toBeVisible();
  await button(phone, 'alerts.fallback.sms').click();
  expect((await conditionsOf(phone)).dialled.body).toMatch(
    /^EMERGENCY \d\d:\d\d\nTrail delle Cime\nGiulia Ferri, PMA Rifugio Alto\nGPS 46\.\d{5}, 1\d\.\d{5} \(\d\d:\d\d\)$/,
  );
});

test('an alert covers an open sheet, ignores a tap meant for it, and leaves it intact', async ({ race, openPhone }) => {
  const [phone] = await phonesAtHome(race, openPhone, ['giulia']);
  const [first, second] = [emergency(race.event.id), emergency(race.event.id, { lat: 46.54, lon: 12.13 })];
  const message = field(phone, 'alerts.raise.emergency.field');

  await phone.clock.install();
  await button(phone, 'alerts.button').click();
  await message.fill('Half a sente');
  await button(phone, 'common.close').click();
  await expect(heading(phone, phone.t('common.discard.title'))).toBeVisible();

  await phone.clock.pauseAt((await phone.evaluate(() => Date.now())) + 2000);
  await race.luca.api.send([first]);
  await button(phone, 'alerts.answer.seen').click({ force: true });
  await expect(incoming(phone)).toBeVisible();
  await phone.clock.resume();
  await race.luca.api.send([ending(first)]);
  await button(phone, 'common.discard.keep').click();
  await expect(message).toHaveValue('Half a sente');

  await race.luca.api.send([second]);
  await incoming(phone).getByRole('button', { name: 'Map' }).click();
  await expect(heading(phone, 'Map')).toBeVisible();
  await expect(phone.getByRole('dialog')).toHaveCount(0);
  await button(phone, 'common.back').click();
  await expect(message).toHaveValue('Half a sente');
});
