import { hash } from 'node:crypto';

import { startList } from '../../dev/demo/participants.js';
import { fileForm } from '../support/file-form.js';
import { button, field } from './support/editor.js';
import { expect, test } from './support/fixtures.js';

const PARTICIPANTS = 30_000;

test("a city marathon's start list is all on the phone after a relaunch with no signal", async ({
  openPhone,
  race,
}) => {
  test.slow();

  const runners = startList(2027);
  const rows = Array.from({ length: PARTICIPANTS }, (_, index) => {
    const { birthYear, name, sex } = runners[index % runners.length];

    return [10_001 + index, name, birthYear, sex, hash('md5', String(index)).slice(0, 14)];
  });
  const [lastBib, lastName] = rows.at(-1);

  await race.elena.api.post(
    `/events/${race.event.id}/participants/import`,
    fileForm(['Bib,Name,Year of birth,Sex,NFC', ...rows].join('\n')),
  );

  const phone = await openPhone(race.giulia);

  await phone.getByRole('button', { name: phone.t('events.downloaded') }).click({ timeout: 120_000 });
  await phone.setAirplaneMode(true);
  await phone.goto('phone.html');
  await button(phone, 'home.newIntervention').click();
  await field(phone, 'record.field.bib').fill(String(lastBib));

  await expect(phone.getByText(lastName)).toBeVisible();
});
