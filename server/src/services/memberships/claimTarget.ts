import { getRosterRole } from '@bellpack/domain/models/membership';

import type { MemberContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { membershipMessages } from '../../messages/memberships';

/** The roster entries that a member can try to claim: one student's, or any teacher's. */
export type ClaimTarget = { role: 'student'; studentNumber: string } | { role: 'teacher' };

export function getClaimTarget({ roles }: MemberContext, studentNumber: string | null): ClaimTarget {
  const role = getRosterRole(roles);
  if (role === null) throw new ApiError('forbidden', membershipMessages.noRosterRole);
  if (role === 'teacher') return { role };
  if (studentNumber === null) {
    throw new ApiError('validation_failed', membershipMessages.studentNumberRequired, 'studentNumber');
  }
  return { role, studentNumber };
}

/** Returns the rate limit key of a claim's target. A teacher names no entry, so their membership is the key. */
export function buildClaimTargetKey({ schoolId, membershipId }: MemberContext, target: ClaimTarget): string {
  return target.role === 'student' ? `${schoolId} ${target.studentNumber}` : membershipId;
}
