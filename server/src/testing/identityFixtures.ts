import { SAMPLE_PASSWORD, type SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { authEndpoints } from '@bellpack/domain/api/auth';
import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import type { JoinRole } from '@bellpack/domain/models/membership';

import type { TestServer } from './testServer';

/** Well-formed codes that are never issued, because CODE_ALPHABET has no 0. */
export const UNKNOWN_SHORT_CODE = '000000';
export const UNKNOWN_LONG_CODE = '0000-0000-0000';

/** Starts `requestCount` requests at once. Returns how many succeeded and how many failed with each error code. */
export async function countOutcomes(requestCount: number, sendRequest: (index: number) => Promise<unknown>) {
  const results = await Promise.allSettled(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  const counts: Record<string, number> = {};
  for (const result of results) {
    const outcome = result.status === 'fulfilled' ? 'success' : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function createIdentityFixtures(server: TestServer) {
  return {
    signIn: (email: string, password = SAMPLE_PASSWORD, remoteAddress?: string) =>
      server.createClient().callEndpoint(authEndpoints.signIn, { body: { email, password }, remoteAddress }),

    /** Returns a user whose address is not verified. */
    async signUp(email = `${crypto.randomUUID()}@users.example`, password = SAMPLE_PASSWORD) {
      const { token, account } = await server
        .createClient()
        .callEndpoint(authEndpoints.signUp, { body: { email, password } });
      return { token, account, email: account.user.email, userId: account.user.id };
    },

    /** Returns a new member who has not finished Profile Setup. */
    async joinAsNewUser(school: SampleSchool, role: JoinRole) {
      const user = await server.createUser();
      const client = server.createClient({ ...user, schoolId: school.schoolId });
      await client.callEndpoint(membershipEndpoints.joinSchool, {
        body: { code: school.joinCodes[role], role },
      });
      return { ...user, ...client };
    },

    /** Runs the due jobs, and returns the code in the latest mail to `address`. */
    async readMailedCode(address: string) {
      await server.runJobs();
      const code = server.smtpSink
        .listMail(address)
        .at(-1)
        ?.text.match(/^[A-Z\d-]{6,}$/m)?.[0];
      if (!code) throw new Error(`No mail to ${address} holds a code`);
      return code;
    },
  };
}
