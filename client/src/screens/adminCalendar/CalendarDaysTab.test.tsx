import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import { screen } from '@testing-library/react-native';

import { launchAdminTab } from '../../testing/adminFixtures';
import { waitForRoute } from '../../testing/navigationActions';
import { answerConfirmation, fillField, pickDateOrTime, pressControl } from '../../testing/screenActions';
import type { TestPhone } from '../../testing/testPhone';

describe('terms', () => {
  it('lists a new term', async () => {
    await launchAdminTab('calendar');
    await pressControl('Terms');

    await pressControl('Add a term');
    await fillField('Name', 'Summer');
    await pickDateOrTime('First day', '2027-07-06');
    await pickDateOrTime('Last day', '2027-07-30');
    await pressControl('Save');

    expect(await screen.findByLabelText('Summer, Jul 6, 2027 – Jul 30, 2027')).toBeOnTheScreen();
  });

  it("lists a term's new last day", async () => {
    await launchAdminTab('calendar');
    await pressControl('Terms');

    await pressControl(/^Semester 2/);
    await pickDateOrTime('Last day', '2027-06-30');
    await pressControl('Save');

    expect(await screen.findByText('Feb 22, 2027 – Jun 30, 2027')).toBeOnTheScreen();
  });

  it('names the course that prevents a deletion', async () => {
    const { phone } = await launchAdminTab('calendar');
    await pressControl('Terms');

    await pressControl(/^Semester 1/);
    await pressControl('Delete term');
    await answerConfirmation(phone, 'Delete');

    expect(await screen.findByText(/1 course uses it \(Health\)/)).toBeOnTheScreen();
  });
});

describe('day types', () => {
  it('renames one and makes it the default', async () => {
    await launchAdminTab('calendar');
    await pressControl('Day types');

    await pressControl('B day');
    await fillField('Name', 'Gold');
    await pressControl('Make default');
    await pressControl('Save');

    expect(await screen.findByLabelText('Gold, Default')).toBeOnTheScreen();
  });

  it('deletes an unused one', async () => {
    const { phone, student, otherAdmin } = await launchAdminTab('calendar');
    await otherAdmin.callEndpoint(calendarEndpoints.createDayType, {
      body: { name: 'Finals', isDefault: false },
    });
    await pressControl('Day types');

    await pressControl('Finals');
    await pressControl('Delete day type');
    await answerConfirmation(phone, 'Delete');

    await screen.findByText('Deleted');
    expect((await student.getSchoolData()).school.dayTypes).toEqual(['A day', 'B day']);
  });
});

describe('holidays', () => {
  async function reopenFirstHoliday(phone: TestPhone) {
    await pressControl('Holidays');
    await pressControl(/^Reopen, Martin Luther King/);
    await answerConfirmation(phone, 'Reopen');
    await screen.findByLabelText(/^Close again/);
  }

  it('reopens one', async () => {
    const { phone, resolveStudentDay } = await launchAdminTab('calendar');

    await reopenFirstHoliday(phone);

    expect((await resolveStudentDay('2027-01-18')).status).toBe('open');
  });

  it('closes a reopened one again', async () => {
    const { phone } = await launchAdminTab('calendar');
    await reopenFirstHoliday(phone);

    await pressControl(/^Close again/);
    await answerConfirmation(phone, 'Close again');

    expect(await screen.findByText('Jan 18, 2027 · No school')).toBeOnTheScreen();
  });
});

it('links to the calendar import', async () => {
  await launchAdminTab('calendar');

  await pressControl('Import a calendar file');

  await waitForRoute('Import', { kind: 'calendar' });
});
