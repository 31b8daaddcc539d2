import { inspect } from 'node:util';

import { syncEndpoints } from '@bellpack/domain/api/sync';
import { expect } from 'vitest';

import type { RouteFixture } from '../routeTable/routeFixture';
import { routeTable } from '../routeTable/routeTable';

const READ_CASES = routeTable.filter(({ endpoint }) => endpoint.method === 'GET');

/** `input` is printed if the expectation fails. */
export function expectNoServerError({ statusCode }: { statusCode: number }, input: unknown) {
  if (statusCode < 500) return;
  expect.fail(
    `Status ${statusCode} for ${inspect(input, { depth: null, maxStringLength: 2000, maxArrayLength: 5 })}`,
  );
}

/** Returns a function that calls each GET route, because a write can store a value that a later read fails on. */
export async function prepareReadCheck(fixture: RouteFixture) {
  const admin = fixture.createClient(fixture.admin);
  const requests = await Promise.all(
    READ_CASES.map(({ buildRequest }) => buildRequest(fixture, fixture.admin)),
  );

  return async function expectReadableSchool() {
    for (const [index, { title, endpoint }] of READ_CASES.entries()) {
      expectNoServerError(await admin.sendRequest(endpoint, requests[index]), title);
    }
    for (const member of [fixture.student, fixture.parent, fixture.teacher]) {
      const response = await fixture.createClient(member).sendRequest(syncEndpoints.getPersonalData);
      expectNoServerError(response, `the personal data of ${member.email}`);
    }
  };
}
