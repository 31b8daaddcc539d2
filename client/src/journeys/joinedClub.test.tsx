import { launchRiversideAs } from '../testing/activityFixtures';
import { pressControl } from '../testing/screenActions';
import { findButton } from '../testing/screenQueries';
import { setFontScale } from '../testing/setFontScale';

async function joinTuesdayClub() {
  await launchRiversideAs('student');
  await pressControl('Clubs');
  await pressControl(/^Club de Español,/);
  await pressControl('Join club');
  await findButton('Leave club');
  await pressControl('Back');
}

beforeAll(() => setFontScale(1));

it("shows a joined Tuesday club in Tuesday's Today", async () => {
  await joinTuesdayClub();

  await pressControl('Today');

  expect(await findButton(/^Club de Español, 3:40 PM/)).toBeOnTheScreen();
});

it("shows a joined Tuesday club in Tuesday's column of Schedule", async () => {
  await joinTuesdayClub();

  await pressControl('Schedule');

  expect(await findButton(/^Club de Español, Tuesday, Jan 12/)).toBeOnTheScreen();
});
