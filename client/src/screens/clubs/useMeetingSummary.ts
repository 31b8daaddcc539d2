import type { Club, ClubMeeting } from '@bellpack/domain/models/club';
import { listClubOccurrences } from '@bellpack/domain/schedule/clubOccurrences';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useSchoolToday } from '../../hooks/useSchoolToday';

/** Returns the function that summarizes a club's meetings: "Today 3:40 PM" or "Tue, Thu 3:45 PM". */
export function useMeetingSummary(): (club: Club) => string {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormatters();
  const schoolDay = resolveSchoolDay(useActiveSchool().schoolData, useSchoolToday());

  function formatMeetingsAt(start: string, meetings: ClubMeeting[]): string {
    const weekdays = meetings
      .filter((meeting) => meeting.start === start)
      .map((meeting) => formatWeekday(meeting.weekday, 'short'));
    return `${weekdays.join(', ')} ${formatTime(start)}`;
  }

  return (club) => {
    const [todayMeeting] = listClubOccurrences([club], schoolDay);
    if (todayMeeting) return `${t('dates.today')} ${formatTime(todayMeeting.start)}`;
    const startTimes = [...new Set(club.meetings.map((meeting) => meeting.start))];
    return joinDetails(...startTimes.map((start) => formatMeetingsAt(start, club.meetings)));
  };
}
