import { CLAIM_CODE_LENGTH, PARENT_LINK_CODE_LENGTH } from '@bellpack/domain/models/codes';
import { addDays } from 'date-fns/addDays';
import { sql } from 'drizzle-orm';

import type { ServiceContext } from '../../context';
import { claimCodes, parentLinkCodes } from '../../db/schema/memberships';
import { generateCode, hashSecret } from './secrets';

const CODE_LIFETIME_DAYS = 90;

const CODE_KINDS = {
  claim: { table: claimCodes, length: CLAIM_CODE_LENGTH },
  parentLink: { table: parentLinkCodes, length: PARENT_LINK_CODE_LENGTH },
};

interface IssuedCode {
  rosterEntryId: string;
  /** Available only here: the database stores its hash. */
  code: string;
  expiresAt: Date;
}

/** Issues one code for each item of `rosterEntryIds`, in the same order. Earlier codes stay valid. */
export async function issueRosterCodes(
  { db, clock }: ServiceContext,
  kind: keyof typeof CODE_KINDS,
  rosterEntryIds: string[],
): Promise<IssuedCode[]> {
  const { table, length } = CODE_KINDS[kind];
  const expiresAt = addDays(clock.getNow(), CODE_LIFETIME_DAYS);
  const issuedCodes = rosterEntryIds.map((rosterEntryId) => ({
    rosterEntryId,
    code: generateCode(length),
    expiresAt,
  }));
  const codeHashes = issuedCodes.map(({ code }) => hashSecret(code));
  await db.execute(sql`
    insert into ${table} (code_hash, roster_entry_id, expires_at)
    select unnest(${sql.param(codeHashes)}::text[]), unnest(${sql.param(rosterEntryIds)}::uuid[]), ${expiresAt}`);
  return issuedCodes;
}
