import { expect, it } from 'vitest';

import { buildSchoolSnapshot, buildTerm } from '../testing/builders';
import { buildCalendarSource, buildFill, SEMESTER_RANGE } from '../testing/calendarSources';
import { planFill } from './planFill';
import { suggestFill } from './suggestFill';

const terms = [buildTerm(SEMESTER_RANGE)];

it('covers a term that has not started', () => {
  expect(suggestFill(buildSchoolSnapshot({ terms }).schoolData, 'rotation', '2026-12-01')).toMatchObject(
    SEMESTER_RANGE,
  );
});

it("continues the calendar's rotation", () => {
  const fill = buildFill(['1', '2', '3'], SEMESTER_RANGE);
  const calendarDays = planFill(buildCalendarSource(), fill);
  const { schoolData } = buildSchoolSnapshot({
    terms,
    calendarDays,
    school: { dayTypes: ['Finals', '1', '2', '3'] },
  });

  expect(suggestFill(schoolData, 'rotation', '2027-01-13')).toMatchObject({
    steps: fill.steps,
    firstStepIndex: 2,
  });
});
