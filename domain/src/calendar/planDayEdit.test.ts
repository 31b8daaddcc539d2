import { describe, expect, it } from 'vitest';

import { buildCalendarDay } from '../testing/builders';
import { buildCalendarSource, listDayTypes } from '../testing/calendarSources';
import { planDayEdit } from './planDayEdit';

const FRIDAY_TO_TUESDAY = { startsOn: '2027-01-15', endsOn: '2027-01-19' };
const source = buildCalendarSource([
  buildCalendarDay({ date: '2027-01-15', dayType: 'A' }),
  buildCalendarDay({ date: '2027-01-18', noSchool: true, note: 'Holiday', source: 'holiday_feed' }),
  buildCalendarDay({ date: '2027-01-19', dayType: 'B' }),
]);

describe('a range', () => {
  it('does not open its weekend or holiday', () => {
    const days = planDayEdit(source, { ...FRIDAY_TO_TUESDAY, noSchool: false, dayType: 'Finals' });

    expect(days.map(({ date }) => date)).toEqual(['2027-01-15', '2027-01-19']);
  });

  it('keeps the fields that the edit omits', () => {
    const days = planDayEdit(source, { ...FRIDAY_TO_TUESDAY, noSchool: false, bellScheduleId: 'half' });

    expect(listDayTypes(days)).toEqual(['A', 'B']);
  });

  it('closes its weekdays as admin days and skips its weekend', () => {
    const days = planDayEdit(source, { ...FRIDAY_TO_TUESDAY, noSchool: true, note: 'Break' });

    expect(days).toEqual(
      ['2027-01-15', '2027-01-18', '2027-01-19'].map((date) =>
        buildCalendarDay({ date, noSchool: true, note: 'Break' }),
      ),
    );
  });
});

describe('a single date', () => {
  it('opens a Saturday', () => {
    const days = planDayEdit(source, { startsOn: '2027-01-16', endsOn: '2027-01-16', noSchool: false });

    expect(days).toEqual([buildCalendarDay({ date: '2027-01-16' })]);
  });

  it("reopens a holiday as an admin day without the holiday's name", () => {
    const days = planDayEdit(source, { startsOn: '2027-01-18', endsOn: '2027-01-18', noSchool: false });

    expect(days).toMatchObject([{ noSchool: false, note: null, source: 'admin' }]);
  });
});
