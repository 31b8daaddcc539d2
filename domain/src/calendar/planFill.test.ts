import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { resolveSchoolDay } from '../schedule/resolveSchoolDay';
import { PROPERTY_TEST_OPTIONS } from '../testing/arbitraries';
import { buildCalendarDay } from '../testing/builders';
import {
  applyFill,
  buildCalendarSource,
  buildClosedDay,
  buildFill,
  closedDaysArbitrary,
  listDayTypes,
  rotationArbitrary,
  SEMESTER_RANGE,
} from '../testing/calendarSources';
import { planFill } from './planFill';

const TUESDAY = '2027-01-12';

describe('a rotation', () => {
  it('continues across a weekend', () => {
    const days = planFill(
      buildCalendarSource(),
      buildFill(['1', '2', '3', '4', '5', '6'], { endsOn: '2027-01-19' }),
    );

    expect(listDayTypes(days)).toEqual(['1', '2', '3', '4', '5', '6', '1']);
  });

  it('uses no step on a day off', () => {
    const days = planFill(buildCalendarSource([buildClosedDay(TUESDAY)]), buildFill(['A', 'B']));

    expect(days[1]).toMatchObject({ date: '2027-01-13', dayType: 'B' });
  });

  it('starts at firstStepIndex', () => {
    const days = planFill(buildCalendarSource(), buildFill(['A', 'B', 'C'], { firstStepIndex: 2 }));

    expect(listDayTypes(days)).toEqual(['C', 'A', 'B', 'C', 'A']);
  });

  it('skips dates outside every term', () => {
    const source = buildCalendarSource([], [{ startsOn: '2027-01-14', endsOn: '2027-06-11' }]);

    expect(planFill(source, buildFill(['A', 'B'])).map(({ date }) => date)).toEqual([
      '2027-01-14',
      '2027-01-15',
    ]);
  });

  it('includes a Saturday that an admin opened', () => {
    const source = buildCalendarSource([buildCalendarDay({ date: '2027-01-16' })]);

    const days = planFill(source, buildFill(['A', 'B'], { endsOn: '2027-01-17' }));

    expect(days.at(-1)).toMatchObject({ date: '2027-01-16', dayType: 'B' });
  });
});

describe('a weekly pattern', () => {
  it("sets a weekday's bells over a rotation if its steps have no day type", () => {
    const source = applyFill(buildCalendarSource(), buildFill(['A', 'B']));
    const steps = [null, 'late', null, null, null].map((bellScheduleId) => ({
      dayType: null,
      bellScheduleId,
    }));

    const days = planFill(source, buildFill([], { kind: 'weekly', steps }));

    expect(days[1]).toMatchObject({ date: TUESDAY, dayType: 'B', bellScheduleId: 'late' });
  });

  it('keeps each day type on its weekday after a day off', () => {
    const fill = buildFill(['All', 'A', 'B', 'A', 'B'], { kind: 'weekly' });

    expect(listDayTypes(planFill(buildCalendarSource([buildClosedDay(TUESDAY)]), fill))).toEqual([
      'All',
      'B',
      'A',
      'B',
    ]);
  });
});

describe('a date with special bells', () => {
  const source = buildCalendarSource([
    buildCalendarDay({ date: TUESDAY, bellScheduleId: 'assembly', note: 'Pep rally' }),
  ]);

  it('keeps its bells and note', () => {
    expect(planFill(source, buildFill(['A', 'B']))[1]).toMatchObject({
      dayType: 'B',
      bellScheduleId: 'assembly',
      note: 'Pep rally',
    });
  });

  it("takes the pattern's bells with replacesSpecialBells", () => {
    expect(planFill(source, buildFill(['A', 'B'], { replacesSpecialBells: true }))[1]).toMatchObject({
      bellScheduleId: null,
    });
  });
});

describe('a date with a day type outside the pattern', () => {
  const source = buildCalendarSource([buildCalendarDay({ date: TUESDAY, dayType: 'Finals' })]);

  it('is skipped', () => {
    expect(planFill(source, buildFill(['A', 'B']))[1]).toMatchObject({ date: '2027-01-13', dayType: 'B' });
  });

  it('is filled with replacesOtherDayTypes', () => {
    expect(planFill(source, buildFill(['A', 'B'], { replacesOtherDayTypes: true }))[1]).toMatchObject({
      date: TUESDAY,
      dayType: 'B',
    });
  });
});

it("moves a day type's own bells with it on a second fill", () => {
  const steps = [
    { dayType: 'A', bellScheduleId: 'odd' },
    { dayType: 'B', bellScheduleId: 'even' },
  ];
  const source = applyFill(buildCalendarSource(), buildFill([], { steps }));

  const days = planFill(source, buildFill([], { steps, firstStepIndex: 1 }));

  expect(days.slice(0, 2)).toMatchObject([steps[1], steps[0]]);
});

describe('for any rotation and days off', () => {
  it('writes only dates that have school', () => {
    const property = fc.property(rotationArbitrary, closedDaysArbitrary, (rotation, closedDays) => {
      const source = buildCalendarSource(closedDays);
      return planFill(source, buildFill(rotation, SEMESTER_RANGE)).every(
        ({ date }) => resolveSchoolDay(source, date).status === 'open',
      );
    });

    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });

  it('is idempotent', () => {
    const property = fc.property(rotationArbitrary, closedDaysArbitrary, (rotation, closedDays) => {
      const source = buildCalendarSource(closedDays);
      const fill = buildFill(rotation, SEMESTER_RANGE);
      expect(planFill(applyFill(source, fill), fill)).toEqual(planFill(source, fill));
    });

    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});
