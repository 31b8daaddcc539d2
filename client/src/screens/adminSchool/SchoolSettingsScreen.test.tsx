import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import { schoolEndpoints } from '@bellpack/domain/api/schools';
import { screen } from '@testing-library/react-native';

import { launchAdminTab } from '../../testing/adminFixtures';
import { ONE_PIXEL_PNG } from '../../testing/sampleImage';
import {
  answerConfirmation,
  fillField,
  pickOption,
  pressControl,
  saveForm,
} from '../../testing/screenActions';
import { findVersionConflictError } from '../../testing/screenQueries';
import type { TestPhone } from '../../testing/testPhone';

async function openSchoolSettings() {
  const fixture = await launchAdminTab('bells');
  await pressControl('School settings');
  await screen.findByDisplayValue('Riverside High');
  return fixture;
}

async function addLogo(phone: TestPhone) {
  phone.imagePicker.selectedBytes = ONE_PIXEL_PNG;
  await pressControl(/^Add a logo/);
  await screen.findByText('Change logo');
}

it('saves the name, time zone and region', async () => {
  const { student } = await openSchoolSettings();

  await fillField('School name', 'Riverside Academy');
  await pickOption('Time zone', /^Anchorage/);
  await pickOption('State or region', 'Alaska');
  await saveForm();

  expect((await student.getSchoolData()).school).toMatchObject({
    name: 'Riverside Academy',
    timezone: 'America/Anchorage',
    regionCode: 'AK',
  });
});

it('replaces a helpline', async () => {
  const { student } = await openSchoolSettings();

  await pressControl('Remove helpline');
  await pressControl('Add a helpline');
  await fillField('Helpline name', 'Counseling office');
  await fillField('Phone number', '555-0100');
  await saveForm();

  expect((await student.getSchoolData()).school.helplines).toEqual([
    { name: 'Counseling office', phoneNumber: '555-0100', description: '' },
  ]);
});

it('uploads a logo without losing typed input', async () => {
  const { phone } = await openSchoolSettings();
  await fillField('School name', 'Riverside Academy');

  await addLogo(phone);

  expect(screen.getByDisplayValue('Riverside Academy')).toBeOnTheScreen();
});

it('removes the logo', async () => {
  const { phone } = await openSchoolSettings();
  await addLogo(phone);

  await pressControl('Remove logo');
  await answerConfirmation(phone, 'Remove');

  expect(await screen.findByText('Add a logo')).toBeOnTheScreen();
});

it("reports another admin's edit", async () => {
  const { otherAdmin } = await openSchoolSettings();
  const settings = await otherAdmin.callEndpoint(schoolEndpoints.getSchoolSettings);
  await otherAdmin.callEndpoint(schoolEndpoints.updateSchoolSettings, {
    body: { ...settings, name: 'Riverside Academy' },
  });

  await pressControl('Save');

  expect(await findVersionConflictError()).toBeOnTheScreen();
});

it('lists an action with its admin in the audit log', async () => {
  const { otherAdmin } = await openSchoolSettings();
  await otherAdmin.callEndpoint(calendarEndpoints.createDayType, {
    body: { name: 'Finals', isDefault: false },
  });

  await pressControl('Audit log');

  expect(await screen.findByLabelText(/^Created the day type “Finals”, Dana Whitfield/)).toBeOnTheScreen();
});

it('shows a finished checklist for a running school', async () => {
  await openSchoolSettings();

  await pressControl('Setup checklist');

  expect(await screen.findByText('Your school is ready')).toBeOnTheScreen();
});
