import { errorCodes, pick } from '@react-native-documents/picker';

export const documentPicker = {
  async pick() {
    try {
      // Any type: phones know no GPX or GeoJSON, and mail apps mislabel CSV, so a filter would grey out the right file.
      const [{ uri, name, type, size }] = await pick();

      // Android refuses a form part without a type, and the server one without a name.
      return { uri, size, name: name ?? 'file', type: type ?? 'application/octet-stream' };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return null;

      throw error;
    }
  },
};
