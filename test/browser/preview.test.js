import { expect, test } from './support/fixtures.js';

const raceName = (page, race) => page.getByText(race.event.name).last();

test('a phone keeps its user, its race and airplane mode over a reload', async ({ race, openPhone }) => {
  const phone = await openPhone(race.giulia);
  const requests = [];

  await expect(raceName(phone, race)).toBeVisible();
  await phone.setAirplaneMode(true);
  // The old page may still have a pull on its way out.
  phone.once('framenavigated', () => phone.on('request', (request) => requests.push(request.url())));
  await phone.reload();

  await expect(raceName(phone, race)).toBeVisible();
  expect(requests.filter((url) => url.includes('/api/'))).toEqual([]);
});

test('a second tab is another phone, and a closed one can be picked up again', async ({ race, openPhone }) => {
  const first = await openPhone(race.giulia);
  const [second, third] = await Promise.all([first.context().newPage(), first.context().newPage()]);

  await expect(raceName(first, race)).toBeVisible();
  await second.goto('phone.html');
  await expect(second.getByLabel('Password', { exact: true })).toBeVisible();

  await first.close();
  await third.goto('phone.html');
  await expect(raceName(third, race)).toBeVisible();
});

test('the panel stands beside a phone-sized app, and folds away in a narrow window', async ({ race, openPhone }) => {
  const desk = await openPhone(null, { viewport: { width: 1280, height: 900 } });
  const airplaneMode = desk.getByRole('button', { name: 'Airplane mode' });
  const frame = desk.locator('iframe');

  await desk.goto(`?as=${race.elena.email}`);
  await expect(raceName(frame.contentFrame(), race)).toBeVisible();
  await airplaneMode.click();

  expect(await frame.boundingBox()).toMatchObject({ width: 390, height: 844 });
  await expect.poll(() => desk.frames()[1].evaluate(() => window.phoneConditions.get().airplane)).toBe(true);

  await desk.setViewportSize({ width: 360, height: 720 });
  expect(await frame.boundingBox()).toEqual({ x: 0, y: 0, width: 360, height: 720 });
  await expect(airplaneMode).toBeHidden();

  await desk.getByRole('button', { name: 'Preview panel' }).click();
  await expect(airplaneMode).toHaveAttribute('aria-pressed', 'true');
});
