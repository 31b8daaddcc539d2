import { hasAnyRole } from '../models/membership';
import type { SchoolSnapshot } from '../models/syncData';

/** Returns false for a user who is only a parent, follows a student and has added no entry. */
export function hasOwnSchedule({ membership, personalData }: SchoolSnapshot): boolean {
  const hasOtherRole = membership.roles.some((role) => role !== 'parent');
  return hasOtherRole || personalData.linkedStudents.length === 0 || personalData.entries.length > 0;
}

export function needsRosterClaim({ membership }: SchoolSnapshot): boolean {
  return membership.rosterEntryId === null && hasAnyRole(membership.roles, ['student', 'teacher']);
}

export function needsLinkedStudent({ membership, personalData }: SchoolSnapshot): boolean {
  return membership.roles.includes('parent') && personalData.linkedStudents.length === 0;
}

export function needsSchoolSetup({ membership, schoolData }: SchoolSnapshot): boolean {
  return membership.roles.includes('admin') && schoolData.bellSchedules.length === 0;
}
