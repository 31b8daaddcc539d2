import { screen } from '@testing-library/react-native';

import { launchAppAs } from '../../testing/launchApp';
import { openScreen } from '../../testing/navigationActions';
import { fillField, pressControl } from '../../testing/screenActions';
import { createEmptySchool } from '../../testing/testServer';

async function openChecklistOfNewSchool() {
  await launchAppAs(await createEmptySchool());
  await openScreen('Admin');
  await pressControl('Open the checklist');
}

it('marks a step as done after its screen saves', async () => {
  await openChecklistOfNewSchool();

  await pressControl(/^Add a bell schedule, To do/);
  await fillField('Name', 'Regular');
  await pressControl('Save');

  expect(await screen.findByLabelText(/^Add a bell schedule, Done/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 6 steps done')).toBeOnTheScreen();
});

it.each([
  ['Set the terms', 'No terms yet'],
  ['Add courses', 'No courses yet'],
])('navigates from "%s" to its empty list', async (stepTitle, expectedText) => {
  await openChecklistOfNewSchool();

  await pressControl(stepTitle);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Plan the calendar', 'Calendar Days'],
  ['Add your students', 'Courses & Rosters'],
  ['Share a join code', 'Join Codes'],
])('navigates from "%s" to the %s tab', async (stepTitle, tabName) => {
  await openChecklistOfNewSchool();

  await pressControl(stepTitle);

  expect(await screen.findByRole('tab', { name: tabName, selected: true })).toBeOnTheScreen();
});
