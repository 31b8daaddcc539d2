import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import { screen } from '@testing-library/react-native';

import { launchAdminTab } from '../../testing/adminFixtures';
import {
  answerConfirmation,
  fillField,
  pickDateOrTime,
  pickOption,
  pressControl,
} from '../../testing/screenActions';
import { findConnectionError, findVersionConflictError } from '../../testing/screenQueries';

describe('one day', () => {
  it('shows its new day type and bells in the grid', async () => {
    await launchAdminTab('calendar');

    await pressControl(/^Thursday, Jan 14/);
    await pickOption('Day type', 'A day');
    await pickOption('Bell schedule', /^Half day/);
    await pressControl('Save');

    expect(await screen.findByLabelText(/^Thursday, Jan 14, A day.*Half day/)).toBeOnTheScreen();
  });

  it('has school again after a reset', async () => {
    const { phone } = await launchAdminTab('calendar');

    await pressControl(/^Friday, Jan 22/);
    await pressControl('Reset to the default');
    await answerConfirmation(phone, 'Reset');

    expect(await screen.findByLabelText('Friday, Jan 22, A day')).toBeOnTheScreen();
  });

  it("reports another admin's edit and shows it when reopened", async () => {
    const { phone, otherAdmin } = await launchAdminTab('calendar');
    await pressControl(/^Saturday, Jan 16/);
    await fillField('Note (optional)', 'Building closed');
    await otherAdmin.callEndpoint(calendarEndpoints.editCalendarDays, {
      body: {
        startsOn: '2027-01-16',
        endsOn: '2027-01-16',
        noSchool: false,
        note: 'Make-up day',
        expectedDays: [],
      },
    });

    await pressControl('Save');
    await findVersionConflictError();
    await pressControl('Back');
    await answerConfirmation(phone, 'Discard');
    await pressControl(/^Saturday, Jan 16/);

    expect(await screen.findByDisplayValue('Make-up day')).toBeOnTheScreen();
  });

  it('keeps its input when saved offline', async () => {
    const { phone } = await launchAdminTab('calendar');
    await screen.findByText('Plan the year');
    phone.goOffline();

    await pressControl(/^Thursday, Jan 14/);
    await fillField('Note (optional)', 'Pep rally');
    await pressControl('Save');

    expect(await findConnectionError()).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Pep rally')).toBeOnTheScreen();
  });
});

it('closes the days of a break', async () => {
  await launchAdminTab('calendar');

  await pressControl('Add a break');
  await pickDateOrTime('First day', '2027-01-25');
  await pickDateOrTime('Last day', '2027-01-29');
  await fillField('Name', 'Ski week');
  await pressControl('Save');

  expect(await screen.findAllByLabelText(/No school.*Ski week/)).toHaveLength(5);
});

it("changes a range's bells and keeps its day types and days off", async () => {
  await launchAdminTab('calendar');

  await pressControl('Edit several days');
  await pickDateOrTime('Last day', '2027-01-19');
  await pickOption('Bell schedule', /^Half day/);
  await pressControl('Save');

  expect(await screen.findByLabelText(/^Tuesday, Jan 19, B day.*Half day/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Monday, Jan 18, No school/)).toBeOnTheScreen();
});

it('refuses a range that is only a holiday', async () => {
  await launchAdminTab('calendar');

  await pressControl('Edit several days');
  await pickDateOrTime('First day', '2027-01-18');
  await pickDateOrTime('Last day', '2027-01-18');
  await pressControl('Save');

  expect(await screen.findByText('These dates have no school day')).toBeOnTheScreen();
});
