import { bellScheduleEndpoints } from '@bellpack/domain/api/bellSchedules';
import { screen } from '@testing-library/react-native';

import { launchAdminTab } from '../../testing/adminFixtures';
import { waitForRoute } from '../../testing/navigationActions';
import {
  answerConfirmation,
  fillField,
  pickDateOrTime,
  pressControl,
  saveForm,
} from '../../testing/screenActions';
import {
  findConnectionError,
  findVersionConflictError,
  waitUntilTextIsAbsent,
} from '../../testing/screenQueries';

async function relabelSecondPeriod() {
  await pressControl(/^Regular,/);
  await pressControl(/^Period 2,/);
  await fillField('Period name', 'Block 2');
}

describe('a new bell schedule', () => {
  it('gets each further period with one press', async () => {
    const { student } = await launchAdminTab('bells');

    await pressControl('Add a bell schedule');
    await fillField('Name', 'Assembly');
    await pickDateOrTime('End', '08:40');
    await pressControl(/^Add Period 2/);
    await pressControl(/^Add Period 3/);
    await saveForm();

    expect((await student.getSchoolData()).bellSchedules[0]?.periods).toMatchObject([
      { label: 'Period 1', start: '08:00', end: '08:40' },
      { label: 'Period 2', start: '08:45', end: '09:25' },
      { label: 'Period 3', start: '09:30', end: '10:10' },
    ]);
  });

  it('saves a lunch with its group', async () => {
    const { student } = await launchAdminTab('bells');

    await pressControl('Add a bell schedule');
    await fillField('Name', 'Assembly');
    await pressControl('Add lunch or another period');
    await fillField('Period name', 'Lunch');
    await fillField('Group (optional)', 'Lunch A');
    await saveForm();

    expect((await student.getSchoolData()).bellSchedules[0]?.periods[1]).toMatchObject({
      label: 'Lunch',
      periodGroup: 'Lunch A',
    });
  });

  it('expands a collapsed period to show its error', async () => {
    await launchAdminTab('bells');
    await pressControl('Add a bell schedule');
    await fillField('Name', 'Assembly');
    await pickDateOrTime('End', '07:00');
    await pressControl(/^Period 1,/);

    await pressControl('Save');

    expect(await screen.findByText('End must be after start')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Period 1')).toBeOnTheScreen();
  });

  it('can start as a duplicate', async () => {
    const { student } = await launchAdminTab('bells');

    await pressControl(/^Half day,/);
    await pressControl('Duplicate');
    await screen.findByDisplayValue('Half day copy');
    await pressControl(/^Period 1,/);
    await pressControl('Remove period');
    await saveForm();

    expect((await student.getSchoolData()).bellSchedules.slice(0, 2)).toMatchObject([
      { name: 'Half day', periods: [{ label: 'Period 1' }, { label: 'Period 2' }] },
      { name: 'Half day copy', periods: [{ label: 'Period 2' }] },
    ]);
  });
});

describe('a changed period name', () => {
  it('propagates to the courses', async () => {
    const { student } = await launchAdminTab('bells');

    await relabelSecondPeriod();
    await saveForm();

    const { courses } = await student.getPersonalData();
    expect(courses.find(({ title }) => title === 'Biology')?.meetings).toMatchObject([
      { periodLabel: 'Block 2' },
    ]);
  });

  it('stays in one schedule if the rename is switched off', async () => {
    const { resolveStudentDay } = await launchAdminTab('bells');

    await relabelSecondPeriod();
    await pressControl('Rename “Period 2” to “Block 2” everywhere');
    await saveForm();

    expect((await resolveStudentDay('2027-01-12')).bellSchedule?.periods[1]?.label).toBe('Block 2');
    expect((await resolveStudentDay('2027-01-13')).bellSchedule?.periods[1]?.label).toBe('Period 2');
  });
});

it('marks a new default in the list', async () => {
  const { phone } = await launchAdminTab('bells');

  await pressControl(/^Half day,/);
  await pressControl('Make default');
  await answerConfirmation(phone, 'Make default');
  await screen.findByText('This is now the default');
  await pressControl('Back');

  expect(await screen.findByLabelText(/^Half day,.*Default$/)).toBeOnTheScreen();
});

it('removes a deleted schedule from the list', async () => {
  const { phone } = await launchAdminTab('bells');

  await pressControl(/^Half day,/);
  await pressControl('Delete bell schedule');
  await answerConfirmation(phone, 'Delete');

  await screen.findByText('Late start');
  await waitUntilTextIsAbsent('Half day');
});

it('lists the references that prevent a deletion', async () => {
  const { phone } = await launchAdminTab('bells');

  await pressControl(/^Late start,/);
  await pressControl('Delete bell schedule');
  await answerConfirmation(phone, 'Delete');

  expect(await screen.findByText(/\d+ calendar days use it/)).toBeOnTheScreen();
});

it("reports another admin's edit, even after a refetch", async () => {
  const { phone, school, otherAdmin } = await launchAdminTab('bells');
  await pressControl(/^Half day,/);
  await fillField('Name', 'Short day');
  await otherAdmin.callEndpoint(bellScheduleEndpoints.updateBellSchedule, {
    params: { bellScheduleId: school.ids['Half day']! },
    body: {
      name: 'Minimum day',
      periods: [{ label: 'Period 1', start: '08:00', end: '09:00', periodGroup: null }],
      version: 1,
    },
  });
  phone.enterBackground();
  await phone.enterForeground();
  await screen.findByText('Minimum day', { includeHiddenElements: true });

  await pressControl('Save');

  expect(await findVersionConflictError()).toBeOnTheScreen();
});

it('keeps the form offline and saves it after reconnecting', async () => {
  const { phone } = await launchAdminTab('bells');
  await pressControl(/^Half day,/);
  await fillField('Name', 'Short day');
  phone.goOffline();

  await pressControl('Save');
  await findConnectionError();
  await phone.goOnline();
  await saveForm();

  expect(await screen.findByText('Short day')).toBeOnTheScreen();
});

it('links to the bells import', async () => {
  await launchAdminTab('bells');

  await pressControl('Import a bells file');

  await waitForRoute('Import', { kind: 'bells' });
});
