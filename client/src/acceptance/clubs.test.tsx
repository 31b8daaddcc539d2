import { screen } from '@testing-library/react-native';

import { launchRiversideAs } from '../testing/activityFixtures';
import { pressControl } from '../testing/screenActions';
import { findButton } from '../testing/screenQueries';

const CLUB_ROW_PATTERN = /, (Arts|Culture|Games|Service|STEM) · /;

it('acceptance 7: the Arts filter shows only Arts clubs', async () => {
  await launchRiversideAs('student');
  await pressControl('Clubs');
  await findButton(/^Math League, STEM/);

  await pressControl('Arts');

  const rows = screen.getAllByRole('button', { name: CLUB_ROW_PATTERN });
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Jazz Band, Arts · Thu 7:30 AM',
    'Ceramics, Arts · Wed 3:40 PM',
    'Drama Society, Arts · Today 3:45 PM',
  ]);
});
