import type { ImportMapping } from '@bellpack/domain/imports/importOptions';
import { expect, it } from 'vitest';

import { buildTextFile, runReader } from '../../testing/importFiles';
import { readRoster } from './readRoster';

const labels = {
  period: ['Period 1', 'Period 2', 'Period 3', 'Period 4', 'Period 2/A'],
  day: ['A day', 'B day', 'C day', 'D day', 'E day', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'],
  group: [],
};

async function readMeetings(period: string, days: string, mappings?: ImportMapping[]) {
  const file = buildTextFile(
    'roster.csv',
    'Student number,Name,Course,Period,Days',
    `1,Ana,Art,"${period}","${days}"`,
  );
  const { result, ...report } = await runReader((context) => readRoster([file], labels, context), mappings);
  const meetings = result.courses[0]?.meetings.map(({ periodLabel, dayType }) =>
    dayType ? `${periodLabel} ${dayType}` : periodLabel,
  );
  return { meetings, ...report };
}

it.each(['2', '02', '2.0', 'P2', 'Per. 2', '2nd', 'second period', 'PERIOD 2'])(
  'matches %s to Period 2',
  async (period) => {
    expect(await readMeetings(period, '')).toMatchObject({ meetings: ['Period 2'], warnings: [] });
  },
);

it.each([
  ['4(A-C,E)', '', ['Period 4 A day', 'Period 4 B day', 'Period 4 C day', 'Period 4 E day']],
  ['2(E) 3(A-B,D)', '', ['Period 2 E day', 'Period 3 A day', 'Period 3 B day', 'Period 3 D day']],
  ['1-2(A)', '', ['Period 1 A day', 'Period 2 A day']],
  ['2(A)', '', ['Period 2 A day']],
  ['2/A', '', ['Period 2/A']],
  ['1, 3', 'b', ['Period 1 B day', 'Period 3 B day']],
  ['1', 'A/B', ['Period 1 A day', 'Period 1 B day']],
  ['1', 'AC', ['Period 1 A day', 'Period 1 C day']],
  ['1', 'MWF', ['Period 1 Monday', 'Period 1 Wednesday', 'Period 1 Friday']],
  ['1', 'T, Th', ['Period 1 Tuesday', 'Period 1 Thursday']],
  ['1', 'M-W', ['Period 1 Monday', 'Period 1 Tuesday', 'Period 1 Wednesday']],
  ['1', 'Mon-Fri', ['Period 1']],
  ['1', 'MTWRF', ['Period 1']],
  ['1', 'MTWTF', ['Period 1']],
  ['1', 'Daily', ['Period 1']],
  ['1', 'N/A', ['Period 1']],
])('reads period %j on days %j', async (period, days, expectedMeetings) => {
  expect(await readMeetings(period, days)).toMatchObject({ meetings: expectedMeetings, warnings: [] });
});

it.each(['HR', 'Advisory (optional)'])(
  'imports the unmatched period %s as written, with a warning',
  async (period) => {
    expect(await readMeetings(period, '')).toMatchObject({
      meetings: [period],
      warnings: [{ row: 2, column: 'Period' }],
    });
  },
);

it('applies the mapping of an unmatched period', async () => {
  expect(await readMeetings('HR', '', [{ kind: 'period', source: 'HR', target: 'Period 1' }])).toMatchObject({
    meetings: ['Period 1'],
    warnings: [],
  });
});

async function readDayTypesWithoutRotation(...periodAndDaysCells: string[]) {
  const rows = periodAndDaysCells.map((cells, index) => `1,Ana,Course ${index},${cells}`);
  const file = buildTextFile('roster.csv', 'Student number,Name,Course,Period,Days', ...rows);
  const { result } = await runReader((context) =>
    readRoster([file], { ...labels, day: ['Regular day'] }, context),
  );
  return result.courses.flatMap(({ meetings }) => meetings.map(({ dayType }) => dayType));
}

it.each([
  [['1,MWF'], ['Monday', 'Wednesday', 'Friday']],
  [['1,"Mon, Wed"'], ['Monday', 'Wednesday']],
  [
    ['1,F', '2,TTh'],
    ['Friday', 'Tuesday', 'Thursday'],
  ],
  [
    ['1,F', '2,E'],
    ['F', 'E'],
  ],
  [
    ['1(A),', '2(A),'],
    [null, null],
  ],
  [
    ['1(1),', '2(1),'],
    [null, null],
  ],
  [
    ['1(A),', '2(B),'],
    ['A', 'B'],
  ],
  [['1,A'], ['A']],
])('reads %j as day types %j in a school without a rotation', async (cells, expectedDayTypes) => {
  expect(await readDayTypesWithoutRotation(...cells)).toEqual(expectedDayTypes);
});
