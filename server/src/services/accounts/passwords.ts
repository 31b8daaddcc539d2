import { hash, verify } from '@node-rs/argon2';

/** Keyboards encode an accented letter as one code point or as two. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Uses the library's defaults: argon2id with 19 MiB and two iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** A null `passwordHash` matches no password, and takes as long as a mismatch. */
export async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
