import type { BulkIssueInput, BulkIssueResult } from '@bellpack/domain/api/idCards';
import { resolveBarcodeValue } from '@bellpack/domain/models/idCard';
import { eq, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { idCards, rosterEntries } from '../../db/schema/roster';
import { idCardMessages } from '../../messages/idCards';
import { recordAuditLog, runAdminTransaction } from '../schools/adminTransaction';
import { assertDateIsNotPast } from '../schools/schoolDate';
import { selectCardholders } from './cardholderQueries';

/** Roster entry ids by outcome. */
interface BulkIssuePlan {
  issuedIds: string[];
  renewedIds: string[];
  duplicateIds: string[];
}

async function planBulkIssue(
  context: SchoolContext,
  { roles, validThrough, shouldRenewExpired }: BulkIssueInput,
): Promise<BulkIssuePlan> {
  assertDateIsNotPast(context, validThrough);
  const holders = await selectCardholders(context, eq(rosterEntries.active, true));
  const usedValues = new Set<string | null>();
  for (const { card, state, studentNumber } of holders) {
    if (card && state !== 'revoked') usedValues.add(resolveBarcodeValue(card.barcodeValue, studentNumber));
  }

  const plan: BulkIssuePlan = { issuedIds: [], renewedIds: [], duplicateIds: [] };
  for (const { rosterEntryId, state, studentNumber } of holders.filter(({ role }) => roles.includes(role))) {
    if (state === 'expired' && shouldRenewExpired) plan.renewedIds.push(rosterEntryId);
    if (state !== 'notIssued') continue;
    if (studentNumber !== null && usedValues.has(studentNumber)) plan.duplicateIds.push(rosterEntryId);
    else plan.issuedIds.push(rosterEntryId);
    usedValues.add(studentNumber);
  }
  return plan;
}

function countOutcomes({ issuedIds, renewedIds, duplicateIds }: BulkIssuePlan): BulkIssueResult {
  return {
    issuedCount: issuedIds.length,
    renewedCount: renewedIds.length,
    duplicateCount: duplicateIds.length,
  };
}

export async function previewBulkIssue(
  context: SchoolContext,
  input: BulkIssueInput,
): Promise<BulkIssueResult> {
  return countOutcomes(await planBulkIssue(context, input));
}

export function issueAllIdCards(context: SchoolContext, input: BulkIssueInput): Promise<BulkIssueResult> {
  return runAdminTransaction(context, async (transaction) => {
    const plan = await planBulkIssue(transaction, input);
    // One array parameter keeps a roster of any size under PostgreSQL's limit on bind parameters.
    await transaction.db.execute(sql`
      insert into ${idCards} (roster_entry_id, valid_through)
      select unnest(${sql.param(plan.issuedIds)}::uuid[]), ${input.validThrough}::date`);
    await transaction.db
      .update(idCards)
      .set({ validThrough: input.validThrough, version: sql`${idCards.version} + 1` })
      .where(isAnyOf(idCards.rosterEntryId, plan.renewedIds));
    const result = countOutcomes(plan);
    await recordAuditLog(transaction, idCardMessages.issuedAll(result));
    return result;
  });
}
