import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@bellpack/domain/api/auth';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';

import type { ServiceContext } from '../../context';
import { emailCodes, users } from '../../db/schema/accounts';
import { ApiError } from '../../http/apiError';
import { accountMessages } from '../../messages/accounts';
import { generateCode, hashSecret } from '../codes/secrets';

const MAX_FAILURE_COUNT = 5;

type EmailCodeRow = typeof emailCodes.$inferSelect;
export type EmailCodePurpose = EmailCodeRow['purpose'];

/** One error for every cause, so that a response never reveals whether the account exists. */
function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', accountMessages.invalidEmailCode, 'code');
}

/** Returns a new code, which replaces the user's earlier one for `purpose`. */
export async function issueEmailCode(
  { db, clock }: ServiceContext,
  userId: string,
  purpose: EmailCodePurpose,
): Promise<string> {
  const code = generateCode(EMAIL_CODE_LENGTH);
  const values = {
    codeHash: hashSecret(code),
    expiresAt: addMinutes(clock.getNow(), EMAIL_CODE_LIFETIME_MINUTES),
    failureCount: 0,
  };
  await db
    .insert(emailCodes)
    .values({ userId, purpose, ...values })
    .onConflictDoUpdate({ target: [emailCodes.userId, emailCodes.purpose], set: values });
  return code;
}

/**
 * Returns the row that `code` matches, or throws `invalid_code`. The attempt is counted before the comparison,
 * so concurrent attempts cannot exceed MAX_FAILURE_COUNT. Call it outside a transaction, or the count rolls back.
 */
export async function matchEmailCode(
  { db, clock }: ServiceContext,
  { email, purpose, code }: { email: string; purpose: EmailCodePurpose; code: string },
): Promise<EmailCodeRow> {
  const [emailCode] = await db
    .update(emailCodes)
    .set({ failureCount: sql`${emailCodes.failureCount} + 1` })
    .where(
      and(
        inArray(emailCodes.userId, db.select({ id: users.id }).from(users).where(eq(users.email, email))),
        eq(emailCodes.purpose, purpose),
        gt(emailCodes.expiresAt, clock.getNow()),
        lt(emailCodes.failureCount, MAX_FAILURE_COUNT),
      ),
    )
    .returning();
  if (emailCode?.codeHash !== hashSecret(code)) throw createInvalidCodeError();
  return emailCode;
}

/** Deletes a matched code and marks its address as verified. Call it in a transaction. */
export async function redeemEmailCode(
  { db, clock }: ServiceContext,
  { userId, purpose, codeHash }: EmailCodeRow,
): Promise<void> {
  await db.update(users).set({ emailVerifiedAt: clock.getNow() }).where(eq(users.id, userId));
  const deletedRows = await db
    .delete(emailCodes)
    .where(
      and(eq(emailCodes.userId, userId), eq(emailCodes.purpose, purpose), eq(emailCodes.codeHash, codeHash)),
    )
    .returning();
  if (deletedRows.length === 0) throw createInvalidCodeError();
}
