import { roleSchema } from '@bellpack/domain/models/membership';
import { addCalendarDays } from '@bellpack/domain/time/calendarDate';
import { convertToInstant } from '@bellpack/domain/time/timezone';
import { announcements } from '@bellpack/server/db/schema/announcements';
import { clubMembers, clubs } from '@bellpack/server/db/schema/clubs';
import { events } from '@bellpack/server/db/schema/events';
import { subHours } from 'date-fns/subHours';

import type { LoginName, SampleMember } from './sampleSchool';
import type { SeedContext } from './seedContext';

export async function seedClubs(
  { db, schoolId, definition, getId }: SeedContext,
  logins: Record<LoginName, SampleMember>,
): Promise<void> {
  await db.insert(clubs).values(
    definition.clubs.map((club) => ({
      ...club,
      id: getId(club.name),
      schoolId,
      advisorMembershipId: club.contactName ? null : logins.teacher.membershipId,
    })),
  );
  const joinedClubs = definition.clubs.filter((club) => club.isJoinedByStudent);
  await db
    .insert(clubMembers)
    .values(
      joinedClubs.map((club) => ({ clubId: getId(club.name), membershipId: logins.student.membershipId })),
    );
}

export async function seedEvents({
  db,
  schoolId,
  timezone,
  definition,
  today,
  getId,
}: SeedContext): Promise<void> {
  await db.insert(events).values(
    definition.events.map(({ dayOffset, duration, ...event }) => {
      const date = addCalendarDays(today, dayOffset);
      const bounds =
        typeof duration === 'number'
          ? { allDay: true, startsOn: date, endsOn: addCalendarDays(date, duration - 1) }
          : {
              allDay: false,
              startsAt: convertToInstant(date, duration.start, timezone),
              endsAt: convertToInstant(date, duration.end, timezone),
            };
      return { audienceRoles: roleSchema.options, ...event, ...bounds, id: getId(event.title), schoolId };
    }),
  );
}

export async function seedAnnouncements(
  { db, clock, schoolId, definition, getId }: SeedContext,
  author: SampleMember,
): Promise<void> {
  await db.insert(announcements).values(
    definition.announcements.map(({ hoursAgo, ...announcement }) => {
      const sendAt = subHours(clock.getNow(), hoursAgo);
      return {
        audienceRoles: roleSchema.options,
        ...announcement,
        id: getId(announcement.title),
        schoolId,
        authorMembershipId: author.membershipId,
        state: 'sent' as const,
        sendAt,
        publishedAt: sendAt,
      };
    }),
  );
}
