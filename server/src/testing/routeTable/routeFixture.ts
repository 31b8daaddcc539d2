import { randomUUID } from 'node:crypto';

import type { SampleSchool, SampleUser } from '@bellpack/dev/seed/sampleSchool';
import { clubMessageEndpoints } from '@bellpack/domain/api/clubMessages';
import { memberEndpoints } from '@bellpack/domain/api/members';
import type { Role } from '@bellpack/domain/models/membership';
import { eq } from 'drizzle-orm';

import { clubs } from '../../db/schema/clubs';
import { images } from '../../db/schema/images';
import { joinCodes } from '../../db/schema/memberships';
import { loadOperatorContext } from '../../services/schools/loadOperatorContext';
import { createTestImage } from '../createTestImage';
import type { TestServer } from '../testServer';

export const PNG_BYTES = await createTestImage(8, 8).png().toBuffer();

/** Creates the records that the sample lacks. Returns a record's id for each name of a path parameter. */
async function createDefaultParams(server: TestServer, { schoolId, ids, student, teacher }: SampleSchool) {
  const clubId = ids['Robotics Club'];
  const { threadId } = await server.createClient(student).callEndpoint(clubMessageEndpoints.contactClub, {
    params: { clubId },
    body: { body: 'Question', mutationId: randomUUID() },
  });
  const [logo] = await server.db
    .insert(images)
    .values({ logoSchoolId: schoolId, contentType: 'image/png', bytes: PNG_BYTES })
    .returning();
  const [joinCode] = await server.db.select().from(joinCodes).where(eq(joinCodes.schoolId, schoolId));

  return {
    schoolId,
    announcementId: ids['North lot closed this week'],
    bellScheduleId: ids['Half day'],
    clubId,
    courseId: ids['Biology'],
    eventId: ids['Book fair'],
    imageId: logo.id,
    importId: randomUUID(),
    joinCodeId: joinCode.id,
    membershipId: teacher.membershipId,
    rosterEntryId: student.rosterEntryId,
    termId: ids['Semester 1'],
    threadId,
  };
}

/**
 * Creates a copy of Riverside High with each kind of caller. Its teacher advises the default club, and its
 * student started the default thread and holds the default roster entry.
 */
export async function createRouteFixture(server: TestServer, otherSchoolId: string) {
  const school = await server.createSchool();
  const { schoolId, ids, student, parent, teacher, admin } = school;
  const context = await loadOperatorContext(server.context, schoolId);
  const addMember = async (roles: Role[], memberSchoolId = schoolId) =>
    server.createMember({ schoolId: memberSchoolId, roles });

  const secondAdmin = await addMember(['teacher', 'admin']);
  await context.db
    .update(clubs)
    .set({ advisorMembershipId: secondAdmin.membershipId })
    .where(eq(clubs.id, ids['Chess Club']));
  const formerMember = await addMember(['admin']);
  await server.createClient(admin).callEndpoint(memberEndpoints.removeMember, { params: formerMember });

  return {
    ...school,
    context,
    secondAdmin,
    createClient: server.createClient,
    params: await createDefaultParams(server, school),
    callers: {
      // A request about the caller's own account needs one, even if it carries no token.
      signedOut: { ...(await server.createUser()), token: '' },
      nonMember: await server.createUser(),
      formerMember,
      otherSchoolAdmin: await addMember(['admin'], otherSchoolId),
      student,
      parent,
      teacher,
      admin,
    } satisfies Record<string, SampleUser>,

    /** Inserts a record of the school and returns its id. */
    async insertRecord(table, values: object): Promise<string> {
      const [row] = await context.db
        .insert(table)
        .values({ ...values, schoolId })
        .returning();
      return row.id;
    },

    async getVersion(idColumn, id: string): Promise<number> {
      const [row] = await context.db.select().from(idColumn.table).where(eq(idColumn, id));
      return row.version;
    },
  };
}

export type RouteFixture = Awaited<ReturnType<typeof createRouteFixture>>;
