import { idSchema } from '@bellpack/domain/models/primitives';
import { describe, expect, it } from 'vitest';

import { createRouteFixture } from '../testing/routeTable/routeFixture';
import { getAllowedCallerName, routeTable } from '../testing/routeTable/routeTable';
import type { TestRequest } from '../testing/testClient';
import { setUpTestServer } from '../testing/testServer';
import { allRoutes } from './allRoutes';

// The client generates the first two ids, and `expectedDays` is only compared with the stored days.
const NON_REFERENCE_FIELDS = ['mutationId', 'importId', 'expectedDays'];

const server = await setUpTestServer();
const { schoolId: otherSchoolId } = await server.createSchool('lakeview');
const foreignFixture = await createRouteFixture(server, otherSchoolId);
// Only reads, refused writes and ignored writes use this fixture.
const sharedFixture = await createRouteFixture(server, otherSchoolId);

/** Returns `[path, id]` for each record id in `value`. */
function listRecordIds(value: unknown, path = 'request'): [string, string][] {
  if (idSchema.safeParse(value).success) return [[path, value]];
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return [];
  return Object.entries(value)
    .filter(([key]) => !NON_REFERENCE_FIELDS.includes(key))
    .flatMap(([key, child]) => listRecordIds(child, `${path}.${key}`));
}

function replaceId(request: TestRequest, path: string, id: string): TestRequest {
  const root = { request: structuredClone(request) };
  const keys = path.split('.');
  keys.slice(0, -1).reduce((parent, key) => parent[key], root)[keys.at(-1)] = id;
  return root.request;
}

it('has a case for every route', () => {
  const missingRoutes = allRoutes.filter(
    (route) => !routeTable.some(({ endpoint }) => endpoint === route.endpoint),
  );

  expect(missingRoutes.map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`)).toEqual([]);
});

describe.each(routeTable.map((routeCase) => [routeCase.title, routeCase] as const))(
  '%s',
  (_title, routeCase) => {
    const { endpoint, expectedStatuses, buildRequest, ignoresUnknownIds } = routeCase;

    it('gives each caller the expected status', async () => {
      const fixture =
        endpoint.method === 'GET' ? sharedFixture : await createRouteFixture(server, otherSchoolId);
      const statuses = {};

      for (const [callerName, caller] of Object.entries(fixture.callers)) {
        const request = await buildRequest(fixture, caller);
        statuses[callerName] = (await server.createClient(caller).sendRequest(endpoint, request)).statusCode;
      }

      expect(statuses).toEqual(expectedStatuses);
    });

    if (!endpoint.params) return;

    it("refuses each of another school's ids in the path or body", async () => {
      const callerName = getAllowedCallerName(routeCase);
      const caller = sharedFixture.callers[callerName];
      const request = await buildRequest(sharedFixture, caller);
      const foreignRequest = await buildRequest(foreignFixture, foreignFixture.callers[callerName]);
      const unknownIdStatus = ignoresUnknownIds ? 200 : 404;
      const sendRequest = (changedRequest: TestRequest) =>
        server.createClient(caller).sendRequest(endpoint, changedRequest);

      for (const [path, foreignId] of listRecordIds(foreignRequest)) {
        const { statusCode } = await sendRequest(replaceId(request, path, foreignId));

        expect(statusCode, path).toBe(path === 'request.params.schoolId' ? 403 : unknownIdStatus);
      }
    });

    if (Object.keys(endpoint.params.shape).length <= 2) return;

    it("refuses a matching pair of another school's ids in the path", async () => {
      const foreignRequest = await buildRequest(foreignFixture, foreignFixture.admin);
      const request = replaceId(foreignRequest, 'request.params.schoolId', sharedFixture.schoolId);

      const { statusCode } = await server.createClient(sharedFixture.admin).sendRequest(endpoint, request);

      expect(statusCode).toBe(404);
    });
  },
);
