import { screen } from '@testing-library/react-native';

import type { AdminParamList } from '../routes/paramLists';
import { submitJoinCode, submitProfile, submitSignUp } from '../testing/identityActions';
import { launchApp, quitApp } from '../testing/launchApp';
import { waitForRoute } from '../testing/navigationActions';
import { openNewSchoolConsole } from '../testing/newSchoolAdmin';
import { fillField, pickDateOrTime, pickOption, pressControl } from '../testing/screenActions';
import { findButton, getCountdown } from '../testing/screenQueries';
import { createTestPhone } from '../testing/testPhone';

jest.setTimeout(300_000);

async function saveAndReturnTo(expectedRouteName: keyof AdminParamList) {
  await pressControl('Save');
  await waitForRoute(expectedRouteName);
}

/** Period 2 runs from 08:55 to 09:45. */
async function addBellSchedule() {
  await pressControl('Add a bell schedule');
  await fillField('Name', 'Regular');
  await pickDateOrTime('End', '08:50');
  await pressControl(/^Add Period 2/);
  await saveAndReturnTo('AdminConsole');
}

async function addDayTypes() {
  await pressControl('Calendar Days', 'tab');
  await pressControl('Day types');
  await pressControl(/^Regular day/);
  await fillField('Name', 'A day');
  await saveAndReturnTo('DayTypes');
  await pressControl('Add a day type');
  await fillField('Name', 'B day');
  await saveAndReturnTo('DayTypes');
  await pressControl('Back');
}

async function addTerm() {
  await pressControl('Terms');
  await pressControl('Add a term');
  await fillField('Name', 'School year');
  await pickDateOrTime('First day', '2026-08-24');
  await pickDateOrTime('Last day', '2027-06-11');
  await saveAndReturnTo('Terms');
  await pressControl('Back');
}

/** The suggested rotation starts with an A day on Tuesday, 2027-01-12. */
async function fillRotation() {
  await pressControl('Fill a rotation');
  await pressControl('Fill the calendar');
  await waitForRoute('AdminConsole');
}

async function addCourse() {
  await pressControl('Courses & Rosters', 'tab');
  await pressControl('All courses, 0');
  await pressControl('Add a course');
  await fillField('Title', 'Astronomy');
  await fillField('Room', '214');
  await pickOption('Terms', /^School year/);
  await pressControl('Done');
  await pickOption('Period', /^Period 2/);
  await pickOption('Day', 'B day');
  await pressControl('Save');
  await screen.findByText('No students yet');
  await pressControl('Back');
  await pressControl('Back');
}

async function createJoinCode(): Promise<string> {
  await pressControl('Join Codes', 'tab');
  await pressControl('New join code');
  await pressControl('Create code');
  const joinCode = (await screen.findByText(/^[A-Z\d]{6}$/)).props.children;
  await pressControl('Back');
  return joinCode;
}

async function addEnrolledStudent() {
  await pressControl('Courses & Rosters', 'tab');
  await pressControl('Students, 0');
  await pressControl('Add a student');
  await fillField('Full name', 'Lena Ortiz');
  await fillField('Student number', '0012345');
  await pressControl('Save');
  await pickOption('Add to a course', /^Astronomy/);
  await screen.findByText('Added to Astronomy');
}

async function issueClaimCode(): Promise<string> {
  await pressControl('Issue a claim code');
  return (await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).props.children;
}

it("configures an empty school through the forms, so that a student's Today is correct", async () => {
  const adminPhone = await openNewSchoolConsole();
  await addBellSchedule();
  await addDayTypes();
  await addTerm();
  await fillRotation();
  await addCourse();
  const joinCode = await createJoinCode();
  await addEnrolledStudent();
  const claimCode = await issueClaimCode();
  await quitApp(adminPhone);

  // This date is a B day only if the rotation skipped the holiday on 2027-01-18.
  await launchApp(createTestPhone({ now: '2027-01-20T09:15-08:00' }));
  await submitSignUp();
  await submitJoinCode(joinCode);
  await fillField('Student number', '0012345');
  await fillField('Claim code', claimCode);
  await submitProfile('Lena');

  expect(await findButton(/^Astronomy, Now · Period 2 · until 9:45 AM.*Room 214/)).toBeOnTheScreen();
  expect(screen.getByText('B day')).toBeOnTheScreen();
  expect(getCountdown()).toHaveTextContent('30:00');
});
