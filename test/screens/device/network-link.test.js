import NetInfo from '@react-native-community/netinfo';

import { networkLink } from '#src/device/network-link.js';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

test('probes no outside host', () => {
  jest.requireActual('#src/device/network-link.js');

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('reports %j as %p', (state, linked) => {
  const listener = jest.fn();
  const unsubscribe = () => {};

  NetInfo.addEventListener.mockImplementation((report) => {
    report(state);

    return unsubscribe;
  });

  expect(networkLink.subscribe(listener)).toBe(unsubscribe);
  expect(listener.mock.calls).toEqual([[linked]]);
});
