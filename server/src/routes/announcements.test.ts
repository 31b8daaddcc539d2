import { randomUUID } from 'node:crypto';

import { announcementEndpoints, countRecipients } from '@bellpack/domain/api/announcements';
import { PAGE_SIZE } from '@bellpack/domain/api/paging';
import { describe, expect, it } from 'vitest';

import {
  ANNOUNCEMENT_INPUT,
  createAnnouncementFixture,
  SCHEDULE_INPUT,
  SCHEDULED_INSTANT,
} from '../testing/announcementFixture';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();
const {
  school,
  admin,
  createAnnouncement,
  updateAnnouncement,
  retryAnnouncement,
  deleteAnnouncement,
  getReport,
  findInboxItems,
} = await createAnnouncementFixture(server);

async function runJobsAt(instant: string) {
  server.clock.setNow(instant);
  await server.runDelayedJobs();
}

describe('sending now', () => {
  it("adds the item to the audience's inbox before any job runs", async () => {
    const id = await createAnnouncement();

    expect(await findInboxItems(school.parent, id)).toMatchObject([{ title: ANNOUNCEMENT_INPUT.title }]);
  });

  it('adds nothing to the inbox of another role', async () => {
    const id = await createAnnouncement({ audienceRoles: ['parent'] });

    expect(await findInboxItems(school.student, id)).toEqual([]);
  });

  it('refuses a repeated request with the same id', async () => {
    const id = await createAnnouncement({ id: randomUUID() });

    await expect(createAnnouncement({ id })).rejects.toMatchObject({ code: 'already_exists' });
  });

  it.each([
    ['title', { title: ' ' }],
    ['body', { body: 'x'.repeat(501) }],
    ['audienceRoles', { audienceRoles: [] }],
    ['sendDate', { ...SCHEDULE_INPUT, sendDate: null }],
    ['sendTime', { ...SCHEDULE_INPUT, sendDate: '2027-01-12', sendTime: '11:11' }],
  ])('refuses an invalid %s', async (field, overrides) => {
    await expect(createAnnouncement(overrides)).rejects.toMatchObject({ status: 422, field });
  });

  it('refuses a teacher', async () => {
    const response = await server
      .createClient(school.teacher)
      .sendRequest(announcementEndpoints.createAnnouncement, { body: ANNOUNCEMENT_INPUT });

    expect(response.statusCode).toBe(403);
  });
});

