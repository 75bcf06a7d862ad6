import { fireEventAsync, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { renderApp, stageFakeRace } from './render-app.jsx';

export const press = async (name, role = 'button') => fireEventAsync.press(await screen.findByRole(role, { name }));

/** For a name that the screen under a dialog has too. */
export const pressLast = async (name) => fireEventAsync.press((await screen.findAllByRole('button', { name })).at(-1));

export const type = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

export const expectNoText = (text) => expect(screen.queryByText(text)).toBeNull();

export async function signIn({ email, password }) {
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
}

/** A phone on the home of a new race, once that has been downloaded. */
export async function openHome(person = 'giulia', options = {}) {
  const race = options.race ?? (await stageFakeRace());
  const phone = await renderApp(race, race[person], options);

  await press(new RegExp(race.event.name));
  await screen.findByText(race.stations[race[person].station]?.name ?? phone.t('home.noStation'));

  return { race, phone };
}

export async function startDraft({ t }, bib) {
  await press(t('home.newIntervention'));
  await type(t('record.field.bib'), bib);
  await press(t('vocabulary.complaintShort.blisters'), 'radio');
}

export async function closeRecord({ t }, bib) {
  await startDraft({ t }, bib);
  await press(t('common.severityClass', { severity: 'I', name: t('vocabulary.severity.I') }), 'radio');
  await press(t('vocabulary.outcomeShort.withdrawn'), 'radio');
  await press(t('editor.close'));
  await screen.findByText(t('sync.title'));
}

/** A transport to the fake server. While `answer(config)` gives `{ status, data }`, that comes back instead. */
export function interceptable(server) {
  const link = {
    answer: () => null,

    async transport(config) {
      const response = await link.answer(config);

      if (!response) return server.adapter(config);
      if (config.validateStatus(response.status)) return { ...response, config };

      throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, {}, response);
    },
  };

  return link;
}

export async function openHomeOnLink() {
  const race = await stageFakeRace();
  const link = interceptable(race.server);

  return { link, ...(await openHome('giulia', { race, services: { transport: link.transport } })) };
}

export const failure = (status, code, extra) => ({ status, data: { error: { code, ...extra } } });
