import { remembered } from '@staffetta/domain/pages';
import { shallowEqual } from 'react-redux';

import { LatePage, openPage } from './stored-page.js';

/** `code` is `storage_unreadable`, `storage_newer` or `storage_write_failed`. */
export class StorageFailure extends Error {
  constructor(code, cause) {
    super(code, { cause });
    this.code = code;
  }
}

const itemText = remembered(JSON.stringify);
const entryText = remembered(
  ({ item, ...standing }) => `{"item":${itemText(item)},${JSON.stringify(standing).slice(1)}`,
);

/** JSON. Each keystroke and each attempt to send writes the whole outbox, so the text of an item is made only once. */
function serialise(value) {
  if (!Array.isArray(value.entries)) return JSON.stringify(value);

  const { entries, ...others } = value;

  return `${JSON.stringify({ ...others, entries: [] }).slice(0, -']}'.length)}${entries.map(entryText)}]}`;
}

/**
 * redux-persist's storage engine over an opened store. A slice is one key, so its write is all or nothing. A slice in
 * `paged` has a key for each of its pages instead, so a change costs its page and not the whole roster.
 *
 * Keys are read here, where a failure throws: given a failed read, redux-persist writes an empty state over it. A page
 * that `isLate` is read when it is first needed, and `onUnreadable` hears of a failure then.
 */
export function openSliceStorage(disk, { isLate, onUnreadable, paged }) {
  function failLate(error) {
    onUnreadable();

    return new StorageFailure('storage_unreadable', error);
  }

  const load = (key) =>
    isLate(key) ? new LatePage(() => disk.getString(key), failLate) : JSON.parse(disk.getString(key));
  const onDisk = new Map(disk.getAllKeys().map((key) => [key, load(key)]));
  const pageKeys = (slice) => [...onDisk.keys()].filter((key) => key.startsWith(`${slice}/`));
  const pageName = (key) => key.slice(key.indexOf('/') + 1);
  let failure = null;

  function isWritten(key, value) {
    const held = onDisk.get(key);

    return held instanceof LatePage || value instanceof LatePage ? held === value : shallowEqual(held, value);
  }

  function write(key, value) {
    if (isWritten(key, value)) return;

    disk.set(key, serialise(openPage(value)));
    onDisk.set(key, value);
  }

  function writePages(slice, pages) {
    for (const [name, page] of Object.entries(pages)) write(`${slice}/${name}`, page);

    for (const key of pageKeys(slice).filter((candidate) => !(pageName(candidate) in pages))) {
      if (onDisk.get(key) instanceof LatePage) onDisk.get(key).leaveDisk();
      disk.remove(key);
      onDisk.delete(key);
    }
  }

  function read(slice) {
    if (!paged.includes(slice)) return onDisk.get(slice);

    return Object.fromEntries(pageKeys(slice).map((key) => [pageName(key), onDisk.get(key)]));
  }

  return {
    read,
    getItem: async (slice) => read(slice),

    setItem(slice, state) {
      try {
        if (paged.includes(slice)) writePages(slice, state);
        else write(slice, { ...state });
      } catch (error) {
        failure = new StorageFailure('storage_write_failed', error);
      }

      return Promise.resolve();
    },

    /** redux-persist's `flush()` resolves after a failed write too, so this is how a caller finds out. */
    takeFailure() {
      const taken = failure;

      failure = null;

      return taken;
    },
  };
}
