import fc from 'fast-check';
import { expect, it } from 'vitest';

import { periodSchema } from '../models/bellSchedule';
import { bellScheduleArbitrary, PROPERTY_TEST_OPTIONS } from '../testing/arbitraries';
import { buildPeriod } from '../testing/builders';
import { MAX_DELAY_MINUTES } from './calendarInputs';
import { delayPeriods } from './delayPeriods';

const periods = [buildPeriod('1', '08:00', '10:00'), buildPeriod('2', '10:10', '12:00')];

it('starts later, shortens every period and ends on time', () => {
  expect(delayPeriods(periods, 120)).toEqual([
    buildPeriod('1', '10:00', '11:00'),
    buildPeriod('2', '11:05', '12:00'),
  ]);
});

it('returns null for a delay as long as the day', () => {
  expect(delayPeriods(periods, 240)).toBeNull();
});

it('returns only valid periods for any schedule and delay', () => {
  const property = fc.property(
    bellScheduleArbitrary,
    fc.nat(MAX_DELAY_MINUTES),
    (bellSchedule, delayMinutes) =>
      (delayPeriods(bellSchedule.periods, delayMinutes) ?? []).every(
        (period) => periodSchema.safeParse(period).success,
      ),
  );

  fc.assert(property, PROPERTY_TEST_OPTIONS);
});
