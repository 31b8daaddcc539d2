import { describe, expect, it } from 'vitest';

import type { EntryFields } from '../models/scheduleEntry';
import {
  buildBellSchedule,
  buildCalendarDay,
  buildCourse,
  buildCourseMeeting,
  buildEntryFields,
  buildPeriod,
  buildSchoolSnapshot,
  createTestId,
  type SchoolSnapshotOverrides,
} from '../testing/builders';
import { listSnapshotEntries } from '../testing/resolveSnapshotDay';
import { createPersonalEntry } from './effectiveEntries';
import { findOverlaps } from './findOverlaps';

const MONDAY = '2027-01-11';
const duringBiology = { timing: { kind: 'custom', start: '10:30', end: '11:00' } } as const;
const afterBiology = { timing: { kind: 'custom', start: '10:50', end: '11:45' } } as const;

function describeOverlaps(fields: Partial<EntryFields>, overrides: SchoolSnapshotOverrides = {}) {
  const school = buildSchoolSnapshot({ courses: [buildCourse()], ...overrides });
  const newEntry = createPersonalEntry(createTestId(), buildEntryFields(fields));
  const overlaps = findOverlaps(school.schoolData, listSnapshotEntries(school), [newEntry], MONDAY);
  return overlaps.map(({ date, occurrence }) => `${occurrence.entry.title} ${date}`);
}

describe('findOverlaps', () => {
  it('returns the other entry and the first date of the overlap', () => {
    expect(describeOverlaps(duringBiology)).toEqual(['Biology 2027-01-11']);
  });

  it('ignores an entry that ends when the edited one starts', () => {
    expect(describeOverlaps(afterBiology)).toEqual([]);
  });

  it('ignores an entry on other days', () => {
    expect(describeOverlaps({ ...duringBiology, days: { kind: 'weekdays', weekdays: [6] } })).toEqual([]);
  });

  it('ignores a course that has ended', () => {
    expect(
      describeOverlaps(duringBiology, { courses: [buildCourse({ enrollmentEndsOn: '2027-01-08' })] }),
    ).toEqual([]);
  });

  it('finds an overlap that occurs only on a late-start day', () => {
    const lateStart = buildBellSchedule({ periods: [buildPeriod('2', '11:30', '12:00')] });

    const overlaps = describeOverlaps(afterBiology, {
      bellSchedules: [buildBellSchedule(), lateStart],
      calendarDays: [buildCalendarDay({ date: '2027-03-01', bellScheduleId: lateStart.id })],
    });

    expect(overlaps).toEqual(['Biology 2027-03-01']);
  });

  it('reports a course with several meetings once', () => {
    const meetings = [buildCourseMeeting({ dayType: 'A day' }), buildCourseMeeting({ dayType: 'B day' })];

    const overlaps = describeOverlaps(duringBiology, {
      courses: [buildCourse({ meetings })],
      calendarDays: [buildCalendarDay({ date: '2027-01-18', dayType: 'B day' })],
    });

    expect(overlaps).toEqual(['Biology 2027-01-11']);
  });

  it('does not compare an edited entry with its saved version', () => {
    const school = buildSchoolSnapshot({ courses: [buildCourse()] });
    const entries = listSnapshotEntries(school);
    const editedEntries = entries.map((entry) => ({ ...entry, ...duringBiology }));

    expect(findOverlaps(school.schoolData, entries, editedEntries, MONDAY)).toEqual([]);
  });
});
