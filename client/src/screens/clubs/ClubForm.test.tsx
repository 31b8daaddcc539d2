import { clubEndpoints } from '@bellpack/domain/api/clubs';
import { screen } from '@testing-library/react-native';

import { launchRiversideAs } from '../../testing/activityFixtures';
import { openAdminTab, openScreen } from '../../testing/navigationActions';
import {
  answerConfirmation,
  fillField,
  pickDateOrTime,
  pickOption,
  pressControl,
} from '../../testing/screenActions';
import { findButton, findVersionConflictError, waitUntilTextIsAbsent } from '../../testing/screenQueries';
import { createClient } from '../../testing/testServer';

describe('as the advisor', () => {
  async function openForm() {
    const fixture = await launchRiversideAs('teacher');
    await openScreen('ClubDetail', { clubId: fixture.clubId });
    await pressControl('Edit club');
    await screen.findByDisplayValue('Robotics Club');
    return fixture;
  }

  it('shows an edited meeting in Club Detail', async () => {
    await openForm();

    await pickOption('Day', 'Friday');
    await fillField('Location', 'Gym');
    await pressControl('Save');

    expect(await screen.findByLabelText('Friday, 3:40 – 5:00 PM · Gym')).toBeOnTheScreen();
  });

  it('hides the admin-only controls', async () => {
    await openForm();

    expect(screen.queryAllByLabelText(/^(Advisor|Active|Delete club)$/)).toEqual([]);
  });

  it('refuses a meeting that ends before it starts', async () => {
    await openForm();

    await pickDateOrTime('End of meeting 1', '15:00');
    await pressControl('Save');

    expect(await screen.findByText('End must be after start')).toBeOnTheScreen();
  });

  it("reports an admin's concurrent edit", async () => {
    const { school, clubId } = await openForm();
    const { callEndpoint } = createClient(school.admin);
    const params = { clubId };
    await callEndpoint(clubEndpoints.updateClub, {
      params,
      body: await callEndpoint(clubEndpoints.getClub, { params }),
    });

    await fillField('Name', 'Robotics Team');
    await pressControl('Save');

    expect(await findVersionConflictError()).toBeOnTheScreen();
  });
});

describe('as an admin', () => {
  async function openClubsTab() {
    const fixture = await launchRiversideAs('admin');
    await openAdminTab('clubs');
    return fixture;
  }

  it('creates a club with a new category, an advisor and a meeting', async () => {
    const { school } = await openClubsTab();

    await pressControl('Add a club');
    await fillField('Name', 'Running Club');
    await pressControl('New category');
    await fillField('Category name', 'Sports');
    await pickOption('Advisor', /^Ms\. Okafor/);
    await pressControl('Add a meeting');
    await pressControl('Save');

    await findButton(/^Running Club,/);
    const { clubs } = await createClient(school.student).getSchoolData();
    expect(clubs.find(({ name }) => name === 'Running Club')).toMatchObject({
      category: 'Sports',
      advisorMembershipId: school.teacher.membershipId,
      meetings: [{ weekday: 1 }],
    });
  });

  it('marks a deactivated club in the list', async () => {
    await openClubsTab();

    await pressControl(/^Ceramics,/);
    await pressControl('Active');
    await pressControl('Save');

    expect(await findButton(/^Ceramics,.*Inactive$/)).toBeOnTheScreen();
  });

  it('deletes a club after a confirmation', async () => {
    const { phone } = await openClubsTab();

    await pressControl(/^Ceramics,/);
    await pressControl('Delete club');
    await answerConfirmation(phone, 'Delete');

    await screen.findByText('Chess Club');
    await waitUntilTextIsAbsent('Ceramics');
  });

  it('searches the clubs', async () => {
    await openClubsTab();
    await screen.findByText('Ceramics');

    await fillField('Search clubs', 'chess');

    await waitUntilTextIsAbsent('Ceramics');
    expect(screen.getByText('Chess Club')).toBeOnTheScreen();
  });
});
