import { errorCodes, pick, releaseSecureAccess } from '@react-native-documents/picker';

let heldUris = [];

/** Opens a file where it is. Importing it would leave a copy, histories and all, among the app's own files. */
export const documentPicker = {
  async pick() {
    try {
      // Any type: phones know no GPX or GeoJSON, and mail apps mislabel CSV, so a filter would grey out the right file.
      const [{ uri, name, type, size }] = await pick({ mode: 'open' });

      await releaseSecureAccess(heldUris.filter((held) => held !== uri));
      heldUris = [uri];

      // Android refuses a form part without a type, and the server one without a name.
      return { uri, size, name: name ?? 'file', type: type ?? 'application/octet-stream' };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return null;

      throw error;
    }
  },
};
