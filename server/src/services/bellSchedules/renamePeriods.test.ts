import { randomUUID } from 'node:crypto';

import { bellScheduleEndpoints } from '@bellpack/domain/api/bellSchedules';
import { buildEntryFields, buildPersonalEntry } from '@bellpack/domain/testing/builders';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { courses } from '../../db/schema/courses';
import { createCalendarFixture } from '../../testing/calendarFixture';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();
const timing = { kind: 'period', periodLabel: 'Period 3', periodGroup: 'Lunch A', savedTimes: [] };

async function renameInDefaultSchedule(admin, rename) {
  const [schedule] = (await admin.callEndpoint(bellScheduleEndpoints.listBellSchedules)).bellSchedules;
  const periods = schedule.periods.map((period) =>
    period[rename.field] === rename.oldName ? { ...period, [rename.field]: rename.newName } : period,
  );
  await admin.callEndpoint(bellScheduleEndpoints.updateBellSchedule, {
    params: { bellScheduleId: schedule.id },
    body: { ...schedule, periods, renames: [rename] },
  });
}

describe.each([
  {
    rename: { field: 'label', oldName: 'Period 3', newName: 'Block 3' },
    expectedCourse: { meetings: [{ periodLabel: 'Block 3' }] },
    expectedTiming: { periodLabel: 'Block 3' },
  },
  {
    rename: { field: 'periodGroup', oldName: 'Lunch A', newName: 'Early' },
    expectedCourse: { periodGroup: 'Early' },
    expectedTiming: { periodGroup: 'Early' },
  },
])('renaming a $rename.field', async ({ rename, expectedCourse, expectedTiming }) => {
  const { school, admin, student, resolveDay, insertStudentEntry } = await createCalendarFixture(server);
  const otherSchool = await createCalendarFixture(server);
  await insertStudentEntry(buildPersonalEntry({ timing }));
  await otherSchool.insertStudentEntry(buildPersonalEntry({ timing }));
  const otherPersonalData = await otherSchool.student.getPersonalData();
  await renameInDefaultSchedule(admin, rename);

  it('updates the other bell schedules', async () => {
    const { bellSchedule } = await resolveDay('2027-01-13');

    expect(bellSchedule.periods.map((period) => period[rename.field])).toContain(rename.newName);
  });

  it('updates the courses', async () => {
    const personalData = await student.getPersonalData();

    expect(personalData.courses.find(({ title }) => title === 'English')).toMatchObject(expectedCourse);
  });

  it("updates a student's own entries", async () => {
    expect((await student.getPersonalData()).entries[0].fields.timing).toMatchObject(expectedTiming);
  });

  it('updates an entry that was queued offline before it', async () => {
    const entryId = randomUUID();

    await student.sendMutation({ type: 'createEntry', entryId, fields: buildEntryFields({ timing }) });

    const { entries } = await student.getPersonalData();
    expect(entries.find(({ id }) => id === entryId).fields.timing).toMatchObject(expectedTiming);
  });

  it('increments the version of a changed course', async () => {
    expect(await server.db.select().from(courses).where(eq(courses.id, school.ids.English))).toMatchObject([
      { version: 2 },
    ]);
  });

  it('leaves another school unchanged', async () => {
    expect(await otherSchool.student.getPersonalData()).toEqual(otherPersonalData);
  });
});

it('refuses a rename that would merge two periods', async () => {
  const { admin } = await createCalendarFixture(server);

  await expect(
    renameInDefaultSchedule(admin, { field: 'label', oldName: 'Period 1', newName: 'Period 2' }),
  ).rejects.toMatchObject({ code: 'already_exists' });
});

it('refuses a rename of a period that the schedule does not have', async () => {
  const { admin } = await createCalendarFixture(server);

  await expect(
    renameInDefaultSchedule(admin, { field: 'label', oldName: 'Period 9', newName: 'Block 9' }),
  ).rejects.toMatchObject({ code: 'validation_failed' });
});
