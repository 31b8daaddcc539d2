import { randomUUID } from 'node:crypto';

import { PAGE_SIZE } from '@bellpack/domain/api/paging';
import { screen, waitFor } from '@testing-library/react-native';

import { submitJoinCode, submitProfile } from '../../testing/identityActions';
import { launchAppAs, restartApp } from '../../testing/launchApp';
import { openScreen, waitForRoute } from '../../testing/navigationActions';
import { createAnnouncement } from '../../testing/pushFixtures';
import { pressControl } from '../../testing/screenActions';
import { findButton, queryButton, waitUntilTextIsAbsent } from '../../testing/screenQueries';
import { createClient, createSchool, createUser } from '../../testing/testServer';

const NEWEST_TITLE = 'North lot closed this week';
const OLDEST_TITLE = 'Course requests are open';

async function openStudentInbox(extraAnnouncementCount = 0) {
  const school = await createSchool();
  for (let index = 0; index < extraAnnouncementCount; index++) await createAnnouncement(school);
  const phone = await launchAppAs(school.student);
  await openScreen('Announcements');
  return { school, phone };
}

/** Reads the list's data, because FlashList renders only the rows in view. */
function isListed(announcementId: string) {
  return JSON.stringify(
    screen.UNSAFE_getAllByProps({ testID: 'grouped-list' }).map(({ props }) => props.data),
  ).includes(announcementId);
}

describe('the inbox', () => {
  it('lists unread announcements, newest first', async () => {
    await openStudentInbox();

    const rows = await screen.findAllByRole('button', { name: /^Unread, / });

    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(NEWEST_TITLE, { exact: false });
  });

  it('removes the unread marker of an opened announcement', async () => {
    await openStudentInbox();

    await pressControl(NEWEST_TITLE);
    await pressControl('Back');

    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
    expect(queryButton(/^Unread, North lot/)).toBeNull();
  });

  it('marks all announcements read', async () => {
    await openStudentInbox();

    await pressControl('Mark all read');

    await waitFor(() => expect(screen.queryAllByRole('button', { name: /^Unread, / })).toHaveLength(0));
  });

  it('shows an announcement whose push arrives while it is open', async () => {
    const { school, phone } = await openStudentInbox();
    await createAnnouncement(school);

    phone.notifications.receivePush();

    expect(await findButton(/^Unread, Snow day/)).toBeOnTheScreen();
  });

  it('sends the read mark of an announcement opened offline once the phone reconnects', async () => {
    const { school, phone } = await openStudentInbox();
    phone.goOffline();
    await restartApp(phone);
    await openScreen('Announcements');

    await pressControl(NEWEST_TITLE);
    await phone.goOnline();

    await waitFor(async () => {
      const { readAnnouncementIds } = await createClient(school.student).getPersonalData();
      expect(readAnnouncementIds).toEqual([school.ids[NEWEST_TITLE]]);
    });
  });
});

describe('older announcements', () => {
  it('load on request', async () => {
    const { school } = await openStudentInbox(PAGE_SIZE);
    expect(isListed(school.ids[OLDEST_TITLE]!)).toBe(false);

    await pressControl('Show older announcements');

    await waitFor(() => expect(isListed(school.ids[OLDEST_TITLE]!)).toBe(true));
  });

  it('include an item that a new announcement moves out of the cached page', async () => {
    const { school, phone } = await openStudentInbox(PAGE_SIZE - 1);
    await pressControl('Show older announcements');
    await waitFor(() => expect(isListed(school.ids[OLDEST_TITLE]!)).toBe(true));

    await createAnnouncement(school, { title: 'Late start' });
    await phone.runSync();

    await findButton(/^Unread, Late start/);
    await waitFor(() => expect(isListed(school.ids[NEWEST_TITLE]!)).toBe(true));
  });

  it('need a connection', async () => {
    const { phone } = await openStudentInbox(PAGE_SIZE);
    phone.goOffline();

    await pressControl('Show older announcements');

    expect(await screen.findByText(/need an internet connection to see older/)).toBeOnTheScreen();
  });
});

describe('an inbox with more unread announcements than the cache holds', () => {
  /** The school's two earlier announcements precede the membership, so they do not count as unread. */
  beforeEach(async () => {
    const school = await createSchool();
    const phone = await launchAppAs(await createUser());
    await submitJoinCode(school.joinCodes.student);
    await submitProfile('Sam');
    await waitForRoute('Today');
    for (let index = 0; index <= PAGE_SIZE; index++) await createAnnouncement(school);
    await phone.runSync();
    await openScreen('Announcements');
  });

  it('counts those published since the member joined', async () => {
    expect(await screen.findByText(`${PAGE_SIZE + 1} unread`)).toBeOnTheScreen();
  });

  it('marks all of them read', async () => {
    await pressControl('Mark all read');

    await waitUntilTextIsAbsent(/\d+ unread/);
  });
});

describe('an announcement', () => {
  it('is downloaded if it is not cached', async () => {
    const { school } = await openStudentInbox();
    const announcementId = await createAnnouncement(school);

    await openScreen('AnnouncementDetail', { announcementId });

    expect(await screen.findByText('School is closed today.')).toBeOnTheScreen();
  });

  it('opens a link in its body', async () => {
    const { school, phone } = await openStudentInbox();
    const announcementId = await createAnnouncement(school, {
      body: 'Sign up at https://school.example/forms.',
    });
    await openScreen('AnnouncementDetail', { announcementId });

    await pressControl('https://school.example/forms', 'link');

    expect(phone.externalLinks.openedUrls).toEqual(['https://school.example/forms']);
  });

  it('shows an empty state if it was deleted', async () => {
    await openStudentInbox();

    await openScreen('AnnouncementDetail', { announcementId: randomUUID() });

    expect(await screen.findByText('This announcement is gone')).toBeOnTheScreen();
  });
});
