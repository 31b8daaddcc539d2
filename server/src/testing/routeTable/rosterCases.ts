import { courseEndpoints } from '@bellpack/domain/api/courses';
import { enrollmentEndpoints } from '@bellpack/domain/api/enrollments';
import { idCardEndpoints } from '@bellpack/domain/api/idCards';
import { rosterEndpoints } from '@bellpack/domain/api/roster';

import { courses } from '../../db/schema/courses';
import { idCards, rosterEntries } from '../../db/schema/roster';
import { getCourse } from '../../services/courses/courseQueries';
import { buildCourseInput } from '../rosterFixture';
import { ADMINS, defineCase, generateName } from './routeCase';
import { PNG_BYTES, type RouteFixture } from './routeFixture';

const MEETING_SLOT = { dayType: 'A day', periodLabel: 'Period 1' };
const ENROLLMENT_DATES = { startsOn: '2027-01-11', endsOn: '2027-02-19' };
const VALID_THROUGH = '2027-06-30';
const BULK_ISSUE_INPUT = {
  roles: ['student', 'teacher'],
  validThrough: VALID_THROUGH,
  shouldRenewExpired: true,
};

function buildCourseFields({ params, teacher }: RouteFixture) {
  return buildCourseInput({ termIds: [params.termId], teacherIds: [teacher.rosterEntryId] });
}

function buildStudentFields() {
  return {
    role: 'student',
    name: 'Sam Reyes',
    studentNumber: generateName(),
    grade: 9,
    email: 'sam@users.example',
  };
}

async function buildCardUpdate({ params, getVersion }: RouteFixture) {
  const version = await getVersion(idCards.rosterEntryId, params.rosterEntryId);
  return { body: { barcodeValue: 'S-71', validThrough: VALID_THROUGH, version } };
}

export const rosterCases = [
  defineCase(courseEndpoints.listCourses, ADMINS),
  defineCase(courseEndpoints.getCourse, ADMINS),
  defineCase(courseEndpoints.getCourseOptions, ADMINS),
  defineCase(courseEndpoints.createCourse, ADMINS, (fixture) => ({ body: buildCourseFields(fixture) })),
  defineCase(courseEndpoints.updateCourse, ADMINS, async (fixture) => {
    const { meetings, version } = await getCourse(fixture.context, fixture.params.courseId);
    return { body: { ...buildCourseFields(fixture), meetings, version } };
  }),
  defineCase(courseEndpoints.deleteCourse, ADMINS),
  defineCase(courseEndpoints.listCourseProblems, ADMINS),
  defineCase(courseEndpoints.fixCourses, ADMINS, async ({ insertRecord }) => ({
    body: {
      courseIds: [await insertRecord(courses, { title: 'Astronomy' })],
      fix: { kind: 'noMeeting', label: '', ...MEETING_SLOT },
    },
  })),

  defineCase(enrollmentEndpoints.listEnrollments, ADMINS),
  defineCase(enrollmentEndpoints.addEnrollments, ADMINS, async ({ insertRecord }) => ({
    body: { ...ENROLLMENT_DATES, rosterEntryIds: [await insertRecord(rosterEntries, buildStudentFields())] },
  })),
  defineCase(enrollmentEndpoints.updateEnrollment, ADMINS, () => ({
    body: { ...ENROLLMENT_DATES, expectedDates: { startsOn: null, endsOn: null } },
  })),
  defineCase(enrollmentEndpoints.removeEnrollment, ADMINS),

  defineCase(rosterEndpoints.getRosterOverview, ADMINS),
  defineCase(rosterEndpoints.listRosterEntries, ADMINS),
  defineCase(rosterEndpoints.getRosterEntry, ADMINS),
  defineCase(rosterEndpoints.createRosterEntry, ADMINS, () => ({ body: buildStudentFields() })),
  defineCase(rosterEndpoints.updateRosterEntry, ADMINS, async ({ params, getVersion }) => ({
    body: { ...buildStudentFields(), version: await getVersion(rosterEntries.id, params.rosterEntryId) },
  })),
  defineCase(rosterEndpoints.deactivateRosterEntry, ADMINS),
  defineCase(rosterEndpoints.reactivateRosterEntry, ADMINS),
  defineCase(rosterEndpoints.deleteRosterEntry, ADMINS, async ({ insertRecord }) => ({
    params: { rosterEntryId: await insertRecord(rosterEntries, buildStudentFields()) },
  })),
  defineCase(rosterEndpoints.issueRosterCode, ADMINS, () => ({ body: { kind: 'parentLink' } })),
  defineCase(rosterEndpoints.resetClaim, ADMINS, ({ student }) => ({
    params: { membershipId: student.membershipId },
  })),
  defineCase(rosterEndpoints.unlinkParent, ADMINS, ({ parent }) => ({
    params: { membershipId: parent.membershipId },
  })),

  defineCase(idCardEndpoints.listCardholders, ADMINS),
  defineCase(idCardEndpoints.previewBulkIssue, ADMINS, () => ({ body: BULK_ISSUE_INPUT })),
  defineCase(idCardEndpoints.issueAllIdCards, ADMINS, () => ({ body: BULK_ISSUE_INPUT })),
  defineCase(idCardEndpoints.getCardholder, ADMINS),
  defineCase(idCardEndpoints.issueIdCard, ADMINS, async ({ insertRecord }) => ({
    params: { rosterEntryId: await insertRecord(rosterEntries, buildStudentFields()) },
    body: { barcodeValue: null, validThrough: VALID_THROUGH },
  })),
  defineCase(idCardEndpoints.updateIdCard, ADMINS, buildCardUpdate),
  defineCase(idCardEndpoints.revokeIdCard, ADMINS),
  defineCase(idCardEndpoints.reissueIdCard, ADMINS, buildCardUpdate),
  defineCase(idCardEndpoints.deleteIdCard, ADMINS),
  defineCase(idCardEndpoints.setIdPhoto, ADMINS, () => ({ body: PNG_BYTES })),
  defineCase(idCardEndpoints.deleteIdPhoto, ADMINS),
];