describe('a draft', () => {
  it('stays out of the inbox', async () => {
    const id = await createAnnouncement({ timing: 'draft' });

    expect(await findInboxItems(school.parent, id)).toEqual([]);
  });

  it('is sent with its edits', async () => {
    const id = await createAnnouncement({ timing: 'draft' });

    await updateAnnouncement(id, { title: 'Family night', timing: 'now' });

    expect(await findInboxItems(school.parent, id)).toMatchObject([{ title: 'Family night' }]);
  });

  it('refuses an edit of an older version', async () => {
    const id = await createAnnouncement({ timing: 'draft' });
    await updateAnnouncement(id, { timing: 'draft', version: 1 });

    await expect(updateAnnouncement(id, { version: 1 })).rejects.toMatchObject({ code: 'version_conflict' });
  });

  it('is sent by only one of two concurrent requests', async () => {
    const id = await createAnnouncement({ timing: 'draft' });

    const results = await Promise.allSettled([
      updateAnnouncement(id, { timing: 'now' }),
      updateAnnouncement(id, { timing: 'now' }),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('a scheduled announcement', () => {
  it("takes its time in the school's timezone", async () => {
    const id = await createAnnouncement(SCHEDULE_INPUT);

    expect(await getReport(id)).toMatchObject({ state: 'scheduled', sendAt: SCHEDULED_INSTANT });
  });

  it('stays out of the inbox before sendAt', async () => {
    const id = await createAnnouncement(SCHEDULE_INPUT);

    await runJobsAt('2027-01-13T15:28:00Z');

    expect(await findInboxItems(school.parent, id)).toEqual([]);
  });

  it('enters already cached school data at sendAt', async () => {
    const id = await createAnnouncement(SCHEDULE_INPUT);
    server.clock.setNow('2027-01-13T15:28:00Z');
    await server.createClient(school.parent).getSchoolData();

    await runJobsAt(SCHEDULED_INSTANT);

    expect(await findInboxItems(school.parent, id)).toHaveLength(1);
  });

  it('is not sent after it is canceled', async () => {
    const id = await createAnnouncement(SCHEDULE_INPUT);
    await updateAnnouncement(id, { timing: 'draft' });

    await runJobsAt(SCHEDULED_INSTANT);

    expect(await getReport(id)).toMatchObject({ state: 'draft', sendAt: null });
  });

  it('is not sent at its former time after it is rescheduled', async () => {
    const id = await createAnnouncement(SCHEDULE_INPUT);
    await updateAnnouncement(id, { ...SCHEDULE_INPUT, sendTime: '09:00' });

    await runJobsAt(SCHEDULED_INSTANT);

    expect(await getReport(id)).toMatchObject({ state: 'scheduled', sendAt: '2027-01-13T17:00:00.000Z' });
  });
});

describe('a sent announcement', () => {
  it('cannot be edited', async () => {
    const id = await createAnnouncement();

    await expect(updateAnnouncement(id, { timing: 'draft' })).rejects.toMatchObject({
      code: 'invalid_state',
    });
  });

  it('cannot be retried', async () => {
    const id = await createAnnouncement();

    await expect(retryAnnouncement(id)).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it('leaves the inbox when it is deleted', async () => {
    const id = await createAnnouncement();

    await deleteAnnouncement(id);

    expect(await findInboxItems(school.parent, id)).toEqual([]);
  });

  it('counts its recipients and readers', async () => {
    const id = await createAnnouncement({ audienceRoles: ['student'] });

    await server
      .createClient(school.student)
      .sendMutation({ type: 'markAnnouncementsRead', announcementIds: [id] });

    expect(await getReport(id)).toMatchObject({ recipientCount: 2, readCount: 1 });
  });

  it('is not found by a member outside its audience', async () => {
    const announcementId = await createAnnouncement({ audienceRoles: ['parent'] });

    const response = await server
      .createClient(school.student)
      .sendRequest(announcementEndpoints.getInboxItem, { params: { announcementId } });

    expect(response.statusCode).toBe(404);
  });

  it("cannot be deleted by another school's admin", async () => {
    const id = await createAnnouncement();
    const otherSchool = await createAnnouncementFixture(server);

    await expect(otherSchool.deleteAnnouncement(id)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('the audience summary', () => {
  it('counts a member with two selected roles once', async () => {
    const { school, admin } = await createAnnouncementFixture(server);
    await server.createMember({ schoolId: school.schoolId, roles: ['parent', 'teacher'] });

    const summary = await admin.callEndpoint(announcementEndpoints.getAudienceSummary);

    expect(countRecipients(summary, ['parent', 'teacher'])).toBe(3);
  });
});

describe('lists', () => {
  it('orders scheduled announcements first, then drafts, then sent ones', async () => {
    await createAnnouncement({ title: 'Ordering', ...SCHEDULE_INPUT });
    await createAnnouncement({ title: 'Ordering', timing: 'now' });
    await createAnnouncement({ title: 'Ordering', timing: 'draft' });

    const page = await admin.callEndpoint(announcementEndpoints.listAnnouncements, {
      query: { search: 'ordering' },
    });

    expect(page.items.map(({ state }) => state)).toEqual(['scheduled', 'draft', 'sent']);
  });

  it('searches the body', async () => {
    const id = await createAnnouncement({ body: 'Menú nuevo en la cafetería' });

    const page = await admin.callEndpoint(announcementEndpoints.listAnnouncements, {
      query: { search: 'menu nuevo' },
    });

    expect(page.items).toMatchObject([{ id }]);
  });

  it('continues the inbox where the school data ends', async () => {
    const oldestId = await createAnnouncement();
    for (let index = 0; index < PAGE_SIZE; index++) await createAnnouncement();

    const page = await server
      .createClient(school.parent)
      .callEndpoint(announcementEndpoints.listInbox, { query: { offset: PAGE_SIZE } });

    expect(page.items.map(({ id }) => id)).toContain(oldestId);
  });
});
