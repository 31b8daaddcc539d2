import { screen } from '@testing-library/react-native';

import { launchRiversideAs } from '../../testing/activityFixtures';
import { restartApp } from '../../testing/launchApp';
import { fillField, pressControl } from '../../testing/screenActions';

it('lists joined clubs first, under My clubs', async () => {
  await launchRiversideAs('student');

  await pressControl('Clubs');

  const texts = await screen.findAllByText(/^(My clubs|All clubs|Jazz Band|Ceramics)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'My clubs',
    'Jazz Band',
    'All clubs',
    'Ceramics',
  ]);
});

it('searches offline, ignoring case and accents', async () => {
  const { phone } = await launchRiversideAs('student');
  phone.goOffline();
  await restartApp(phone);
  await pressControl('Clubs');

  await fillField('Search clubs', 'ESPANOL');

  expect(await screen.findByText('Club de Español')).toBeOnTheScreen();
  expect(screen.queryByText('Ceramics')).toBeNull();
});

it('shows an empty state if no club matches', async () => {
  await launchRiversideAs('student');
  await pressControl('Clubs');

  await fillField('Search clubs', 'polo');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

it('does not say that a club meets today on a holiday', async () => {
  await launchRiversideAs('student', { now: '2027-01-18T09:00-08:00' });

  await pressControl('Clubs');

  expect(await screen.findByText('Games · Mon 11:40 AM')).toBeOnTheScreen();
});
