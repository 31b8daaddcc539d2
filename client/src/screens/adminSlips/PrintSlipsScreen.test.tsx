import { screen, waitFor } from '@testing-library/react-native';

import { launchAdminTab } from '../../testing/adminFixtures';
import { pickOption, pressControl } from '../../testing/screenActions';
import type { TestPhone } from '../../testing/testPhone';

let phone: TestPhone;

beforeEach(async () => {
  ({ phone } = await launchAdminTab('courses'));
  await pressControl(/^Print sign-up slips/);
});

it('shares the slips of one grade as a PDF', async () => {
  await pickOption('Grade', 'Grade 10');

  await pressControl('Create PDF');

  await waitFor(() => expect(phone.sharing.sharedFiles).toHaveLength(1));
  const { fileName, bytes } = phone.sharing.sharedFiles[0]!;
  expect(fileName).toBe('Sign-up slips - Grade 10.pdf');
  expect(String.fromCharCode(...bytes.subarray(0, 5))).toBe('%PDF-');
});

it('explains a selection that matches no student', async () => {
  await pickOption('Grade', 'Grade 3');

  await pressControl('Create PDF');

  expect(await screen.findByText(/^There are no students to print slips for/)).toBeOnTheScreen();
});
