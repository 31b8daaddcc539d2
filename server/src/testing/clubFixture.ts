import { randomUUID } from 'node:crypto';

import { clubMessageEndpoints } from '@bellpack/domain/api/clubMessages';
import { clubEndpoints } from '@bellpack/domain/api/clubs';
import type { Role } from '@bellpack/domain/models/membership';

import type { Actor } from './testClient';
import type { TestServer } from './testServer';

export const CLUB_INPUT = {
  name: 'Film Club',
  category: 'Arts',
  description: 'We watch and make short films.',
  contactName: '',
  advisorMembershipId: null,
  meetings: [{ weekday: 3, start: '15:40', end: '17:00', location: '201' }],
  active: true,
};

/** Creates a school whose teacher advises `advisedClubId`, and returns it with the actions that club tests share. */
export async function createClubFixture(server: TestServer) {
  const school = await server.createSchool();
  const admin = server.createClient(school.admin);
  const advisedClubId = school.ids['Robotics Club']!;
  const getClub = (clubId = advisedClubId) =>
    admin.callEndpoint(clubEndpoints.getClub, { params: { clubId } });

  return {
    school,
    admin,
    advisedClubId,
    unadvisedClubId: school.ids['Chess Club']!,
    getClub,

    addMember: async (roles: Role[]) => server.createMember({ schoolId: school.schoolId, roles }),

    createClub: (overrides: object = {}) =>
      admin.callEndpoint(clubEndpoints.createClub, { body: { ...CLUB_INPUT, ...overrides } }),

    /** Sends the club's current values and version, with `overrides`. */
    updateClub: async (actor: Actor, overrides: object, clubId = advisedClubId) =>
      server.createClient(actor).callEndpoint(clubEndpoints.updateClub, {
        params: { clubId },
        body: { ...(await getClub(clubId)), ...overrides },
      }),

    /** Returns the thread's id. */
    async contactClub(
      actor: Actor,
      { clubId = advisedClubId, body = 'Question', mutationId = randomUUID() } = {},
    ) {
      const request = { params: { clubId }, body: { body, mutationId } };
      return (await server.createClient(actor).callEndpoint(clubMessageEndpoints.contactClub, request))
        .threadId;
    },

    sendReply: (actor: Actor, threadId: string, body = 'Answer') =>
      server.createClient(actor).callEndpoint(clubMessageEndpoints.replyToClubThread, {
        params: { threadId },
        body: { body, mutationId: randomUUID() },
      }),

    getThread: (actor: Actor, threadId: string) =>
      server.createClient(actor).callEndpoint(clubMessageEndpoints.getClubThread, { params: { threadId } }),

    async listInboxThreadIds(actor: Actor, query: Record<string, string> = {}) {
      const { items } = await server
        .createClient(actor)
        .callEndpoint(clubMessageEndpoints.listInboxThreads, { query });
      return items.map(({ id }) => id);
    },

    async listUnreadThreadIds(actor: Actor) {
      const { unreadClubThreads } = await server.createClient(actor).getPersonalData();
      return unreadClubThreads.map(({ threadId }) => threadId);
    },
  };
}
