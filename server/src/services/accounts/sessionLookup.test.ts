import { expect, it } from 'vitest';

import { setUpTestServer } from '../../testing/testServer';
import { createSessionLookup } from './sessionLookup';

const server = await setUpTestServer();

it('gives each concurrent lookup the result of its own token and school', async () => {
  const { schoolId, student, admin } = await server.createSchool();
  const otherSchool = await server.createSchool();
  const findSession = createSessionLookup(server.context);

  const sessions = await Promise.all([
    findSession('unknown-token', schoolId),
    findSession(admin.token, schoolId),
    findSession(admin.token, otherSchool.schoolId),
    findSession(student.token, null),
    findSession(student.token, schoolId),
  ]);

  expect(sessions).toMatchObject([
    null,
    { userId: admin.userId, membership: { membershipId: admin.membershipId } },
    { userId: admin.userId, membership: null },
    { userId: student.userId, membership: null },
    { userId: student.userId, membership: { membershipId: student.membershipId } },
  ]);
});
