import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import { phoneNumber } from './phone-number.js';

// localStorage holds some five million characters, fewer than a roster of 30,000, which is stored page by page.
const DEFLATE_ABOVE = 20_000;
const PLAIN = '=';
const DEFLATED = 'z';

const pack = (text) =>
  text.length > DEFLATE_ABOVE ? DEFLATED + strFromU8(deflateSync(strToU8(text), { level: 1 }), true) : PLAIN + text;

const unpack = (stored) =>
  stored.startsWith(DEFLATED) ? strFromU8(inflateSync(strToU8(stored.slice(1), true))) : stored.slice(1);

/** The part of localStorage that is this phone's, below `path`. */
export function openFolder(path) {
  const prefix = `phone ${phoneNumber}/${path}`;

  return {
    getString(key) {
      const stored = localStorage.getItem(prefix + key);

      return stored === null ? undefined : unpack(stored);
    },
    set: (key, text) => localStorage.setItem(prefix + key, pack(text)),
    remove: (key) => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export function wipePhone() {
  const disk = openFolder('');

  disk.getAllKeys().forEach(disk.remove);
}
