import type { Club } from '../models/club';
import type { Role } from '../models/membership';

export const ADVISOR_ROLES: Role[] = ['teacher', 'admin'];

type AdvisedClub = Pick<Club, 'advisorMembershipId'>;

/** Returns true if the member may edit `club` and see its members. */
export function canManageClub(club: AdvisedClub, membershipId: string, roles: readonly Role[]): boolean {
  return club.advisorMembershipId === membershipId || roles.includes('admin');
}

/** Returns true if messages to `club` go to the member: as its advisor, or as an admin if it has none. */
export function isClubStaff(club: AdvisedClub, membershipId: string, roles: readonly Role[]): boolean {
  return club.advisorMembershipId ? club.advisorMembershipId === membershipId : roles.includes('admin');
}
