import { screen } from '@testing-library/react-native';

import { launchRiversideAs } from '../testing/activityFixtures';
import { setFontScale } from '../testing/scheduleScreens';
import { pressControl } from '../testing/screenActions';

const CLUB_ROW_PATTERN = /, (Arts|Culture|Games|Service|STEM) · /;

async function joinTuesdayClub() {
  await launchRiversideAs('student');
  await pressControl('Clubs');
  await pressControl(/^Club de Español,/);
  await pressControl('Join club');
  await screen.findByRole('button', { name: 'Leave club' });
  await pressControl('Back');
}

beforeAll(() => setFontScale(1));

it('acceptance 7: the Arts filter shows only Arts clubs', async () => {
  await launchRiversideAs('student');
  await pressControl('Clubs');
  await screen.findByRole('button', { name: /^Math League, STEM/ });

  await pressControl('Arts');

  const rows = screen.getAllByRole('button', { name: CLUB_ROW_PATTERN });
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Jazz Band, Arts · Thu 7:30 AM',
    'Ceramics, Arts · Wed 3:40 PM',
    'Drama Society, Arts · Today 3:45 PM',
  ]);
});

it("shows a joined Tuesday club in Tuesday's Today", async () => {
  await joinTuesdayClub();

  await pressControl('Today');

  expect(await screen.findByRole('button', { name: /^Club de Español, 3:40 PM/ })).toBeOnTheScreen();
});

it("shows a joined Tuesday club in Tuesday's column of Schedule", async () => {
  await joinTuesdayClub();

  await pressControl('Schedule');

  expect(await screen.findByRole('button', { name: /^Club de Español, Tuesday, Jan 12/ })).toBeOnTheScreen();
});
