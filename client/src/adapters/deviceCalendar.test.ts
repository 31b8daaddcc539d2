import type { SchoolEvent } from '@bellpack/domain/models/event';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { nativeDeviceCalendar } from './deviceCalendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: async () => ({ granted: false }),
}));

const details = { id: 'event', title: 'Book Fair', description: '', location: 'Library', audienceRoles: [] };
const allDayEvent: SchoolEvent = { ...details, allDay: true, startsOn: '2026-10-12', endsOn: '2026-10-14' };

function setOsVersion(version: string): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => setOsVersion('18.1'));

it("passes a timed event's instants and the school's timezone", async () => {
  const [startsAt, endsAt] = ['2026-10-12T23:00:00Z', '2026-10-13T01:00:00Z'];

  await nativeDeviceCalendar.addEvent({ ...details, allDay: false, startsAt, endsAt }, 'America/Chicago');

  expect(createEventInCalendarAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      timeZone: 'America/Chicago',
    }),
  );
});

it("spans exactly an all-day event's dates in the platform's convention", async () => {
  const expectedDates =
    Platform.OS === 'android'
      ? { startDate: new Date('2026-10-12T00:00:00Z'), endDate: new Date('2026-10-15T00:00:00Z') }
      : { startDate: new Date(2026, 9, 12), endDate: new Date(2026, 9, 14, 23, 59, 59) };

  await nativeDeviceCalendar.addEvent(allDayEvent, 'America/Chicago');

  expect(createEventInCalendarAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedDates));
});

it('needs the calendar permission only on iOS before version 17', async () => {
  setOsVersion('16.4');

  const result = await nativeDeviceCalendar.addEvent(allDayEvent, 'America/Chicago');

  expect(result).toBe(Platform.OS === 'ios' ? 'permissionDenied' : 'saved');
});
