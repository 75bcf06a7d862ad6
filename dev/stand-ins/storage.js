import { openFolder } from './phone-disk.js';

const open = (id) => openFolder(`stores/${id}/`);

/** Unlike the phone's, these stores ignore their key, so the browser's tools can read them. */
export const storage = { open, exists: (id) => open(id).getAllKeys().length > 0 };
