import { AppState, Linking, Platform } from 'react-native';
import NfcManager, { NfcError } from 'react-native-nfc-manager';

import { phoneNfc } from '#src/device/phone-nfc.js';

jest.mock('react-native-nfc-manager', () => {
  const each = (names, make) => Object.fromEntries(names.split(' ').map((name) => [name, make(name)]));

  return {
    __esModule: true,
    default: each('isSupported isEnabled start requestTechnology getTag cancelTechnologyRequest goToNfcSetting', () =>
      jest.fn(),
    ),
    NfcAdapter: { FLAG_READER_NFC_A: 0x1, FLAG_READER_NFC_V: 0x8, FLAG_READER_SKIP_NDEF_CHECK: 0x80 },
    NfcError: each(
      'UserCancel Timeout RadioDisabled UnsupportedFeature SystemBusy TagConnectionLost',
      () => class extends Error {},
    ),
    NfcTech: each('NfcA NfcV IsoDep', (name) => name),
  };
});

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const scan = () => phoneNfc.scan({ prompt: 'Hold the wristband' }).catch(({ code }) => code);
const appBecomes = (state) => AppState.addEventListener.mock.lastCall[1](state);

let request;

async function present(id) {
  await pass();
  NfcManager.getTag.mockResolvedValue({ id });
  request.resolve();
}

// Like the library, this holds one request, and refuses another until that one is cancelled.
const openRequest = () =>
  new Promise((resolve, reject) => {
    if (request) reject(new Error('You can only issue one request at a time'));
    else request = { resolve, reject };
  });

async function cancelRequest() {
  request?.reject(new NfcError.UserCancel());
  request = null;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  request = null;
  NfcManager.isSupported.mockResolvedValue(true);
  NfcManager.isEnabled.mockResolvedValue(true);
  NfcManager.requestTechnology.mockImplementation(openRequest);
  NfcManager.cancelTechnologyRequest.mockImplementation(cancelRequest);
});

afterEach(() => pass());

test.each([
  ['E00401506A3C9F12', 'E00401506A3C9F12'],
  ['129F3C6A500104E0', 'E00401506A3C9F12'],
  ['04A1B2C3D4E5E0', '04A1B2C3D4E5E0'],
])('reads the tag %s as %s, and lets the reader go', async (id, uid) => {
  const scanned = scan();

  await present(id);

  expect(await scanned).toBe(uid);
  await pass();
  expect(request).toBeNull();
  expect(NfcManager.requestTechnology.mock.lastCall[1]).toMatchObject({
    alertMessage: 'Hold the wristband',
    isReaderModeEnabled: true,
  });
});

test.each([
  ['absent', 'isSupported'],
  ['off', 'isEnabled'],
])('says that NFC is %s without opening a scan', async (state, question) => {
  NfcManager[question].mockResolvedValue(false);

  expect([await phoneNfc.status(), await scan()]).toEqual([state, state]);
  expect(NfcManager.requestTechnology).not.toHaveBeenCalled();
});

test.each([
  ['UserCancel', 'cancelled'],
  ['Timeout', 'timeout'],
  ['RadioDisabled', 'off'],
  ['TagConnectionLost', 'failed'],
])('reports %s as %s', async (kind, code) => {
  NfcManager.requestTechnology.mockRejectedValueOnce(new NfcError[kind]());

  expect(await scan()).toBe(code);
});

test('stops listening after a minute', async () => {
  const scanned = scan();

  await pass(60_000);

  expect(await scanned).toBe('timeout');
  expect(request).toBeNull();
});

test.each([
  ['switching apps', () => appBecomes('background')],
  ['cancelling', () => phoneNfc.cancel()],
  ['just starting another', () => {}],
])('a scan left by %s does not block the next', async (_how, leave) => {
  const first = scan();

  await pass();
  leave();

  const second = scan();

  await present('04A1B2C3');
  expect([await first, await second]).toEqual(['cancelled', '04A1B2C3']);
});

test('goes on under the sheet of iOS, which makes the app inactive', async () => {
  const scanned = scan();

  appBecomes('inactive');
  await present('04A1B2C3');

  expect(await scanned).toBe('04A1B2C3');
});

test('clears a request that opened after its scan was cancelled', async () => {
  openRequest().catch(() => {});

  const scanned = scan();

  await present('04A1B2C3');
  expect(await scanned).toBe('04A1B2C3');
});

test('waits for the scan before to be let go, and for a busy system', async () => {
  scan();
  await pass();
  NfcManager.cancelTechnologyRequest.mockImplementationOnce(() =>
    new Promise((done) => setTimeout(done, 1000)).then(cancelRequest),
  );
  NfcManager.requestTechnology.mockRejectedValueOnce(new NfcError.SystemBusy());

  const next = scan();

  await pass(1500);
  await present('04A1B2C3');
  expect(await next).toBe('04A1B2C3');
});

test.each([
  ['android', () => NfcManager.goToNfcSetting],
  ['ios', () => Linking.openSettings],
])('opens the settings of %s', async (system, opener) => {
  jest.replaceProperty(Platform, 'OS', system);
  await phoneNfc.openSettings();

  expect(opener()).toHaveBeenCalledTimes(1);
});
