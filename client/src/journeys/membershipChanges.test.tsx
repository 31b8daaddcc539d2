import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { memberEndpoints } from '@bellpack/domain/api/members';
import { rosterEndpoints } from '@bellpack/domain/api/roster';

import { changeEntryRoom, openEntryForm } from '../testing/entryActions';
import { submitJoinCode } from '../testing/identityActions';
import { launchApp, launchAppAs } from '../testing/launchApp';
import { openScreen, waitForRoute } from '../testing/navigationActions';
import { createPermittedPhone, listPendingByTitle } from '../testing/reminderFixtures';
import { answerConfirmation, fillField, pressControl } from '../testing/screenActions';
import { findButton, waitUntilTextIsAbsent } from '../testing/screenQueries';
import type { TestPhone } from '../testing/testPhone';
import { addMembership, createClient, createSchool } from '../testing/testServer';

let school: SampleSchool;
let admin: ReturnType<typeof createClient>;
let phone: TestPhone;

beforeEach(async () => {
  school = await createSchool('lakeview');
  admin = createClient(school.admin);
});

describe('a teacher who is promoted while the app is open', () => {
  beforeEach(async () => {
    phone = await launchAppAs(school.teacher);
    await pressControl(/^More/);
    await admin.callEndpoint(memberEndpoints.promoteMember, {
      params: { membershipId: school.teacher.membershipId },
    });
    await phone.runSync();
    await pressControl('Admin console');
    await findButton('Add a bell schedule');
  });

  it('can use the admin console', async () => {
    await pressControl('Join Codes', 'tab');

    expect(await findButton(new RegExp(`^${school.joinCodes.parent}`))).toBeOnTheScreen();
  });

  it('leaves the admin console at the first refused request after a demotion', async () => {
    await admin.callEndpoint(memberEndpoints.demoteMember, {
      params: { membershipId: school.teacher.membershipId },
    });

    await pressControl('Join Codes', 'tab');

    await waitForRoute('More');
  });
});

describe('a student with the app open', () => {
  beforeEach(async () => {
    phone = createPermittedPhone(school.student);
    await launchApp(phone);
  });

  it('loses the school and its reminders after a removal', async () => {
    await openEntryForm('Math 7');
    await admin.callEndpoint(memberEndpoints.removeMember, {
      params: { membershipId: school.student.membershipId },
    });

    await phone.runSync();

    await waitForRoute('JoinSchool');
    expect(phone.notifications.getPendingNotifications()).toEqual([]);
  });

  it('loses the classes and their reminders after a deactivation', async () => {
    await admin.callEndpoint(rosterEndpoints.deactivateRosterEntry, {
      params: { rosterEntryId: school.student.rosterEntryId! },
    });

    await phone.runSync();

    await waitUntilTextIsAbsent('Math 7');
    expect(listPendingByTitle(phone, 'Math 7')).toEqual([]);
  });

  it('keeps a customization through a claim reset and a new claim', async () => {
    const params = {
      rosterEntryId: school.student.rosterEntryId!,
      membershipId: school.student.membershipId,
    };
    await changeEntryRoom(phone, 'Math 7', 'Annex');
    await admin.callEndpoint(rosterEndpoints.resetClaim, { params });
    const { code } = await admin.callEndpoint(rosterEndpoints.issueRosterCode, {
      params,
      body: { kind: 'claim' },
    });
    await phone.runSync();

    await pressControl('Enter code');
    await fillField('Student number', '710244');
    await fillField('Claim code', code);
    await pressControl('Connect');

    expect(await findButton(/^Math 7.*Annex/)).toBeOnTheScreen();
  });

  it('sees the other school after leaving the active one', async () => {
    await addMembership(school.student, { schoolId: (await createSchool()).schoolId, roles: ['student'] });
    await phone.runSync();
    await openScreen('Settings');

    await pressControl(/^Leave/);
    await answerConfirmation(phone, 'Leave');
    await findButton(/Riverside High/);
    await pressControl('Back');

    expect(await findButton(/^Riverside High.*switch school/)).toBeOnTheScreen();
  });

  it("returns offline to the first school from a second school's Profile Setup", async () => {
    await openScreen('JoinSchool');
    await submitJoinCode((await createSchool()).joinCodes.student);
    await waitForRoute('ProfileSetup');
    phone.goOffline();

    await pressControl(/Riverside High/, 'button');
    await pressControl(/^Lakeview/, 'radio');

    await waitForRoute('Today');
  });
});
