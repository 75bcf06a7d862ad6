import { expect, test } from './support/fixtures.js';

test("a list's cells touch, so that its window never ends between two and mounts every row", async ({
  openPhone,
  race,
}) => {
  for (const ago of [30, 40, 50]) await race.addRecord({ ago });

  const phone = await openPhone(race.elena);
  const cards = phone.getByRole('button', { name: /^Class I/ });

  await phone.getByRole('button', { name: race.event.name }).click();
  await phone.getByRole('button', { name: /^Interventions/ }).click();
  await expect(cards).toHaveCount(3);

  const spaces = (boxes) =>
    boxes.slice(1).map((box, index) => box.getBoundingClientRect().top - boxes[index].getBoundingClientRect().bottom);

  expect(await cards.evaluateAll(spaces)).toEqual([10, 10]);
  expect(await cards.locator('..').evaluateAll(spaces)).toEqual([0, 0]);
});
