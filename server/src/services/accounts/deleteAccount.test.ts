import { SAMPLE_PASSWORD } from '@bellpack/dev/seed/sampleSchool';
import { authEndpoints } from '@bellpack/domain/api/auth';
import { beforeEach, expect, it } from 'vitest';

import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();
let school;

beforeEach(async () => {
  school = await server.createSchool();
});

function deleteAccount(user, body = {}) {
  return server
    .createClient(user)
    .callEndpoint(authEndpoints.deleteAccount, { body: { currentPassword: SAMPLE_PASSWORD, ...body } });
}

it('refuses a wrong password', async () => {
  await expect(deleteAccount(school.student, { currentPassword: 'wrong' })).rejects.toMatchObject({
    code: 'invalid_credentials',
    field: 'currentPassword',
  });
});

it.each(['student', 'parent', 'teacher', 'admin'])(
  'leaves no row that refers to the %s',
  async (loginName) => {
    const { userId, membershipId, email } = school[loginName];

    await deleteAccount(school[loginName], { isLastAdminConfirmed: true });

    const { rows } = await server.context.pool.query(
      `select schema_to_xml('public', true, false, '')::text ~ $1 as "hasReference"`,
      [[userId, membershipId, email].join('|')],
    );
    expect(rows).toEqual([{ hasReference: false }]);
  },
);

it('releases the roster entry with its card', async () => {
  const { schoolId, rosterEntryId } = school.student;

  await deleteAccount(school.student);

  const member = await server.createMember({ schoolId, rosterEntryId, roles: ['student'] });
  expect((await server.createClient(member).getPersonalData()).idCard).not.toBeNull();
});

it("removes an advisor's name from the cached school data", async () => {
  const student = server.createClient(school.student);
  await student.getSchoolData();

  await deleteAccount(school.teacher);

  const { clubs } = await student.getSchoolData();
  expect(clubs.map((club) => club.contactName)).not.toContain('Ms. Okafor');
});

it('warns the last admin', async () => {
  await expect(deleteAccount(school.admin)).rejects.toMatchObject({
    code: 'invalid_state',
    message: expect.stringContaining('only admin of Riverside High'),
  });
});

it('does not warn one of two admins', async () => {
  await server.createMember({ schoolId: school.schoolId, roles: ['admin'] });

  await expect(deleteAccount(school.admin)).resolves.toEqual({ success: true });
});
