import { courseEndpoints, type CourseInput } from '@bellpack/domain/api/courses';
import { PAGE_SIZE } from '@bellpack/domain/api/paging';
import { beforeEach, describe, expect, it } from 'vitest';

import { courses } from '../db/schema/courses';
import { scheduleEntries } from '../db/schema/scheduleEntries';
import { buildCourseInput, createRosterFixture, type RosterFixture } from '../testing/rosterFixture';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();
const otherSchool = await createRosterFixture(server);
let fixture: RosterFixture;

beforeEach(async () => {
  fixture = await createRosterFixture(server);
});

function listCourses(query = {}) {
  return fixture.admin.callEndpoint(courseEndpoints.listCourses, { query });
}

function createCourse(overrides?: Partial<CourseInput>) {
  return fixture.admin.callEndpoint(courseEndpoints.createCourse, { body: buildCourseInput(overrides) });
}

async function updateCourse(courseId: string, changes: Partial<CourseInput & { version: number }>) {
  const course = await fixture.getCourse(courseId);
  const body = { ...buildCourseInput(course), ...changes };
  return fixture.admin.callEndpoint(courseEndpoints.updateCourse, { params: { courseId }, body });
}

describe('listCourses', () => {
  it('describes each course', async () => {
    const { items } = await listCourses({ search: 'health' });

    expect(items).toMatchObject([
      {
        title: 'Health',
        meetings: [{ dayType: 'B day', periodLabel: 'Period 1' }],
        terms: [{ name: 'Semester 1' }],
        teachers: [{ name: 'Coach Rivera' }],
        enrollmentCount: 2,
        problem: null,
      },
    ]);
  });

  it("searches teachers' names without diacritics", async () => {
    expect((await listCourses({ search: 'nunez' })).items).toMatchObject([{ title: 'Spanish' }]);
  });

  it('omits the courses of excludedStudentId', async () => {
    const { items } = await listCourses({
      search: 'lindqvist',
      excludedStudentId: fixture.getId('Maya Torres'),
    });

    expect(items).toMatchObject([{ title: 'Chemistry' }]);
  });

  it('pages courses with equal titles without repeating one', async () => {
    const courseCount = PAGE_SIZE + 10;
    const row = { schoolId: fixture.school.schoolId, title: 'Homeroom' };
    await server.db.insert(courses).values(Array.from({ length: courseCount }, () => row));

    const firstPage = await listCourses({ search: 'homeroom' });
    const secondPage = await listCourses({ search: 'homeroom', offset: firstPage.nextOffset });

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(courseCount);
    expect(secondPage.nextOffset).toBeNull();
  });
});

describe('getCourseOptions', () => {
  it('lists the default bell schedule first', async () => {
    const { bellSchedules } = await fixture.admin.callEndpoint(courseEndpoints.getCourseOptions);

    expect(bellSchedules.map(({ name }) => name)).toEqual(['Regular', 'Half day', 'Late start']);
  });
});

