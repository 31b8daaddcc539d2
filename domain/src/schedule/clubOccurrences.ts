import type { Club, ClubMeeting } from '../models/club';
import type { SchoolSnapshot } from '../models/syncData';
import { getWeekday } from '../time/calendarDate';
import { compareTimeRanges } from '../time/wallClockTime';
import type { SchoolDay } from './resolveSchoolDay';

export interface ClubOccurrence extends ClubMeeting {
  club: Club;
}

/** Returns the clubs that the member joined or advises. */
export function listMemberClubs({ membership, schoolData, personalData }: SchoolSnapshot): Club[] {
  return schoolData.clubs.filter(
    (club) =>
      club.advisorMembershipId === membership.id ||
      personalData.clubMemberships.some(({ clubId }) => clubId === club.id),
  );
}

/** Returns the meetings of `clubs` on `day`, sorted by start. Clubs meet on open days and ordinary weekends. */
export function listClubOccurrences(clubs: readonly Club[], day: SchoolDay): ClubOccurrence[] {
  if (day.status === 'closed' || day.status === 'outOfTerm') return [];
  const weekday = getWeekday(day.date);
  return clubs
    .flatMap((club) =>
      club.meetings.filter((meeting) => meeting.weekday === weekday).map((meeting) => ({ ...meeting, club })),
    )
    .sort(compareTimeRanges);
}
