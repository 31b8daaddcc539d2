// API calls as a school's admin.
import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { bellScheduleEndpoints } from '@bellpack/domain/api/bellSchedules';
import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import { courseEndpoints, type MeetingInput } from '@bellpack/domain/api/courses';
import { enrollmentEndpoints } from '@bellpack/domain/api/enrollments';
import { syncEndpoints } from '@bellpack/domain/api/sync';
import type { Period } from '@bellpack/domain/models/bellSchedule';
import { convertMinutesToTime, convertTimeToMinutes } from '@bellpack/domain/time/wallClockTime';

import { createClient } from './testServer';

export async function updateDefaultBells(
  { admin }: SampleSchool,
  updatePeriods: (periods: Period[]) => Period[],
  renames: { field: 'label'; oldName: string; newName: string }[] = [],
): Promise<void> {
  const { callEndpoint } = createClient(admin);
  const bellSchedule = (await callEndpoint(bellScheduleEndpoints.listBellSchedules)).bellSchedules[0]!;
  await callEndpoint(bellScheduleEndpoints.updateBellSchedule, {
    params: { bellScheduleId: bellSchedule.id },
    body: { ...bellSchedule, periods: updatePeriods(bellSchedule.periods), renames },
  });
}

export function delayDefaultBells(school: SampleSchool, delayMinutes: number): Promise<void> {
  const delayTime = (time: string) => convertMinutesToTime(convertTimeToMinutes(time) + delayMinutes);
  return updateDefaultBells(school, (periods) =>
    periods.map((period) => ({ ...period, start: delayTime(period.start), end: delayTime(period.end) })),
  );
}

export async function editCalendarDay(
  { admin }: SampleSchool,
  date: string,
  fields: { noSchool: boolean; dayType?: string; bellScheduleId?: string },
): Promise<void> {
  const { callEndpoint } = createClient(admin);
  const dateRange = { startsOn: date, endsOn: date };
  const { calendarDays } = await callEndpoint(syncEndpoints.getCalendarRange, { query: dateRange });
  await callEndpoint(calendarEndpoints.editCalendarDays, {
    body: { ...dateRange, ...fields, expectedDays: calendarDays },
  });
}

/** Returns the course's id. */
export async function createCourse(
  { admin }: SampleSchool,
  title: string,
  meetings: Omit<MeetingInput, 'id'>[],
): Promise<string> {
  const { id } = await createClient(admin).callEndpoint(courseEndpoints.createCourse, {
    body: {
      title,
      section: '',
      room: '',
      meetings: meetings.map((meeting) => ({ ...meeting, id: null })),
      periodGroup: null,
      termIds: [],
      teacherIds: [],
    },
  });
  return id;
}

export async function findCourse({ admin }: SampleSchool, title: string) {
  const { items } = await createClient(admin).callEndpoint(courseEndpoints.listCourses, {
    query: { search: title },
  });
  return items[0];
}

export async function enrollStudentInNewCourse(
  school: SampleSchool,
  title: string,
  meetings: Omit<MeetingInput, 'id'>[],
): Promise<void> {
  const courseId = await createCourse(school, title, meetings);
  await createClient(school.admin).callEndpoint(enrollmentEndpoints.addEnrollments, {
    params: { courseId },
    body: { rosterEntryIds: [school.student.rosterEntryId!], startsOn: null, endsOn: null },
  });
}

export async function removeStudentFromCourse(
  { admin, student, ids }: SampleSchool,
  title: string,
): Promise<void> {
  await createClient(admin).callEndpoint(enrollmentEndpoints.removeEnrollment, {
    params: { courseId: ids[title]!, rosterEntryId: student.rosterEntryId! },
  });
}
