import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import { syncEndpoints } from '@bellpack/domain/api/sync';
import { beforeEach, expect, it } from 'vitest';

import { scheduleEntries } from '../../db/schema/scheduleEntries';
import { countOutcomes } from '../../testing/identityFixtures';
import { setUpTestServer } from '../../testing/testServer';
import { loadOperatorContext } from '../schools/loadOperatorContext';
import { endMembership } from './endMembership';

const server = await setUpTestServer();
let school;
let student;

beforeEach(async () => {
  school = await server.createSchool();
  student = server.createClient(school.student);
});

function leaveSchool(member) {
  return server.createClient(member).callEndpoint(membershipEndpoints.leaveSchool);
}

/** Returns the student's conditional response for `endpoint` after `member` leaves. */
async function revalidateAfterLeaving(endpoint, member) {
  const { headers } = await student.sendRequest(endpoint);
  await leaveSchool(member);
  return student.sendRequest(endpoint, { headers: { 'if-none-match': headers.etag } });
}

it("ends access to the school's data", async () => {
  await leaveSchool(school.student);

  await expect(student.getSchoolData()).rejects.toMatchObject({ status: 403 });
});

it('leaves no personal data for a student who rejoins', async () => {
  const { events } = await student.getSchoolData();
  await student.sendMutation({ type: 'setEventReminder', eventId: events[0].id, remind: true });
  await server.db.insert(scheduleEntries).values({
    membershipId: school.student.membershipId,
    id: crypto.randomUUID(),
    title: 'Piano',
    weekdays: [7],
    start: '10:00',
    end: '11:00',
    isCustomized: true,
    deleted: false,
  });

  await leaveSchool(school.student);
  await student.callEndpoint(membershipEndpoints.joinSchool, {
    body: { code: school.joinCodes.student, role: 'student' },
  });

  expect(await student.getPersonalData()).toMatchObject({
    courses: [],
    entries: [],
    clubMemberships: [],
    reminderEventIds: [],
    idCard: null,
  });
});

it("removes a parent from the student's linked parents", async () => {
  const response = await revalidateAfterLeaving(syncEndpoints.getPersonalData, school.parent);

  expect(response.json().linkedParents).toEqual([]);
});

it('removes an advisor from their clubs', async () => {
  const response = await revalidateAfterLeaving(syncEndpoints.getSchoolData, school.teacher);

  expect(response.json().clubs.map((club) => club.advisorMembershipId)).not.toContain(
    school.teacher.membershipId,
  );
});

it('keeps the school data valid when a classmate leaves', async () => {
  const response = await revalidateAfterLeaving(syncEndpoints.getSchoolData, school.classmate);

  expect(response.statusCode).toBe(304);
});

it('refuses the last admin', async () => {
  await expect(leaveSchool(school.admin)).rejects.toMatchObject({ code: 'invalid_state' });
});

it('keeps one of two admins who leave concurrently', async () => {
  const admins = [school.admin, await server.createMember({ schoolId: school.schoolId, roles: ['admin'] })];

  expect(await countOutcomes(2, (index) => leaveSchool(admins[index]))).toEqual({
    success: 1,
    invalid_state: 1,
  });
});

it("does not end another school's membership", async () => {
  const otherSchool = await server.createSchool();
  const context = await loadOperatorContext(server.context, otherSchool.schoolId);

  await expect(endMembership(context, school.student.membershipId, 'removed')).rejects.toMatchObject({
    code: 'not_found',
  });
});
