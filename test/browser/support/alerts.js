import { expect } from '@playwright/test';

import { button, field } from './editor.js';

/** The full-screen alert of a type. */
export const incoming = (phone, type = 'emergency') =>
  phone.getByRole('dialog', { name: phone.t(`alerts.type.${type}`), exact: true });

export async function raiseAlert(phone, message) {
  await button(phone, 'alerts.button').click();
  if (message) await field(phone, 'alerts.raise.emergency.field').fill(message);
  await button(phone, 'alerts.raise.emergency.send').click();
}

export async function answerAlert(phone, answer = 'seen') {
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: phone.t(`alerts.answer.${answer}`) })
    .click();
}

/** A phone for each of `people`, on the home of the downloaded race. */
export async function phonesAtHome(race, openPhone, people) {
  const phones = [];

  for (const person of people) {
    const phone = await openPhone(race[person]);

    await phone.getByRole('button', { name: race.event.name }).click();
    await expect(
      phone.getByText(race.stations[race[person].station]?.name ?? phone.t('home.noStation')).first(),
    ).toBeVisible();
    phones.push(phone);
  }

  return phones;
}
