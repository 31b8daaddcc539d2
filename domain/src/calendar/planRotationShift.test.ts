import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PROPERTY_TEST_OPTIONS } from '../testing/arbitraries';
import { buildCalendarDay } from '../testing/builders';
import {
  applyFill,
  buildCalendarSource,
  buildClosedDay,
  buildFill,
  closedDaysArbitrary,
  listDayTypes,
  replaceDays,
  rotationArbitrary,
  SEMESTER_RANGE,
} from '../testing/calendarSources';
import { planFill } from './planFill';
import { planRotationShift } from './planRotationShift';

const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const THURSDAY = '2027-01-14';
const SIX_DAY_CYCLE = ['1', '2', '3', '4', '5', '6'];

function fillSemester(dayTypes, calendarDays = [], overrides = {}) {
  return applyFill(
    buildCalendarSource(calendarDays),
    buildFill(dayTypes, { ...SEMESTER_RANGE, ...overrides }),
  );
}

it('makes Wednesday a B day when Monday is A and Tuesday is closed', () => {
  const source = applyFill(buildCalendarSource(), buildFill(['A', 'B'], { endsOn: WEDNESDAY }));

  expect(planRotationShift(source, TUESDAY)).toMatchObject([{ date: WEDNESDAY, dayType: 'B' }]);
});

it('moves each day of a six-day cycle to the next school day', () => {
  const days = planRotationShift(fillSemester(SIX_DAY_CYCLE), TUESDAY);

  expect(listDayTypes(days.slice(0, 7))).toEqual(['2', '3', '4', '5', '6', '1', '2']);
});

it('moves the missed day type across two consecutive closures', () => {
  const source = fillSemester(SIX_DAY_CYCLE);
  const sourceAfterTuesday = replaceDays(source, [
    buildClosedDay(TUESDAY),
    ...planRotationShift(source, TUESDAY),
  ]);

  expect(planRotationShift(sourceAfterTuesday, WEDNESDAY)[0]).toMatchObject({ date: THURSDAY, dayType: '2' });
});

it('leaves special bells and notes on their dates', () => {
  const source = fillSemester(
    ['A', 'B'],
    [buildCalendarDay({ date: WEDNESDAY, bellScheduleId: 'assembly', note: 'Pep rally' })],
  );

  expect(planRotationShift(source, TUESDAY).slice(0, 2)).toMatchObject([
    { date: WEDNESDAY, dayType: 'B', bellScheduleId: 'assembly', note: 'Pep rally' },
    { date: THURSDAY, dayType: 'A', bellScheduleId: null, note: null },
  ]);
});

it("moves a day type's own bells with it", () => {
  const steps = [
    { dayType: 'A', bellScheduleId: null },
    { dayType: 'B', bellScheduleId: 'even' },
  ];

  const days = planRotationShift(fillSemester([], [], { steps }), TUESDAY);

  expect(days.slice(0, 2)).toMatchObject([steps[1], steps[0]]);
});

it('skips a one-off day type', () => {
  const source = fillSemester(['A', 'B'], [buildCalendarDay({ date: WEDNESDAY, dayType: 'Finals' })]);

  expect(planRotationShift(source, TUESDAY)[0]).toMatchObject({ date: THURSDAY, dayType: 'B' });
});

describe('the end of the shift', () => {
  const terms = [
    { startsOn: '2027-01-11', endsOn: '2027-01-15' },
    { startsOn: '2027-01-18', endsOn: '2027-05-28' },
  ];

  it('is the last filled date if the rotation continues into the next term', () => {
    const source = { ...fillSemester(SIX_DAY_CYCLE), terms };

    expect(planRotationShift(source, TUESDAY).at(-1)?.date).toBe('2027-05-28');
  });

  it('precedes a term that restarts the rotation', () => {
    const source = applyFill({ ...fillSemester(SIX_DAY_CYCLE), terms }, buildFill(SIX_DAY_CYCLE, terms[1]));

    expect(planRotationShift(source, TUESDAY).at(-1)?.date).toBe('2027-01-15');
  });

  it('precedes the next school year', () => {
    const twoYears = buildCalendarSource(
      [],
      [SEMESTER_RANGE, { startsOn: '2027-08-23', endsOn: '2027-12-17' }],
    );
    const source = applyFill(twoYears, buildFill(['A', 'B'], { endsOn: '2027-12-17' }));

    expect(planRotationShift(source, TUESDAY).at(-1)?.date).toBe('2027-05-28');
  });
});

describe('shifts nothing', () => {
  it('in a school without day types on its calendar', () => {
    expect(planRotationShift(buildCalendarSource(), TUESDAY)).toEqual([]);
  });

  it('in a school with one day type', () => {
    expect(planRotationShift(fillSemester(['Regular']), TUESDAY)).toEqual([]);
  });

  it('when the closed date has a one-off day type', () => {
    const source = fillSemester(['A', 'B'], [buildCalendarDay({ date: TUESDAY, dayType: 'Finals' })]);

    expect(planRotationShift(source, TUESDAY)).toEqual([]);
  });

  it.each(['ABBA', 'ABAC'])('in the rotation %s, which repeats a day type', (pattern) => {
    expect(planRotationShift(fillSemester([...pattern]), TUESDAY)).toEqual([]);
  });

  it.each(['ABABA', 'CABAB', 'ABCDE'])('in the weekly pattern %s', (pattern) => {
    const source = fillSemester([...pattern], [buildClosedDay('2027-02-11')], { kind: 'weekly' });

    expect(planRotationShift(source, TUESDAY)).toEqual([]);
  });
});

it('equals filling again around the closed date, for any rotation and days off', () => {
  const property = fc.property(
    rotationArbitrary,
    closedDaysArbitrary,
    fc.nat(80),
    (rotation, closedDays, dayIndex) => {
      const fill = buildFill(rotation, SEMESTER_RANGE);
      const closedDate = planFill(buildCalendarSource(closedDays), fill)[dayIndex].date;
      const refilledDays = planFill(buildCalendarSource([...closedDays, buildClosedDay(closedDate)]), fill);

      const shiftedDays = planRotationShift(fillSemester(rotation, closedDays), closedDate);

      expect(shiftedDays).toEqual(refilledDays.filter(({ date }) => date > closedDate));
    },
  );

  fc.assert(property, PROPERTY_TEST_OPTIONS);
});
