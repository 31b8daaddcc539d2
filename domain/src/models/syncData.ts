// The three sync responses. The app caches each one as a document.
import { z } from 'zod';

import { dateRangeSchema } from '../time/calendarDate';
import { announcementSchema } from './announcement';
import { bellScheduleSchema } from './bellSchedule';
import { calendarDaySchema } from './calendar';
import { clubMembershipSchema, clubSchema, unreadClubThreadSchema } from './club';
import { courseSchema } from './course';
import { schoolEventSchema } from './event';
import { idCardSchema } from './idCard';
import { gradeSchema, type Membership, membershipSchema } from './membership';
import { idSchema } from './primitives';
import { scheduleEntrySchema } from './scheduleEntry';
import { schoolSchema, termSchema } from './school';
import { userSchema } from './user';

export const accountSchema = z.object({ user: userSchema, memberships: z.array(membershipSchema) });
export type Account = z.infer<typeof accountSchema>;

/** Identical for all members with the same roles. */
export const schoolDataSchema = z.object({
  school: schoolSchema,
  terms: z.array(termSchema),
  bellSchedules: z.array(bellScheduleSchema),
  /** The dates that `calendarDays` covers. */
  calendarWindow: dateRangeSchema,
  calendarDays: z.array(calendarDaySchema),
  /** The dates that `events` covers. */
  eventWindow: dateRangeSchema,
  events: z.array(schoolEventSchema),
  /** Active clubs only. */
  clubs: z.array(clubSchema),
  /** Newest first. */
  announcements: z.array(announcementSchema),
  hasOlderAnnouncements: z.boolean(),
});
export type SchoolData = z.infer<typeof schoolDataSchema>;

const linkedStudentSchema = z.object({
  rosterEntryId: idSchema,
  name: z.string(),
  grade: gradeSchema.nullable(),
  courses: z.array(courseSchema),
});
export type LinkedStudent = z.infer<typeof linkedStudentSchema>;

export const personalDataSchema = z.object({
  /** The courses that the member attends or teaches. */
  courses: z.array(courseSchema),
  entries: z.array(scheduleEntrySchema),
  clubMemberships: z.array(clubMembershipSchema),
  unreadClubThreads: z.array(unreadClubThreadSchema),
  reminderEventIds: z.array(idSchema),
  readAnnouncementIds: z.array(idSchema),
  /** The unread announcements published since the member joined, whether or not SchoolData has them. */
  unreadAnnouncementIds: z.array(idSchema),
  idCard: idCardSchema.nullable(),
  linkedStudents: z.array(linkedStudentSchema),
  linkedParents: z.array(z.object({ membershipId: idSchema, displayName: z.string() })),
});
export type PersonalData = z.infer<typeof personalDataSchema>;

/** Everything that one user has in one school. */
export interface SchoolSnapshot {
  membership: Membership;
  schoolData: SchoolData;
  personalData: PersonalData;
}
