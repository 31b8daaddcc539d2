import { expect, it } from 'vitest';

import { createImportSchool } from '../../testing/importClient';
import { buildIcsFile, buildTextFile } from '../../testing/importFiles';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();

const SERIES = [
  'UID:1',
  'SUMMARY:Board',
  'DTSTART:20270303T180000',
  'DURATION:PT1H',
  'RRULE:FREQ=WEEKLY;COUNT=2',
];
const CLOSURE_ENTRY = ['UID:2', 'SUMMARY:No school', 'DTSTART;VALUE=DATE:20270120'];

async function findDay(school: Awaited<ReturnType<typeof createImportSchool>>, date: string) {
  return (await school.client.getSchoolData()).calendarDays.find((day) => day.date === date);
}

it('changes nothing when the same files are imported again', async () => {
  const school = await createImportSchool(server);
  const files = [
    buildIcsFile(SERIES, CLOSURE_ENTRY),
    buildTextFile('days.csv', 'Date,Day type', '2027-01-13,Gold'),
  ];
  await school.applyImport('calendar', files);

  expect(await school.applyImport('calendar', files)).toMatchObject({ changes: [], errors: { count: 0 } });
});

it('removes an occurrence that the file now excludes', async () => {
  const school = await createImportSchool(server);
  await school.applyImport('calendar', buildIcsFile(SERIES));

  await school.applyImport('calendar', buildIcsFile([...SERIES, 'EXDATE:20270303T180000']));

  expect(await school.listEvents('Board')).toMatchObject([
    { start: '2027-03-10T18:00', end: '2027-03-10T19:00' },
  ]);
});

it('keeps the events of another calendar', async () => {
  const school = await createImportSchool(server);
  await school.applyImport('calendar', buildIcsFile(SERIES));

  await school.applyImport('calendar', buildIcsFile(CLOSURE_ENTRY));

  expect(await school.listEvents('Board')).toHaveLength(2);
});

it('updates an event that moved', async () => {
  const school = await createImportSchool(server);
  await school.applyImport('calendar', buildIcsFile(['UID:3', 'SUMMARY:Prom', 'DTSTART:20270501']));

  const { changes } = await school.applyImport(
    'calendar',
    buildIcsFile(['UID:3', 'SUMMARY:Prom', 'DTSTART:20270508T190000']),
  );

  expect(changes).toMatchObject([{ created: { count: 0 }, updated: { count: 1 }, removed: { count: 0 } }]);
});

it('does not close school on an entry’s title alone', async () => {
  const school = await createImportSchool(server);

  await school.applyImport('calendar', buildIcsFile(CLOSURE_ENTRY));

  expect((await findDay(school, '2027-01-20'))?.noSchool).not.toBe(true);
});

it('closes school on a title that the admin mapped', async () => {
  const school = await createImportSchool(server);

  await school.applyImport('calendar', buildIcsFile(CLOSURE_ENTRY), {
    mappings: [{ kind: 'allDayTitle', source: 'No school', target: 'No school' }],
  });

  expect((await findDay(school, '2027-01-20'))?.noSchool).toBe(true);
});

it('reopens a feed holiday that the sheet lists as a school day', async () => {
  const school = await createImportSchool(server);

  await school.applyImport('calendar', buildTextFile('days.csv', 'Date,Day type', '2027-01-18,Regular'));

  expect(await findDay(school, '2027-01-18')).toMatchObject({
    noSchool: false,
    dayType: 'Regular day',
    source: 'admin',
    note: null,
  });
});

it('warns when a row reopens a closed day', async () => {
  const school = await createImportSchool(server);

  const { warnings } = await school.previewImport(
    'calendar',
    buildTextFile('days.csv', 'Date,End date,Day type', '2027-01-15,2027-01-19,Regular'),
  );

  expect(warnings.problems).toMatchObject([{ message: expect.stringContaining('Jan 18, 2027') }]);
});

it('gives a mapped all-day title the bell schedule named like its day type', async () => {
  const school = await createImportSchool(server);
  const file = buildIcsFile(['UID:3', 'SUMMARY:Full day', 'DTSTART;VALUE=DATE:20270120']);

  await school.applyImport('calendar', file, {
    mappings: [{ kind: 'allDayTitle', source: 'Full day', target: 'Regular' }],
  });

  expect(await findDay(school, '2027-01-20')).toMatchObject({ bellScheduleId: school.ids['Regular'] });
});
