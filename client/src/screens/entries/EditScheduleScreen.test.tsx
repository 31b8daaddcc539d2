import type { EntryFields } from '@bellpack/domain/models/scheduleEntry';
import { buildEntryFields, createTestId } from '@bellpack/domain/testing/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { openEntryForm } from '../../testing/entryActions';
import { launchApp } from '../../testing/launchApp';
import { openScreen } from '../../testing/navigationActions';
import {
  createPermittedPhone,
  launchLakeviewStudent,
  listPendingByTitle,
} from '../../testing/reminderFixtures';
import { answerConfirmation, fillField, pickOption, pressControl } from '../../testing/screenActions';
import { queryButton } from '../../testing/screenQueries';
import { buildEntryCreation, enqueueMutation, getVisibleData } from '../../testing/syncFixtures';
import { createMember, createSchool } from '../../testing/testServer';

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
    expect(queryButton(/^Math 7/)).toBeNull();
    await waitFor(() => expect(listPendingByTitle(phone, 'Math 7')).toEqual([]));
  });

  it('can be undone without losing the other changes', async () => {
    const phone = await openChangedSchedule();

    await pressControl(/^Restore, /);
    await phone.runSync();

    expect(screen.queryByText('Deleted classes')).toBeNull();
    expect(getVisibleData(phone).entries.map(({ deleted }) => deleted)).toEqual([false, false, false]);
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
    const student = await createMember(schoolId, 'student');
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

it.each<Partial<EntryFields>>([
  { timing: { kind: 'period', periodLabel: 'Flex', periodGroup: null, savedTimes: [] } },
  { days: { kind: 'dayTypes', dayTypes: ['Finals'] } },
])('flags a personal entry whose period or day type the school removed: %j', async (overrides) => {
  const { phone } = await launchLakeviewStudent();
  await enqueueMutation(phone, {
    type: 'createEntry',
    entryId: createTestId(),
    fields: buildEntryFields(overrides),
  });

  await openScreen('EditSchedule');

  expect(await screen.findByText(/Your school removed this period or day type/)).toBeOnTheScreen();
});
