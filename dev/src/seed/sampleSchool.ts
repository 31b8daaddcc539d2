// What the seed returns. This module imports only types, so the app's tests can import it too.
import type { JoinRole } from '@bellpack/domain/models/membership';

export const SAMPLE_PASSWORD = 'backpack-bells';

/** The instant at which test clocks start: a Tuesday, at 11:11 in Los Angeles. */
export const TEST_NOW = '2027-01-12T19:11:19.000Z';

export const LOGIN_NAMES = ['student', 'classmate', 'parent', 'teacher', 'admin'] as const;
export type LoginName = (typeof LOGIN_NAMES)[number];

export const SAMPLE_NAMES = ['riverside', 'lakeview'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

export interface SampleUser {
  userId: string;
  email: string;
  token: string;
}

export interface SampleMember extends SampleUser {
  schoolId: string;
  membershipId: string;
  rosterEntryId: string | null;
}

export interface SampleCodes {
  joinCodes: Record<JoinRole | 'expired', string>;
  unclaimedStudent: {
    rosterEntryId: string;
    studentNumber: string;
    claimCode: string;
    parentLinkCode: string;
  };
  unclaimedTeacher: { rosterEntryId: string; claimCode: string };
}

export interface SampleSchool extends Record<LoginName, SampleMember>, SampleCodes {
  schoolId: string;
  /** The id of each term, bell schedule, roster entry, course, club, event and announcement, by name or title. */
  ids: Record<string, string>;
}
