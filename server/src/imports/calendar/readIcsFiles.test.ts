import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildIcsFile, buildTextFile, runReader } from '../../testing/importFiles';
import { readIcsFiles } from './readIcsFiles';

const ENTRY = ['UID:1', 'SUMMARY:Board'];
const WEEKLY_ENTRY = [...ENTRY, 'DTSTART;TZID=America/New_York:20270303T180000', 'RRULE:FREQ=WEEKLY;COUNT=3'];

async function readFile(file: ImportFile) {
  const { result, ...report } = await runReader(async ({ problems }) =>
    readIcsFiles([file], 'America/New_York', '2027-01-12', problems),
  );
  const events = result?.events ?? [];
  const starts = events.map(({ bounds }) =>
    bounds.allDay ? bounds.startsOn : bounds.startsAt.toISOString().slice(0, 16),
  );
  return { events, starts: starts.sort(), ...report };
}

function readEntries(...entries: string[][]) {
  return readFile(buildIcsFile(...entries));
}

beforeEach(() => void vi.stubEnv('TZ', 'Pacific/Kiritimati'));
afterEach(() => void vi.unstubAllEnvs());

describe('times', () => {
  it.each([
    'DTSTART:20270701T220000Z',
    'DTSTART:20270701T180000',
    'DTSTART;TZID=US/Central:20270701T170000',
    'DTSTART;TZID=Pacific Standard Time:20270701T150000',
  ])('reads %s', async (startLine) => {
    expect(await readEntries([...ENTRY, startLine])).toMatchObject({
      starts: ['2027-07-01T22:00'],
      warnings: [],
    });
  });

  it.each(['Customized Time Zone', 'Pacific', '(UTC-08:00) Pacific Time (US & Canada)'])(
    'resolves %s by its VTIMEZONE',
    async (timezoneId) => {
      const file = buildTextFile(
        'calendar.ics',
        `BEGIN:VCALENDAR\nBEGIN:VTIMEZONE\nTZID:${timezoneId}`,
        'BEGIN:STANDARD\nDTSTART:16010101T020000\nTZOFFSETFROM:-0700\nTZOFFSETTO:-0800',
        'RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11\nEND:STANDARD',
        'BEGIN:DAYLIGHT\nDTSTART:16010101T020000\nTZOFFSETFROM:-0800\nTZOFFSETTO:-0700',
        'RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3\nEND:DAYLIGHT\nEND:VTIMEZONE',
        `BEGIN:VEVENT\nSUMMARY:Board\nDTSTART;TZID="${timezoneId}":20270701T150000\nEND:VEVENT\nEND:VCALENDAR`,
      );

      expect((await readFile(file)).starts).toEqual(['2027-07-01T22:00']);
    },
  );

  it.each(['Campus Time', 'Customized Time Zone'])(
    'reads the undefined %s as the school’s timezone, with a warning',
    async (timezoneId) => {
      expect(await readEntries([...ENTRY, `DTSTART;TZID=${timezoneId}:20270701T180000`])).toMatchObject({
        starts: ['2027-07-01T22:00'],
        warnings: [{ row: 5 }],
      });
    },
  );

  it.each([
    [['DTSTART;VALUE=DATE:20271012', 'DTEND;VALUE=DATE:20271015'], '2027-10-14'],
    [['DTSTART;VALUE=DATE:20271012', 'DURATION:P2D'], '2027-10-13'],
    [['DTSTART;VALUE=DATE:20271012', 'DTEND;VALUE=DATE:20271012'], '2027-10-12'],
    [['DTSTART:20271012'], '2027-10-12'],
    [
      ['DTSTART:20271012T040000Z', 'DTEND:20271013T040000Z', 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE'],
      '2027-10-12',
    ],
    [['DTSTART:20271012T000000', 'DTEND:20271014T000000'], '2027-10-13'],
  ])('reads %j as all-day through %s', async (lines, endsOn) => {
    expect((await readEntries([...ENTRY, ...lines])).events[0]?.bounds).toEqual({
      allDay: true,
      startsOn: '2027-10-12',
      endsOn,
    });
  });

  it.each([
    ['DTSTART:20270303T180000', 'DTEND:21991231T235900'],
    ['DTSTART:21991231', 'DURATION:P2D'],
  ])('reports %s with %s, which ends after the supported years', async (...lines) => {
    expect((await readEntries([...ENTRY, ...lines])).errors).toMatchObject([
      { row: 2, message: expect.stringContaining('too far') },
    ]);
  });

  it('reports the line of an invalid date', async () => {
    expect((await readEntries([...ENTRY, 'DTSTART:20270230T180000'])).errors).toMatchObject([
      { row: 5, column: 'DTSTART' },
    ]);
  });
});

describe('recurrence', () => {
  it('keeps the wall-clock time across DST', async () => {
    expect((await readEntries(WEEKLY_ENTRY)).starts).toEqual([
      '2027-03-03T23:00',
      '2027-03-10T23:00',
      '2027-03-17T22:00',
    ]);
  });

  it.each([
    'EXDATE:20270310T230000Z',
    'EXDATE;VALUE=DATE:20270310',
    'EXDATE:20270101T180000,20270310T180000',
  ])('applies %s', async (line) => {
    expect((await readEntries([...WEEKLY_ENTRY, line])).starts).toEqual([
      '2027-03-03T23:00',
      '2027-03-17T22:00',
    ]);
  });

  it('adds an RDATE', async () => {
    expect((await readEntries([...WEEKLY_ENTRY, 'RDATE:20270401T180000'])).starts).toContain(
      '2027-04-01T22:00',
    );
  });

  it('moves an occurrence whose override precedes the series', async () => {
    const override = [...ENTRY, 'RECURRENCE-ID:20270310T230000Z', 'DTSTART:20270311T200000Z'];

    expect((await readEntries(override, WEEKLY_ENTRY)).starts).toEqual([
      '2027-03-03T23:00',
      '2027-03-11T20:00',
      '2027-03-17T22:00',
    ]);
  });

  it('omits a cancelled occurrence', async () => {
    expect(
      (await readEntries(WEEKLY_ENTRY, [...ENTRY, 'RECURRENCE-ID:20270310T230000Z', 'STATUS:CANCELLED']))
        .starts,
    ).toHaveLength(2);
  });

  it('includes the date of a date-only UNTIL', async () => {
    expect(
      (await readEntries([...ENTRY, 'DTSTART:20270303T180000', 'RRULE:UNTIL=20270305;FREQ=DAILY'])).starts,
    ).toHaveLength(3);
  });

  it('stops an unbounded series two years ahead', async () => {
    expect((await readEntries([...ENTRY, 'DTSTART:20260601', 'RRULE:FREQ=YEARLY'])).starts).toEqual([
      '2026-06-01',
      '2027-06-01',
      '2028-06-01',
    ]);
  });

  it('skips the months that lack the day of a monthly series', async () => {
    expect((await readEntries([...ENTRY, 'DTSTART:20270131', 'RRULE:FREQ=MONTHLY;COUNT=3'])).starts).toEqual([
      '2027-01-31',
      '2027-03-31',
      '2027-05-31',
    ]);
  });

  it('expands the last weekday of each month', async () => {
    const rule = 'RRULE:FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=3';

    expect((await readEntries([...ENTRY, 'DTSTART:20270129', rule])).starts).toEqual([
      '2027-01-29',
      '2027-02-26',
      '2027-03-31',
    ]);
  });

  it('expands two days of every second week', async () => {
    const rule = 'RRULE:FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=MO,TH;COUNT=3';

    expect((await readEntries([...ENTRY, 'DTSTART:20270114', rule])).starts).toEqual([
      '2027-01-14',
      '2027-01-25',
      '2027-01-28',
    ]);
  });

  it.each(['FREQ=SECONDLY', 'FREQ=HOURLY', 'FREQ=MONTHLY;BYSETPOS=1;BYMINUTE=+0,1'])(
    'refuses %s as over a limit',
    async (rule) => {
      expect(
        (await readEntries([...ENTRY, 'DTSTART:20270303T180000', `RRULE:${rule}`])).errors[0]?.message,
      ).toContain('limit');
    },
  );

  it.each(['FREQ=SOMETIMES', 'FREQ=DAILY;INTERVAL=0', 'FREQ=WEEKLY;BYDAY=XX', 'FREQ=DAILY;COUNT=many'])(
    'reports the invalid rule %s',
    async (rule) => {
      expect(
        (await readEntries([...ENTRY, 'DTSTART:20270303T180000', `RRULE:${rule}`])).errors,
      ).toMatchObject([{ column: 'RRULE' }]);
    },
  );

  it('keeps different entries that share a UID', async () => {
    expect(
      (await readEntries([...ENTRY, 'DTSTART:20270303'], [...ENTRY, 'DTSTART:20270304'])).starts,
    ).toHaveLength(2);
  });

  it('identifies a series whose folded UID has trailing spaces', async () => {
    const { events } = await readEntries(
      ['UID:12', 'SUMMARY:Board', 'DTSTART:20270303'],
      ['UID:1 ', ' 2 ', 'SUMMARY:Board', 'DTSTART:20270303'],
    );

    expect(events).toHaveLength(1);
  });

  it('takes the highest SEQUENCE of an entry', async () => {
    expect(
      (await readEntries([...ENTRY, 'DTSTART:20270304', 'SEQUENCE:1'], [...ENTRY, 'DTSTART:20270303']))
        .starts,
    ).toEqual(['2027-03-04']);
  });
});

describe('text', () => {
  it.each([
    [
      '<p>Bring <b>ID</b> &amp\\; lunch</p><a href="https://a.example">Form</a>',
      'Bring ID & lunch\n\nForm (https://a.example)',
    ],
    ['Grades <9\\, ask Ann <ann@a.example>\\nRoom 2', 'Grades <9, ask Ann <ann@a.example>\nRoom 2'],
    ['Q&amp\\;A&nbsp\\;night', 'Q&A night'],
    ['Fol\n ded', 'Folded'],
  ])('reads the description %j', async (value, expectedText) => {
    expect(
      (await readEntries([...ENTRY, 'DTSTART:20270303', `DESCRIPTION;LANGUAGE=en:${value}`])).events[0]
        ?.description,
    ).toBe(expectedText);
  });

  it('ignores the description of an alarm', async () => {
    const { events } = await readEntries([
      ...ENTRY,
      'DTSTART:20270303',
      'BEGIN:VALARM',
      'DESCRIPTION:Reminder',
      'END:VALARM',
    ]);

    expect(events[0]?.description).toBe('');
  });

  it('reads a line folded inside a character', async () => {
    const bytes = Buffer.from(
      'BEGIN:VEVENT\nDTSTART:20270303\nSUMMARY:Reuni\xc3\r\n \xb3n\nEND:VEVENT',
      'latin1',
    );

    expect((await readFile({ name: 'calendar.ics', bytes })).events[0]?.title).toBe('Reunión');
  });

  it('refuses a truncated file', async () => {
    const { errors } = await readFile(
      buildTextFile('calendar.ics', 'BEGIN:VCALENDAR', 'BEGIN:VEVENT', ...WEEKLY_ENTRY),
    );

    expect(errors[0]?.message).toContain('incomplete');
  });
});
