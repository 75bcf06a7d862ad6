import { createMMKV, existsMMKV } from 'react-native-mmkv';

// MMKV counts the key in bytes and takes a shorter one without a word. An empty one means no encryption at all.
const AES_256_KEY = /^[ -~]{32}$/;

function open(id, key) {
  if (!AES_256_KEY.test(key)) throw new Error(`The key of store "${id}" must be 32 ASCII characters.`);

  const mmkv = createMMKV({
    id,
    encryptionKey: key,
    encryptionType: 'AES-256',
    // The other strategy empties the whole store, unsent records included, over one bad checksum.
    recoveryStrategy: 'recover-on-error',
  });

  if (!mmkv.isEncrypted) throw new Error(`Store "${id}" opened without encryption.`);

  // MMKV throws on a failed write, but answers a failed read or removal as it does a name that is not there.
  return {
    getAllKeys: () => mmkv.getAllKeys(),
    set: (name, value) => mmkv.set(name, value),
    getString(name) {
      const value = mmkv.getString(name);

      if (value === undefined && mmkv.contains(name)) throw new Error(`Could not read "${name}" from store "${id}".`);

      return value;
    },
    remove(name) {
      if (!mmkv.remove(name) && mmkv.contains(name)) throw new Error(`Could not remove "${name}" from store "${id}".`);
    },
  };
}

export const encryptedStorage = { exists: existsMMKV, open };
