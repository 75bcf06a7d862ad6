import { StorageFailure } from '#src/store/slice-storage.js';

/** Opens an encrypted store, creating it and its key the first time. A store whose key is missing is left untouched. */
export async function openDisk({ storage, secrets, randomBytes }, id) {
  const name = `store-key.${id}`;
  let key = await secrets.read(name);

  if (!key && storage.exists(id)) throw new StorageFailure('storage_unreadable');

  if (!key) {
    // MMKV takes at most 32 bytes of key text, which is 24 random bytes in base64.
    key = btoa(String.fromCharCode(...randomBytes(24)));
    await secrets.write(name, key);
  }

  return storage.open(id, key);
}
