import { createMMKV, existsMMKV } from 'react-native-mmkv';

import { encryptedStorage } from '#src/device/encrypted-storage.js';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), existsMMKV: jest.fn() }));

const KEY = 'q3Zk0+Vb/7mXw1LrT9aYc5NdE2uHs8Gf';

let mmkv;

beforeEach(() => {
  const values = new Map();

  mmkv = {
    isEncrypted: true,
    contains: (name) => values.has(name),
    getAllKeys: () => [...values.keys()],
    getString: (name) => values.get(name),
    remove: (name) => values.delete(name),
    set: (name, value) => void values.set(name, value),
  };
  createMMKV.mockReset().mockReturnValue(mmkv);
});

test('opens a store under AES-256, to be recovered and never discarded', () => {
  encryptedStorage.open('anna', KEY);

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'anna',
    encryptionKey: KEY,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
});

test.each([null, undefined, '', KEY.slice(1), `${KEY}=`, `è${KEY.slice(1)}`])(
  'touches no file with the key %p',
  (key) => {
    expect(() => encryptedStorage.open('anna', key)).toThrow('32 ASCII characters');
    expect(createMMKV).not.toHaveBeenCalled();
  },
);

test('hands out no store that opened without encryption', () => {
  mmkv.isEncrypted = false;

  expect(() => encryptedStorage.open('anna', KEY)).toThrow('without encryption');
});

test('tells whether a store exists without creating it', () => {
  existsMMKV.mockImplementation((id) => id === 'anna');

  expect([encryptedStorage.exists('anna'), encryptedStorage.exists('marco')]).toEqual([true, false]);
  expect(createMMKV).not.toHaveBeenCalled();
});

test('reads what was written, and takes a missing name as no error', () => {
  const store = encryptedStorage.open('anna', KEY);

  store.set('outbox', '[1]');
  store.set('roster', '[]');
  store.remove('roster');
  store.remove('roster');

  expect(store.getAllKeys()).toEqual(['outbox']);
  expect(store.getString('outbox')).toBe('[1]');
  expect(store.getString('roster')).toBeUndefined();
});

test('never passes off a value that cannot be read or removed as a missing one', () => {
  const store = encryptedStorage.open('anna', KEY);

  store.set('outbox', '[1]');
  Object.assign(mmkv, { getString: () => undefined, remove: () => false });

  expect(() => store.getString('outbox')).toThrow('Could not read "outbox"');
  expect(() => store.remove('outbox')).toThrow('Could not remove "outbox"');
});

test('lets a failed write reach the caller', () => {
  mmkv.set = () => {
    throw new Error('Failed to set value');
  };

  expect(() => encryptedStorage.open('anna', KEY).set('outbox', '[1]')).toThrow('Failed to set value');
});
