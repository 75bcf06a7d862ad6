import { answerTo, emergency, ending } from '../../support/alert-items.js';
import { expectText, press } from '../support/steps.js';
import { openLiveHome, sendAs } from './steps.js';

async function raiseAlert() {
  await press('Alert');
  await press('Send alert');
}

test('a sender is told once that nobody has answered, until somebody does', async () => {
  const { phone, race } = await openLiveHome();

  await raiseAlert();
  await phone.advance(59_000);
  expect(phone.conditions.told).toEqual([]);

  await phone.advance(90_000);
  expect(phone.conditions.told).toMatchObject([{ title: 'Nobody has answered: use the radio', body: 'Your alert' }]);

  const [payload] = await race.rows('alert');

  await sendAs(race, 'luca', answerTo({ payload }, 'going'));
  await expectText('Luca Conti is on the way');
  expect(phone.conditions).toMatchObject({ told: [], rings: 0 });
});

test.each([
  ['told when it has only been seen for a minute', ['seen'], 60_000, 1],
  ['told at once when the only helper turns back', ['going', 'seen'], 0, 1],
  ['left in peace when help is coming', ['seen', 'going'], 60_000, 0],
])('a sender is %s', async (_name, answers, waitMs, times) => {
  const { phone, race } = await openLiveHome();

  await raiseAlert();
  await expectText('Delivered, no answer yet');

  const [payload] = await race.rows('alert');

  for (const answer of answers) await sendAs(race, 'luca', answerTo({ payload }, answer));
  await phone.advance(waitMs);

  expect(phone.conditions.told).toMatchObject(Array(times).fill({ title: 'Nobody is on the way: use the radio' }));
});

test('a sender is told of an alert that has not left in a minute', async () => {
  const { phone } = await openLiveHome();

  await phone.setAirplaneMode(true);
  await raiseAlert();
  await phone.advance(60_000);

  expect(phone.conditions.told).toMatchObject([{ title: 'Not delivered: use the radio' }]);
});

test.each([
  ['I’m going', [{ title: 'Alert ended', body: 'The alert from Luca Conti is no longer open.' }]],
  ['Seen', []],
])('the end of an alert is told only to those on their way: %s', async (answer, told) => {
  const { phone, race } = await openLiveHome();
  const alert = await sendAs(race, 'luca', emergency(race.event.id));

  await press(answer);
  await sendAs(race, 'luca', ending(alert));
  await phone.advance(5000);

  expect(phone.conditions).toMatchObject({ told, rings: 1 });
});
