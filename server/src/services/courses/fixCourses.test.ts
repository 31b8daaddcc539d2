import { courseEndpoints, type CourseFix } from '@bellpack/domain/api/courses';
import { rosterEndpoints } from '@bellpack/domain/api/roster';
import { beforeEach, describe, expect, it } from 'vitest';

import { createRosterFixture, type RosterFixture } from '../../testing/rosterFixture';
import { setUpTestServer } from '../../testing/testServer';

const PERIOD_FIX: CourseFix = { kind: 'unknownPeriod', label: 'P1', periodLabel: 'Period 1' };

const server = await setUpTestServer();
const otherSchool = await createRosterFixture(server);
let fixture: RosterFixture;

beforeEach(async () => {
  fixture = await createRosterFixture(server);
});

function buildSlot(periodLabel: string, dayType: string | null = null) {
  return { periodLabel, dayType };
}

async function listGroups() {
  return (await fixture.admin.callEndpoint(courseEndpoints.listCourseProblems)).groups;
}

function fixCourses(courseIds: string[], fix: CourseFix) {
  return fixture.admin.callEndpoint(courseEndpoints.fixCourses, { body: { courseIds, fix } });
}

describe('listing course problems', () => {
  it('returns no group for a fully scheduled school', async () => {
    await otherSchool.insertCourse('Yearbook', []);

    expect(await listGroups()).toEqual([]);
  });

  it('groups courses by kind and label', async () => {
    const yearbookId = await fixture.insertCourse('Yearbook', []);
    const bandId = await fixture.insertCourse('Band', [buildSlot('P1', 'A day'), buildSlot('P1', 'B day')]);
    const dramaId = await fixture.insertCourse('Drama', [
      buildSlot('Period 3'),
      buildSlot('Period 1', 'C day'),
    ]);

    expect(await listGroups()).toEqual([
      { kind: 'noMeeting', label: '', courseIds: [yearbookId] },
      { kind: 'unknownDayType', label: 'C day', courseIds: [dramaId] },
      { kind: 'unknownPeriod', label: 'P1', courseIds: [bandId] },
      { kind: 'missingPeriodGroup', label: 'Period 3', courseIds: [dramaId] },
    ]);
  });

  it('counts a course with two problems once in the overview', async () => {
    await fixture.insertCourse('Band', [buildSlot('P1'), buildSlot('P2')]);

    const overview = await fixture.admin.callEndpoint(rosterEndpoints.getRosterOverview);

    expect(overview.problemCourseCount).toBe(1);
  });

  it('filters listCourses by problem', async () => {
    await fixture.insertCourse('Band', [buildSlot('P1')]);
    await fixture.insertCourse('Drama', [buildSlot('P2')]);

    const { items } = await fixture.admin.callEndpoint(courseEndpoints.listCourses, {
      query: { problemKind: 'unknownPeriod', problemLabel: 'P2' },
    });

    expect(items).toMatchObject([{ title: 'Drama' }]);
  });
});

describe('fixCourses', () => {
  it('adds a meeting to each selected course that has none', async () => {
    const selectedIds = [await fixture.insertCourse('Band', []), await fixture.insertCourse('Choir', [])];
    const unselectedId = await fixture.insertCourse('Drama', []);

    await fixCourses(selectedIds, { kind: 'noMeeting', label: '', ...buildSlot('Period 2') });

    expect(await listGroups()).toMatchObject([{ courseIds: [unselectedId] }]);
  });

  it('moves only the meetings with the unknown label, and keeps their ids', async () => {
    const courseId = await fixture.insertCourse('Band', [buildSlot('P1', 'A day'), buildSlot('P2', 'B day')]);
    const [movedMeeting, otherMeeting] = (await fixture.getCourse(courseId)).meetings;

    await fixCourses([courseId], PERIOD_FIX);

    expect((await fixture.getCourse(courseId)).meetings).toEqual([
      { ...movedMeeting, periodLabel: 'Period 1' },
      otherMeeting,
    ]);
  });

  it.each([null, 'A day'])(
    'deletes a moved meeting with dayType %s that an existing meeting covers',
    async (dayType) => {
      const courseId = await fixture.insertCourse('Band', [buildSlot('P1', dayType), buildSlot('Period 1')]);
      const [, existingMeeting] = (await fixture.getCourse(courseId)).meetings;

      await fixCourses([courseId], PERIOD_FIX);

      expect((await fixture.getCourse(courseId)).meetings).toEqual([existingMeeting]);
    },
  );

  it('replaces an unknown day type', async () => {
    const courseId = await fixture.insertCourse('Band', [buildSlot('Period 1', 'C day')]);

    await fixCourses([courseId], { kind: 'unknownDayType', label: 'C day', dayType: 'B day' });

    expect((await fixture.getCourse(courseId)).meetings).toMatchObject([buildSlot('Period 1', 'B day')]);
  });

  it('sets the period group', async () => {
    const courseId = await fixture.insertCourse('Band', [buildSlot('Period 3')]);

    await fixCourses([courseId], { kind: 'missingPeriodGroup', label: 'Period 3', periodGroup: 'Lunch B' });

    expect(await fixture.getCourse(courseId)).toMatchObject({ periodGroup: 'Lunch B', problem: null });
  });

  it("increments the course's version", async () => {
    const courseId = await fixture.insertCourse('Band', [buildSlot('P1')]);

    await fixCourses([courseId], PERIOD_FIX);

    expect((await fixture.getCourse(courseId)).version).toBe(2);
  });

  it.each<[string, CourseFix]>([
    ['periodLabel', { kind: 'unknownPeriod', label: 'P1', periodLabel: 'Period 9' }],
    ['dayType', { kind: 'unknownDayType', label: 'C day', dayType: 'D day' }],
    ['periodGroup', { kind: 'missingPeriodGroup', label: 'Period 3', periodGroup: 'Lunch C' }],
  ])('refuses an unknown %s', async (fieldName, fix) => {
    const courseId = await fixture.insertCourse('Band', [
      buildSlot('P1'),
      buildSlot('Period 2', 'C day'),
      buildSlot('Period 3'),
    ]);

    await expect(fixCourses([courseId], fix)).rejects.toMatchObject({
      status: 422,
      field: `fix.${fieldName}`,
    });
  });

  it('refuses a course that another admin has already fixed', async () => {
    const courseId = await fixture.insertCourse('Band', [buildSlot('P1')]);
    await fixCourses([courseId], PERIOD_FIX);

    await expect(fixCourses([courseId], PERIOD_FIX)).rejects.toMatchObject({ code: 'version_conflict' });
  });

  it("refuses another school's course", async () => {
    const courseId = await otherSchool.insertCourse('Band', [buildSlot('P1')]);

    await expect(fixCourses([courseId], PERIOD_FIX)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('records the number of distinct courses in the audit log', async () => {
    const courseId = await fixture.insertCourse('Band', [buildSlot('P1')]);

    await fixCourses([courseId, courseId], PERIOD_FIX);

    expect(await fixture.listAuditDescriptions()).toEqual(['Set the period of 1 course to “Period 1”']);
  });
});
