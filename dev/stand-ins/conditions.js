import { STATIONS } from '../demo/places.js';
import { openFolder } from './phone-disk.js';
import { QUIET_PHONE } from './pretend-pager.js';

const { lat, lon } = STATIONS.rifugio;
const INITIAL = { airplane: false, gps: 'fix', position: { lat, lon }, nfc: 'ready', tiles: true, ...QUIET_PHONE };

const folder = openFolder('');
const listeners = new Set();

const read = () => ({ ...INITIAL, ...JSON.parse(folder.getString('conditions') ?? '{}') });

let current = read();

function announce() {
  const previous = current;

  current = read();
  listeners.forEach((listener) => listener(current, previous));
}

// Beside the panel the app runs in a frame of its own, which hears of a change through the storage they share.
window.addEventListener('storage', ({ key }) => key?.endsWith('/conditions') && announce());

/**
 * The world around this phone, as the panel or a test sets it: `airplane`, the `position` where it stands, and what
 * its `gps` does there (fix, away, searching, timeout, unavailable, disabled or denied). Also whether the map's
 * `tiles` load, the state of its `nfc`, whether that is `scanning`, and the last `tag` held against it.
 */
export const conditions = {
  get: () => current,
  set(changes) {
    folder.set('conditions', JSON.stringify({ ...current, ...changes }));
    announce();
  },
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
