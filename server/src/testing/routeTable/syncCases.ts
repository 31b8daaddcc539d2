import { randomUUID } from 'node:crypto';

import { syncEndpoints } from '@bellpack/domain/api/sync';
import { buildEntryFields } from '@bellpack/domain/testing/builders';
import { eq } from 'drizzle-orm';

import { courseMeetings } from '../../db/schema/courses';
import { images } from '../../db/schema/images';
import { defineCase, MEMBERS, type StatusByCaller, USERS } from './routeCase';
import { PNG_BYTES, type RouteFixture } from './routeFixture';

const ENTRY_FIELDS = buildEntryFields();

/** The student attends this course, and the teacher teaches it. */
const COURSE_TITLE = 'World History';
const COURSE_ATTENDEES: StatusByCaller = { ...MEMBERS, parent: 404, admin: 404 };

async function getGeneratedEntry({ context, ids }: RouteFixture) {
  const [meeting] = await context.db
    .select()
    .from(courseMeetings)
    .where(eq(courseMeetings.courseId, ids[COURSE_TITLE]));
  return { entryId: meeting.id, isGenerated: true };
}

async function buildPhotoRequest({ context, student: { rosterEntryId } }: RouteFixture) {
  await context.db.delete(images).where(eq(images.rosterEntryId, rosterEntryId));
  const [photo] = await context.db
    .insert(images)
    .values({ rosterEntryId, contentType: 'image/png', bytes: PNG_BYTES })
    .returning();
  return { params: { imageId: photo.id } };
}

function defineMutationCase(
  type: string,
  expectedStatuses: StatusByCaller,
  buildFields: (fixture: RouteFixture) => object | Promise<object>,
  { ignoresUnknownIds = false } = {},
) {
  return defineCase(
    syncEndpoints.applySchoolMutation,
    expectedStatuses,
    async (fixture) => ({
      body: { mutationId: randomUUID(), mutation: { type, ...(await buildFields(fixture)) } },
    }),
    { variant: type, ignoresUnknownIds },
  );
}

export const syncCases = [
  defineCase(syncEndpoints.getAccount, USERS),
  defineCase(syncEndpoints.getSchoolData, MEMBERS),
  defineCase(syncEndpoints.getPersonalData, MEMBERS),
  defineCase(syncEndpoints.getCalendarRange, MEMBERS, () => ({
    query: { startsOn: '2027-01-01', endsOn: '2027-01-31' },
  })),
  defineCase(syncEndpoints.getImage, MEMBERS),
  defineCase(syncEndpoints.getImage, { ...MEMBERS, parent: 404, teacher: 404 }, buildPhotoRequest, {
    variant: "of the student's ID card",
  }),
  defineCase(syncEndpoints.applyAccountMutation, USERS, () => ({
    body: { mutationId: randomUUID(), mutation: { type: 'setDisplayName', displayName: 'Sam Reyes' } },
  })),

  defineMutationCase('createEntry', MEMBERS, () => ({ entryId: randomUUID(), fields: ENTRY_FIELDS }), {
    ignoresUnknownIds: true,
  }),
  defineMutationCase('updateEntries', COURSE_ATTENDEES, async (fixture) => ({
    updates: [{ ...(await getGeneratedEntry(fixture)), patch: ENTRY_FIELDS }],
  })),
  defineMutationCase('deleteEntries', COURSE_ATTENDEES, async (fixture) => ({
    targets: [await getGeneratedEntry(fixture)],
  })),
  ...['restoreSchoolTimes', 'restoreDeletedEntries'].map((type) =>
    defineMutationCase(
      type,
      MEMBERS,
      async (fixture) => ({ entryIds: [(await getGeneratedEntry(fixture)).entryId] }),
      { ignoresUnknownIds: true },
    ),
  ),
  defineMutationCase('resetSchedule', MEMBERS, () => ({})),
  defineMutationCase('setClubMembership', MEMBERS, ({ params }) => ({
    clubId: params.clubId,
    isMember: true,
  })),
  defineMutationCase('setEventReminder', MEMBERS, ({ params }) => ({
    eventId: params.eventId,
    remind: true,
  })),
  defineMutationCase('setClubReminder', MEMBERS, ({ params }) => ({ clubId: params.clubId, remind: false }), {
    ignoresUnknownIds: true,
  }),
  defineMutationCase(
    'markClubThreadRead',
    MEMBERS,
    ({ params }) => ({ threadId: params.threadId, messageCount: 1 }),
    {
      ignoresUnknownIds: true,
    },
  ),
  defineMutationCase(
    'markAnnouncementsRead',
    MEMBERS,
    ({ params }) => ({ announcementIds: [params.announcementId] }),
    {
      ignoresUnknownIds: true,
    },
  ),
];
