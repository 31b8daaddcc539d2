import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { screen, waitFor } from '@testing-library/react-native';

import { launchAppAs } from '../../testing/launchApp';
import { openAdminTab } from '../../testing/navigationActions';
import {
  createAnnouncement,
  listAdminAnnouncements,
  runNextPushAttempt,
  setPushStatus,
  startPushPhone,
} from '../../testing/pushFixtures';
import { answerConfirmation, fillField, pressControl } from '../../testing/screenActions';
import { findButton, waitUntilTextIsAbsent } from '../../testing/screenQueries';
import { createClient, createSchool } from '../../testing/testServer';

const SCHEDULE = { timing: 'scheduled', sendDate: '2027-01-13', sendTime: '07:30' } as const;

async function openReport(school: SampleSchool) {
  const phone = await launchAppAs(school.admin);
  await openAdminTab('announcements');
  await pressControl(/^Snow day, /);
  return phone;
}

it('shows how many recipients have read the announcement', async () => {
  const school = await createSchool();
  const announcementId = await createAnnouncement(school, { audienceRoles: ['student'] });
  await createClient(school.student).sendMutation({
    type: 'markAnnouncementsRead',
    announcementIds: [announcementId],
  });

  await openReport(school);

  expect(await screen.findByText('Read by 1 of 2')).toBeOnTheScreen();
});

it('delivers a failed announcement on Retry', async () => {
  const school = await createSchool();
  const { pushToken } = await startPushPhone(school.parent);
  await setPushStatus(pushToken, 'failed');
  const announcementId = await createAnnouncement(school);
  await waitFor(async () => {
    await runNextPushAttempt(announcementId);
    expect(await listAdminAnnouncements(school, 'Snow day')).toMatchObject([{ state: 'failed' }]);
  });
  await setPushStatus(pushToken, 'delivered');
  await openReport(school);

  await pressControl('Retry');

  expect(await screen.findByLabelText('Delivered, 1 phone')).toBeOnTheScreen();
});

it('keeps the send time when a scheduled announcement is edited', async () => {
  const school = await createSchool();
  await createAnnouncement(school, SCHEDULE);
  await openReport(school);

  await pressControl('Edit');
  await fillField('Title', 'Ice day');
  await pressControl('Schedule', 'button');

  expect(await findButton(/^Ice day, Scheduled · Jan 13, 7:30\sAM/)).toBeOnTheScreen();
});

it('keeps a canceled announcement as a draft', async () => {
  const school = await createSchool();
  await createAnnouncement(school, SCHEDULE);
  const phone = await openReport(school);

  await pressControl('Cancel sending');
  await answerConfirmation(phone, 'Cancel sending');

  await screen.findByText('Moved to drafts');
  expect(await listAdminAnnouncements(school, 'Snow day')).toMatchObject([{ state: 'draft' }]);
});

it('removes a deleted announcement from the list', async () => {
  const school = await createSchool();
  await createAnnouncement(school);
  const phone = await openReport(school);

  await pressControl('Delete announcement');
  await answerConfirmation(phone, 'Delete');

  await findButton('New announcement');
  await waitUntilTextIsAbsent('Snow day');
});
