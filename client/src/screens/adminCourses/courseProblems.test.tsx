import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { bellScheduleEndpoints } from '@bellpack/domain/api/bellSchedules';
import { importEndpoints } from '@bellpack/domain/api/imports';
import { encodeImportUpload } from '@bellpack/domain/imports/importUpload';
import { screen } from '@testing-library/react-native';

import { launchAppAs } from '../../testing/launchApp';
import { openAdminTab } from '../../testing/navigationActions';
import { createCourse, findCourse } from '../../testing/scheduleAdminActions';
import { pickOption, pressControl } from '../../testing/screenActions';
import { createClient, createSchool } from '../../testing/testServer';

let school: SampleSchool;

beforeEach(async () => {
  school = await createSchool('lakeview');
});

async function launchCoursesTab() {
  const phone = await launchAppAs(school.admin);
  await openAdminTab('courses');
  return phone;
}

async function importRoster(csvText: string) {
  await createClient(school.admin).callEndpoint(importEndpoints.applyImport, {
    params: { importId: crypto.randomUUID() },
    query: { kind: 'roster' },
    body: encodeImportUpload({
      files: [{ name: 'roster.csv', bytes: new TextEncoder().encode(csvText) }],
      options: { mappings: [], terms: [], shouldDeactivateMissing: false },
    }),
  });
}

it('shows an empty state if no course has a problem', async () => {
  await launchCoursesTab();

  await pressControl('Needs attention, None');

  expect(await screen.findByText('Nothing to fix')).toBeOnTheScreen();
});

it('sets the period of all courses that have none', async () => {
  await createCourse(school, 'Band', []);
  await createCourse(school, 'Drama', []);
  await launchCoursesTab();
  await pressControl('Needs attention, 2');
  await pressControl('No period yet, 2 courses');
  await pickOption('Period', /^Period 7/);
  await pressControl('Select all');

  await pressControl('Set period');

  await screen.findByText('Nothing to fix');
  expect((await findCourse(school, 'Drama'))?.meetings).toMatchObject([
    { periodLabel: 'Period 7', dayType: null },
  ]);
});

it('replaces an imported period that no bell schedule has', async () => {
  await importRoster('Student ID,Student Name,Course,Period\n900001,Lena Ortiz,Homeroom,HR\n');
  await launchCoursesTab();
  await pressControl('Needs attention, 1');
  await pressControl(/^“HR” matches no period/);
  await pickOption('Period', /^Period 1/);

  await pressControl('Set period');

  await screen.findByText('Nothing to fix');
  expect((await findCourse(school, 'Homeroom'))?.meetings).toMatchObject([{ periodLabel: 'Period 1' }]);
});

it('requires a selection', async () => {
  await createCourse(school, 'Band', []);
  await launchCoursesTab();
  await pressControl('Needs attention, 1');
  await pressControl(/^No period yet/);
  await pickOption('Period', /^Period 7/);

  await pressControl('Set period');

  expect(await screen.findByText('Choose at least one')).toBeOnTheScreen();
});

it('sets the period group of only the selected courses', async () => {
  await createCourse(school, 'Band', [{ dayType: null, periodLabel: 'Period 5' }]);
  const periods = ['Grade 6', 'Grade 7'].map((periodGroup) => ({
    label: 'Period 5',
    start: '12:00',
    end: '12:45',
    periodGroup,
  }));
  await createClient(school.admin).callEndpoint(bellScheduleEndpoints.createBellSchedule, {
    body: { name: 'Assembly', periods },
  });
  await launchCoursesTab();
  await pressControl('Needs attention, 2');
  await pressControl(/^“Period 5” needs a period group/);
  await pickOption('Period group', /^Grade 7/);
  await pressControl(/^Choir/);

  await pressControl('Set period group');

  await screen.findByText('1 course');
  expect((await findCourse(school, 'Choir'))?.periodGroup).toBe('Grade 7');
  expect((await findCourse(school, 'Band'))?.periodGroup).toBeNull();
});

it('disables the back button while a fix is being saved', async () => {
  await createCourse(school, 'Band', []);
  const phone = await launchCoursesTab();
  await pressControl('Needs attention, 1');
  await pressControl(/^No period yet/);
  await pickOption('Period', /^Period 7/);
  await pressControl('Select all');
  phone.network.mode = 'hanging';

  await pressControl('Set period');

  expect(await screen.findByRole('button', { name: 'Back', disabled: true })).toBeOnTheScreen();
});
