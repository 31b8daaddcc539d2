import { randomBytes } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';

import type { ServiceContext, UserContext } from '../../context';
import { sessions } from '../../db/schema/accounts';
import { hashSecret } from '../codes/secrets';

const SESSION_LIFETIME_DAYS = 180;
const TOKEN_BYTE_COUNT = 32;

export function getSessionExpiration(now: Date): Date {
  return addDays(now, SESSION_LIFETIME_DAYS);
}

/** Returns a bearer token and the values that its session's row stores. */
export function generateSession(now: Date): { token: string; tokenHash: string; expiresAt: Date } {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  return { token, tokenHash: hashSecret(token), expiresAt: getSessionExpiration(now) };
}

/** Returns the new session's bearer token. */
export async function createSession({ db, clock }: ServiceContext, userId: string): Promise<string> {
  const { token, tokenHash, expiresAt } = generateSession(clock.getNow());
  await db.insert(sessions).values({ userId, tokenHash, expiresAt });
  return token;
}

export async function endSession({ db, sessionId }: UserContext): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}
