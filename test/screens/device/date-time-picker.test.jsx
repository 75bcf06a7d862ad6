import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DateTimeDialog } from '#src/device/date-time-dialog.js';
import { DateTimeSheet } from '#src/device/date-time-sheet.jsx';
import { createI18n } from '#src/i18n/create-i18n.js';
import { ServicesContext } from '#src/services/services-context.js';
import { systemClock } from '#src/services/system-clock.js';
import { ThemeProvider } from '#src/theme/theme-provider.jsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Wheels',
  DateTimePickerAndroid: { dismiss: jest.fn(), open: jest.fn() },
}));

jest.useFakeTimers();

const NOON = new Date('2027-09-11T12:00:00Z');
const EARLIER = new Date('2027-09-11T11:40:00Z');
const METRICS = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 47, right: 0, bottom: 34, left: 0 } };

const i18n = createI18n('it');
const services = { clock: systemClock };
const props = { mode: 'time', title: 'Ora', value: NOON, onCancel: jest.fn(), onPick: jest.fn() };

const wrapper = ({ children }) => (
  <SafeAreaProvider initialMetrics={METRICS}>
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>
        <ServicesContext value={services}>{children}</ServicesContext>
      </ThemeProvider>
    </I18nextProvider>
  </SafeAreaProvider>
);

beforeEach(() => {
  jest.clearAllMocks();
});

describe('on Android', () => {
  const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('a redraw leaves the dialog alone, and the pick reaches the newest handler', () => {
    const onPick = jest.fn();

    render(<DateTimeDialog {...props} />, { wrapper });
    screen.rerender(<DateTimeDialog {...props} onPick={onPick} />);
    dialog().onValueChange({}, EARLIER);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(dialog()).toMatchObject({ is24Hour: true, mode: 'time', negativeButton: { label: 'Annulla' }, value: NOON });
    expect(onPick).toHaveBeenCalledWith(EARLIER);
  });

  test.each(['onDismiss', 'onError'])('%s cancels, so that the field can be opened again', (outcome) => {
    render(<DateTimeDialog {...props} />, { wrapper });
    dialog()[outcome]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('the dialog leaves with its screen', () => {
    render(<DateTimeDialog {...props} />, { wrapper }).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    render(<DateTimeSheet {...props} />, { wrapper });
    fireEvent(screen.UNSAFE_getByType('Wheels'), 'valueChange', {}, EARLIER);
  });

  test('turning the wheels picks nothing until Done', async () => {
    expect(props.onPick).not.toHaveBeenCalled();
    await userEvent.press(screen.getByRole('button', { name: 'Fatto' }));

    expect(props.onPick.mock.calls).toEqual([[EARLIER]]);
  });

  test('closing the sheet keeps the old time', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Chiudi' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onPick).not.toHaveBeenCalled();
  });
});
