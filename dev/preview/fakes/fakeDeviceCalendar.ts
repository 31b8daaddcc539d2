import type { AddEventResult, DeviceCalendarAdapter } from '@bellpack/client/src/adapters/deviceCalendar';
import type { SchoolEvent } from '@bellpack/domain/models/event';

interface FakeDeviceCalendar extends DeviceCalendarAdapter {
  /** The outcome of the system's event form. */
  formResult: AddEventResult;
  savedEvents: SchoolEvent[];
}

export function createFakeDeviceCalendar(): FakeDeviceCalendar {
  const calendar: FakeDeviceCalendar = {
    formResult: 'saved',
    savedEvents: [],
    async addEvent(event) {
      if (calendar.formResult === 'saved') calendar.savedEvents.push(event);
      return calendar.formResult;
    },
  };
  return calendar;
}
