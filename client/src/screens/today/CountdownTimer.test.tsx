import { screen, waitFor } from '@testing-library/react-native';

import { Text } from '../../components/text/Text';
import { launchAppAs } from '../../testing/launchApp';
import { flushRendering } from '../../testing/screenActions';
import { findButton, getCountdown } from '../../testing/screenQueries';
import type { TestPhone } from '../../testing/testPhone';
import { createSchool } from '../../testing/testServer';

let phone: TestPhone;

async function advanceOneSecond() {
  phone.setNow('2027-01-12T11:11:20-08:00');
  await waitFor(() => expect(getCountdown()).toHaveTextContent('23:40'));
}

beforeEach(async () => {
  phone = await launchAppAs((await createSchool()).student);
  await findButton(/^World History, Now/);
  await flushRendering();
});

it('re-renders only the countdown on a tick', async () => {
  // An element gets a new props object whenever its parent renders.
  const previousProps = new Set(screen.UNSAFE_getAllByType(Text).map(({ props }) => props));

  await advanceOneSecond();

  const renderedTexts = screen.UNSAFE_getAllByType(Text).filter(({ props }) => !previousProps.has(props));
  expect(renderedTexts.map(({ props }) => props.children)).toEqual(['23:40', 'left']);
});

it('gives screen readers the minutes and not the seconds', async () => {
  await advanceOneSecond();

  expect(await findButton(/24 minutes left$/)).toBeOnTheScreen();
  expect(screen.queryByText('23:40')).toBeNull();
});

it('changes to the next item at the bell', async () => {
  phone.setNow('2027-01-12T11:35:00-08:00');

  expect(await findButton(/^Lunch, Now/)).toBeOnTheScreen();
});

it("changes to the next date at the school's midnight", async () => {
  phone.setNow('2027-01-13T00:00:00-08:00');

  expect(await screen.findByText('Wednesday, Jan 13')).toBeOnTheScreen();
});
