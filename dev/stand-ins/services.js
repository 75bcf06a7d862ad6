import { appLifecycle } from '#src/services/app-lifecycle.js';
import { systemClock } from '#src/services/system-clock.js';

import { DateTimePicker } from './date-time-picker.jsx';
import { files } from './files.js';
import { location } from './location.js';
import { DrawnMap } from './map/drawn-map.jsx';
import { network } from './network.js';
import { nfc } from './nfc.js';
import { dialler, notifications } from './pager.js';
import { secrets } from './secrets.js';
import { share } from './share.js';
import { openSocket } from './socket.js';
import { storage } from './storage.js';
import { transport } from './transport.js';

export const services = {
  serverUrl: `${window.location.origin}/api`,
  transport,
  openSocket,
  clock: systemClock,
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  secrets,
  storage,
  languages: () => navigator.languages,
  network,
  lifecycle: appLifecycle,
  location,
  nfc,
  notifications,
  dialler,
  MapView: DrawnMap,
  files,
  share,
  DateTimePicker,
};
