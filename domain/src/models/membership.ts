import { z } from 'zod';

import { createTextSchema, idSchema } from './primitives';

export const roleSchema = z.enum(['student', 'parent', 'teacher', 'admin']);
export type Role = z.infer<typeof roleSchema>;

/** The roles that a join code can grant. */
export const joinRoleSchema = roleSchema.exclude(['admin']);
export type JoinRole = z.infer<typeof joinRoleSchema>;

export const rosterRoleSchema = roleSchema.extract(['student', 'teacher']);
export type RosterRole = z.infer<typeof rosterRoleSchema>;

export const audienceRolesSchema = z.array(roleSchema).min(1).max(roleSchema.options.length);

/** -1 is pre-kindergarten and 0 is kindergarten. */
export const MIN_GRADE = -1;
export const MAX_GRADE = 13;
export const gradeSchema = z.int().min(MIN_GRADE).max(MAX_GRADE);
export const GRADES = Array.from({ length: MAX_GRADE - MIN_GRADE + 1 }, (_, index) => MIN_GRADE + index);

export const MAX_STUDENT_NUMBER_LENGTH = 64;

/** Text, so that `0012345` and `12345` are different students. */
export const studentNumberSchema = createTextSchema(1, MAX_STUDENT_NUMBER_LENGTH);

export const membershipSchema = z.object({
  id: idSchema,
  schoolId: idSchema,
  schoolName: z.string(),
  roles: z.array(roleSchema),
  grade: gradeSchema.nullable(),
  studentNumber: z.string().nullable(),
  /** Null until the user claims a roster entry. */
  rosterEntryId: idSchema.nullable(),
  isProfileComplete: z.boolean(),
});
export type Membership = z.infer<typeof membershipSchema>;

export function hasAnyRole(roles: readonly Role[], expectedRoles: readonly Role[]): boolean {
  return roles.some((role) => expectedRoles.includes(role));
}

/** Returns the role of the roster entry that a member with `roles` can claim, or null if there is none. */
export function getRosterRole(roles: readonly Role[]): RosterRole | null {
  if (roles.includes('student')) return 'student';
  return hasAnyRole(roles, ['teacher', 'admin']) ? 'teacher' : null;
}
