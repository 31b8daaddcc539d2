import { authEndpoints } from '@bellpack/domain/api/auth';
import { beforeEach, expect, it } from 'vitest';

import { createIdentityFixtures } from '../../testing/identityFixtures';
import { setUpTestServer } from '../../testing/testServer';
import { endMembership } from '../memberships/endMembership';
import { addAdmin } from './addAdmin';
import { loadOperatorContext } from './loadOperatorContext';

const server = await setUpTestServer();
const { readMailedCode, signIn, signUp } = createIdentityFixtures(server);
let school;
let context;

beforeEach(async () => {
  school = await server.createSchool();
  context = await loadOperatorContext(server.context, school.schoolId);
});

it('gives a new address access after a reset, with an incomplete profile', async () => {
  const email = 'principal@users.example';
  const client = server.createClient();

  await addAdmin(context, email);
  await client.callEndpoint(authEndpoints.requestPasswordReset, { body: { email } });
  const body = { email, code: await readMailedCode(email), newPassword: 'another-password' };
  const { account } = await client.callEndpoint(authEndpoints.resetPassword, { body });

  expect(account.memberships).toMatchObject([{ roles: ['admin'], isProfileComplete: false }]);
});

it("clears an unverified account's password and sessions", async () => {
  const user = await signUp();

  await addAdmin(context, user.email);

  await expect(server.createClient(user).getAccount()).rejects.toMatchObject({ status: 401 });
  await expect(signIn(user.email)).rejects.toMatchObject({ code: 'invalid_credentials' });
});

it('tells an unverified address how to reset', async () => {
  const { email } = await signUp();

  await addAdmin(context, email);
  await server.runJobs();

  expect(server.smtpSink.listMail(email)).toMatchObject([
    { text: expect.stringContaining('Forgot password?') },
  ]);
});

it("keeps a verified teacher's session and role", async () => {
  await addAdmin(context, school.teacher.email);

  const { memberships } = await server.createClient(school.teacher).getAccount();
  expect(memberships).toMatchObject([{ roles: ['teacher', 'admin'], isProfileComplete: true }]);
});

it('reinstates a removed member', async () => {
  await endMembership(context, school.teacher.membershipId, 'removed');

  await addAdmin(context, school.teacher.email);

  expect((await server.createClient(school.teacher).getAccount()).memberships).toMatchObject([
    { roles: ['admin'] },
  ]);
});

it('refuses a student', async () => {
  await expect(addAdmin(context, school.student.email)).rejects.toMatchObject({ code: 'invalid_state' });
});
