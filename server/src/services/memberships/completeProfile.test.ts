import { issueRosterCode } from '@bellpack/dev/seed/issueSampleCodes';
import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import { beforeEach, expect, it } from 'vitest';

import { countOutcomes, createIdentityFixtures, UNKNOWN_LONG_CODE } from '../../testing/identityFixtures';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();
const { joinAsNewUser } = createIdentityFixtures(server);
let school;

beforeEach(async () => {
  school = await server.createSchool();
});

function completeProfile(member, body = {}) {
  return member.callEndpoint(membershipEndpoints.completeProfile, { body: { displayName: 'Sam', ...body } });
}

it('does not claim an entry by its student number alone', async () => {
  const student = await joinAsNewUser(school, 'student');
  const { studentNumber } = school.unclaimedStudent;

  await completeProfile(student, { grade: 9, studentNumber });

  expect(await student.getAccount()).toMatchObject({
    user: { displayName: 'Sam' },
    memberships: [{ isProfileComplete: true, grade: 9, studentNumber, rosterEntryId: null }],
  });
});

it("shows the roster's name and grade on the card after a claim", async () => {
  const student = await joinAsNewUser(school, 'student');

  await completeProfile(student, { ...school.unclaimedStudent, grade: 12 });

  expect((await student.getPersonalData()).idCard).toMatchObject({ holderName: 'Ava Nguyen', grade: 10 });
});

it('accepts a repeated request', async () => {
  const student = await joinAsNewUser(school, 'student');

  await completeProfile(student, school.unclaimedStudent);

  expect(await completeProfile(student, school.unclaimedStudent)).toEqual({ success: true });
});

it('lets a rate-limited student finish without a code', async () => {
  const student = await joinAsNewUser(school, 'student');

  await countOutcomes(11, () =>
    completeProfile(student, { studentNumber: '1', claimCode: UNKNOWN_LONG_CODE }),
  );

  await expect(completeProfile(student, school.unclaimedStudent)).rejects.toMatchObject({ status: 429 });
  expect(await completeProfile(student)).toEqual({ success: true });
});

it('links several students', async () => {
  const parent = await joinAsNewUser(school, 'parent');
  const secondCode = await issueRosterCode(server.context, 'parentLink', school.classmate.rosterEntryId);

  await completeProfile(parent, { linkCodes: [school.unclaimedStudent.parentLinkCode, null, secondCode] });

  expect((await parent.getPersonalData()).linkedStudents).toMatchObject([
    { name: 'Ava Nguyen' },
    { name: 'Jordan Lee' },
  ]);
});

it('links no student if one code is wrong', async () => {
  const parent = await joinAsNewUser(school, 'parent');
  const linkCodes = [school.unclaimedStudent.parentLinkCode, UNKNOWN_LONG_CODE];

  await expect(completeProfile(parent, { linkCodes })).rejects.toMatchObject({ field: 'linkCodes.1' });

  expect((await parent.getPersonalData()).linkedStudents).toEqual([]);
});
