import { hash } from '@node-rs/argon2';

/** Uses the library's defaults: argon2id with 19 MiB and two iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}
