import { hash, verify } from '@node-rs/argon2';

// The library's algorithm is Argon2id. A hash names its own costs, so raising these breaks no stored password.
const COSTS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they encode an accented letter.
const normalised = (password) => password.normalize('NFKC');

export const hashPassword = (password) => hash(normalised(password), COSTS);

/** Takes as long for an account that does not exist. */
export async function isRightPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, normalised(password));

  await hashPassword(password);

  return false;
}
