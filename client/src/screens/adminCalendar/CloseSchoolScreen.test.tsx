import { screen } from '@testing-library/react-native';

import { launchAdminTab } from '../../testing/adminFixtures';
import {
  answerConfirmation,
  fillField,
  pickDateOrTime,
  pickOption,
  pressControl,
} from '../../testing/screenActions';
import { findConnectionError } from '../../testing/screenQueries';
import type { TestPhone } from '../../testing/testPhone';

async function openClosureForm(sampleName?: 'lakeview') {
  const fixture = await launchAdminTab('calendar', sampleName);
  await pressControl('Close school or delay the start');
  await screen.findByDisplayValue('No school Wednesday, Jan 13');
  return fixture;
}

async function submitClosure(phone: TestPhone, buttonLabel: string) {
  await pressControl(buttonLabel);
  await answerConfirmation(phone, buttonLabel);
  await screen.findByText('Calendar changed and announcement sent');
}

it('closes school, shifts the rotation and sends the prefilled announcement', async () => {
  const { phone, student, resolveStudentDay } = await openClosureForm();

  await pressControl('Shift the rotation, Thu, Jan 14 becomes A day');
  await fillField('Reason (optional)', 'Snow');
  await submitClosure(phone, 'Close and announce');

  expect(await resolveStudentDay('2027-01-13')).toMatchObject({ status: 'closed', note: 'Snow' });
  expect((await resolveStudentDay('2027-01-14')).dayType).toBe('A day');
  expect((await student.getSchoolData()).announcements[0]?.body).toBe(
    'School is closed on Wednesday, Jan 13. Reason: Snow. Thursday, Jan 14 follows the A day schedule.',
  );
});

it('keeps the rotation by default', async () => {
  const { phone, resolveStudentDay } = await openClosureForm();

  await submitClosure(phone, 'Close and announce');

  expect((await resolveStudentDay('2027-01-14')).dayType).toBe('B day');
});

it('offers no shift in a school without a rotation', async () => {
  await openClosureForm('lakeview');

  expect(screen.queryByText('Shift the rotation')).not.toBeOnTheScreen();
});

it('delays the start in a school without a late bell schedule', async () => {
  const { phone, student, resolveStudentDay } = await openClosureForm('lakeview');

  await pressControl('Delay the start');
  await pressControl('Decrease Delay');
  await submitClosure(phone, 'Delay and announce');

  expect((await resolveStudentDay('2027-01-13')).bellSchedule?.periods[0]?.start).toBe('09:55');
  expect((await student.getSchoolData()).announcements[0]?.body).toMatch(/^School starts at 9:55/);
});

it("announces a chosen schedule's first bell", async () => {
  await openClosureForm();

  await pressControl('Delay the start');
  await pickDateOrTime('Date', '2027-01-14');
  await pickOption('Bell schedule', /^Late start/);

  expect(await screen.findByDisplayValue(/^School starts at 9:45.AM on Thursday, Jan 14/)).toBeOnTheScreen();
});

it('keeps an edited message when the date changes', async () => {
  await openClosureForm();
  await fillField('Message', 'Stay warm.');

  await pickDateOrTime('Date', '2027-01-14');

  expect(await screen.findByDisplayValue('No school Thursday, Jan 14')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Stay warm.')).toBeOnTheScreen();
});

it('closes without a confirmation while the announcement is only prefilled', async () => {
  await openClosureForm();

  await pressControl('Back');

  expect(await screen.findByText('Plan the year')).toBeOnTheScreen();
});

it('says that the silent update may be dropped', async () => {
  await openClosureForm();

  expect(screen.getByText(/silent update, which iOS and Android may drop/)).toBeOnTheScreen();
});

it('keeps the announcement when it is sent offline', async () => {
  const { phone } = await openClosureForm();
  await fillField('Message', 'Stay warm.');
  phone.goOffline();

  await pressControl('Close and announce');
  await answerConfirmation(phone, 'Close and announce');

  expect(await findConnectionError()).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Stay warm.')).toBeOnTheScreen();
});
