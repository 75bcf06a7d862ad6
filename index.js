import axios from 'axios';
import { AppRegistry, Platform } from 'react-native';
import Config from 'react-native-config';

import { createApp } from '#src/app.jsx';
import { DateTimeDialog } from '#src/device/date-time-dialog.js';
import { DateTimeSheet } from '#src/device/date-time-sheet.jsx';
import { documentPicker } from '#src/device/document-picker.js';
import { encryptedStorage } from '#src/device/encrypted-storage.js';
import { GoogleMap } from '#src/device/google-map.jsx';
import { keychainSecrets } from '#src/device/keychain-secrets.js';
import { networkLink } from '#src/device/network-link.js';
import { phoneClock } from '#src/device/phone-clock.js';
import { phoneDialler } from '#src/device/phone-dialler.js';
import { phoneLocation } from '#src/device/phone-location.js';
import { phoneNfc } from '#src/device/phone-nfc.js';
import { phoneNotifications, registerNotificationTasks } from '#src/device/phone-notifications.js';
import { createPhoneShare } from '#src/device/phone-share.js';
import { preferredLanguages } from '#src/device/preferred-languages.js';
import { secureRandomBytes } from '#src/device/secure-random.js';
import { parseServerUrl } from '#src/device/server-url.js';
import { appLifecycle } from '#src/services/app-lifecycle.js';

import app from './app.json';

registerNotificationTasks();

// Built once, outside the provider: the system may mount the root again, and there must be one outbox runner.
const App = createApp({
  serverUrl: parseServerUrl(Config.SERVER_URL, { allowHttp: __DEV__ }),
  transport: axios.getAdapter('xhr'),
  openSocket: (url) => new WebSocket(url),
  clock: phoneClock,
  randomBytes: secureRandomBytes,
  secrets: keychainSecrets,
  storage: encryptedStorage,
  languages: preferredLanguages,
  network: networkLink,
  lifecycle: appLifecycle,
  location: phoneLocation,
  nfc: phoneNfc,
  notifications: phoneNotifications,
  dialler: phoneDialler,
  MapView: GoogleMap,
  files: documentPicker,
  share: createPhoneShare(),
  DateTimePicker: Platform.select({ android: DateTimeDialog, ios: DateTimeSheet }),
});

AppRegistry.registerComponent(app.name, () => App);
