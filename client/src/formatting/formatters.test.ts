import { createFormatters } from './formatters';
import { joinDetails } from './joinDetails';

const timezone = 'America/Los_Angeles';
const english = createFormatters({ language: 'en', uses24HourClock: false, timezone });
const spanish = createFormatters({ language: 'es', uses24HourClock: false, timezone });
const english24Hour = createFormatters({ language: 'en', uses24HourClock: true, timezone });

describe('times', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['13:45', '1:45 PM'],
  ])('formats %s as %s', (time, expectedText) => {
    expect(english.formatTime(time)).toBe(expectedText);
  });

  it('writes a shared meridiem once', () => {
    expect(english.formatTimeRange({ start: '12:15', end: '13:45' })).toBe('12:15 – 1:45 PM');
  });

  it('writes both meridiems of a range that spans noon', () => {
    expect(english.formatTimeRange({ start: '11:35', end: '12:10' })).toBe('11:35 AM – 12:10 PM');
  });

  it('writes no meridiem on a 24-hour clock', () => {
    expect(english24Hour.formatTimeRange({ start: '08:05', end: '13:45' })).toBe('08:05 – 13:45');
  });

  it('omits the minutes of an hour label', () => {
    expect([8, 12, 24].map(english.formatHour)).toEqual(['8 AM', '12 PM', '12 AM']);
  });
});

describe('dates', () => {
  it('capitalizes a Spanish date', () => {
    expect(spanish.formatLongDate('2027-01-12')).toBe('Martes, 12 ene');
  });

  it.each([
    ['2027-01-11', 'Jan 11', '11 ene'],
    ['2027-01-15', 'Jan 11 – 15', '11 – 15 ene'],
    ['2027-02-01', 'Jan 11 – Feb 1', '11 ene – 1 feb'],
    ['2028-01-15', 'Jan 11, 2027 – Jan 15, 2028', '11 ene 2027 – 15 ene 2028'],
  ])('formats the range from 2027-01-11 to %s', (endsOn, expectedEnglish, expectedSpanish) => {
    const range = { startsOn: '2027-01-11', endsOn };

    expect(english.formatDateRange(range)).toBe(expectedEnglish);
    expect(spanish.formatDateRange(range)).toBe(expectedSpanish);
  });

  it.each([
    ['2027-01-11', 'Yesterday'],
    ['2027-01-12', 'Today'],
    ['2027-01-13', 'Tomorrow'],
    ['2027-01-14', 'Thu, Jan 14'],
  ])('formats %s relative to 2027-01-12 as %s', (date, expectedText) => {
    expect(english.formatRelativeDate(date, '2027-01-12')).toBe(expectedText);
  });

  it('names ISO weekday 7 Sunday', () => {
    expect(english.formatWeekday(7)).toBe('Sunday');
  });
});

describe('instants', () => {
  it.each([
    ['2027-01-12T15:52:00Z', '7:52 AM'],
    ['2027-01-12T03:00:00Z', 'Jan 11, 7:00 PM'],
    ['2027-01-01T03:00:00Z', 'Dec 31, 2026, 7:00 PM'],
  ])("formats %s in the school's timezone as %s", (instant, expectedText) => {
    expect(english.formatRecentInstant(instant, new Date('2027-01-12T19:00:00Z'))).toBe(expectedText);
  });
});

describe('school labels', () => {
  it('names the grades below first grade', () => {
    expect([-1, 0, 10].map(english.formatGrade)).toEqual(['Pre-K', 'Kindergarten', 'Grade 10']);
  });

  it.each(['214', 'B-12', '104A'])('prefixes the room number %s', (room) => {
    expect(english.formatRoom(room)).toBe(`Room ${room}`);
  });

  it.each(['Gym', 'Lab 3', 'Room 4', ''])('leaves the room name "%s" unchanged', (room) => {
    expect(english.formatRoom(room)).toBe(room);
  });

  it('prefixes only a numeric period label', () => {
    expect(['4', 'Lunch'].map(english.formatPeriod)).toEqual(['Period 4', 'Lunch']);
  });

  it('summarizes an audience of all roles', () => {
    expect(english.formatAudience(['admin', 'teacher', 'parent', 'student'])).toBe('Everyone');
  });
});

it('joins only the non-empty details', () => {
  expect(joinDetails('3:40 PM', '', null, false, 'Lab 3')).toBe('3:40 PM · Lab 3');
});
