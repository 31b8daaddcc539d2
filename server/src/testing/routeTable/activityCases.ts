import { randomUUID } from 'node:crypto';

import { announcementEndpoints } from '@bellpack/domain/api/announcements';
import { clubMessageEndpoints } from '@bellpack/domain/api/clubMessages';
import { clubEndpoints } from '@bellpack/domain/api/clubs';
import { eventEndpoints } from '@bellpack/domain/api/events';

import { announcements } from '../../db/schema/announcements';
import { clubs } from '../../db/schema/clubs';
import { events } from '../../db/schema/events';
import { ANNOUNCEMENT_INPUT, SCHEDULE_INPUT } from '../announcementFixture';
import { CLUB_INPUT } from '../clubFixture';
import { ADMINS, defineCase, generateName, MEMBERS, type StatusByCaller } from './routeCase';
import type { RouteFixture } from './routeFixture';

const CLUB_MANAGERS: StatusByCaller = { ...ADMINS, teacher: 200 };
const THREAD_PARTICIPANTS: StatusByCaller = { ...MEMBERS, parent: 404 };
const HIDDEN_FROM_NON_ADMINS: StatusByCaller = { ...ADMINS, student: 404, parent: 404, teacher: 404 };

const EVENT_INPUT = {
  title: 'Open house',
  description: 'Meet the teachers.',
  location: 'Gym',
  audienceRoles: ['student', 'admin'],
  allDay: false,
  startsOn: '2027-01-20',
  endsOn: '2027-01-20',
  start: '18:00',
  end: '19:00',
};

function buildMessageRequest() {
  return { body: { body: 'Question', mutationId: randomUUID() } };
}

async function buildClubUpdate({ getVersion }: RouteFixture, clubId: string, advisorMembershipId: string) {
  const version = await getVersion(clubs.id, clubId);
  return { params: { clubId }, body: { ...CLUB_INPUT, advisorMembershipId, version } };
}

const OTHER_CLUB = { variant: "of another advisor's club" };

function buildOtherClubRequest({ ids }: RouteFixture) {
  return { params: { clubId: ids['Chess Club'] } };
}

/** The thread is between the student's classmate and another advisor. */
async function buildOtherThreadRequest(fixture: RouteFixture) {
  const request = { ...buildOtherClubRequest(fixture), ...buildMessageRequest() };
  const { threadId } = await fixture
    .createClient(fixture.classmate)
    .callEndpoint(clubMessageEndpoints.contactClub, request);
  return { params: { threadId } };
}

async function buildAnnouncementRequest({ insertRecord }: RouteFixture, state: 'draft' | 'failed') {
  return { params: { announcementId: await insertRecord(announcements, { ...ANNOUNCEMENT_INPUT, state }) } };
}

export const activityCases = [
  defineCase(clubEndpoints.listClubs, ADMINS),
  defineCase(clubEndpoints.createClub, ADMINS, ({ teacher }) => ({
    body: { ...CLUB_INPUT, name: generateName(), advisorMembershipId: teacher.membershipId },
  })),
  defineCase(clubEndpoints.deleteClub, ADMINS),
  defineCase(clubEndpoints.getClub, CLUB_MANAGERS),
  defineCase(clubEndpoints.getClub, ADMINS, buildOtherClubRequest, OTHER_CLUB),
  defineCase(clubEndpoints.listClubMembers, CLUB_MANAGERS),
  defineCase(clubEndpoints.listClubMembers, ADMINS, buildOtherClubRequest, OTHER_CLUB),
  defineCase(clubEndpoints.updateClub, CLUB_MANAGERS, (fixture) =>
    buildClubUpdate(fixture, fixture.params.clubId, fixture.teacher.membershipId),
  ),
  defineCase(
    clubEndpoints.updateClub,
    ADMINS,
    (fixture) => buildClubUpdate(fixture, fixture.ids['Chess Club'], fixture.secondAdmin.membershipId),
    OTHER_CLUB,
  ),

  defineCase(clubMessageEndpoints.listSchoolThreads, ADMINS),
  defineCase(clubMessageEndpoints.listInboxThreads, MEMBERS),
  defineCase(clubMessageEndpoints.contactClub, MEMBERS, (fixture) => ({
    ...buildOtherClubRequest(fixture),
    ...buildMessageRequest(),
  })),
  defineCase(clubMessageEndpoints.getClubThread, THREAD_PARTICIPANTS),
  defineCase(clubMessageEndpoints.getClubThread, HIDDEN_FROM_NON_ADMINS, buildOtherThreadRequest, OTHER_CLUB),
  defineCase(clubMessageEndpoints.replyToClubThread, THREAD_PARTICIPANTS, buildMessageRequest),
  defineCase(
    clubMessageEndpoints.replyToClubThread,
    HIDDEN_FROM_NON_ADMINS,
    async (fixture) => ({ ...(await buildOtherThreadRequest(fixture)), ...buildMessageRequest() }),
    OTHER_CLUB,
  ),

  defineCase(eventEndpoints.listEvents, ADMINS),
  defineCase(eventEndpoints.listEvents, ADMINS, () => ({ query: { timeframe: 'past' } }), {
    variant: 'past',
  }),
  defineCase(eventEndpoints.getEvent, ADMINS),
  defineCase(eventEndpoints.createEvent, ADMINS, () => ({ body: EVENT_INPUT })),
  defineCase(eventEndpoints.updateEvent, ADMINS, async ({ params, getVersion }) => ({
    body: { ...EVENT_INPUT, version: await getVersion(events.id, params.eventId) },
  })),
  defineCase(eventEndpoints.deleteEvent, ADMINS),

  defineCase(announcementEndpoints.listInbox, MEMBERS),
  defineCase(announcementEndpoints.getInboxItem, MEMBERS),
  defineCase(
    announcementEndpoints.getInboxItem,
    { ...HIDDEN_FROM_NON_ADMINS, parent: 200 },
    ({ ids }) => ({ params: { announcementId: ids['Conference sign-up'] } }),
    { variant: 'for parents and admins' },
  ),
  defineCase(announcementEndpoints.getAudienceSummary, ADMINS),
  defineCase(announcementEndpoints.listAnnouncements, ADMINS),
  defineCase(announcementEndpoints.createAnnouncement, ADMINS, () => ({ body: ANNOUNCEMENT_INPUT })),
  defineCase(announcementEndpoints.getAnnouncementReport, ADMINS),
  defineCase(announcementEndpoints.updateAnnouncement, ADMINS, async (fixture) => ({
    ...(await buildAnnouncementRequest(fixture, 'draft')),
    body: { ...ANNOUNCEMENT_INPUT, ...SCHEDULE_INPUT, version: 1 },
  })),
  defineCase(announcementEndpoints.retryAnnouncement, ADMINS, (fixture) =>
    buildAnnouncementRequest(fixture, 'failed'),
  ),
  defineCase(announcementEndpoints.deleteAnnouncement, ADMINS),
];
