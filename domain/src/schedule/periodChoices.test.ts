import { describe, expect, it } from 'vitest';

import { buildBellSchedule, buildPeriod, buildSchoolSnapshot } from '../testing/builders';
import { findPeriodChoice, listPeriodChoices } from './periodChoices';

const assembly = buildBellSchedule({
  periods: [buildPeriod('Assembly', '08:00', '09:30'), buildPeriod('1', '09:40', '10:00')],
});
const regular = buildBellSchedule({
  periods: [
    buildPeriod('1', '09:00', '09:50'),
    buildPeriod('2', '10:00', '10:50', 'Lunch B'),
    buildPeriod('2', '10:30', '11:20', 'Lunch A'),
  ],
});
const choices = listPeriodChoices(
  buildSchoolSnapshot({ bellSchedules: [assembly, regular], school: { defaultBellScheduleId: regular.id } })
    .schoolData,
);

describe('listPeriodChoices', () => {
  it("lists each label and group once, with the default schedule's order and times", () => {
    expect(
      choices.map((choice) => [choice.periodLabel, choice.periodGroup, choice.timeRanges[0]?.start]),
    ).toEqual([
      ['1', null, '09:00'],
      ['2', 'Lunch B', '10:00'],
      ['2', 'Lunch A', '10:30'],
      ['Assembly', null, '08:00'],
    ]);
  });
});

describe('findPeriodChoice', () => {
  it('ignores the group for a label without groups', () => {
    expect(findPeriodChoice(choices, { periodLabel: '1', periodGroup: 'Lunch A' })).toBe(choices[0]);
  });

  it('requires the group for a label with several', () => {
    expect(findPeriodChoice(choices, { periodLabel: '2', periodGroup: null })).toBeUndefined();
  });
});
