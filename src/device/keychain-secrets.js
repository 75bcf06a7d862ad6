import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

// Readable with no prompt while the phone is locked in a pocket, so that sync goes on. Never moved to another phone.
const PROTECTION = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

const entry = (name) => ({ service: `org.staffetta.app.${name}` });

export const keychainSecrets = {
  async read(name) {
    const found = await getGenericPassword(entry(name));

    return found ? found.password : null;
  },
  async write(name, value) {
    const stored = await setGenericPassword(name, value, { ...entry(name), ...PROTECTION });

    if (!stored) throw new Error(`The keychain did not store "${name}".`);
  },
  async remove(name) {
    await resetGenericPassword(entry(name));
  },
};
