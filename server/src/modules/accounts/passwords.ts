import { availableParallelism } from 'node:os';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// OWASP's recommended Argon2id parameters: 19 MiB, 2 iterations, 1 lane.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Leaves half of the cores to live answers while a class signs in.
const limitHashing = pLimit(Math.ceil(availableParallelism() / 2));

// Keyboards differ in how they compose accented letters.
const normalizePassword = (password: string) => password.normalize('NFKC');

export function hashPassword(password: string) {
  return limitHashing(() => hash(normalizePassword(password), ARGON2_OPTIONS));
}

/** Takes as long without a `passwordHash`, so timing does not reveal which emails exist. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
) {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return limitHashing(() => verify(passwordHash, normalizePassword(password)));
}
