import { issueRosterCode } from '@bellpack/dev/seed/issueSampleCodes';
import { TEST_NOW } from '@bellpack/dev/seed/sampleSchool';
import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import { syncEndpoints } from '@bellpack/domain/api/sync';
import { addDays } from 'date-fns/addDays';
import { beforeEach, describe, expect, it } from 'vitest';

import { countOutcomes, createIdentityFixtures, UNKNOWN_LONG_CODE } from '../../testing/identityFixtures';
import { updateRosterRow } from '../../testing/rosterFixture';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();
const { joinAsNewUser, readMailedCode } = createIdentityFixtures(server);
let school;
let student;

beforeEach(async () => {
  school = await server.createSchool();
  student = await joinAsNewUser(school, 'student');
});

function claimEntry(member, overrides = {}) {
  return member.callEndpoint(membershipEndpoints.claimRosterEntry, {
    body: { ...school.unclaimedStudent, ...overrides },
  });
}

describe('claim', () => {
  it("gives a student the entry's courses at the next conditional request", async () => {
    const { headers } = await student.sendRequest(syncEndpoints.getPersonalData);

    await claimEntry(student);

    const { courses } = await student.callEndpoint(syncEndpoints.getPersonalData, {
      headers: { 'if-none-match': headers.etag },
    });
    expect(courses.map((course) => course.title)).toContain('Biology');
  });

  it('needs only the code for a teacher', async () => {
    const teacher = await joinAsNewUser(school, 'teacher');

    await claimEntry(teacher, { studentNumber: null, claimCode: school.unclaimedTeacher.claimCode });

    expect((await teacher.getPersonalData()).courses.map((course) => course.title)).toContain('Geometry');
  });

  it('needs a student number for a student', async () => {
    await expect(claimEntry(student, { studentNumber: null })).rejects.toMatchObject({
      status: 422,
      field: 'studentNumber',
    });
  });

  it.each([
    ['a wrong code', { claimCode: UNKNOWN_LONG_CODE }],
    ["another student's number", { studentNumber: '0051906' }],
    ['the number without its leading zeros', { studentNumber: '48590' }],
  ])('refuses %s with the same message', async (_, overrides) => {
    await expect(claimEntry(student, overrides)).rejects.toThrow('This code and student number don’t match');
  });

  it("refuses another school's code", async () => {
    const otherSchool = await server.createSchool();

    await expect(claimEntry(student, otherSchool.unclaimedStudent)).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  it.each([
    ['teacher', 'invalid_code'],
    ['parent', 'forbidden'],
  ])("refuses a %s with a student's code", async (role, expectedCode) => {
    await expect(claimEntry(await joinAsNewUser(school, role))).rejects.toMatchObject({ code: expectedCode });
  });

  it('refuses an expired code', async () => {
    server.clock.setNow(addDays(TEST_NOW, 91));

    await expect(claimEntry(student)).rejects.toMatchObject({ code: 'expired_code' });
  });

  it('refuses an inactive entry', async () => {
    await updateRosterRow(server, school.unclaimedStudent.rosterEntryId, { active: false });

    await expect(claimEntry(student)).rejects.toThrow('no longer active');
  });

  it('refuses an entry that another account has claimed', async () => {
    const claimCode = await issueRosterCode(server.context, 'claim', school.student.rosterEntryId);

    await expect(claimEntry(student, { studentNumber: '0048213', claimCode })).rejects.toMatchObject({
      code: 'in_use',
    });
  });

  it('refuses a member who already has an entry', async () => {
    await expect(claimEntry(server.createClient(school.student))).rejects.toThrow(
      'Your account is already connected',
    );
  });

  it("ends the entry's other codes", async () => {
    const laterCode = await issueRosterCode(server.context, 'claim', school.unclaimedStudent.rosterEntryId);

    await claimEntry(student);
    await student.callEndpoint(membershipEndpoints.leaveSchool);

    await expect(
      claimEntry(await joinAsNewUser(school, 'student'), { claimCode: laterCode }),
    ).rejects.toMatchObject({ code: 'invalid_code' });
  });

  it('succeeds for one of several concurrent members', async () => {
    const outcomes = await countOutcomes(5, async () => claimEntry(await joinAsNewUser(school, 'student')));

    expect(outcomes.success).toBe(1);
    expect(outcomes).not.toHaveProperty('internal_error');
  });
});

describe('claim rate limit', () => {
  it("does not lock out the entry's owner after another account's failures", async () => {
    const otherStudent = await joinAsNewUser(school, 'student');

    await countOutcomes(40, () => claimEntry(otherStudent, { claimCode: UNKNOWN_LONG_CODE }));

    await expect(claimEntry(student)).resolves.toEqual({ success: true });
  });

  it('limits failures for one student number across accounts', async () => {
    const outcomes = await countOutcomes(33, async () =>
      claimEntry(await joinAsNewUser(school, 'student'), { claimCode: UNKNOWN_LONG_CODE }),
    );

    expect(outcomes).toEqual({ invalid_code: 30, rate_limited: 3 });
  });
});

describe('claim code request', () => {
  let rosterEmail;

  beforeEach(async () => {
    rosterEmail = `${crypto.randomUUID()}@roster.example`;
    await updateRosterRow(server, school.unclaimedStudent.rosterEntryId, { email: rosterEmail });
  });

  function requestCode(member, studentNumber = school.unclaimedStudent.studentNumber) {
    return member.callEndpoint(membershipEndpoints.requestClaimCode, { body: { studentNumber } });
  }

  it("mails a valid code to the roster's address", async () => {
    await requestCode(student);

    await expect(claimEntry(student, { claimCode: await readMailedCode(rosterEmail) })).resolves.toEqual({
      success: true,
    });
  });

  it("finds a teacher's entry by their account's address", async () => {
    const teacher = await joinAsNewUser(school, 'teacher');
    await updateRosterRow(server, school.unclaimedTeacher.rosterEntryId, { email: teacher.email });

    await requestCode(teacher, null);

    await expect(claimEntry(teacher, { claimCode: await readMailedCode(teacher.email) })).resolves.toEqual({
      success: true,
    });
  });

  it('succeeds for an unknown student number', async () => {
    expect(await requestCode(student, '999')).toEqual({ success: true });
  });

  it('sends nothing for a claimed entry', async () => {
    await claimEntry(student);

    await requestCode(await joinAsNewUser(school, 'student'));
    await server.runJobs();

    expect(server.smtpSink.listMail(rosterEmail)).toEqual([]);
  });

  it('sends nothing for an inactive entry', async () => {
    await updateRosterRow(server, school.unclaimedStudent.rosterEntryId, { active: false });

    await requestCode(student);
    await server.runJobs();

    expect(server.smtpSink.listMail(rosterEmail)).toEqual([]);
  });

  it('accepts five requests from one account', async () => {
    expect(await countOutcomes(7, (index) => requestCode(student, String(index)))).toEqual({
      success: 5,
      rate_limited: 2,
    });
  });
});
