import { announcementEndpoints } from '@bellpack/domain/api/announcements';
import { seedEmptySchool } from '@bellpack/dev/seed/seedEmptySchool';
import { bellScheduleEndpoints } from '@bellpack/domain/api/bellSchedules';
import { eventEndpoints } from '@bellpack/domain/api/events';
import { joinCodeEndpoints } from '@bellpack/domain/api/joinCodes';
import { PAGE_SIZE } from '@bellpack/domain/api/paging';
import { schoolEndpoints } from '@bellpack/domain/api/schools';
import { syncEndpoints } from '@bellpack/domain/api/sync';
import { buildBellSchedule } from '@bellpack/domain/testing/builders';
import { MAX_CALENDAR_DATE } from '@bellpack/domain/time/calendarDate';
import { convertToLocalDateTime } from '@bellpack/domain/time/timezone';
import { describe, expect, it } from 'vitest';

import { auditLogs } from '../db/schema/auditLogs';
import { createCalendarFixture } from '../testing/calendarFixture';
import { createTestImage } from '../testing/createTestImage';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();

async function updateSettings(admin, changes) {
  const settings = await admin.callEndpoint(schoolEndpoints.getSchoolSettings);
  await admin.callEndpoint(schoolEndpoints.updateSchoolSettings, { body: { ...settings, ...changes } });
}

describe('school settings', () => {
  it('sends the new name and helplines to members', async () => {
    const { admin, student } = await createCalendarFixture(server);
    const changes = {
      name: 'Riverside Academy',
      helplines: [{ name: 'Counselor', phoneNumber: '555-0100', description: '' }],
    };

    await updateSettings(admin, changes);

    expect((await student.getSchoolData()).school).toMatchObject(changes);
  });

  it("adds a new region's holidays", async () => {
    const { admin, listDays } = await createCalendarFixture(server);

    await updateSettings(admin, { regionCode: 'MA' });

    expect(await listDays('2028-04-17')).toMatchObject([
      { source: 'holiday_feed', note: expect.stringContaining('Patriots') },
    ]);
  });

  it("removes the previous region's holidays", async () => {
    const { admin, listDays } = await createCalendarFixture(server);
    await updateSettings(admin, { regionCode: 'MA' });

    await updateSettings(admin, { regionCode: null });

    expect(await listDays('2028-04-17')).toEqual([]);
  });

  it("keeps an upcoming event's wall-clock start in a new timezone", async () => {
    const { admin } = await createCalendarFixture(server);
    async function getLocalStart() {
      const { events, school } = await admin.getSchoolData();
      return convertToLocalDateTime(new Date(events[0].startsAt), school.timezone);
    }
    const expectedStart = await getLocalStart();

    await updateSettings(admin, { timezone: 'America/New_York' });

    expect(await getLocalStart()).toEqual(expectedStart);
  });

  it("keeps a scheduled announcement's wall-clock time in a new timezone", async () => {
    const { admin } = await createCalendarFixture(server);
    const content = { title: 'Picture day', body: 'Smile.', audienceRoles: ['student'] };
    const { id } = await admin.callEndpoint(announcementEndpoints.createAnnouncement, {
      body: { ...content, timing: 'scheduled', sendDate: '2027-02-01', sendTime: '07:00' },
    });

    await updateSettings(admin, { timezone: 'America/New_York' });

    const { items } = await admin.callEndpoint(announcementEndpoints.listAnnouncements);
    expect(items.find((item) => item.id === id).sendAt).toBe('2027-02-01T12:00:00.000Z');
  });

  it('still lists an event on the last supported date in a new timezone', async () => {
    const { admin } = await createCalendarFixture(server);
    const content = { title: 'Last', description: '', location: '', audienceRoles: ['admin'], allDay: false };
    await admin.callEndpoint(eventEndpoints.createEvent, {
      body: {
        ...content,
        startsOn: MAX_CALENDAR_DATE,
        endsOn: MAX_CALENDAR_DATE,
        start: '15:00',
        end: '15:30',
      },
    });

    await updateSettings(admin, { timezone: 'Pacific/Honolulu' });

    expect((await admin.callEndpoint(eventEndpoints.listEvents)).items.at(-1).title).toBe('Last');
  });

  it('still lists a join code that is valid through the last supported date in a new timezone', async () => {
    const { admin } = await createCalendarFixture(server);
    const { id } = await admin.callEndpoint(joinCodeEndpoints.createJoinCode, {
      body: { role: 'parent', validThrough: MAX_CALENDAR_DATE, maxUses: 1 },
    });

    await updateSettings(admin, { timezone: 'America/New_York' });

    const { items } = await admin.callEndpoint(joinCodeEndpoints.listJoinCodes);
    expect(items).toContainEqual(expect.objectContaining({ id }));
  });

  it.each([
    ['timezone', 'Mars/Olympus'],
    ['regionCode', 'ZZ'],
  ])('refuses an unknown %s', async (field, value) => {
    const { admin } = await createCalendarFixture(server);

    await expect(updateSettings(admin, { [field]: value })).rejects.toMatchObject({ status: 422, field });
  });

  it('refuses a second edit of the same version', async () => {
    const { admin } = await createCalendarFixture(server);
    await updateSettings(admin, { name: 'First' });

    await expect(updateSettings(admin, { name: 'Second', version: 1 })).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });
});

