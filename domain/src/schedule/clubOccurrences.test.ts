import { describe, expect, it } from 'vitest';

import {
  buildCalendarDay,
  buildClub,
  buildClubMeeting,
  buildMembership,
  buildSchoolSnapshot,
  buildTerm,
  type SchoolSnapshotOverrides,
} from '../testing/builders';
import { listClubOccurrences, listMemberClubs } from './clubOccurrences';
import { resolveSchoolDay } from './resolveSchoolDay';

const TUESDAY = '2027-01-12';
const club = buildClub({ meetings: [buildClubMeeting({ weekday: 2 }), buildClubMeeting({ weekday: 6 })] });

function listOccurrences(date: string, overrides: SchoolSnapshotOverrides = {}) {
  return listClubOccurrences([club], resolveSchoolDay(buildSchoolSnapshot(overrides).schoolData, date));
}

describe('listMemberClubs', () => {
  it('returns only the joined clubs', () => {
    const clubMemberships = [{ clubId: club.id, remind: false }];

    expect(listMemberClubs(buildSchoolSnapshot({ clubs: [club, buildClub()], clubMemberships }))).toEqual([
      club,
    ]);
  });

  it('includes a club that the member advises', () => {
    const membership = buildMembership({ roles: ['teacher'] });
    const clubs = [buildClub({ advisorMembershipId: membership.id })];

    expect(listMemberClubs(buildSchoolSnapshot({ membership, clubs }))).toEqual(clubs);
  });
});

describe('listClubOccurrences', () => {
  it('returns the Tuesday meeting on a Tuesday', () => {
    expect(listOccurrences(TUESDAY)).toMatchObject([{ club, weekday: 2, start: '15:40' }]);
  });

  it('returns a meeting on an ordinary weekend', () => {
    expect(listOccurrences('2027-01-16')).toMatchObject([{ weekday: 6 }]);
  });

  it('returns no meeting on a closed day', () => {
    expect(
      listOccurrences(TUESDAY, { calendarDays: [buildCalendarDay({ date: TUESDAY, noSchool: true })] }),
    ).toEqual([]);
  });

  it('returns no meeting outside every term', () => {
    expect(listOccurrences(TUESDAY, { terms: [buildTerm({ endsOn: '2026-12-18' })] })).toEqual([]);
  });
});
