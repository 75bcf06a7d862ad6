import { PULLED_ENTITIES } from '@staffetta/domain/sync/feed';

import { selectPending, selectRefused, selectWorkingCopy } from '#src/store/outbox-selectors.js';

import { createRaceClient } from '../../dev/race-client.js';
import { TEST_PASSWORD } from './test-server.js';

export const FORMAT_SAMPLES = new URL('../fixtures/formats/', import.meta.url);

/** What screens would read from a phone. */
export function shownByPhone(phone) {
  const state = phone.state();

  return {
    locale: phone.session.getState().locale,
    user: state.account.user,
    pending: selectPending(state).map(({ item }) => item),
    refused: selectRefused(state).map(({ item, error }) => ({ item, error })),
    workingCopies: phone.rows('intervention').flatMap(({ id }) => selectWorkingCopy(state, id) ?? []),
    rows: Object.fromEntries(PULLED_ENTITIES.map((entity) => [entity, phone.rows(entity)])),
  };
}

/** What a coordinator can read from a server. */
export async function shownByServer({ url }, { email, eventId, breakGlass }) {
  const api = await createRaceClient({ baseURL: url }).signIn({ email, password: TEST_PASSWORD });
  const shown = { history: (await api.post('/access-logs', breakGlass)).history };

  for (const { entity, id, data } of (await api.pull(eventId)).changes) {
    shown[`${entity} ${id}`] = entity === 'intervention' ? await api.get(`/interventions/${id}`) : data;
  }

  return shown;
}
