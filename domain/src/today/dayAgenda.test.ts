import { describe, expect, it } from 'vitest';

import {
  buildCourse,
  buildCourseMeeting,
  buildPersonalEntry,
  buildSchoolSnapshot,
  type SchoolSnapshotOverrides,
} from '../testing/builders';
import { listSnapshotEntries } from '../testing/resolveSnapshotDay';
import { resolveDayAgenda } from './dayAgenda';

const MONDAY = '2027-01-11';

function describeAgenda(overrides: SchoolSnapshotOverrides) {
  const snapshot = buildSchoolSnapshot(overrides);
  const { items } = resolveDayAgenda(snapshot.schoolData, listSnapshotEntries(snapshot), MONDAY);
  return items.map(({ kind, start }) => `${kind} ${start}`);
}

describe('resolveDayAgenda', () => {
  it('lists a free period between two classes', () => {
    const meetings = ['1', '3'].map((periodLabel) => buildCourseMeeting({ periodLabel }));

    expect(describeAgenda({ courses: [buildCourse({ meetings })] })).toEqual([
      'class 09:00',
      'freePeriod 10:00',
      'class 11:00',
    ]);
  });

  it('omits the periods before the first class and after the last', () => {
    expect(describeAgenda({ courses: [buildCourse()] })).toEqual(['class 10:00']);
  });

  it('is empty on a day type on which no course meets', () => {
    const course = buildCourse({ meetings: [buildCourseMeeting({ dayType: 'B day' })] });

    expect(describeAgenda({ courses: [course] })).toEqual([]);
  });

  it('lists every bell for a user without courses', () => {
    expect(describeAgenda({})).toEqual(['bell 09:00', 'bell 10:00', 'bell 11:00']);
  });

  it('replaces a bell with the personal entry in that period', () => {
    const entry = buildPersonalEntry({
      timing: { kind: 'period', periodLabel: '2', periodGroup: null, savedTimes: [] },
    });

    expect(describeAgenda({ entries: [entry] })).toEqual(['bell 09:00', 'class 10:00', 'bell 11:00']);
  });
});
