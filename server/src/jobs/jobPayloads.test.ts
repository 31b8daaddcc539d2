import { authEndpoints } from '@bellpack/domain/api/auth';
import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import { expect, it } from 'vitest';

import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();
const school = await server.createSchool();

async function dumpJobTables() {
  const query = `select schema_to_xml('graphile_worker', true, false, '') as dump`;
  return (await server.context.pool.query(query)).rows[0].dump;
}

it('stores no e-mail address in a mail job', async () => {
  const { email } = school.teacher;
  const teacher = server.createClient(school.teacher);

  await teacher.callEndpoint(authEndpoints.requestPasswordReset, { body: { email } });
  await teacher.callEndpoint(membershipEndpoints.requestClaimCode, { body: {} });

  expect(await dumpJobTables()).toContain(school.teacher.userId);
  expect(await dumpJobTables()).not.toContain(email);
});

it('stores no student number in a claim code job', async () => {
  const { studentNumber, rosterEntryId } = school.unclaimedStudent;

  await server
    .createClient(school.student)
    .callEndpoint(membershipEndpoints.requestClaimCode, { body: { studentNumber } });

  expect(await dumpJobTables()).toContain(rosterEntryId);
  expect(await dumpJobTables()).not.toContain(studentNumber);
});
