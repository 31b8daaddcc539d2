import { expect, it } from 'vitest';

import { buildTextFile, runReader } from '../../testing/importFiles';
import { readBells } from './readBells';

function readLines(...lines: string[]) {
  return runReader((context) => readBells([buildTextFile('bells.csv', ...lines)], context));
}

async function readTimes(...timePairs: string[]) {
  const { result, errors } = await readLines(
    'Schedule,Period,Start,End',
    ...timePairs.map((pair, index) => `Regular,${index},${pair}`),
  );
  return { times: result[0]?.periods.map(({ start, end }) => `${start}-${end}`), errors };
}

it.each([
  '08:05,13:30',
  '8:05 AM,1:30 PM',
  '8:05a,1:30p',
  '8:05 a. m.,1:30 p. m.',
  '8:05:00,13:30:00',
  '8.05,13.30',
  '0805,1330',
  '0.336805556,0.5625',
  '8:05,1:30',
])('reads %s', async (timePair) => {
  expect((await readTimes(timePair)).times).toEqual(['08:05-13:30']);
});

it('reads 1:30 as PM in a schedule that has a morning period', async () => {
  expect((await readTimes('1:30,2:20', '8:05,8:55')).times).toEqual(['13:30-14:20', '08:05-08:55']);
});

it('reads 6:45 as AM directly before a morning period', async () => {
  expect((await readTimes('6:45,7:35', '7:45,8:35')).times?.[0]).toBe('06:45-07:35');
});

it('reads 7:10 as PM directly after an evening period', async () => {
  expect((await readTimes('6:00 PM,7:00 PM', '7:10,8:00')).times?.[1]).toBe('19:10-20:00');
});

it('reports 1:30 as ambiguous if no other period determines AM or PM', async () => {
  expect((await readTimes('1:30,2:20')).errors).toMatchObject([
    { row: 2, column: 'Start', message: expect.stringContaining('AM or PM') },
  ]);
});

it.each(['9:00,8:50', '14:00,13:10', '09:00,09:00'])(
  'reports that %s does not end after its start',
  async (timePair) => {
    expect((await readTimes(timePair)).errors).toMatchObject([
      { column: 'End', message: expect.stringContaining('isn’t after') },
    ]);
  },
);

it.each(['25:00', '8:5', '8:65', 'after lunch'])('reports that %s is not a time', async (text) => {
  expect((await readTimes(`${text},14:00`)).errors).toMatchObject([
    { column: 'Start', message: expect.stringContaining('isn’t a time') },
  ]);
});

it('continues a schedule through rows that leave its name empty', async () => {
  const { result } = await readLines('Schedule,Period,Start,End', 'Regular,1,8:00,9:00', ',2,9:05,10:00');

  expect(result).toMatchObject([{ name: 'Regular', periods: [{ label: '1' }, { label: '2' }] }]);
});

it.each(['Bell Schedule,Block,Start Time (AM/PM),End_Time', 'HORARIO,Período,Hora de inicio,Fin'])(
  'recognizes the header %s',
  async (header) => {
    expect(await readLines(header, 'Regular,1,8:00,9:00')).toMatchObject({ errors: [], warnings: [] });
  },
);
