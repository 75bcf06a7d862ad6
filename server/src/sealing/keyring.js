import { createCipheriv, createDecipheriv, createHmac, createSecretKey, hkdfSync, randomBytes } from 'node:crypto';

import { canonicalJson } from './canonical-json.js';

const CIPHER = 'aes-256-gcm';

// A sealed value is: key id, nonce, ciphertext, tag.
const ID_BYTES = 4;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function deriveKeys(dataKey) {
  const derive = (purpose, bytes) => Buffer.from(hkdfSync('sha256', dataKey, '', `staffetta ${purpose}`, bytes));

  return {
    id: derive('key id', ID_BYTES),
    sealing: createSecretKey(derive('sealing', 32)),
    digesting: createSecretKey(derive('digesting', 32)),
  };
}

/** Drawn many at a time: asking the system for each one costs as much as the encryption. */
function* randomNonces() {
  for (;;) {
    const bytes = randomBytes(256 * NONCE_BYTES);

    for (let start = 0; start < bytes.length; start += NONCE_BYTES) yield bytes.subarray(start, start + NONCE_BYTES);
  }
}

function decrypt(keys, sealed, rowId) {
  const key = keys.find(({ id }) => id.equals(sealed.subarray(0, ID_BYTES)));

  if (!key) throw Object.assign(new Error('Sealed with a key that is not kept'), { code: 'UNKNOWN_DATA_KEY' });

  const nonce = sealed.subarray(ID_BYTES, ID_BYTES + NONCE_BYTES);
  const decipher = createDecipheriv(CIPHER, key.sealing, nonce, { authTagLength: TAG_BYTES })
    .setAAD(Buffer.from(rowId))
    .setAuthTag(sealed.subarray(-TAG_BYTES));
  const plain = decipher.update(sealed.subarray(ID_BYTES + NONCE_BYTES, -TAG_BYTES));

  decipher.final();

  return plain.toString();
}

const hmac = (key, canonical) => createHmac('sha256', key.digesting).update(canonical).digest('hex');

export function createKeyring({ dataKey, oldDataKeys }, log) {
  const keys = [dataKey, ...oldDataKeys].map(deriveKeys);
  const [current] = keys;
  const nonces = randomNonces();

  return {
    /** The first is that of the key which seals. */
    keyIds: keys.map(({ id }) => id.toString('hex')),

    /** Binds the value to its row, so that it does not open when copied into another. */
    seal(value, rowId) {
      const nonce = nonces.next().value;
      const cipher = createCipheriv(CIPHER, current.sealing, nonce).setAAD(Buffer.from(rowId));
      const ciphertext = cipher.update(JSON.stringify(value));

      return Buffer.concat([current.id, nonce, ciphertext, cipher.final(), cipher.getAuthTag()]);
    },

    open(sealed, rowId) {
      try {
        return JSON.parse(decrypt(keys, sealed, rowId));
      } catch (err) {
        log?.error({ err, rowId }, 'A sealed value does not open');
        throw err;
      }
    },

    digest: (value) => hmac(current, canonicalJson(value)),

    matches(digest, value) {
      const canonical = canonicalJson(value);

      return keys.some((key) => hmac(key, canonical) === digest);
    },
  };
}
