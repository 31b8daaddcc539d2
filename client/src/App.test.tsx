import { randomUUID } from 'node:crypto';

import * as schoolDayModule from '@bellpack/domain/schedule/resolveSchoolDay';
import { act, screen } from '@testing-library/react-native';

import { launchAppAs, restartApp } from './testing/launchApp';
import { pressControl } from './testing/screenActions';
import { enqueueMutation, stubResponses } from './testing/syncFixtures';
import { createSchool } from './testing/testServer';
import { THEME_COLORS } from './theme/colors';

it('renders from the cache, in the saved theme, before any request is answered', async () => {
  const phone = await launchAppAs((await createSchool()).student);
  await phone.getServices().sync.enqueueAccountMutation({ type: 'setTheme', theme: 'dark' });
  phone.network.mode = 'hanging';

  await restartApp(phone);

  expect(await screen.findByText('ID Card')).toBeOnTheScreen();
  expect(screen.getByTestId('theme-root')).toHaveStyle({ backgroundColor: THEME_COLORS.dark.background });
});

it("shows the API's message for a refused edit", async () => {
  const phone = await launchAppAs((await createSchool()).student);
  stubResponses(phone, '/mutations', 404, { code: 'not_found', message: 'This club has closed' });

  await enqueueMutation(phone, { type: 'setClubMembership', clubId: randomUUID(), isMember: true });

  expect(await screen.findByText(/wasn’t saved\. This club has closed/)).toBeOnTheScreen();
});

describe('a render error', () => {
  afterEach(() => jest.restoreAllMocks());

  it('shows a retry button that restores the app', async () => {
    const phone = await launchAppAs((await createSchool()).student);
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const resolveSchoolDay = jest.spyOn(schoolDayModule, 'resolveSchoolDay').mockImplementation(() => {
      throw new Error('Injected render error');
    });
    act(() => phone.setNow('2027-01-13T17:00:00Z'));
    await screen.findByText('Something went wrong');
    resolveSchoolDay.mockRestore();

    await pressControl('Try again');

    expect(await screen.findByText('Wednesday, Jan 13')).toBeOnTheScreen();
  });
});
