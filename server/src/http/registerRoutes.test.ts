import { Readable } from 'node:stream';

import { memberEndpoints } from '@bellpack/domain/api/members';
import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import { schoolEndpoints } from '@bellpack/domain/api/schools';
import { expect, it } from 'vitest';

import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();
const school = await server.createSchool();

it('refuses an unauthorized upload without waiting for its body', async () => {
  const endlessBody = new Readable({ read: () => undefined });

  const response = await server
    .createClient(school.student)
    .sendRequest(schoolEndpoints.setSchoolLogo, { body: endlessBody });

  expect(response.statusCode).toBe(403);
});

it('refuses an admin who is removed before the body arrives', async () => {
  const admin = await server.createMember({ schoolId: school.schoolId, roles: ['admin'] });
  async function* generateDelayedBody() {
    await server.createClient(school.admin).callEndpoint(memberEndpoints.removeMember, { params: admin });
    yield JSON.stringify({ name: 'C day', isDefault: false });
  }

  const response = await server.createClient(admin).sendRequest(calendarEndpoints.createDayType, {
    body: Readable.from(generateDelayedBody()),
    headers: { 'content-type': 'application/json' },
  });

  expect(response.statusCode).toBe(403);
});
