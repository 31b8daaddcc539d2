import { buildEntryFields } from '@bellpack/domain/testing/builders';
import { beforeEach, expect, it } from 'vitest';

import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();
const otherSchool = await server.createSchool('lakeview');

let school;
let student;

beforeEach(async () => {
  school = await server.createSchool();
  student = server.createClient(school.student);
});

function buildUpdate(entryId, isGenerated, patch) {
  return { type: 'updateEntries', updates: [{ entryId, isGenerated, patch }] };
}

async function getFirstMeetingId(client) {
  return (await client.getPersonalData()).courses[0].meetings[0].id;
}

it.each([
  { days: { kind: 'weekdays', weekdays: [3, 7] } },
  { leadMinutes: 0 },
  { days: { kind: 'everySchoolDay' } },
  { days: { kind: 'dayTypes', dayTypes: ['A day', 'Say "when", {ok}\\'] } },
  { timing: { kind: 'period', periodLabel: 'Lunch', periodGroup: 'Lunch A', savedTimes: [] } },
])('returns a personal entry as it was sent: %j', async (overrides) => {
  const fields = buildEntryFields(overrides);

  await student.sendMutation({ type: 'createEntry', entryId: crypto.randomUUID(), fields });

  expect((await student.getPersonalData()).entries[0].fields).toEqual(fields);
});

it('ignores a mutationId that it has already applied', async () => {
  const meetingId = await getFirstMeetingId(student);
  const mutationId = crypto.randomUUID();
  await student.sendMutation(buildUpdate(meetingId, true, { room: '1' }), mutationId);
  await student.sendMutation(buildUpdate(meetingId, true, { room: '2' }));

  await student.sendMutation(buildUpdate(meetingId, true, { room: '1' }), mutationId);

  expect((await student.getPersonalData()).entries[0].fields.room).toBe('2');
});

it('keeps both of two concurrent patches to different fields', async () => {
  const meetingId = await getFirstMeetingId(student);

  await Promise.all([
    student.sendMutation(buildUpdate(meetingId, true, { room: 'Annex' })),
    student.sendMutation(buildUpdate(meetingId, true, { color: 'gray' })),
  ]);

  expect((await student.getPersonalData()).entries[0].fields).toEqual({ room: 'Annex', color: 'gray' });
});

it('refuses an override of a meeting that the member does not attend', async () => {
  const meetingId = await getFirstMeetingId(server.createClient(otherSchool.student));

  await expect(student.sendMutation(buildUpdate(meetingId, true, { room: '1' }))).rejects.toMatchObject({
    code: 'not_found',
  });
});

it("refuses to join another school's club", async () => {
  const mutation = { type: 'setClubMembership', clubId: otherSchool.ids['Science Olympiad'], isMember: true };

  await expect(student.sendMutation(mutation)).rejects.toMatchObject({ code: 'not_found' });
});

it("refuses a reminder for another school's event", async () => {
  const mutation = { type: 'setEventReminder', eventId: otherSchool.ids['Museum field trip'], remind: true };

  await expect(student.sendMutation(mutation)).rejects.toMatchObject({ code: 'not_found' });
});

it("marks as read only the announcements in the member's inbox", async () => {
  const inboxItemId = school.ids['North lot closed this week'];
  const announcementIds = [inboxItemId, school.ids['Conference sign-up'], otherSchool.ids['Lost and found']];

  await student.sendMutation({ type: 'markAnnouncementsRead', announcementIds });

  expect((await student.getPersonalData()).readAnnouncementIds).toEqual([inboxItemId]);
});

it("refuses a reminder for an event outside the member's audience", async () => {
  const mutation = { type: 'setEventReminder', eventId: school.ids['Staff meeting'], remind: true };

  await expect(student.sendMutation(mutation)).rejects.toMatchObject({ code: 'not_found' });
});
