import type { SampleUser } from '@bellpack/dev/seed/sampleSchool';
import type { Endpoint } from '@bellpack/domain/api/endpoint';

import type { TestRequest } from '../testClient';
import type { RouteFixture } from './routeFixture';

export type CallerName = keyof RouteFixture['callers'];
export type StatusByCaller = Record<CallerName, number>;

export const ADMINS: StatusByCaller = {
  signedOut: 401,
  nonMember: 403,
  formerMember: 403,
  otherSchoolAdmin: 403,
  student: 403,
  parent: 403,
  teacher: 403,
  admin: 200,
};
export const MEMBERS: StatusByCaller = { ...ADMINS, student: 200, parent: 200, teacher: 200 };
export const USERS: StatusByCaller = { ...MEMBERS, nonMember: 200, formerMember: 200, otherSchoolAdmin: 200 };
export const EVERYONE: StatusByCaller = { ...USERS, signedOut: 200 };

/** Creates what the request needs. An omitted path parameter takes its value from `fixture.params`. */
type RequestBuilder = (fixture: RouteFixture, caller: SampleUser) => TestRequest | Promise<TestRequest>;

interface RouteCaseOptions {
  /** Distinguishes the cases of one route. */
  variant?: string;
  /** True if the route treats another school's id as a record that does not exist, and succeeds. */
  ignoresUnknownIds?: boolean;
}

export function defineCase(
  endpoint: Endpoint,
  expectedStatuses: StatusByCaller,
  buildRequest: RequestBuilder = () => ({}),
  { variant, ignoresUnknownIds = false }: RouteCaseOptions = {},
) {
  return {
    title: [endpoint.method, endpoint.path.replace('/v1/schools/:schoolId', ''), variant].join(' ').trim(),
    endpoint,
    expectedStatuses,
    ignoresUnknownIds,
    async buildRequest(fixture: RouteFixture, caller: SampleUser): Promise<TestRequest> {
      const request = await buildRequest(fixture, caller);
      const params = { ...fixture.params, ...request.params };
      const parameterNames = Object.keys(endpoint.params?.shape ?? {});
      return { ...request, params: Object.fromEntries(parameterNames.map((name) => [name, params[name]])) };
    },
  };
}

export type RouteCase = ReturnType<typeof defineCase>;

let nameCount = 0;

/** Returns a different name each time, so that a request for a unique name can be repeated. */
export function generateName() {
  nameCount += 1;
  return `Name ${nameCount}`;
}
