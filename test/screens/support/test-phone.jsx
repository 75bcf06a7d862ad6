import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { STATIONS } from '../../../dev/demo/places.js';
import { withAirplaneMode } from '../../../dev/stand-ins/airplane-mode.js';
import { createMemoryDevice } from '../../support/memory-device.js';

const DateTimePicker = (props) => <View testID="date-time-picker" {...props} />;

/** A phone's `services`, wired to the fake server and its clock, with the controls that a test needs. */
export function createTestPhone(server, { locale, gps = 'fix', services: overrides }) {
  const { clock } = server;
  const { lat, lon } = STATIONS.rifugio;
  const conditions = { airplane: false, gps };

  async function getFix() {
    if (conditions.gps === 'fix') return { lat, lon, accuracyM: 8, at: clock.now() };

    throw Object.assign(new Error('No fix'), { code: conditions.gps });
  }

  const services = createMemoryDevice({
    serverUrl: server.url,
    transport: withAirplaneMode(server.adapter, () => conditions.airplane),
    clock,
    languages: () => [locale],
    location: { getFix, openSettings: jest.fn() },
    DateTimePicker,
    ...overrides,
  });

  return {
    services,
    setGps: (state) => (conditions.gps = state),
    setAirplaneMode(airplane) {
      conditions.airplane = airplane;
      return act(async () => services.network.emit(!airplane));
    },
    advance: (ms) => act(() => clock.advance(ms)),
    pickDateTime: (date) => fireEvent(screen.getByTestId('date-time-picker'), 'pick', date),
  };
}
