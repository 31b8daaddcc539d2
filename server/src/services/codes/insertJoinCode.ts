import { JOIN_CODE_LENGTH } from '@bellpack/domain/models/codes';

import type { SchoolContext } from '../../context';
import { type JoinCodeRow, joinCodes } from '../../db/schema/memberships';
import { generateCode } from './secrets';

/** Inserts a join code, generating another while the generated one is taken. */
export async function insertJoinCode(
  context: SchoolContext,
  settings: Pick<JoinCodeRow, 'role' | 'expiresAt' | 'maxUses'>,
): Promise<JoinCodeRow> {
  const [joinCode] = await context.db
    .insert(joinCodes)
    .values({ ...settings, schoolId: context.schoolId, code: generateCode(JOIN_CODE_LENGTH) })
    .onConflictDoNothing()
    .returning();
  return joinCode ?? insertJoinCode(context, settings);
}
