import { randomUUID } from 'node:crypto';

import type { Endpoint } from '@bellpack/domain/api/endpoint';
import { syncEndpoints } from '@bellpack/domain/api/sync';
import type { Role } from '@bellpack/domain/models/membership';
import type { SchoolMutation } from '@bellpack/domain/mutations/schoolMutations';
import type { ReceivedMail } from '@bellpack/dev/fakes/smtpSink';
import type { SampleMember, SampleName, SampleSchool, SampleUser } from '@bellpack/dev/seed/sampleSchool';
import axios, { type AxiosRequestConfig } from 'axios';

import { createApiClient } from '../services/api/apiClient';
import { addSchoolId, type ScopedRequest } from '../services/api/scopedRequest';
import { createTestNetwork } from './testNetwork';

export function getTestServerUrl(): string {
  const url = process.env.TEST_SERVER_URL;
  if (!url) throw new Error('TEST_SERVER_URL is unset, so globalSetup has not run');
  return url;
}

export async function callControlRoute<Result>(config: AxiosRequestConfig): Promise<Result> {
  const response = await axios<Result>({
    baseURL: getTestServerUrl(),
    adapter: createTestNetwork().axiosAdapter,
    ...config,
  });
  return response.data;
}

/** Creates a copy of a sample school, with logins of its own. */
export function createSchool(sampleName: SampleName = 'riverside'): Promise<SampleSchool> {
  return callControlRoute({ method: 'POST', url: '/dev/schools', data: { sampleName } });
}

/** Creates a school as the `create-school` command does, and returns its admin. */
export function createEmptySchool(): Promise<SampleUser & { schoolId: string }> {
  return callControlRoute({ method: 'POST', url: '/dev/empty-schools', data: {} });
}

/** Creates a user without a membership. */
export function createUser(displayName = ''): Promise<SampleUser> {
  return callControlRoute({ method: 'POST', url: '/dev/users', data: { displayName } });
}

export function addMembership(
  user: SampleUser,
  membership: { schoolId: string; roles: Role[]; rosterEntryId?: string },
): Promise<SampleMember> {
  return callControlRoute({ method: 'POST', url: '/dev/memberships', data: { user, ...membership } });
}

/** Creates a user whose membership has no roster entry. */
export async function createMember(schoolId: string, ...roles: Role[]): Promise<SampleMember> {
  return addMembership(await createUser('Sam Lee'), { schoolId, roles });
}

/** Returns the mail sent to `address` so far, oldest first. A job sends it, so poll with `waitFor`. */
export function listMail(address: string): Promise<ReceivedMail[]> {
  return callControlRoute({ url: '/dev/mail', params: { to: address } });
}

/** Returns an API client for arranging and checking server data. `schoolId` is the default path parameter. */
export function createClient({ token, schoolId }: { token?: string; schoolId?: string } = {}) {
  const api = createApiClient({
    http: { apiUrl: getTestServerUrl(), axiosAdapter: createTestNetwork().axiosAdapter },
    getToken: () => token ?? null,
    getLanguage: () => 'en',
  });

  function callEndpoint<E extends Endpoint>(endpoint: E, request?: ScopedRequest<E>) {
    return api.callEndpoint(endpoint, addSchoolId<E>(request ?? {}, schoolId));
  }

  return {
    callEndpoint,
    getAccount: () => callEndpoint(syncEndpoints.getAccount),
    getSchoolData: () => callEndpoint(syncEndpoints.getSchoolData),
    getPersonalData: () => callEndpoint(syncEndpoints.getPersonalData),
    sendMutation: (mutation: SchoolMutation) =>
      callEndpoint(syncEndpoints.applySchoolMutation, { body: { mutationId: randomUUID(), mutation } }),
  };
}
