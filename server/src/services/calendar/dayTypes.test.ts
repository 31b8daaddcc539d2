import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import { buildEntryOverride, buildPersonalEntry } from '@bellpack/domain/testing/builders';
import { describe, expect, it } from 'vitest';

import { createCalendarFixture } from '../../testing/calendarFixture';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();
const { createDayType, deleteDayType, updateDayType } = calendarEndpoints;

describe('creating a day type', () => {
  it('can make it the default', async () => {
    const { admin } = await createCalendarFixture(server);

    await admin.callEndpoint(createDayType, { body: { name: 'C day', isDefault: true } });

    expect((await admin.getSchoolData()).school).toMatchObject({
      dayTypes: ['A day', 'B day', 'C day'],
      defaultDayType: 'C day',
    });
  });

  it('refuses a name that differs from another only in case', async () => {
    const { admin } = await createCalendarFixture(server);

    await expect(
      admin.callEndpoint(createDayType, { body: { name: 'a DAY', isDefault: false } }),
    ).rejects.toMatchObject({ code: 'already_exists', field: 'name' });
  });
});

describe('renaming a day type', async () => {
  const request = { query: { dayType: 'A day' }, body: { name: 'Red', isDefault: false } };
  const { admin, student, resolveDay, insertStudentEntry } = await createCalendarFixture(server);
  const otherSchool = await createCalendarFixture(server);
  await insertStudentEntry(buildPersonalEntry({ days: { kind: 'dayTypes', dayTypes: ['A day', 'B day'] } }));
  await admin.callEndpoint(updateDayType, request);

  it("updates the school's default", async () => {
    expect((await student.getSchoolData()).school).toMatchObject({
      dayTypes: ['Red', 'B day'],
      defaultDayType: 'Red',
    });
  });

  it('updates the calendar days', async () => {
    expect((await resolveDay('2027-01-11')).dayType).toBe('Red');
  });

  it('updates the courses', async () => {
    const { courses } = await student.getPersonalData();

    expect(courses.find(({ title }) => title === 'Biology').meetings).toMatchObject([{ dayType: 'Red' }]);
  });

  it("updates a student's own entries", async () => {
    expect((await student.getPersonalData()).entries[0].fields.days.dayTypes).toEqual(['Red', 'B day']);
  });

  it('leaves another school unchanged', async () => {
    expect((await otherSchool.resolveDay('2027-01-11')).dayType).toBe('A day');
  });

  it('refuses a second edit of the old name', async () => {
    await expect(admin.callEndpoint(updateDayType, request)).rejects.toThrow(
      '“A day” was renamed or deleted',
    );
  });
});

describe('deleting a day type', () => {
  it('names the days and courses that use it', async () => {
    const { admin } = await createCalendarFixture(server);

    await expect(admin.callEndpoint(deleteDayType, { query: { dayType: 'B day' } })).rejects.toMatchObject({
      code: 'in_use',
      message: expect.stringMatching(/\d+ calendar days use it.* 8 courses use it/),
    });
  });

  it("removes it from a student's own entry", async () => {
    const { admin, student, insertStudentEntry } = await createCalendarFixture(server);
    await admin.callEndpoint(createDayType, { body: { name: 'Finals', isDefault: false } });
    await insertStudentEntry(
      buildPersonalEntry({ days: { kind: 'dayTypes', dayTypes: ['A day', 'Finals'] } }),
    );

    await admin.callEndpoint(deleteDayType, { query: { dayType: 'Finals' } });

    expect((await student.getPersonalData()).entries[0].fields.days.dayTypes).toEqual(['A day']);
  });

  it("returns an override without another day type to its course's days", async () => {
    const { admin, student, insertStudentEntry } = await createCalendarFixture(server);
    const [meeting] = (await student.getPersonalData()).courses[0].meetings;
    await admin.callEndpoint(createDayType, { body: { name: 'Finals', isDefault: false } });
    await insertStudentEntry(
      buildEntryOverride(meeting, { fields: { days: { kind: 'dayTypes', dayTypes: ['Finals'] } } }),
    );

    await admin.callEndpoint(deleteDayType, { query: { dayType: 'Finals' } });

    expect((await student.getPersonalData()).entries[0].fields).toEqual({});
  });
});
