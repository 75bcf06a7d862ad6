import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ConfirmOutlet } from '#src/confirm/confirm-outlet.jsx';
import { createI18n } from '#src/i18n/create-i18n.js';
import { ServicesContext } from '#src/services/services-context.js';
import { ThemeProvider } from '#src/theme/theme-provider.jsx';
import { ToastOutlet } from '#src/toast/toast-outlet.jsx';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const stoppedClock = { now: () => new Date(2027, 5, 14, 0, 10).getTime(), after: () => () => {} };

/** Draws one part without the store or the navigator, at ten past midnight on 14 June. */
export function renderPart(part, services) {
  const i18n = createI18n('en');

  render(
    <ServicesContext value={{ clock: stoppedClock, ...services }}>
      <SafeAreaInsetsContext value={INSETS}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            {part}
            <ToastOutlet />
            <ConfirmOutlet />
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );

  return { i18n };
}

export const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
