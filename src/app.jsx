import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { z } from 'zod';

import { ConfirmOutlet } from '#src/confirm/confirm-outlet.jsx';
import { createI18n } from '#src/i18n/create-i18n.js';
import { SessionGate } from '#src/navigation/session-gate.jsx';
import { PagerContext } from '#src/pager/pager-context.js';
import { createPager } from '#src/pager/pager.js';
import { ServicesContext } from '#src/services/services-context.js';
import { SessionContext } from '#src/session/session-context.js';
import { createSession } from '#src/session/session.js';
import { ThemeProvider } from '#src/theme/theme-provider.jsx';
import { ToastOutlet } from '#src/toast/toast-outlet.jsx';

/** The session lives outside React: Android may mount the root again, and there must be one store and one runner. */
export function createApp(services) {
  // A phone checks one thing at a time, and compiling a schema would only stall the keystroke that it fell on.
  z.config({ jitless: true });

  const session = createSession(services);
  const i18n = createI18n(session.getState().locale);
  const pager = createPager(session, i18n);

  session.subscribe(() => {
    const { locale } = session.getState();

    if (locale !== i18n.language) i18n.changeLanguage(locale);
  });

  // A locked phone keeps its keychain shut, and coming to the foreground means that it has been unlocked.
  services.lifecycle.subscribe((inFront) => inFront && session.getState().status === 'unreadable' && session.open());
  session.open();

  return function App() {
    return (
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              <SessionContext value={session}>
                <PagerContext value={pager}>
                  <SessionGate />
                </PagerContext>
              </SessionContext>
              <ToastOutlet />
              <ConfirmOutlet />
            </ThemeProvider>
          </I18nextProvider>
        </SafeAreaProvider>
      </ServicesContext>
    );
  };
}
