import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { EntryFields } from '../models/scheduleEntry';
import { capturePeriodTiming } from '../schedule/matchPeriods';
import { entryPatchArbitrary, PROPERTY_TEST_OPTIONS } from '../testing/arbitraries';
import {
  buildBellSchedule,
  buildCourse,
  buildCourseMeeting,
  buildPersonalEntry,
  buildSchoolSnapshot,
  type SchoolSnapshotOverrides,
} from '../testing/builders';
import { listSnapshotEntries } from '../testing/resolveSnapshotDay';
import { applyEntryMutation } from './applyEntryMutation';
import { diffEntryFields } from './diffEntryFields';
import { buildDeleteMutation, buildUpdateMutation, type EntryEdit, listCourseEntries } from './entryEdit';

const bellSchedules = [buildBellSchedule()];
const aDayMeeting = buildCourseMeeting({ dayType: 'A day', periodLabel: '2' });
const bDayMeeting = buildCourseMeeting({ dayType: 'B day', periodLabel: '3' });
const courses = [buildCourse({ meetings: [aDayMeeting, bDayMeeting] }), buildCourse({ title: 'Art' })];
const periodOne = {
  kind: 'period',
  periodLabel: '1',
  periodGroup: null,
  savedTimes: [],
} satisfies EntryFields['timing'];

/** Returns an edit of the first entry that applies to all the meetings of its course. */
function buildEdit(
  changes: Partial<EntryFields>,
  overrides: SchoolSnapshotOverrides = { courses },
): EntryEdit {
  const entries = listSnapshotEntries(buildSchoolSnapshot(overrides));
  const entry = entries[0]!;
  return {
    entry,
    fields: { ...entry, ...changes },
    targets: listCourseEntries(entries, entry),
    bellSchedules,
  };
}

function listUpdates(edit: EntryEdit) {
  const mutation = buildUpdateMutation(edit);
  return mutation?.type === 'updateEntries' ? mutation.updates : [];
}

function captureTiming(periodLabel: string) {
  return capturePeriodTiming(bellSchedules, { periodLabel, periodGroup: null });
}

describe('buildUpdateMutation', () => {
  it('returns null if no field changed', () => {
    expect(buildUpdateMutation(buildEdit({}))).toBeNull();
  });

  it('ignores the order in which days were selected', () => {
    const entries = [buildPersonalEntry({ days: { kind: 'weekdays', weekdays: [1, 3] } })];

    expect(
      buildUpdateMutation(buildEdit({ days: { kind: 'weekdays', weekdays: [3, 1] } }, { entries })),
    ).toBeNull();
  });

  it('patches only the changed field of each meeting of the course', () => {
    const updates = listUpdates(buildEdit({ room: 'Lab 9' }));

    expect(updates.map(({ entryId, patch }) => [entryId, patch])).toEqual([
      [aDayMeeting.id, { room: 'Lab 9' }],
      [bDayMeeting.id, { room: 'Lab 9' }],
    ]);
  });

  it('patches one meeting if it is the only target', () => {
    const edit = buildEdit({ room: 'Lab 9' });

    expect(listUpdates({ ...edit, targets: [edit.entry] })).toMatchObject([{ entryId: aDayMeeting.id }]);
  });

  it("captures each meeting's own period as schoolTiming", () => {
    const updates = listUpdates(buildEdit({ room: 'Lab 9' }));

    expect(updates.map(({ schoolTiming }) => schoolTiming)).toEqual([captureTiming('2'), captureTiming('3')]);
  });

  it('omits schoolTiming if the edit does not customize', () => {
    expect(listUpdates(buildEdit({ leadMinutes: 10 }))[0]).not.toHaveProperty('schoolTiming');
  });

  it("moves meetings on different days to the chosen period's current times", () => {
    const updates = listUpdates(buildEdit({ timing: periodOne }));

    expect(updates.map(({ patch }) => patch.timing)).toEqual([captureTiming('1'), captureTiming('1')]);
  });

  it('moves only the opened meeting of a double period', () => {
    const meetings = [aDayMeeting, buildCourseMeeting({ dayType: 'A day', periodLabel: '3' })];

    const updates = listUpdates(buildEdit({ timing: periodOne }, { courses: [buildCourse({ meetings })] }));

    expect(updates).toMatchObject([{ entryId: aDayMeeting.id }]);
  });

  it('changes the days of only the opened meeting', () => {
    const updates = listUpdates(buildEdit({ days: { kind: 'weekdays', weekdays: [1] } }));

    expect(updates).toMatchObject([{ entryId: aDayMeeting.id }]);
  });

  it('saves no times for a personal entry, so that it follows the bells', () => {
    const updates = listUpdates(buildEdit({ timing: periodOne }, { entries: [buildPersonalEntry()] }));

    expect(updates).toMatchObject([{ isGenerated: false, patch: { timing: { savedTimes: [] } } }]);
  });

  it('produces the edited fields when it is applied', () => {
    const property = fc.property(entryPatchArbitrary, (changes) => {
      const edit = buildEdit(changes);

      const entries = applyEntryMutation([], { type: 'updateEntries', updates: listUpdates(edit) });

      const [savedEntry] = listSnapshotEntries(buildSchoolSnapshot({ courses, entries }));
      expect(diffEntryFields(savedEntry!, edit.fields)).toEqual({});
    });

    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});

describe('buildDeleteMutation', () => {
  it('targets each meeting of the course', () => {
    expect(buildDeleteMutation(buildEdit({}).targets)).toEqual({
      type: 'deleteEntries',
      targets: [aDayMeeting, bDayMeeting].map(({ id }) => ({ entryId: id, isGenerated: true })),
    });
  });
});
