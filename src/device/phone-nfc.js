import { normaliseTagUid } from '@staffetta/domain/participants/tag-uid';
import { AppState, Linking, Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';

// iOS gives up after a minute. Android would listen for ever.
const SCAN_TIMEOUT_MS = 60_000;
const BUSY_RETRY_MS = 500;

const TECHNOLOGIES = [NfcTech.NfcA, NfcTech.NfcV, NfcTech.IsoDep];

// Outside reader mode Android delivers a tag by pausing the app, which looks just like leaving it.
const READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags: NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_NFC_V | NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

const CODES = [
  [NfcError.UserCancel, 'cancelled'],
  [NfcError.Timeout, 'timeout'],
  [NfcError.RadioDisabled, 'off'],
  [NfcError.UnsupportedFeature, 'absent'],
];

const codeOf = (error) => CODES.find(([kind]) => error instanceof kind)?.[1] ?? 'failed';

let endOpenScan = null;
let released = Promise.resolve();

async function status() {
  if (!(await NfcManager.isSupported())) return 'absent';

  return (await NfcManager.isEnabled()) ? 'ready' : 'off';
}

async function read(prompt, isOpen) {
  // Android lets go a second late, and would take a scan begun meanwhile with it.
  await released;

  const state = await status();

  if (state !== 'ready') return { code: state };

  await NfcManager.start();
  // A scan ended while the library was still opening it is left pending there, and refuses every later one.
  if (isOpen()) await NfcManager.cancelTechnologyRequest({ delayMsAndroid: 0 });

  while (isOpen()) {
    try {
      await NfcManager.requestTechnology(TECHNOLOGIES, { ...READER_MODE, alertMessage: prompt });

      return { uid: normaliseTagUid((await NfcManager.getTag({ readNdef: false })).id) };
    } catch (error) {
      // iOS is busy until the sheet of the scan before has slid away.
      if (!(error instanceof NfcError.SystemBusy)) throw error;

      await new Promise((resume) => setTimeout(resume, BUSY_RETRY_MS));
    }
  }
}

const cancel = () => endOpenScan?.({ code: 'cancelled' });

function scan({ prompt }) {
  cancel();

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => end({ code: 'timeout' }), SCAN_TIMEOUT_MS);
    // The sheet of iOS makes the app 'inactive', so only 'background' means that the user has left.
    const leaving = AppState.addEventListener('change', (state) => state === 'background' && cancel());
    const isOpen = () => endOpenScan === end;

    function end(outcome) {
      if (!isOpen()) return;

      const { cause, code = 'failed', uid } = outcome;

      endOpenScan = null;
      clearTimeout(timer);
      leaving.remove();
      released = released.then(() => NfcManager.cancelTechnologyRequest());

      if (uid) resolve(uid);
      else reject(Object.assign(new Error(`No tag was read: ${code}.`, { cause }), { code }));
    }

    endOpenScan = end;
    read(prompt, isOpen).then(end, (cause) => end({ cause, code: codeOf(cause) }));
  });
}

const openSettings = () => (Platform.OS === 'android' ? NfcManager.goToNfcSetting() : Linking.openSettings());

export const phoneNfc = { status, scan, cancel, openSettings };
