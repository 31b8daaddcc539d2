import type { ImportMapping } from '@bellpack/domain/imports/importOptions';
import { describe, expect, it } from 'vitest';

import { buildTextFile, runReader } from '../../testing/importFiles';
import { readCalendar } from './readCalendar';

const school = {
  dayTypes: ['A day', 'B day'],
  bellSchedules: [{ id: 'late', name: 'Late start' }],
  timezone: 'UTC',
  today: '2027-01-12',
};

async function readRows(rows: string[], mappings?: ImportMapping[]) {
  const file = buildTextFile('calendar.csv', 'Date,Day type,End date,Bell schedule', ...rows);
  const { result, ...report } = await runReader((context) => readCalendar([file], school, context), mappings);
  return { days: Object.fromEntries(result?.daysByDate ?? []), ...report };
}

describe('date order', () => {
  it.each([
    ['1/13/2027', '2027-03-04'],
    ['13/1/2027', '2027-04-03'],
  ])('is inferred from %s', async (otherDate, expectedDate) => {
    expect((await readRows(['3/4/2027,A', `${otherDate},B`])).days).toHaveProperty(expectedDate);
  });

  it('has a prompt if no date determines it', async () => {
    expect(await readRows(['3/4/2027,A'])).toMatchObject({
      errors: [{ row: 2, column: 'Date', message: expect.stringContaining('day first or month first') }],
      prompts: expect.arrayContaining([expect.objectContaining({ kind: 'dateOrder', target: null })]),
    });
  });

  it('follows the selected option', async () => {
    const { days } = await readRows(['3/4/2027,A'], [{ kind: 'dateOrder', source: '', target: 'day-first' }]);

    expect(days).toHaveProperty('2027-04-03');
  });

  it('must be the same in all rows', async () => {
    expect((await readRows(['1/13/2027,A', '14/1/2027,B'])).errors).toMatchObject([{ row: 3 }]);
  });
});

describe('day type', () => {
  it.each(['No school', 'NO SCHOOL.', 'no-school', 'Sin clases', 'No school - Snow', 'NO SCHOOL/Labor Day'])(
    '%s closes school',
    async (text) => {
      expect((await readRows([`2027-03-04,${text}`])).days['2027-03-04']?.noSchool).toBe(true);
    },
  );

  it.each(['No school for grade 12', 'No school - seniors only', 'Holiday concert'])(
    '%s stays a school day, with a warning',
    async (text) => {
      expect(await readRows([`2027-03-04,${text}`])).toMatchObject({
        days: { '2027-03-04': { noSchool: false } },
        warnings: [{ row: 2 }],
      });
    },
  );

  it('closes school once it is mapped to No school', async () => {
    const { days } = await readRows(
      ['2027-03-04,Spring break'],
      [{ kind: 'day', source: 'Spring break', target: 'No school' }],
    );

    expect(days['2027-03-04']).toMatchObject({ noSchool: true, note: 'Spring break' });
  });

  it('takes the school’s spelling', async () => {
    expect((await readRows(['2027-03-04,a,,LATE START'])).days['2027-03-04']).toMatchObject({
      dayType: 'A day',
      bellScheduleId: 'late',
    });
  });
});

describe('ranges', () => {
  it('skips the weekend in a range of school days', async () => {
    expect(Object.keys((await readRows(['2027-03-05,A,2027-03-08'])).days)).toEqual([
      '2027-03-05',
      '2027-03-08',
    ]);
  });

  it('lets a single date override a range', async () => {
    const { days } = await readRows(['2027-03-02,No school', '2027-03-01,A,2027-03-05']);

    expect(days['2027-03-02']?.noSchool).toBe(true);
  });

  it.each([
    ['2027-03-01,B', /also in row 2/],
    ['2027-03-05,A,2027-03-02', /before the start/],
    ['2027-03-05,A,2072-03-05', /longer than a year/],
    ['2027-03-05,A,,Rally', /no bell schedule named/],
  ])('reports the row %s', async (row, expectedMessage) => {
    expect((await readRows(['2027-03-01,A', row])).errors).toMatchObject([
      { row: 3, message: expect.stringMatching(expectedMessage) },
    ]);
  });
});
