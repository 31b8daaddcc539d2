import type { JoinRole } from '@bellpack/domain/models/membership';
import type { SchoolContext } from '@bellpack/server/context';
import { requireRow } from '@bellpack/server/db/queries';
import { rosterEntries } from '@bellpack/server/db/schema/roster';
import { insertJoinCode } from '@bellpack/server/services/codes/insertJoinCode';
import { issueRosterCodes } from '@bellpack/server/services/codes/issueRosterCodes';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';

import type { SampleCodes } from './sampleSchool';
import type { SeedContext } from './seedContext';

export async function issueRosterCode(
  context: SchoolContext,
  kind: 'claim' | 'parentLink',
  rosterEntryId: string,
): Promise<string> {
  return requireRow(await issueRosterCodes(context, kind, [rosterEntryId])).code;
}

async function issueJoinCode(context: SchoolContext, role: JoinRole, lifetimeDays = 365): Promise<string> {
  const joinCode = await insertJoinCode(context, {
    role,
    expiresAt: addDays(context.clock.getNow(), lifetimeDays),
    maxUses: 2500,
  });
  return joinCode.code;
}

export async function issueSampleCodes(context: SeedContext): Promise<SampleCodes> {
  const { db, definition, getId } = context;
  const student = requireRow(
    await db
      .select()
      .from(rosterEntries)
      .where(eq(rosterEntries.id, getId(definition.unclaimedStudent))),
  );
  const teacherId = getId(definition.unclaimedTeacher);
  return {
    joinCodes: {
      student: await issueJoinCode(context, 'student'),
      parent: await issueJoinCode(context, 'parent'),
      teacher: await issueJoinCode(context, 'teacher'),
      expired: await issueJoinCode(context, 'student', -30),
    },
    unclaimedStudent: {
      rosterEntryId: student.id,
      studentNumber: student.studentNumber ?? '',
      claimCode: await issueRosterCode(context, 'claim', student.id),
      parentLinkCode: await issueRosterCode(context, 'parentLink', student.id),
    },
    unclaimedTeacher: {
      rosterEntryId: teacherId,
      claimCode: await issueRosterCode(context, 'claim', teacherId),
    },
  };
}
