import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { schools } from '../../db/schema/schools';
import { createImportSchool } from '../../testing/importClient';
import { buildTextFile } from '../../testing/importFiles';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();

function buildSheet(...rows: string[]) {
  return buildTextFile('bells.csv', 'Schedule,Period,Start,End', ...rows);
}

it('replaces a schedule’s periods and keeps the school’s labels', async () => {
  const school = await createImportSchool(server);

  await school.applyImport('bells', buildSheet('REGULAR,2,9:00,9:50', 'REGULAR,1,8:00,8:50'));

  const { bellSchedules } = await school.client.getSchoolData();
  expect(bellSchedules.find(({ id }) => id === school.ids['Regular'])?.periods).toMatchObject([
    { label: 'Period 1', start: '08:00' },
    { label: 'Period 2', start: '09:00' },
  ]);
});

it('changes nothing when the same sheet is imported again', async () => {
  const school = await createImportSchool(server);
  const file = buildSheet('Rally,Assembly,8:00,8:50');
  await school.applyImport('bells', file);

  expect((await school.applyImport('bells', file)).changes).toEqual([]);
});

it('gives a school without a default schedule one', async () => {
  const school = await createImportSchool(server);
  await server.db.update(schools).set({ defaultBellScheduleId: null }).where(eq(schools.id, school.schoolId));

  await school.applyImport('bells', buildSheet('Rally,1,8:00,8:30', 'Normal day,1,8:00,8:50'));

  const data = await school.client.getSchoolData();
  expect(data.bellSchedules.find(({ id }) => id === data.school.defaultBellScheduleId)?.name).toBe(
    'Normal day',
  );
});

it('links a course that was imported before its period existed', async () => {
  const school = await createImportSchool(server);
  await school.applyImport(
    'roster',
    buildTextFile('roster.csv', 'Student number,Name,Course,Period', '710244,Noah Brooks,Art,8'),
  );

  await school.applyImport('bells', buildSheet('Long day,Period 8,15:00,15:45'));

  expect((await server.createClient(school.student).getPersonalData()).courses).toMatchObject([
    { meetings: [{ periodLabel: 'Period 8' }] },
  ]);
});

it('links a calendar day that was imported before the schedule named like its day type', async () => {
  const school = await createImportSchool(server);
  await school.applyImport('calendar', buildTextFile('days.csv', 'Date,Day type', '2027-01-13,Rally day'));

  await school.applyImport('bells', buildSheet('Rally,1,8:00,8:30'));

  const { bellSchedules, calendarDays } = await school.client.getSchoolData();
  const day = calendarDays.find(({ date }) => date === '2027-01-13');
  expect(bellSchedules.find(({ id }) => id === day?.bellScheduleId)?.name).toBe('Rally');
});

it('reads a schedule’s name from a heading row', async () => {
  const school = await createImportSchool(server);

  const { changes } = await school.previewImport('bells', buildSheet('Rally,,,', ',1,8:00,8:30'));

  expect(changes[0]?.created.records).toMatchObject([{ label: 'Rally', periods: [{ start: '08:00' }] }]);
});
