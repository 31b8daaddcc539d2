import type { SlipOptions } from '@bellpack/domain/api/slips';
import type { JoinRole } from '@bellpack/domain/models/membership';
import { addDays } from 'date-fns/addDays';
import { and, eq, gte, isNull, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { requireRow } from '../../db/queries';
import { joinCodes, memberships } from '../../db/schema/memberships';
import { rosterEntries } from '../../db/schema/roster';
import { ApiError } from '../../http/apiError';
import { slipMessages } from '../../messages/slips';
import { getSchool } from '../calendar/loadSchoolCalendar';
import { insertJoinCode } from '../codes/insertJoinCode';
import { issueRosterCodes } from '../codes/issueRosterCodes';
import { recordAuditLog, runAdminTransaction } from '../schools/adminTransaction';

const PARENT_CODES_PER_SLIP = 2;

// A new join code has a later expiresAt and a higher maxUses than this batch needs, so a reprint reuses it.
const JOIN_CODE_EXTRA_DAYS = 90;
const JOIN_CODE_USE_MULTIPLIER = 2;

interface SlipStudent {
  id: string;
  name: string;
  grade: number | null;
  studentNumber: string | null;
  isClaimed: boolean;
}

export interface Slip extends SlipStudent {
  /** Undefined if the roster entry is already claimed, or lacks the student number that a claim needs. */
  claimCode: string | undefined;
  parentLinkCodes: string[];
}

export interface SlipBatch {
  schoolName: string;
  studentJoinCode: string;
  parentJoinCode: string;
  expiresAt: Date;
  slips: Slip[];
}

function listStudents(
  { db, schoolId }: SchoolContext,
  { grade, isUnclaimedOnly }: SlipOptions,
): Promise<SlipStudent[]> {
  return db
    .select({
      id: rosterEntries.id,
      name: rosterEntries.name,
      grade: rosterEntries.grade,
      studentNumber: rosterEntries.studentNumber,
      isClaimed: sql<boolean>`${memberships.id} is not null`,
    })
    .from(rosterEntries)
    .leftJoin(memberships, eq(memberships.rosterEntryId, rosterEntries.id))
    .where(
      and(
        eq(rosterEntries.schoolId, schoolId),
        eq(rosterEntries.role, 'student'),
        rosterEntries.active,
        grade === null ? undefined : eq(rosterEntries.grade, grade),
        isUnclaimedOnly ? isNull(memberships.id) : undefined,
      ),
    )
    .orderBy(rosterEntries.grade, rosterEntries.name, rosterEntries.id);
}

/** Returns a join code that is valid until `expiresAt` and has `useCount` uses left, creating one if necessary. */
async function findOrCreateJoinCode(
  context: SchoolContext,
  role: JoinRole,
  useCount: number,
  expiresAt: Date,
): Promise<string> {
  const [existingCode] = await context.db
    .select()
    .from(joinCodes)
    .where(
      and(
        eq(joinCodes.schoolId, context.schoolId),
        eq(joinCodes.role, role),
        isNull(joinCodes.revokedAt),
        gte(joinCodes.expiresAt, expiresAt),
        gte(sql`${joinCodes.maxUses} - ${joinCodes.uses}`, useCount),
      ),
    )
    .orderBy(joinCodes.createdAt);
  if (existingCode) return existingCode.code;

  const newCode = await insertJoinCode(context, {
    role,
    expiresAt: addDays(expiresAt, JOIN_CODE_EXTRA_DAYS),
    maxUses: useCount * JOIN_CODE_USE_MULTIPLIER,
  });
  return newCode.code;
}

export function issueSlips(context: SchoolContext, options: SlipOptions): Promise<SlipBatch> {
  return runAdminTransaction(context, async (transaction) => {
    const students = await listStudents(transaction, options);
    if (students.length === 0) throw new ApiError('invalid_state', slipMessages.noStudents);

    const claimableIds = students
      .filter((student) => !student.isClaimed && student.studentNumber)
      .map((student) => student.id);
    const claimCodes = await issueRosterCodes(transaction, 'claim', claimableIds);
    const claimCodesById = new Map(claimCodes.map(({ rosterEntryId, code }) => [rosterEntryId, code]));
    const parentCodes = await issueRosterCodes(
      transaction,
      'parentLink',
      students.flatMap((student) => Array<string>(PARENT_CODES_PER_SLIP).fill(student.id)),
    );
    const { expiresAt } = requireRow(parentCodes);
    await recordAuditLog(transaction, slipMessages.slipsCreated(students.length));

    // The join codes are sized for the whole roster, because batches printed grade by grade share them.
    const rosterSize = await transaction.db.$count(
      rosterEntries,
      and(eq(rosterEntries.schoolId, context.schoolId), rosterEntries.active),
    );
    return {
      schoolName: (await getSchool(transaction)).name,
      studentJoinCode: await findOrCreateJoinCode(transaction, 'student', rosterSize, expiresAt),
      parentJoinCode: await findOrCreateJoinCode(
        transaction,
        'parent',
        rosterSize * PARENT_CODES_PER_SLIP,
        expiresAt,
      ),
      expiresAt,
      slips: students.map((student, index) => ({
        ...student,
        claimCode: claimCodesById.get(student.id),
        parentLinkCodes: parentCodes
          .slice(index * PARENT_CODES_PER_SLIP, (index + 1) * PARENT_CODES_PER_SLIP)
          .map(({ code }) => code),
      })),
    };
  });
}
