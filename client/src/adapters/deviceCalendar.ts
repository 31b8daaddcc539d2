import type { SchoolEvent } from '@bellpack/domain/models/event';
import { addCalendarDays } from '@bellpack/domain/time/calendarDate';
// Unlike the main entry point's form, this one runs in Expo Go and needs no permission on Android or iOS 17+.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** Android always reports `opened`, because its calendar apps do not return the user's choice. */
export type AddEventResult = 'saved' | 'canceled' | 'opened' | 'permissionDenied';

export interface DeviceCalendarAdapter {
  /** Presents the system's event form, filled in. `timezone` is the school's. */
  addEvent(event: SchoolEvent, timezone: string): Promise<AddEventResult>;
}

type EventTiming = Pick<Calendar.Event, 'startDate' | 'endDate'> & { timeZone?: string };

function buildEventTiming(event: SchoolEvent, timezone: string): EventTiming {
  if (!event.allDay) {
    return { startDate: new Date(event.startsAt), endDate: new Date(event.endsAt), timeZone: timezone };
  }
  if (Platform.OS === 'android') {
    // CalendarContract takes UTC midnights and an exclusive end.
    const endDate = new Date(addCalendarDays(event.endsOn, 1));
    return { startDate: new Date(event.startsOn), endDate, timeZone: 'UTC' };
  }
  // EventKit takes dates in the device's timezone and an inclusive end.
  return { startDate: new Date(`${event.startsOn}T00:00:00`), endDate: new Date(`${event.endsOn}T23:59:59`) };
}

async function requestFormPermission(): Promise<boolean> {
  const isPermissionRequired = Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
  return !isPermissionRequired || (await Calendar.requestCalendarPermissionsAsync()).granted;
}

export const nativeDeviceCalendar: DeviceCalendarAdapter = {
  async addEvent(event, timezone) {
    if (!(await requestFormPermission())) return 'permissionDenied';
    const { action } = await Calendar.createEventInCalendarAsync({
      title: event.title,
      notes: event.description,
      location: event.location,
      allDay: event.allDay,
      ...buildEventTiming(event, timezone),
    });
    if (action === 'done') return 'opened';
    return action === 'saved' ? 'saved' : 'canceled';
  },
};
