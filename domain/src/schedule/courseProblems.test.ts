import { describe, expect, it } from 'vitest';

import { findCourseProblem, listSchoolPeriodGroups, listSchoolPeriodLabels } from './courseProblems';

function buildPeriod(label: string, periodGroup: string | null = null) {
  return { label, periodGroup, start: '09:00', end: '10:00' };
}

const bellSchedules = [
  { periods: [buildPeriod('1'), buildPeriod('2', 'Lunch B'), buildPeriod('2', 'Lunch A')] },
  { periods: [buildPeriod('1'), buildPeriod('Advisory', 'Grade 7')] },
];
const options = { dayTypes: ['A day'], bellSchedules };

describe('findCourseProblem', () => {
  it.each([
    ['an ungrouped period', '1', null, null, undefined],
    ['an ungrouped period in a course that has a group', '1', 'A day', 'Lunch A', undefined],
    ['a grouped period with one of its groups', '2', null, 'Lunch B', undefined],
    ['a period with a single group in a course that has none', 'Advisory', null, null, undefined],
    ['a label that no bell schedule has', 'HR', null, null, 'unknownPeriod'],
    ['a day type that the school lacks', '1', 'C day', null, 'unknownDayType'],
    ['a grouped period without a group', '2', null, null, 'missingPeriodGroup'],
    ["a grouped period with another period's group", '2', null, 'Grade 7', 'missingPeriodGroup'],
  ])('classifies %s', (_description, periodLabel, dayType, periodGroup, expectedKind) => {
    const problem = findCourseProblem(options, { meetings: [{ periodLabel, dayType }], periodGroup });

    expect(problem?.kind).toBe(expectedKind);
  });

  it('reports a course without meetings', () => {
    expect(findCourseProblem(options, { meetings: [], periodGroup: null })?.kind).toBe('noMeeting');
  });

  it('reports a meeting that follows a valid one', () => {
    const meetings = ['1', 'HR'].map((periodLabel) => ({ periodLabel, dayType: null }));

    expect(findCourseProblem(options, { meetings, periodGroup: null })).toEqual({
      kind: 'unknownPeriod',
      label: 'HR',
    });
  });
});

describe('listSchoolPeriodLabels', () => {
  it('lists each label once', () => {
    expect(listSchoolPeriodLabels(bellSchedules)).toEqual(['1', '2', 'Advisory']);
  });
});

describe('listSchoolPeriodGroups', () => {
  it('lists only the groups of the given labels', () => {
    expect(listSchoolPeriodGroups(bellSchedules, ['1', '2'])).toEqual(['Lunch A', 'Lunch B']);
  });
});
