import { expect, it } from 'vitest';

import type { Role } from '../models/membership';
import { buildSchoolSnapshot, createTestId } from '../testing/builders';
import { hasOwnSchedule, needsRosterClaim, needsSchoolSetup } from './memberViews';

it.each<[Role[], boolean]>([
  [['parent'], false],
  [['parent', 'teacher'], true],
])('hasOwnSchedule for roles %j with a linked student is %s', (roles, expected) => {
  const linkedStudents = [{ rosterEntryId: createTestId(), name: 'Maya', grade: 10, courses: [] }];

  expect(hasOwnSchedule(buildSchoolSnapshot({ membership: { roles }, linkedStudents }))).toBe(expected);
});

it.each<[Role, boolean]>([
  ['student', true],
  ['teacher', true],
  ['parent', false],
  ['admin', false],
])('needsRosterClaim for a %s without a roster entry is %s', (role, expected) => {
  expect(needsRosterClaim(buildSchoolSnapshot({ membership: { roles: [role] } }))).toBe(expected);
});

it.each<[Role, boolean]>([
  ['admin', true],
  ['teacher', false],
])('needsSchoolSetup for role %s in a school without bells is %s', (role, expected) => {
  expect(needsSchoolSetup(buildSchoolSnapshot({ membership: { roles: [role] }, bellSchedules: [] }))).toBe(
    expected,
  );
});
