import { createTestId } from '@bellpack/domain/testing/builders';
import { screen } from '@testing-library/react-native';

import { openEntryForm } from '../../testing/entryActions';
import { launchAppAs, restartApp } from '../../testing/launchApp';
import { openScreen } from '../../testing/navigationActions';
import { answerConfirmation, fillField, pickDateOrTime, pressControl } from '../../testing/screenActions';
import { buildEntryCreation, buildEntryUpdate } from '../../testing/syncFixtures';
import { createClient, createSchool } from '../../testing/testServer';

async function launchStudent() {
  const { student } = await createSchool();
  const phone = await launchAppAs(student);
  const client = createClient(student);

  async function listServerEntries() {
    await phone.waitUntilIdle();
    return (await client.getPersonalData()).entries;
  }

  return { phone, client, listServerEntries };
}

async function fillNewEntry(title: string, start: string, end: string) {
  await openScreen('EditEntry');
  await fillField('Title', title);
  await pressControl('Custom time');
  await pickDateOrTime('Start', start);
  await pickDateOrTime('End', end);
}

describe('a new entry', () => {
  it('is saved with every field', async () => {
    const { listServerEntries, phone } = await launchStudent();

    await fillNewEntry('Piano', '17:30', '18:15');
    await fillField('Room', 'Studio 4');
    await fillField('Teacher', 'Mr. Lee');
    for (const name of ['Pink', 'Weekdays', 'Mon', 'Sun', 'Before it starts', 'Before it ends'])
      await pressControl(name);
    await answerConfirmation(phone, 'Not now');
    await pressControl('15 min');
    await pressControl('Increase How early');
    await pressControl('Save');

    expect((await listServerEntries()).map(({ fields }) => fields)).toEqual([
      {
        title: 'Piano',
        room: 'Studio 4',
        teacherName: 'Mr. Lee',
        color: 'pink',
        days: { kind: 'weekdays', weekdays: [1, 7] },
        timing: { kind: 'custom', start: '17:30', end: '18:15' },
        remindStart: false,
        remindEnd: true,
        leadMinutes: 16,
      },
    ]);
  });

  it('needs a title, a day and a period', async () => {
    await launchStudent();
    await openScreen('EditEntry');

    await pressControl('Day types');
    await pressControl('Save');

    expect(await screen.findAllByText('This is required')).toHaveLength(2);
    expect(screen.getByText('Choose at least one')).toBeOnTheScreen();
  });

  it('is refused if its end is not after its start', async () => {
    const { listServerEntries } = await launchStudent();

    await fillNewEntry('Piano', '17:30', '17:30');
    await pressControl('Save');

    expect(await screen.findByText('End must be after start')).toBeOnTheScreen();
    expect(await listServerEntries()).toEqual([]);
  });

  it('names an overlapping entry and is still saved', async () => {
    const { listServerEntries } = await launchStudent();

    await fillNewEntry('Tutoring', '08:30', '09:00');
    await pressControl('Day types');
    await pressControl('A day', 'checkbox');
    expect(await screen.findByText('Overlaps Algebra II')).toBeOnTheScreen();
    await pressControl('Save');

    expect(await listServerEntries()).toMatchObject([{ fields: { title: 'Tutoring' } }]);
  });

  it('keeps its input if the phone cannot store it', async () => {
    const { phone } = await launchStudent();
    await fillNewEntry('Piano', '17:30', '18:15');
    phone.sqlite.isDiskFull = true;

    await pressControl('Save');

    expect(await screen.findByText(/couldn’t be saved on your phone/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Piano')).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  it('shows as unsent after an offline restart', async () => {
    const { phone } = await launchStudent();
    phone.goOffline();

    await openEntryForm('Biology');
    await fillField('Room', 'Lab 9');
    await pressControl('Save');
    await restartApp(phone);
    await openScreen('EditSchedule');

    expect(await screen.findByText('A day · Period 2 · Lab 9')).toBeOnTheScreen();
    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  });

  it('reaches the server when the phone reconnects', async () => {
    const { phone, listServerEntries } = await launchStudent();
    phone.goOffline();
    await openEntryForm('Biology');
    await fillField('Room', 'Lab 9');
    await pressControl('Save');
    await restartApp(phone);

    await phone.goOnline();

    expect(await listServerEntries()).toMatchObject([{ fields: { room: 'Lab 9' }, isCustomized: true }]);
  });

  it('of reminders alone stores no other field', async () => {
    const { listServerEntries } = await launchStudent();

    await openEntryForm('Biology');
    await pressControl('10 min');
    await pressControl('Save');

    expect((await listServerEntries()).map(({ fields }) => fields)).toEqual([{ leadMinutes: 10 }]);
  });

  it('that returns to the original days and time stores nothing', async () => {
    const { listServerEntries } = await launchStudent();

    await openEntryForm('English');
    for (const name of ['Weekdays', 'Mon', 'Day types', 'Custom time', 'By period', 'Save'])
      await pressControl(name);

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(await listServerEntries()).toEqual([]);
  });

  it("keeps another phone's change that syncs while the form is open", async () => {
    const { phone, client, listServerEntries } = await launchStudent();
    const entryId = phone.ids.generateId();
    await client.sendMutation(buildEntryCreation('Piano', entryId));
    await phone.runSync();
    await openEntryForm('Piano');
    await fillField('Room', 'Studio 4');

    await client.sendMutation(buildEntryUpdate(entryId, { title: 'Cello' }));
    await phone.runSync();
    await pressControl('Save');

    expect(await listServerEntries()).toMatchObject([{ fields: { title: 'Cello', room: 'Studio 4' } }]);
  });

  it('is not discarded without a confirmation', async () => {
    const { phone } = await launchStudent();
    await openEntryForm('Biology');
    await fillField('Room', 'Lab 9');

    await pressControl('Back');
    await answerConfirmation(phone, 'Keep editing');

    expect(screen.getByDisplayValue('Lab 9')).toBeOnTheScreen();
  });

  it('is not offered for an entry that no longer exists', async () => {
    await launchStudent();

    await openScreen('EditEntry', { entryId: createTestId() });

    expect(await screen.findByText('This is no longer on your schedule')).toBeOnTheScreen();
  });
});
