// Changes that a school's admin makes through the API.
import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { bellScheduleEndpoints } from '@bellpack/domain/api/bellSchedules';
import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import { courseEndpoints, type MeetingInput } from '@bellpack/domain/api/courses';
import { enrollmentEndpoints } from '@bellpack/domain/api/enrollments';
import { syncEndpoints } from '@bellpack/domain/api/sync';
import { convertMinutesToTime, convertTimeToMinutes } from '@bellpack/domain/time/wallClockTime';

import { createClient } from './testServer';

export async function delayDefaultBells({ admin }: SampleSchool, delayMinutes: number): Promise<void> {
  const { callEndpoint } = createClient(admin);
  const bellSchedule = (await callEndpoint(bellScheduleEndpoints.listBellSchedules)).bellSchedules[0]!;
  const delayTime = (time: string) => convertMinutesToTime(convertTimeToMinutes(time) + delayMinutes);
  const periods = bellSchedule.periods.map((period) => ({
    ...period,
    start: delayTime(period.start),
    end: delayTime(period.end),
  }));
  await callEndpoint(bellScheduleEndpoints.updateBellSchedule, {
    params: { bellScheduleId: bellSchedule.id },
    body: { ...bellSchedule, periods },
  });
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

export async function enrollStudentInNewCourse(
  { admin, student }: SampleSchool,
  title: string,
  meetings: Omit<MeetingInput, 'id'>[],
): Promise<void> {
  const { callEndpoint } = createClient(admin);
  const { id: courseId } = await callEndpoint(courseEndpoints.createCourse, {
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
  await callEndpoint(enrollmentEndpoints.addEnrollments, {
    params: { courseId },
    body: { rosterEntryIds: [student.rosterEntryId!], startsOn: null, endsOn: null },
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
