import { AppState } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

import { createPhoneShare } from '#src/device/phone-share.js';

jest.mock('react-native-share', () => ({ open: jest.fn(async () => {}) }));
jest.mock('react-native-quick-base64', () => ({ fromByteArray: (bytes) => Buffer.from(bytes).toString('base64') }));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { mkdir: jest.fn(), writeFile: jest.fn(), unlink: jest.fn(async () => {}) },
}));

const FILE = { name: 'record-902-v2.pdf', type: 'application/pdf', bytes: Uint8Array.of(1, 2, 3) };
const removed = () => FileSystem.unlink.mock.calls.flat();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

afterEach(() => jest.useRealTimers());

test('a launch removes what a killed app left, and bears there being nothing', async () => {
  FileSystem.unlink.mockRejectedValueOnce(new Error('No such folder'));
  await createPhoneShare().file(FILE);

  expect(removed()).toEqual(['/cache/shared']);
  expect(FileSystem.writeFile).toHaveBeenCalledWith('/cache/shared/1/record-902-v2.pdf', 'AQID', 'base64');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/1/record-902-v2.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('a file stays while the other app is in front, and goes a minute after the return', async () => {
  AppState.currentState = 'background';
  await createPhoneShare().file(FILE);
  jest.advanceTimersByTime(600_000);
  expect(removed()).not.toContain('/cache/shared/1');

  AppState.addEventListener.mock.lastCall[1]('active');
  jest.advanceTimersByTime(60_000);
  expect(removed()).toContain('/cache/shared/1');
});

test('a share that fails says so, and leaves no file', async () => {
  Share.open.mockRejectedValueOnce(new Error('No app'));

  await expect(createPhoneShare().file(FILE)).rejects.toThrow('No app');
  jest.advanceTimersByTime(60_000);
  expect(removed()).toContain('/cache/shared/1');
});
