import { expect, it } from 'vitest';

import { buildIcsFile } from '../../testing/importFiles';
import { ProblemLog } from '../problemLog';
import { readIcsFiles } from './readIcsFiles';

// Daylight saving time begins between the second and third occurrences.
const SERIES = ['UID:1', 'SUMMARY:Board', 'DTSTART:20270303T100000', 'RRULE:FREQ=WEEKLY;COUNT=3'];
const RANGE_OVERRIDE = [
  'UID:1',
  'SUMMARY:Budget',
  'RECURRENCE-ID;RANGE=THISANDFUTURE:20270310T100000',
  'DTSTART:20270311T110000',
];

function describeOccurrences(...entries: string[][]) {
  const { events } = readIcsFiles(
    [buildIcsFile(...entries)],
    'America/New_York',
    '2027-01-12',
    new ProblemLog(),
  );
  return events.map(
    ({ title, bounds }) =>
      `${title} ${bounds.allDay ? bounds.startsOn : bounds.startsAt.toISOString().slice(0, 16)}`,
  );
}

it('applies THISANDFUTURE to the later occurrences, on the wall clock', () => {
  expect(describeOccurrences(SERIES, RANGE_OVERRIDE)).toEqual([
    'Board 2027-03-03T15:00',
    'Budget 2027-03-11T16:00',
    'Budget 2027-03-18T15:00',
  ]);
});

it('cancels the later occurrences with THISANDFUTURE', () => {
  expect(describeOccurrences(SERIES, [...RANGE_OVERRIDE, 'STATUS:CANCELLED'])).toEqual([
    'Board 2027-03-03T15:00',
  ]);
});

it('prefers the override of one occurrence to THISANDFUTURE', () => {
  const override = ['UID:1', 'SUMMARY:Vote', 'RECURRENCE-ID:20270317T100000', 'DTSTART:20270317T120000'];

  expect(describeOccurrences(SERIES, override, RANGE_OVERRIDE).at(-1)).toBe('Vote 2027-03-17T16:00');
});

it.each(['PRIVATE', 'CONFIDENTIAL'])('omits a %s entry', (accessClass) => {
  expect(describeOccurrences([...SERIES, `CLASS:${accessClass}`])).toEqual([]);
});

it('omits a moved occurrence of a private series', () => {
  expect(describeOccurrences([...SERIES, 'CLASS:PRIVATE'], RANGE_OVERRIDE)).toEqual([]);
});

it('reads COUNT=-1 as no count', () => {
  const entry = ['SUMMARY:Fair', 'DTSTART:20270303', 'RRULE:FREQ=DAILY;UNTIL=20270304;COUNT=-1'];

  expect(describeOccurrences(entry)).toEqual(['Fair 2027-03-03', 'Fair 2027-03-04']);
});

it('ignores a space before a TZID', () => {
  expect(describeOccurrences(['SUMMARY:Fair', 'DTSTART;TZID= Europe/Paris:20270303T100000'])).toEqual([
    'Fair 2027-03-03T09:00',
  ]);
});
