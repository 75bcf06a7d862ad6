import { screen, waitFor } from '@testing-library/react-native';

import { openTile } from '../records/steps.js';
import { choose, leaveBy, press, type } from '../support/editor.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { expectText, interceptable } from '../support/steps.js';

const answer = (status, type, text, headers) => ({
  status,
  headers: { 'Content-Type': type, ...headers },
  data: Uint8Array.from(Buffer.from(text)).buffer,
});

const PDF = answer(200, 'application/pdf', '%PDF', { 'Content-Disposition': 'attachment; filename=scheda-377-v1.pdf' });

/** The record's page, on a phone whose requests for its PDF get `answers` in turn. */
async function openRecord(...answers) {
  const race = await stageFakeRace();
  const link = interceptable(race.server);
  const services = answers.length > 0 ? { transport: link.transport } : {};
  const asked = [];

  link.answer = ({ url, params }) => url.endsWith('/pdf') && asked.push(params.locale) && answers.shift();
  await race.addRecord();
  const phone = await openTile(race, race.giulia, 'Interventions', { services });

  await press(/377 · /);

  return { ...phone, asked, shared: phone.services.share.file };
}

test('the PDF is shared in the language chosen, past an expired token', async () => {
  const { asked, shared } = await openRecord(
    answer(401, 'application/json', '{"error":{"code":"unauthenticated"}}'),
    PDF,
  );

  await press('Record as a PDF');
  await choose('Italiano');
  await press('Share the PDF');

  await waitFor(() => expect(shared).toHaveBeenCalledTimes(1));
  expect(shared).toHaveBeenCalledWith({
    name: 'scheda-377-v1.pdf',
    type: 'application/pdf',
    bytes: new Uint8Array(PDF.data),
  });
  expect(asked).toEqual(['it', 'it']);
});

test("a captive portal's page is not shared as the record", async () => {
  const { shared, t } = await openRecord(answer(200, 'text/html', '<h1>Welcome</h1>'));

  await press('Record as a PDF');
  await press('Share the PDF');

  await expectText(t('errors.unexpected_answer'));
  expect(shared).not.toHaveBeenCalled();
});

test('a PDF that arrives after its sheet was closed is dropped', async () => {
  let arrive;
  const { advance, shared, t } = await openRecord(new Promise((resolve) => (arrive = resolve)));

  await press('Record as a PDF');
  await press('Share the PDF');
  await press(t('common.close'));
  arrive(PDF);
  await advance(1000);

  expect(shared).not.toHaveBeenCalled();
});

test('no PDF is offered until the server has the correction made on this phone', async () => {
  const phone = await openRecord();

  await phone.setAirplaneMode(true);
  await press('Amend');
  await choose('Withdrawn');
  await type('Reason for the amendment', 'Stopped at the next post');
  await leaveBy('Save amendment');
  await press('Record as a PDF');

  await expectText(/changes still to send/);
  expect(screen.getByRole('button', { name: 'Share the PDF' })).toBeDisabled();

  await phone.setAirplaneMode(false);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share the PDF' })).toBeEnabled());
});
