import { screen, waitFor } from '@testing-library/react-native';

import { contactClub, launchRiversideAs, sendReply } from '../../testing/activityFixtures';
import { openAdminTab, openScreen } from '../../testing/navigationActions';
import { answerConfirmation, fillField, pressControl } from '../../testing/screenActions';
import { findButton, findConnectionError } from '../../testing/screenQueries';
import { createClient } from '../../testing/testServer';

const QUESTION = 'Do I need a laptop?';
const ANSWER = 'No, we have six.';

async function openContactForm() {
  const fixture = await launchRiversideAs('student');
  await openScreen('ClubDetail', { clubId: fixture.clubId });
  await pressControl('Send a message');
  await fillField('Message', QUESTION);
  return fixture;
}

async function launchWithThread(login: 'student' | 'teacher' | 'admin') {
  const fixture = await launchRiversideAs(login);
  const threadId = await contactClub(fixture.school.student, fixture.clubId, QUESTION);
  const listUnreadThreads = async () =>
    (await createClient(fixture.school[login]).getPersonalData()).unreadClubThreads;
  return { ...fixture, threadId, listUnreadThreads };
}

async function openThreadAs(login: 'student' | 'teacher') {
  const fixture = await launchWithThread(login);
  await openScreen('ClubThread', { threadId: fixture.threadId });
  await screen.findByText(QUESTION);
  await fixture.phone.waitUntilIdle();
  return fixture;
}

describe('the contact form', () => {
  it('says that admins can read the message', async () => {
    await openContactForm();

    expect(screen.getByText(/School admins can also read it/)).toBeOnTheScreen();
  });

  it('opens the thread after sending', async () => {
    await openContactForm();

    await pressControl('Send');

    await screen.findByLabelText('Write a message');
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  it('keeps the text offline', async () => {
    const { phone } = await openContactForm();
    phone.goOffline();

    await pressControl('Send');

    await findConnectionError();
    expect(screen.getByDisplayValue(QUESTION)).toBeOnTheScreen();
  });

  it('sends one message if the user retries after a lost response', async () => {
    const { school, phone } = await openContactForm();
    phone.network.mode = 'droppingResponses';
    await pressControl('Send');
    await findConnectionError();
    await phone.goOnline();

    await pressControl('Send');

    await screen.findByLabelText('Write a message');
    const { unreadClubThreads } = await createClient(school.teacher).getPersonalData();
    expect(unreadClubThreads).toMatchObject([{ messageCount: 1 }]);
  });
});

describe('unread marks', () => {
  it("show a question in the advisor's inbox without a push", async () => {
    await launchWithThread('teacher');

    await pressControl('Clubs');
    await pressControl('Club messages');

    expect(await findButton(/^Maya Torres, Robotics Club.*, New$/s)).toBeOnTheScreen();
  });

  it("show a reply in the student's tab and inbox", async () => {
    const { school, phone, threadId } = await launchWithThread('student');
    await sendReply(school.teacher, threadId, ANSWER);
    await phone.runSync();

    await pressControl('Clubs, 1 unread');
    await pressControl('1 unread conversation');

    expect(await findButton(/^Robotics Club.*, New$/s)).toBeOnTheScreen();
  });

  it('clear when the thread is opened', async () => {
    const { listUnreadThreads } = await openThreadAs('teacher');

    await waitFor(async () => expect(await listUnreadThreads()).toEqual([]));
  });

  it('stay for a reply that arrives while the app is in the background', async () => {
    const { school, phone, threadId, listUnreadThreads } = await openThreadAs('student');
    phone.enterBackground();

    await sendReply(school.teacher, threadId, ANSWER);
    await phone.runSync();
    await screen.findByText(ANSWER);
    await phone.waitUntilIdle();

    expect(await listUnreadThreads()).toHaveLength(1);
  });
});

describe('a thread', () => {
  it("moves the advisor's reply from the input to the conversation", async () => {
    await openThreadAs('teacher');

    await fillField('Write a message', ANSWER);
    await pressControl('Send');

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
  });

  it('keeps a reply that fails offline', async () => {
    const { phone } = await openThreadAs('teacher');
    phone.goOffline();

    await fillField('Write a message', ANSWER);
    await pressControl('Send');

    await findConnectionError();
    expect(screen.getByDisplayValue(ANSWER)).toBeOnTheScreen();
  });

  it('asks before discarding an unsent reply', async () => {
    const { phone } = await openThreadAs('teacher');
    await fillField('Write a message', ANSWER);

    await pressControl('Back');
    await answerConfirmation(phone, 'Keep editing');

    expect(screen.getByDisplayValue(ANSWER)).toBeOnTheScreen();
  });

  it('opens for an admin from the Clubs tab of the console', async () => {
    await launchWithThread('admin');
    await openAdminTab('clubs');

    await pressControl('All club messages');
    await pressControl(/^Maya Torres, Robotics Club/);

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });
});