describe('createCourse', () => {
  it("adds the course to its teacher's personal data", async () => {
    const termIds = [fixture.getId('Semester 2')];

    const { id } = await createCourse({ termIds, teacherIds: [fixture.getId('Ms. Okafor')] });

    const personalData = await fixture.teacher.getPersonalData();
    expect(personalData.courses).toContainEqual(expect.objectContaining({ id, title: 'Astronomy', termIds }));
  });

  it('stores a repeated teacher once', async () => {
    const teacherId = fixture.getId('Mr. Patel');

    const { id } = await createCourse({ teacherIds: [teacherId, teacherId] });

    expect((await fixture.getCourse(id)).teachers).toHaveLength(1);
  });

  it.each([null, 'Lunch C'])(
    'refuses periodGroup %s for a period with several groups',
    async (periodGroup) => {
      const meetings = [{ id: null, dayType: null, periodLabel: 'Period 3' }];

      await expect(createCourse({ meetings, periodGroup })).rejects.toMatchObject({
        status: 422,
        field: 'periodGroup',
      });
    },
  );

  it.each([
    ['periodLabel', { id: null, dayType: null, periodLabel: 'Period 9' }],
    ['dayType', { id: null, dayType: 'C day', periodLabel: 'Period 1' }],
  ])('refuses an unknown %s', async (fieldName, meeting) => {
    await expect(createCourse({ meetings: [meeting] })).rejects.toMatchObject({
      field: `meetings.0.${fieldName}`,
    });
  });

  it.each(['A day', null])(
    'refuses a second meeting in the same period with dayType %s',
    async (secondDayType) => {
      const meetings = ['A day', secondDayType].map((dayType) => ({
        id: null,
        dayType,
        periodLabel: 'Period 1',
      }));

      await expect(createCourse({ meetings })).rejects.toMatchObject({ status: 422, field: 'meetings' });
    },
  );

  it('refuses a student as a teacher', async () => {
    await expect(createCourse({ teacherIds: [fixture.getId('Maya Torres')] })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('updateCourse', () => {
  it("keeps a student's override when its meeting moves to another period and day", async () => {
    const course = await fixture.getCourse(fixture.getId('Biology'));
    const { id } = course.meetings[0]!;
    const { membershipId } = fixture.school.student;
    await server.db
      .insert(scheduleEntries)
      .values({ membershipId, id, meetingId: id, room: 'Annex', isCustomized: true, deleted: false });
    const meetings = [{ id, dayType: 'B day', periodLabel: 'Period 4' }];

    await updateCourse(course.id, { meetings });

    const personalData = await fixture.student.getPersonalData();
    expect(personalData.courses).toContainEqual(expect.objectContaining({ meetings }));
    expect(personalData.entries).toMatchObject([{ meetingId: id, fields: { room: 'Annex' } }]);
  });

  it('replaces the meetings, terms and teachers', async () => {
    const courseId = fixture.getId('Health');

    await updateCourse(courseId, {
      meetings: [{ id: null, dayType: null, periodLabel: 'Period 3' }],
      periodGroup: 'Lunch B',
      termIds: [fixture.getId('Semester 2')],
      teacherIds: [fixture.getId('Mr. Patel')],
    });

    expect(await fixture.getCourse(courseId)).toMatchObject({
      meetings: [{ dayType: null, periodLabel: 'Period 3' }],
      periodGroup: 'Lunch B',
      terms: [{ name: 'Semester 2' }],
      teachers: [{ name: 'Mr. Patel' }],
    });
  });

  it('accepts an unknown period that the course already has', async () => {
    const courseId = await fixture.insertCourse('Homeroom', [{ dayType: null, periodLabel: 'HR' }]);

    await updateCourse(courseId, { room: '5' });

    expect(await fixture.getCourse(courseId)).toMatchObject({
      room: '5',
      problem: { kind: 'unknownPeriod' },
    });
  });

  it('refuses a stale version', async () => {
    const courseId = fixture.getId('Biology');
    await updateCourse(courseId, { room: 'Lab 4' });

    await expect(updateCourse(courseId, { room: 'Lab 5', version: 1 })).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });

  it("refuses another course's meeting id", async () => {
    const { meetings } = await fixture.getCourse(fixture.getId('French'));

    await expect(updateCourse(fixture.getId('Biology'), { meetings })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('deleteCourse', () => {
  it("removes the course from its students' personal data", async () => {
    await fixture.admin.callEndpoint(courseEndpoints.deleteCourse, {
      params: { courseId: fixture.getId('Biology') },
    });

    const personalData = await fixture.student.getPersonalData();
    expect(personalData.courses.map(({ title }) => title)).not.toContain('Biology');
  });
});

describe("another school's ids", () => {
  it.each(['getCourse', 'updateCourse', 'deleteCourse'] as const)('%s refuses its courseId', async (name) => {
    const request = {
      params: { courseId: otherSchool.getId('Biology') },
      body: { ...buildCourseInput(), version: 1 },
    };

    await expect(fixture.admin.callEndpoint(courseEndpoints[name], request)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it.each([
    ['termIds', 'Semester 1'],
    ['teacherIds', 'Mr. Patel'],
  ])('createCourse refuses them in %s', async (fieldName, name) => {
    await expect(createCourse({ [fieldName]: [otherSchool.getId(name)] })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('createCourse refuses its meeting id', async () => {
    const { meetings } = await otherSchool.getCourse(otherSchool.getId('Biology'));

    await expect(createCourse({ meetings })).rejects.toMatchObject({ code: 'not_found' });
  });
});

it('records each course write in the audit log', async () => {
  const { id: courseId } = await createCourse();
  await updateCourse(courseId, { title: 'Cosmology' });
  await fixture.admin.callEndpoint(courseEndpoints.deleteCourse, { params: { courseId } });

  expect(await fixture.listAuditDescriptions()).toEqual([
    'Created the course “Astronomy”',
    'Edited the course “Cosmology”',
    'Deleted the course “Cosmology”',
  ]);
});
