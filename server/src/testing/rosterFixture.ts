import { courseEndpoints, type CourseInput } from '@bellpack/domain/api/courses';
import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import type { Role } from '@bellpack/domain/models/membership';
import type { MeetingSlot } from '@bellpack/domain/schedule/courseProblems';
import { eq } from 'drizzle-orm';

import { auditLogs } from '../db/schema/auditLogs';
import { courseMeetings, courses } from '../db/schema/courses';
import { rosterEntries } from '../db/schema/roster';
import type { Actor } from './testClient';
import type { TestServer } from './testServer';

export function buildCourseInput(overrides: Partial<CourseInput> = {}): CourseInput {
  return {
    title: 'Astronomy',
    section: '',
    room: '301',
    meetings: [{ id: null, dayType: 'A day', periodLabel: 'Period 1' }],
    periodGroup: null,
    termIds: [],
    teacherIds: [],
    ...overrides,
  };
}

/** Updates a roster entry without the API's validation and side effects. */
export async function updateRosterRow(
  { db }: TestServer,
  rosterEntryId: string,
  values: Partial<typeof rosterEntries.$inferInsert>,
) {
  await db.update(rosterEntries).set(values).where(eq(rosterEntries.id, rosterEntryId));
}

/** Creates a copy of Riverside High with a client for each login. */
export async function createRosterFixture(server: TestServer) {
  const school = await server.createSchool();
  const { schoolId } = school;
  const admin = server.createClient(school.admin);

  return {
    school,
    admin,
    student: server.createClient(school.student),
    parent: server.createClient(school.parent),
    teacher: server.createClient(school.teacher),
    getId: (name: string) => school.ids[name]!,
    getCourse: (courseId: string) => admin.callEndpoint(courseEndpoints.getCourse, { params: { courseId } }),
    addMember: async (roles: Role[], rosterEntryId?: string) =>
      server.createMember({ schoolId, roles, rosterEntryId }),
    joinSchool: (actor: Actor, code: string, role: Role) =>
      server.createClient(actor).callEndpoint(membershipEndpoints.joinSchool, { body: { code, role } }),

    /** Inserts a course without the API's validation, as an import can. Returns its id. */
    async insertCourse(title: string, meetings: MeetingSlot[]) {
      const courseId = crypto.randomUUID();
      await server.db.insert(courses).values({ id: courseId, schoolId, title });
      for (const meeting of meetings) await server.db.insert(courseMeetings).values({ ...meeting, courseId });
      return courseId;
    },

    async listAuditDescriptions() {
      const rows = await server.db
        .select()
        .from(auditLogs)
        .where(eq(auditLogs.schoolId, schoolId))
        .orderBy(auditLogs.id);
      return rows.map(({ description }) => description.en);
    },
  };
}

export type RosterFixture = Awaited<ReturnType<typeof createRosterFixture>>;
