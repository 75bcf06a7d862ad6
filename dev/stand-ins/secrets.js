import { openFolder } from './phone-disk.js';

const keychain = openFolder('keychain/');

export const secrets = {
  read: async (name) => keychain.getString(name) ?? null,
  write: async (name, value) => keychain.set(name, value),
  remove: async (name) => keychain.remove(name),
};
