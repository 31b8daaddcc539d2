import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, openScreen } from '../../testing/launchApp';
import {
  createPermittedPhone,
  launchLakeviewStudent,
  listPendingByTitle,
  openEntryForm,
} from '../../testing/reminderFixtures';
import { answerConfirmation, fillField, pickOption, pressControl } from '../../testing/screenActions';
import { buildEntryCreation, enqueueMutation, getVisibleData } from '../../testing/syncFixtures';
import { addMembership, createSchool, createUser } from '../../testing/testServer';

/** Opens Edit Schedule after one class was edited, one was deleted and one entry was added. */
async function openChangedSchedule() {
  const { phone } = await launchLakeviewStudent();
  const [editedTarget, deletedTarget] = getVisibleData(phone).courses.map(({ meetings }) => ({
    entryId: meetings[0]!.id,
    isGenerated: true,
  }));
  await enqueueMutation(phone, {
    type: 'updateEntries',
    updates: [{ ...editedTarget!, patch: { room: 'Lab 9' } }],
  });
  await enqueueMutation(phone, { type: 'deleteEntries', targets: [deletedTarget!] });
  await enqueueMutation(phone, buildEntryCreation('Piano'));
  await openScreen('EditSchedule');
  return phone;
}

describe('deleting a class', () => {
  it('removes it and its reminders after a confirmation', async () => {
    const { phone } = await launchLakeviewStudent();
    await openEntryForm('Math 7');

    await pressControl('Delete from my schedule');
    await answerConfirmation(phone, 'Delete');

    await screen.findByText('From your school');
    expect(screen.queryByText('Math 7')).toBeNull();
    await waitFor(() => expect(listPendingByTitle(phone, 'Math 7')).toEqual([]));
  });
});

describe('Reset to generated', () => {
  it('says what will be lost', async () => {
    const phone = await openChangedSchedule();

    await pressControl('Reset to generated');
    const { message } = await answerConfirmation(phone, 'Cancel');

    expect(message).toBe(
      'Your changes to 1 class will be lost, including its color and reminders. ' +
        '1 entry that you added will be deleted. 1 class that you deleted will come back.',
    );
  });

  it.each([
    ['Cancel', 3],
    ['Reset', 0],
  ])('after "%s" leaves %i changes', async (buttonLabel, expectedEntryCount) => {
    const phone = await openChangedSchedule();

    await pressControl('Reset to generated');
    await answerConfirmation(phone, buttonLabel);
    await phone.runSync();

    expect(getVisibleData(phone).entries).toHaveLength(expectedEntryCount);
  });
});

describe('a student without a roster entry', () => {
  it("adds a class by period that follows each day's bells", async () => {
    const { schoolId } = await createSchool('lakeview');
    const student = await addMembership(await createUser('Sam'), { schoolId, roles: ['student'] });
    const phone = createPermittedPhone(student, { now: '2027-01-14T07:00-05:00' });
    await launchApp(phone);
    await openScreen('EditSchedule');

    await pressControl('Add a class or activity');
    await fillField('Title', 'Latin');
    await pickOption('Period', /^Period 3/);
    await pressControl('Save');
    await phone.waitUntilIdle();

    const [regularDayReminder, earlyReleaseReminder] = listPendingByTitle(phone, 'Latin');
    expect(regularDayReminder?.body).toBe('Starts at 10:00 AM');
    expect(earlyReleaseReminder?.body).toBe('Starts at 9:30 AM');
  });
});
