import { randomUUID } from 'node:crypto';

import type { SampleMember } from '@bellpack/dev/seed/sampleSchool';
import { describe, expect, it } from 'vitest';

import { clubMessages, clubThreads } from '../../db/schema/clubs';
import { createAnnouncementFixture } from '../../testing/announcementFixture';
import { setUpTestServer } from '../../testing/testServer';
import { sendClubMessagePush } from './sendClubMessagePush';

const CLUB_WITH_ADVISOR = 'Robotics Club';
const CLUB_WITHOUT_ADVISOR = 'Chess Club';

const server = await setUpTestServer();
const { pushGateway } = server;

/** Creates a thread between the student and `clubName`, and a device for the student, advisor and admin. */
async function createThreadFixture(clubName: string) {
  const { school, registerDevice, disableNotifications } = await createAnnouncementFixture(server);
  const threadId = randomUUID();
  const sentAt = server.clock.getNow();
  await server.db.insert(clubThreads).values({
    id: threadId,
    clubId: school.ids[clubName]!,
    membershipId: school.student.membershipId,
    messageCount: 1,
    memberReadCount: 0,
    staffReadCount: 0,
    lastMessageAt: sentAt,
  });
  const pushTokens = {
    student: await registerDevice(school.student, { language: 'es' }),
    advisor: await registerDevice(school.teacher),
    admin: await registerDevice(school.admin),
  };

  return {
    school,
    threadId,
    pushTokens,
    registerDevice,
    disableNotifications,
    async sendMessage({ membershipId: authorMembershipId }: SampleMember) {
      const messageId = randomUUID();
      await server.db
        .insert(clubMessages)
        .values({ id: messageId, threadId, sequenceNumber: 1, authorMembershipId, body: 'Private', sentAt });
      await sendClubMessagePush(server.context, { messageId });
    },
    listNotifiedMembers: () =>
      Object.entries(pushTokens)
        .filter(([, pushToken]) => pushGateway.listPushes(pushToken).length > 0)
        .map(([memberName]) => memberName),
  };
}

describe('sendClubMessagePush', () => {
  it("sends a member's message to the advisor", async () => {
    const { school, sendMessage, listNotifiedMembers } = await createThreadFixture(CLUB_WITH_ADVISOR);

    await sendMessage(school.student);

    expect(listNotifiedMembers()).toEqual(['advisor']);
  });

  it('sends it to the admins if the club has no advisor', async () => {
    const { school, sendMessage, listNotifiedMembers } = await createThreadFixture(CLUB_WITHOUT_ADVISOR);

    await sendMessage(school.student);

    expect(listNotifiedMembers()).toEqual(['admin']);
  });

  it('sends a reply to the member', async () => {
    const { school, sendMessage, listNotifiedMembers } = await createThreadFixture(CLUB_WITH_ADVISOR);

    await sendMessage(school.teacher);

    expect(listNotifiedMembers()).toEqual(['student']);
  });

  it("holds the club's name, and neither the message nor its author", async () => {
    const { school, threadId, pushTokens, sendMessage } = await createThreadFixture(CLUB_WITH_ADVISOR);

    await sendMessage(school.student);

    expect(pushGateway.listPushes(pushTokens.advisor)[0]?.message).toEqual({
      alert: { kind: 'club_message', title: CLUB_WITH_ADVISOR, body: 'You have a new message.' },
      data: { type: 'clubMessage', schoolId: school.schoolId, threadId },
      collapseId: `club-thread-${threadId}`,
    });
  });

  it("uses the device's language", async () => {
    const { school, pushTokens, sendMessage } = await createThreadFixture(CLUB_WITH_ADVISOR);

    await sendMessage(school.teacher);

    expect(pushGateway.listPushes(pushTokens.student)[0]?.message.alert?.body).toBe(
      'Tienes un mensaje nuevo.',
    );
  });

  it('skips a user who switched club messages off', async () => {
    const { school, sendMessage, disableNotifications, listNotifiedMembers } =
      await createThreadFixture(CLUB_WITH_ADVISOR);
    await disableNotifications(school.teacher, 'club_message');

    await sendMessage(school.student);

    expect(listNotifiedMembers()).toEqual([]);
  });

  it('retries only the failing device, three times', async () => {
    const { school, pushTokens, registerDevice, sendMessage } =
      await createThreadFixture(CLUB_WITHOUT_ADVISOR);
    const secondAdmin = await server.createMember({ schoolId: school.schoolId, roles: ['admin'] });
    const failingToken = await registerDevice(secondAdmin);
    pushGateway.setStatus('failed', failingToken);

    await sendMessage(school.student);
    for (let runIndex = 0; runIndex < 5; runIndex++) await server.runDelayedJobs();

    expect(pushGateway.listPushes(failingToken)).toHaveLength(4);
    expect(pushGateway.listPushes(pushTokens.admin)).toHaveLength(1);
  });
});
