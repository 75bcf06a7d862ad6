import { pick, releaseSecureAccess } from '@react-native-documents/picker';

import { documentPicker } from '#src/device/document-picker.js';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
}));

test('gives a form part with a name and a type, even when the system knows neither', async () => {
  pick.mockResolvedValue([{ uri: 'content://downloads/7', name: null, type: null, size: 900, isVirtual: false }]);

  expect(await documentPicker.pick()).toEqual({
    uri: 'content://downloads/7',
    name: 'file',
    type: 'application/octet-stream',
    size: 900,
  });
});

test('makes no copy of a file, and lets go of it when the next is chosen', async () => {
  pick.mockResolvedValueOnce([{ uri: 'file:///a.csv' }]).mockResolvedValueOnce([{ uri: 'file:///b.csv' }]);
  await documentPicker.pick();
  await documentPicker.pick();

  expect(pick).toHaveBeenLastCalledWith({ mode: 'open' });
  expect(releaseSecureAccess).toHaveBeenLastCalledWith(['file:///a.csv']);
});

test('tells a cancelled choice from a failed one', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' }).mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pick()).resolves.toBeNull();
  await expect(documentPicker.pick()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
