import { randomBytes } from 'react-native-quick-crypto';

// The library answers with a Buffer, whose slice() and toString() do not behave as a Uint8Array's do.
export const secureRandomBytes = (count) => Uint8Array.from(randomBytes(count));
