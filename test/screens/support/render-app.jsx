import { renderAsync, screen } from '@testing-library/react-native';

import { createApp } from '#src/app.jsx';
import { createI18n } from '#src/i18n/create-i18n.js';
import { createSession } from '#src/session/session.js';

import { createFakeServer } from '../../fake-server/fake-server.js';
import { createManualClock } from '../../support/memory-device.js';
import { stageSmallRace } from '../../support/small-race.js';
import { startAppProcess } from './app-process.js';
import { createTestPhone } from './test-phone.jsx';

/** The small race on a fake `server` of its own, whose clock stands still at `now` until a phone advances it. */
export async function stageFakeRace(now = '2027-06-12T12:30:00Z') {
  const server = createFakeServer({ clock: createManualClock(now) });

  return { ...(await stageSmallRace(server)), server };
}

/** Renders the whole app on a new phone: signed in as `user`, or signed out without one. */
export async function renderApp(race, user, { locale = 'en', ...options } = {}) {
  const phone = createTestPhone(race.server, { locale, ...options });
  let running;

  async function launch() {
    running = startAppProcess(phone.services);

    const App = createApp(running.services);

    await renderAsync(<App />);
  }

  if (user) {
    const session = createSession(phone.services);

    await session.open();
    await session.signIn({ email: user.email, password: user.password });
    session.close();
  }

  await launch();

  return {
    ...phone,
    t: createI18n(locale).t,
    async relaunch() {
      running.kill();
      await screen.unmountAsync();
      await launch();
    },
  };
}
