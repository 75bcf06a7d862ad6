import { keychainSecrets } from '#src/device/keychain-secrets.js';

const mockKeychain = { entries: new Map(), locked: false, full: false };

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no prompt' },
  async getGenericPassword({ service }) {
    if (mockKeychain.locked) throw new Error('User interaction is not allowed.');

    return mockKeychain.entries.get(service) ?? false;
  },
  async setGenericPassword(username, password, { service, ...protection }) {
    if (mockKeychain.full) return false;
    mockKeychain.entries.set(service, { username, password, protection });

    return { service };
  },
  resetGenericPassword: async ({ service }) => mockKeychain.entries.delete(service),
}));

beforeEach(() => {
  Object.assign(mockKeychain, { entries: new Map(), locked: false, full: false });
});

test('removing the token leaves the key of the store', async () => {
  await keychainSecrets.write('token', 'abc');
  await keychainSecrets.write('store-key', 'xyz');
  await keychainSecrets.remove('token');

  expect(await keychainSecrets.read('token')).toBeNull();
  expect(await keychainSecrets.read('store-key')).toBe('xyz');
});

test('a secret stays on this phone and needs no prompt', async () => {
  await keychainSecrets.write('token', 'abc');

  const [{ protection }] = mockKeychain.entries.values();

  expect(protection).toEqual({ accessible: 'this device only', storage: 'no prompt' });
});

test('a write that the keychain answers with false is a failure', async () => {
  mockKeychain.full = true;

  await expect(keychainSecrets.write('store-key', 'xyz')).rejects.toThrow('did not store "store-key"');
});

test('a locked keychain is an error, not an empty one', async () => {
  mockKeychain.locked = true;

  await expect(keychainSecrets.read('token')).rejects.toThrow('not allowed');
});
