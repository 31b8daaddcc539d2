import type { AdminCourse } from '@bellpack/domain/api/courses';
import type { EnrollmentDates } from '@bellpack/domain/api/enrollments';
import type { CourseProblem, MeetingSlot } from '@bellpack/domain/schedule/courseProblems';
import { useTranslation } from 'react-i18next';

import { joinDetails } from './joinDetails';
import { useFormatters } from './useFormatters';

interface CourseFormatters {
  /** "Biology (02)", or "Biology" without a section. */
  formatTitle: (course: Pick<AdminCourse, 'title' | 'section'>) => string;
  /** "Period 1 (A day, B day), Period 4" */
  formatMeetings: (meetings: MeetingSlot[]) => string;
  /** "Period 2 (A day) · Lab 2 · Dr. Lindqvist" */
  formatSummary: (course: AdminCourse) => string;
  /** "From Feb 1, 2027", or empty for an unbounded enrollment. */
  formatEnrollmentDates: (dates: EnrollmentDates) => string;
  formatProblem: (problem: CourseProblem) => string;
}

export function useCourseFormatters(): CourseFormatters {
  const { t } = useTranslation('adminCourses');
  const { formatFullDate, formatPeriod, formatRoom } = useFormatters();

  function formatPeriodDays(periodLabel: string, meetings: MeetingSlot[]): string {
    const dayTypes = meetings
      .filter((meeting) => meeting.periodLabel === periodLabel)
      .flatMap(({ dayType }) => dayType ?? []);
    const period = formatPeriod(periodLabel);
    return dayTypes.length > 0 ? `${period} (${dayTypes.join(', ')})` : period;
  }

  function formatMeetings(meetings: MeetingSlot[]): string {
    const periodLabels = [...new Set(meetings.map(({ periodLabel }) => periodLabel))];
    return periodLabels.map((periodLabel) => formatPeriodDays(periodLabel, meetings)).join(', ');
  }

  return {
    formatTitle: ({ title, section }) => (section ? `${title} (${section})` : title),
    formatMeetings,
    formatSummary: ({ meetings, room, teachers }) =>
      joinDetails(formatMeetings(meetings), formatRoom(room), teachers.map(({ name }) => name).join(', ')),
    formatEnrollmentDates: ({ startsOn, endsOn }) =>
      joinDetails(
        startsOn && t('enrollment.from', { date: formatFullDate(startsOn) }),
        endsOn && t('enrollment.until', { date: formatFullDate(endsOn) }),
      ),
    formatProblem: ({ kind, label }) => t(`problems.descriptions.${kind}`, { label }),
  };
}