describe('the logo', async () => {
  const body = await createTestImage(8, 8).jpeg().toBuffer();

  it('is served to a student after an upload', async () => {
    const { admin, student } = await createCalendarFixture(server);

    await admin.callEndpoint(schoolEndpoints.setSchoolLogo, { body });

    const imageId = (await student.getSchoolData()).school.logoUrl.split('/').at(-1);
    expect(await student.callEndpoint(syncEndpoints.getImage, { params: { imageId } })).toMatchObject({
      contentType: 'image/png',
    });
  });

  it('can be deleted', async () => {
    const { admin, student } = await createCalendarFixture(server);
    await admin.callEndpoint(schoolEndpoints.setSchoolLogo, { body });

    await admin.callEndpoint(schoolEndpoints.deleteSchoolLogo);

    expect((await student.getSchoolData()).school.logoUrl).toBeNull();
  });
});

describe('the set-up checklist', () => {
  it('completes only the step that a new school has taken', async () => {
    const admin = server.createClient(await seedEmptySchool(server.context));
    await admin.callEndpoint(bellScheduleEndpoints.createBellSchedule, { body: buildBellSchedule() });

    const checklist = await admin.callEndpoint(schoolEndpoints.getSetupChecklist);

    expect(Object.keys(checklist).filter((step) => checklist[step])).toEqual(['bellSchedules']);
  });

  it('is complete for a running school', async () => {
    const { admin } = await createCalendarFixture(server);

    expect(Object.values(await admin.callEndpoint(schoolEndpoints.getSetupChecklist))).not.toContain(false);
  });
});

describe('the audit log', async () => {
  const { admin, editDays } = await createCalendarFixture(server);
  await updateSettings(admin, { name: 'Riverside Academy' });
  await editDays('2027-01-14', { noSchool: true });

  it("lists the school's actions with their admin, newest first", async () => {
    expect((await admin.callEndpoint(schoolEndpoints.listAuditLog)).items).toMatchObject([
      { description: 'Marked Jan 14, 2027 as no school', actorName: 'Dana Whitfield' },
      { description: 'Edited the school settings', actorName: 'Dana Whitfield' },
    ]);
  });

  it("searches in the request's language", async () => {
    const page = await admin.callEndpoint(schoolEndpoints.listAuditLog, {
      query: { search: 'edito' },
      headers: { 'accept-language': 'es' },
    });

    expect(page.items).toMatchObject([{ description: 'Editó los ajustes de la escuela' }]);
  });

  it('continues with the oldest entry on the second page', async () => {
    const { schoolId, admin: otherAdmin } = await server.createSchool();
    const rows = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => ({
      schoolId,
      isOperatorAction: true,
      description: { en: `Action ${index}`, es: '' },
    }));
    await server.db.insert(auditLogs).values(rows);

    const page = await server
      .createClient(otherAdmin)
      .callEndpoint(schoolEndpoints.listAuditLog, { query: { offset: PAGE_SIZE } });

    expect(page).toMatchObject({ items: [{ description: 'Action 0', actorName: null }], nextOffset: null });
  });
});
