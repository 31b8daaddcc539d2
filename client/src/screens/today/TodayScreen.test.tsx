import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, launchAppAs, quitApp, restartApp } from '../../testing/launchApp';
import { editCalendarDay } from '../../testing/scheduleAdminActions';
import { findButton, getCountdown, queryButton } from '../../testing/screenQueries';
import { stubResponses } from '../../testing/syncFixtures';
import { createTestPhone } from '../../testing/testPhone';
import { createClient, createSchool } from '../../testing/testServer';

/** Shared by the tests that change no server data. */
let riverside: SampleSchool;

beforeAll(async () => {
  riverside = await createSchool();
});

describe('the countdown card', () => {
  it.each([
    ['before school', '2027-01-12T07:10:00', /^Health, Next · Period 1 · 8:25 AM/, '1:15:00'],
    ['in class', '2027-01-12T11:11:19', /^World History, Now · Period 2 · until 11:35 AM/, '23:41'],
    ['between classes', '2027-01-12T10:00:30', /^World History, Next/, '4:30'],
    ['at lunch', '2027-01-12T11:40:00', /^Lunch, Now · until 12:10 PM/, '30:00'],
    ['after school', '2027-01-12T15:35:00', /^Classes are over for today, Algebra II, Tomorrow/, '18:10:00'],
    ['on a long weekend', '2027-01-16T08:00:00', /^No classes today, Health, Tue, Jan 19.*3 days/, '0:25:00'],
    ['on the last day of a term', '2027-02-19T09:10:00', /, Now · Period 1/, '45:00'],
  ])('counts down %s', async (_state, localTime, expectedLabel, expectedDigits) => {
    await launchAppAs(riverside.student, { now: `${localTime}-08:00` });

    expect(await findButton(expectedLabel)).toBeOnTheScreen();
    expect(getCountdown()).toHaveTextContent(expectedDigits);
  });

  it("shows the other lunch group in class during the first group's lunch", async () => {
    await launchAppAs(riverside.classmate, { now: '2027-01-12T11:40-08:00' });

    expect(await findButton(/^Geography, Now · Period 3 · until 12:25 PM/)).toBeOnTheScreen();
  });

  it("uses the school's timezone on a phone in another one", async () => {
    await launchAppAs(riverside.student, { now: '2027-01-12T19:00Z', timezone: 'America/New_York' });

    expect(await findButton(/^World History.*35 minutes left$/)).toBeOnTheScreen();
    expect(screen.getByText(/school’s time zone \(Los Angeles\)/)).toBeOnTheScreen();
  });
});

describe('the day', () => {
  it('keeps its day type after school and lists the next school day', async () => {
    await launchAppAs(riverside.student, { now: '2027-01-12T15:35-08:00' });

    expect(await screen.findByText('B day')).toBeOnTheScreen();
    expect(queryButton('Biology, 11:05 AM – 12:15 PM · Lab 2')).toBeOnTheScreen();
  });

  it('names a special bell schedule', async () => {
    await launchAppAs(riverside.student, { now: '2027-01-13T07:00-08:00' });

    expect(await screen.findByText('Late start · First bell 9:45 AM')).toBeOnTheScreen();
  });

  it.each(['Pacific/Auckland', 'Pacific/Honolulu'])(
    'is "No school" with its note on a phone in %s',
    async (timezone) => {
      await launchAppAs(riverside.student, { now: '2027-01-22T01:00-08:00', timezone });

      expect(await screen.findByText('No school')).toBeOnTheScreen();
      expect(screen.getByText('Teacher workday')).toBeOnTheScreen();
    },
  );

  it("lists today's events", async () => {
    await launchAppAs(riverside.student);

    expect(await findButton(/^Band concert, 7:00.*Auditorium/)).toBeOnTheScreen();
  });

  it('drops the periods that a half day omits on pull-to-refresh', async () => {
    const school = await createSchool();
    await launchAppAs(school.student);
    await findButton(/^Studio Art/);
    await editCalendarDay(school, '2027-01-12', { noSchool: false, bellScheduleId: school.ids['Half day'] });

    screen.getByTestId('screen').props.refreshControl.props.onRefresh();

    await waitFor(() => expect(queryButton(/^Studio Art/)).not.toBeOnTheScreen());
  });

  it('marks a class without a lunch group as not confirmed', async () => {
    const personalData = await createClient(riverside.student).getPersonalData();
    const courses = personalData.courses.map((course) => ({ ...course, periodGroup: null }));
    const phone = createTestPhone({ token: riverside.student.token });
    stubResponses(phone, '/personal-data', 200, { ...personalData, courses });

    await launchApp(phone);

    expect(
      await findButton('Studio Art, 11:40 AM – 1:45 PM · Room 12 · Time not confirmed'),
    ).toBeOnTheScreen();
  });
});

describe('a cold start', () => {
  it("shows the next day's classes and the last update while offline", async () => {
    const phone = await launchAppAs(riverside.student);
    await quitApp(phone);
    phone.goOffline();
    phone.setNow('2027-01-13T10:00-08:00');

    await launchApp(phone);

    expect(await findButton(/^Algebra II, Now/)).toBeOnTheScreen();
    expect(screen.getByText(/^Offline · Last updated .*11:11 AM/)).toBeOnTheScreen();
  });

  it('renders from the cache while requests hang', async () => {
    const phone = await launchAppAs(riverside.student);
    phone.network.mode = 'hanging';

    await restartApp(phone);

    expect(await findButton(/^World History, Now/)).toBeOnTheScreen();
  });
});
