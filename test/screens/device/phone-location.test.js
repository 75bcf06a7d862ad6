import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { phoneLocation } from '#src/device/phone-location.js';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
const POSITION = { coords: { latitude: 45.79, longitude: 6.97, accuracy: 8 }, timestamp: 1_800_000_000_000.4 };
const FIX = { lat: 45.79, lon: 6.97, accuracyM: 8, at: 1_800_000_000_000 };

function phone(system, { granted = true } = {}) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(granted);
  Geolocation.requestAuthorization.mockResolvedValue(granted ? 'granted' : 'denied');
}

const androidUserAllows = (precise, approximate) =>
  PermissionsAndroid.requestMultiple.mockResolvedValue({
    [ACCESS_FINE_LOCATION]: precise,
    [ACCESS_COARSE_LOCATION]: approximate,
  });

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PermissionsAndroid, 'requestMultiple');
  Geolocation.getCurrentPosition.mockImplementation((succeed) => succeed(POSITION));
});

test.each(['android', 'ios'])('on %s, asks for a recent fix within 20 s and raises no dialog', async (system) => {
  phone(system);

  expect(await phoneLocation.getFix()).toEqual(FIX);
  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
    timeout: 20_000,
    maximumAge: 10_000,
    forceRequestLocation: true,
    showLocationDialog: false,
  });
});

test('keeps a fix that a timeout follows', async () => {
  phone('ios');
  Geolocation.getCurrentPosition.mockImplementation((succeed, fail) => {
    succeed(POSITION);
    fail({ code: 3 });
  });

  expect(await phoneLocation.getFix()).toEqual(FIX);
});

test.each([
  ['android', 1, 'denied'],
  ['android', 2, 'disabled'],
  ['android', 3, 'timeout'],
  ['android', 4, 'unavailable'],
  ['android', 5, 'unavailable'],
  ['android', -1, 'unavailable'],
  ['ios', 2, 'unavailable'],
])('on %s, error %i means %s', async (system, code, reason) => {
  phone(system);
  Geolocation.getCurrentPosition.mockImplementation((_succeed, fail) => fail({ code }));

  await expect(phoneLocation.getFix()).rejects.toMatchObject({ code: reason });
});

test.each([
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['disabled', 'disabled'],
])('on iOS, the answer %s means %s and no fix is tried', async (answer, reason) => {
  phone('ios');
  Geolocation.requestAuthorization.mockResolvedValue(answer);

  await expect(phoneLocation.getFix()).rejects.toMatchObject({ code: reason });
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test('two callers share one permission prompt', async () => {
  phone('ios');

  expect(await Promise.all([phoneLocation.getFix(), phoneLocation.getFix()])).toEqual([FIX, FIX]);
  expect(Geolocation.requestAuthorization).toHaveBeenCalledTimes(1);
});

test('on Android, a refusal is not final, and an approximate location is enough', async () => {
  phone('android', { granted: false });
  androidUserAllows('denied', 'denied');
  await expect(phoneLocation.getFix()).rejects.toMatchObject({ code: 'denied' });

  androidUserAllows('denied', 'granted');
  expect(await phoneLocation.getFix()).toEqual(FIX);
});

test.each(['android', 'ios'])("on %s, a refusal leads to the app's settings", async (system) => {
  phone(system, { granted: false });
  await phoneLocation.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('on Android with the permission granted, the settings open at the location switch', async () => {
  phone('android');
  await phoneLocation.openSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

test('a watch reports a medic who stands still, and never starts without permission', async () => {
  const onFix = jest.fn();

  phone('ios', { granted: false });
  await expect(phoneLocation.watch(onFix)).rejects.toMatchObject({ code: 'denied' });
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();

  phone('ios');

  const stop = await phoneLocation.watch(onFix);
  const [report, , options] = Geolocation.watchPosition.mock.lastCall;

  report(POSITION);
  stop();
  expect(options).toMatchObject({ distanceFilter: 0, pauseUpdatesAutomatically: false });
  expect(onFix).toHaveBeenCalledWith(FIX);
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});

test('on Android, a watch begun with location switched off tries again until it is stopped', async () => {
  const switchedOff = () => Geolocation.watchPosition.mock.lastCall[1]({ code: 5 });

  jest.useFakeTimers();
  phone('android');

  const stop = await phoneLocation.watch(jest.fn());

  switchedOff();
  jest.runAllTimers();
  switchedOff();
  stop();
  jest.runAllTimers();
  jest.useRealTimers();
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});
