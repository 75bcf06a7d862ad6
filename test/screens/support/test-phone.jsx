import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { STATIONS } from '../../../dev/demo/places.js';
import { withAirplaneMode } from '../../../dev/stand-ins/airplane-mode.js';
import { withCutSocket } from '../../../dev/stand-ins/cut-socket.js';
import { polledWatch } from '../../../dev/stand-ins/polled-watch.js';
import { createPretendPager, QUIET_PHONE } from '../../../dev/stand-ins/pretend-pager.js';
import { createPretendReader } from '../../../dev/stand-ins/pretend-reader.js';
import { createMemoryDevice } from '../../support/memory-device.js';
import { PlainMap } from './plain-map.jsx';

const DateTimePicker = (props) => <View testID="date-time-picker" {...props} />;

/** A phone's `services`, wired to the fake server and its clock, with the controls that a test needs. */
export function createTestPhone(server, { locale, gps = 'fix', live = false, services: overrides }) {
  const { clock } = server;
  const { lat, lon } = STATIONS.rifugio;
  const conditions = { airplane: false, gps, nfc: 'ready', scanning: false, ...QUIET_PHONE };
  const reader = createPretendReader({
    getState: () => conditions.nfc,
    onScanning: (scanning) => (conditions.scanning = scanning),
    openSettings: jest.fn(),
  });

  function readFix() {
    if (conditions.gps === 'fix') return { lat, lon, accuracyM: 8, at: clock.now() };

    throw Object.assign(new Error('No fix'), { code: conditions.gps });
  }

  const services = createMemoryDevice({
    serverUrl: server.url,
    transport: withAirplaneMode(server.adapter, () => conditions.airplane),
    ...(live && { openSocket: withCutSocket(server.openSocket, () => conditions.airplane) }),
    clock,
    languages: () => [locale],
    location: { getFix: async () => readFix(), watch: polledWatch(readFix, clock), openSettings: jest.fn() },
    ...createPretendPager({ get: () => conditions, set: (changes) => void Object.assign(conditions, changes) }),
    nfc: reader.nfc,
    MapView: PlainMap,
    share: { text: jest.fn(async () => {}), file: jest.fn(async () => {}) },
    DateTimePicker,
    ...overrides,
  });

  return {
    services,
    conditions,
    setGps: (state) => (conditions.gps = state),
    setAirplaneMode(airplane) {
      conditions.airplane = airplane;
      return act(async () => services.network.emit(!airplane));
    },
    setNfc(state) {
      conditions.nfc = state;
      return act(async () => reader.stateChanged());
    },
    async presentTag(uid) {
      await waitFor(() => expect(conditions.scanning).toBe(true));
      await act(async () => reader.present(uid));
    },
    advance: (ms) => act(() => clock.advance(ms)),
    pickDateTime: (date) => fireEvent(screen.getByTestId('date-time-picker'), 'pick', date),
  };
}
