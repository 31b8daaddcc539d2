import { issueRosterCode } from '@bellpack/dev/seed/issueSampleCodes';
import { TEST_NOW } from '@bellpack/dev/seed/sampleSchool';
import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import { syncEndpoints } from '@bellpack/domain/api/sync';
import { addDays } from 'date-fns/addDays';
import { beforeEach, expect, it } from 'vitest';

import { countOutcomes, createIdentityFixtures, UNKNOWN_LONG_CODE } from '../../testing/identityFixtures';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();
const { joinAsNewUser } = createIdentityFixtures(server);
let school;
let parent;

beforeEach(async () => {
  school = await server.createSchool();
  parent = await joinAsNewUser(school, 'parent');
});

function linkStudent(member, linkCode = school.unclaimedStudent.parentLinkCode) {
  return member.callEndpoint(membershipEndpoints.linkStudent, { body: { linkCode } });
}

it("adds the student at the parent's next conditional request", async () => {
  const { headers } = await parent.sendRequest(syncEndpoints.getPersonalData);

  await linkStudent(parent);

  const { linkedStudents } = await parent.callEndpoint(syncEndpoints.getPersonalData, {
    headers: { 'if-none-match': headers.etag },
  });
  expect(linkedStudents).toMatchObject([{ name: 'Ava Nguyen' }]);
});

it("adds the parent at the student's next conditional request", async () => {
  const student = server.createClient(school.classmate);
  const { headers } = await student.sendRequest(syncEndpoints.getPersonalData);

  await linkStudent(
    parent,
    await issueRosterCode(server.context, 'parentLink', school.classmate.rosterEntryId),
  );

  const { linkedParents } = await student.callEndpoint(syncEndpoints.getPersonalData, {
    headers: { 'if-none-match': headers.etag },
  });
  expect(linkedParents).toHaveLength(1);
});

it('accepts a code from one of several concurrent parents', async () => {
  const outcomes = await countOutcomes(5, async () => linkStudent(await joinAsNewUser(school, 'parent')));

  expect(outcomes).toEqual({ success: 1, invalid_code: 4 });
});

it('keeps a code that an already linked parent enters', async () => {
  const linkCode = await issueRosterCode(server.context, 'parentLink', school.student.rosterEntryId);

  await expect(linkStudent(server.createClient(school.parent), linkCode)).rejects.toMatchObject({
    code: 'already_exists',
  });

  expect(await linkStudent(parent, linkCode)).toEqual({ studentName: 'Maya Torres' });
});

it('refuses an expired code', async () => {
  server.clock.setNow(addDays(TEST_NOW, 91));

  await expect(linkStudent(parent)).rejects.toMatchObject({ code: 'expired_code' });
});

it("refuses another school's code", async () => {
  const otherSchool = await server.createSchool();

  await expect(linkStudent(parent, otherSchool.unclaimedStudent.parentLinkCode)).rejects.toMatchObject({
    code: 'invalid_code',
  });
});

it('refuses a member who is not a parent', async () => {
  await expect(linkStudent(server.createClient(school.teacher))).rejects.toMatchObject({ status: 403 });
});

it('limits wrong codes', async () => {
  expect(await countOutcomes(12, () => linkStudent(parent, UNKNOWN_LONG_CODE))).toEqual({
    invalid_code: 10,
    rate_limited: 2,
  });
});
