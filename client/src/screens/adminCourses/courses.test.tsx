import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { courseEndpoints } from '@bellpack/domain/api/courses';
import { screen } from '@testing-library/react-native';

import { launchAdminTab } from '../../testing/adminFixtures';
import { findCourse } from '../../testing/scheduleAdminActions';
import {
  answerConfirmation,
  fillField,
  pickDateOrTime,
  pickOption,
  pressControl,
} from '../../testing/screenActions';
import {
  findConnectionError,
  findVersionConflictError,
  waitUntilTextIsAbsent,
} from '../../testing/screenQueries';
import type { TestPhone } from '../../testing/testPhone';
import { createClient } from '../../testing/testServer';

let school: SampleSchool;
let phone: TestPhone;

beforeEach(async () => {
  ({ school, phone } = await launchAdminTab('courses'));
  await pressControl('All courses, 15');
});

async function findStudentCourse(courseTitle: string) {
  const { courses } = await createClient(school.student).getPersonalData();
  return courses.find(({ title }) => title === courseTitle);
}

async function editBiologyAsAnotherAdmin(room: string) {
  const course = (await findCourse(school, 'Biology'))!;
  await createClient(school.admin).callEndpoint(courseEndpoints.updateCourse, {
    params: { courseId: course.id },
    body: { ...course, room, termIds: [], teacherIds: [] },
  });
}

async function openBiologyForm() {
  await pressControl(/^Biology/);
  await pressControl('Edit course');
  await screen.findByDisplayValue('Lab 2');
}

describe('the course list', () => {
  it('searches by teacher', async () => {
    await screen.findByText('Algebra II');

    await fillField('Search courses or teachers', 'lindqvist');

    await waitUntilTextIsAbsent('Algebra II');
    expect(screen.getByText('Chemistry')).toBeOnTheScreen();
  });
});

describe('the course form', () => {
  it('creates a course from pickers', async () => {
    await pressControl('Add a course');
    await fillField('Title', 'Astronomy');
    await pickOption('Teachers', 'Mr. Patel');
    await pressControl('Done');
    await pickOption('Terms', /^Semester 2/);
    await pressControl('Done');
    await pickOption('Period', /^Period 1/);
    await pressControl('Add a meeting time');
    await pickOption('Period (2)', /^Period 4/);
    await pickOption('Day (2)', 'B day');

    await pressControl('Save');

    await screen.findByText('No students yet');
    expect(await findCourse(school, 'Astronomy')).toMatchObject({
      teachers: [{ name: 'Mr. Patel' }],
      terms: [{ name: 'Semester 2' }],
      meetings: [
        { periodLabel: 'Period 4', dayType: 'B day' },
        { periodLabel: 'Period 1', dayType: null },
      ],
    });
  });

  it('requires a group for a period that has several', async () => {
    await openBiologyForm();
    await pickOption('Period', /^Period 3/);

    await pressControl('Save');

    expect(await screen.findByText(/“Period 3” depends on the group/)).toBeOnTheScreen();
  });

  it("keeps a meeting's id when it moves to another period", async () => {
    const [meeting] = (await findCourse(school, 'Biology'))!.meetings;
    await openBiologyForm();
    await pickOption('Period', /^Period 3/);
    await pickOption('Period group', /^Lunch B/);

    await pressControl('Save');

    await screen.findByText('Saved');
    expect(await findCourse(school, 'Biology')).toMatchObject({
      periodGroup: 'Lunch B',
      meetings: [{ ...meeting, periodLabel: 'Period 3' }],
    });
  });

  it("keeps a meeting's id when another meeting is added and removed", async () => {
    const { meetings } = (await findCourse(school, 'Biology'))!;
    await openBiologyForm();
    await pressControl('Add a meeting time');
    await pressControl('Remove meeting time 2');

    await pressControl('Save');

    await screen.findByText('Saved');
    expect(await findCourse(school, 'Biology')).toMatchObject({ meetings, version: 2 });
  });

  it("reports another admin's edit even after a refetch", async () => {
    await openBiologyForm();
    phone.enterBackground();
    await editBiologyAsAnotherAdmin('Lab 9');
    await phone.enterForeground();

    await pressControl('Save');

    expect(await findVersionConflictError()).toBeOnTheScreen();
  });

  it("opens with another admin's edit instead of the cached course", async () => {
    await pressControl(/^Biology/);
    await screen.findByText('Ava Nguyen');
    await editBiologyAsAnotherAdmin('Lab 9');

    await pressControl('Edit course');

    expect(await screen.findByDisplayValue('Lab 9')).toBeOnTheScreen();
  });

  it('keeps the input when a save fails offline', async () => {
    await openBiologyForm();
    await fillField('Room', 'Annex');
    phone.goOffline();

    await pressControl('Save');

    expect(await findConnectionError()).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Annex')).toBeOnTheScreen();
  });

  it('deletes a course after a confirmation with its student count', async () => {
    await openBiologyForm();

    await pressControl('Delete course');
    const dialog = await answerConfirmation(phone, 'Delete');

    await screen.findByText('Algebra II');
    expect(dialog.message).toContain('2 students');
    expect(await findCourse(school, 'Biology')).toBeUndefined();
  });
});

describe('enrollments', () => {
  it('adds several students', async () => {
    await pressControl(/^Chemistry/);
    await pressControl('Add students');
    await pickOption('Students', /^Maya Torres/);
    await pressControl(/^Ava Nguyen/);
    await pressControl('Done');

    await pressControl('Add to course');

    expect(await screen.findByText('Lab 1 · 4 students')).toBeOnTheScreen();
  });

  it('sets a last day', async () => {
    await pressControl(/^Biology/);
    await pressControl(/^Maya Torres/);
    await pickDateOrTime('Last day', '2027-01-22');

    await pressControl('Save');

    await screen.findByText(/Until Jan 22, 2027/);
    expect((await findStudentCourse('Biology'))?.enrollmentEndsOn).toBe('2027-01-22');
  });

  it('removes a student', async () => {
    await pressControl(/^Biology/);
    await pressControl(/^Maya Torres/);

    await pressControl('Remove from course');
    await answerConfirmation(phone, 'Remove');

    await screen.findByText('Lab 2 · 1 student');
    expect(await findStudentCourse('Biology')).toBeUndefined();
  });
});
