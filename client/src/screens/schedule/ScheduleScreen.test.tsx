import { randomUUID } from 'node:crypto';

import type { SampleSchool, SampleUser } from '@bellpack/dev/seed/sampleSchool';
import { buildEntryFields, buildPeriod } from '@bellpack/domain/testing/builders';
import { screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { launchAppAs } from '../../testing/launchApp';
import { waitForRoute } from '../../testing/navigationActions';
import { updateDefaultBells } from '../../testing/scheduleAdminActions';
import { pickDateOrTime, pressControl } from '../../testing/screenActions';
import { findButton, queryButton } from '../../testing/screenQueries';
import { setFontScale } from '../../testing/setFontScale';
import { enqueueMutation } from '../../testing/syncFixtures';
import type { TestPhoneOptions } from '../../testing/testPhone';
import { createSchool } from '../../testing/testServer';

let school: SampleSchool;

async function openSchedule(user: SampleUser, options?: TestPhoneOptions) {
  const phone = await launchAppAs(user, options);
  await pressControl('Schedule');
  return phone;
}

beforeEach(async () => {
  setFontScale(1);
  school = await createSchool();
});

describe('navigation', () => {
  it('opens on the coming week on a Saturday without weekend entries', async () => {
    await openSchedule(school.student, { now: '2027-01-16T10:00-08:00' });

    expect(await screen.findByText('Jan 18 – 22')).toBeOnTheScreen();
  });

  it('shows the next week after a swipe to the left', async () => {
    await openSchedule(school.student);

    fireGestureHandler(getByGestureTestId('week-swipe'), [{ state: State.END, translationX: -120 }]);

    expect(await screen.findByText('Jan 18 – 22')).toBeOnTheScreen();
  });

  it('returns to the current week', async () => {
    await openSchedule(school.student);
    await pressControl('Previous week');

    await pressControl('Go to today');

    expect(await screen.findByText('Jan 11 – 15')).toBeOnTheScreen();
  });

  it.each([
    ['Add to schedule', 'EditEntry'],
    ['Edit schedule', 'EditSchedule'],
    [/^Biology, Monday/, 'ClassDetail'],
  ] as const)('navigates from %s to %s', async (buttonName, expectedRoute) => {
    await openSchedule(school.student);

    await pressControl(buttonName);

    await waitForRoute(expectedRoute);
  });
});

describe('the week', () => {
  it('shows an entry with weekday 7 on Sunday', async () => {
    const phone = await openSchedule(school.student);
    const fields = buildEntryFields({ days: { kind: 'weekdays', weekdays: [7] } });

    await enqueueMutation(phone, { type: 'createEntry', entryId: randomUUID(), fields });

    expect(await findButton('Piano, Sunday, Jan 10, 4:00 – 5:00 PM')).toBeOnTheScreen();
  });

  it("shows only the next term's course in a week of that term", async () => {
    await openSchedule(school.student);

    await pickDateOrTime(/Choose a date/, '2027-02-22');

    expect(await screen.findAllByRole('button', { name: /^Economics/ })).not.toHaveLength(0);
    expect(queryButton(/^Health/)).toBeNull();
  });

  it('keeps a class in Period 1 after Period 0 is inserted', async () => {
    await updateDefaultBells(school, (periods) => [buildPeriod('Period 0', '07:30', '08:15'), ...periods]);

    await openSchedule(school.student);

    expect(await findButton(/^Algebra II, Monday, Jan 11, 8:25 – 9:55 AM/)).toBeOnTheScreen();
  });

  it('shows the title and room of a 45-minute class', async () => {
    await openSchedule((await createSchool('lakeview')).student);

    const block = within(await findButton(/^Social Studies, Monday/));

    expect(block.getAllByText(/./).map(({ props }) => props.children)).toEqual(['Social', 'Studies', '25']);
  });

  it('is a list at 200% text size', async () => {
    setFontScale(2);

    await openSchedule(school.student);

    expect(await findButton('Biology, 11:05 AM – 12:15 PM · Lab 2')).toBeOnTheScreen();
  });

  it('shows no classes for uncached dates while offline', async () => {
    const phone = await openSchedule(school.student);
    phone.goOffline();

    await pickDateOrTime(/Choose a date/, '2026-11-11');

    expect(await screen.findByText(/aren’t saved on this phone/)).toBeOnTheScreen();
    expect(queryButton(/^Biology/)).toBeNull();
  });
});

describe('other roles', () => {
  it("shows a teacher's teaching schedule", async () => {
    await openSchedule(school.teacher);

    expect(await findButton(/^Civics, Monday, Jan 11, 10:05 – 11:35 AM/)).toBeOnTheScreen();
    expect(queryButton(/^Biology/)).toBeNull();
  });

  it("shows only the second child's classes after a parent switches", async () => {
    await openSchedule(school.parent);
    await pressControl('Maya Torres', 'tab');
    await findButton(/^Biology, Monday/);

    await pressControl('Diego Torres', 'tab');

    expect(await findButton(/^French, Monday/)).toBeOnTheScreen();
    expect(queryButton(/^Biology/)).toBeNull();
  });
});
