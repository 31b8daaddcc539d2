import { hash, randomInt } from 'node:crypto';

import { CODE_ALPHABET } from '@bellpack/domain/models/codes';

export function generateCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** For random tokens and codes only. Passwords use argon2id. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
