import { devicePlatformSchema } from '@bellpack/domain/models/device';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { sessions } from '../../db/schema/accounts';
import { pushDeliveries } from '../../db/schema/announcements';
import { memberships } from '../../db/schema/memberships';
import {
  ANNOUNCEMENT_INPUT,
  createAnnouncementFixture,
  SCHEDULE_INPUT,
  SCHEDULED_INSTANT,
} from '../../testing/announcementFixture';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();
const { pushGateway } = server;

afterEach(async () => {
  pushGateway.configuredPlatforms = devicePlatformSchema.options;
  await server.db.delete(pushDeliveries);
});

async function createSchoolWithParentDevice() {
  const fixture = await createAnnouncementFixture(server);
  return { ...fixture, parentToken: await fixture.registerDevice(fixture.school.parent) };
}

/** Sends to a parent whose device always fails and a student whose device works, and exhausts the retries. */
async function createFailedAnnouncement() {
  const fixture = await createSchoolWithParentDevice();
  const studentToken = await fixture.registerDevice(fixture.school.student);
  pushGateway.setStatus('failed', fixture.parentToken);
  const id = await fixture.createAnnouncement({ audienceRoles: ['parent', 'student'] });
  await fixture.runCronMinutes(15);
  return { ...fixture, id, studentToken };
}

describe('recipients', () => {
  it("pushes the title, body and item to the audience's devices", async () => {
    const { school, parentToken, createAnnouncement } = await createSchoolWithParentDevice();

    const announcementId = await createAnnouncement();
    await server.runJobs();

    expect(pushGateway.listPushes(parentToken).map(({ message }) => message)).toMatchObject([
      {
        alert: { title: ANNOUNCEMENT_INPUT.title, body: ANNOUNCEMENT_INPUT.body },
        data: { type: 'announcement', schoolId: school.schoolId, announcementId },
      },
    ]);
  });

  it('skips another role', async () => {
    const { parentToken, createAnnouncement } = await createSchoolWithParentDevice();

    await createAnnouncement({ audienceRoles: ['student'] });
    await server.runJobs();

    expect(pushGateway.listPushes(parentToken)).toEqual([]);
  });

  it('skips another school', async () => {
    const { parentToken } = await createSchoolWithParentDevice();
    const otherSchool = await createAnnouncementFixture(server);

    await otherSchool.createAnnouncement();
    await server.runJobs();

    expect(pushGateway.listPushes(parentToken)).toEqual([]);
  });

  it('includes a device that registers between scheduling and sendAt', async () => {
    const { school, registerDevice, createAnnouncement } = await createAnnouncementFixture(server);
    await createAnnouncement(SCHEDULE_INPUT);
    const parentToken = await registerDevice(school.parent);

    server.clock.setNow(SCHEDULED_INSTANT);
    await server.runDelayedJobs();

    expect(pushGateway.listPushes(parentToken)).toHaveLength(1);
  });
});

describe('a queued delivery', () => {
  it('is skipped after the user switches announcements off', async () => {
    const { school, parentToken, createAnnouncement, disableNotifications } =
      await createSchoolWithParentDevice();
    await createAnnouncement();

    await disableNotifications(school.parent, 'announcement');
    await server.runJobs();

    expect(pushGateway.listPushes(parentToken)).toEqual([]);
  });

  it('is skipped after the member leaves', async () => {
    const { school, parentToken, createAnnouncement } = await createSchoolWithParentDevice();
    await createAnnouncement();

    await server.db
      .update(memberships)
      .set({ status: 'left', roles: [] })
      .where(eq(memberships.id, school.parent.membershipId));
    await server.runJobs();

    expect(pushGateway.listPushes(parentToken)).toEqual([]);
  });

  it('is skipped after the session expires', async () => {
    const { school, parentToken, createAnnouncement } = await createSchoolWithParentDevice();
    await createAnnouncement();

    await server.db
      .update(sessions)
      .set({ expiresAt: new Date(0) })
      .where(eq(sessions.userId, school.parent.userId));
    await server.runJobs();

    expect(pushGateway.listPushes(parentToken)).toEqual([]);
  });

  it('is skipped after another user signs in on the phone', async () => {
    const { school, parentToken, createAnnouncement, registerDevice } = await createSchoolWithParentDevice();
    await createAnnouncement();

    await registerDevice(school.student, { pushToken: parentToken });
    await server.runJobs();

    expect(pushGateway.listPushes(parentToken)).toEqual([]);
  });

  it('is skipped after the announcement is deleted', async () => {
    const { parentToken, createAnnouncement, deleteAnnouncement } = await createSchoolWithParentDevice();

    await deleteAnnouncement(await createAnnouncement());
    await server.runJobs();

    expect(pushGateway.listPushes(parentToken)).toEqual([]);
  });

  it('is not left pending after it is skipped', async () => {
    const { school, createAnnouncement, disableNotifications, getReport } =
      await createSchoolWithParentDevice();
    const id = await createAnnouncement();

    await disableNotifications(school.parent, 'announcement');
    await server.runJobs();

    expect((await getReport(id)).deviceCounts.pending).toBe(0);
  });
});

describe('without push keys', () => {
  it('is sent without a delivery', async () => {
    const { createAnnouncement, getReport } = await createSchoolWithParentDevice();
    pushGateway.configuredPlatforms = [];

    const id = await createAnnouncement();
    await server.runJobs();

    expect(await getReport(id)).toMatchObject({
      state: 'sent',
      deviceCounts: { delivered: 0, pending: 0, rejected: 0, failed: 0 },
    });
  });
});

describe.each(['rejected', 'unregistered'] as const)('a token that is %s', (status) => {
  it('is counted and does not fail the announcement', async () => {
    const { parentToken, createAnnouncement, getReport } = await createSchoolWithParentDevice();
    pushGateway.setStatus(status, parentToken);

    const id = await createAnnouncement();
    await server.runJobs();

    expect(await getReport(id)).toMatchObject({ state: 'sent', deviceCounts: { rejected: 1, pending: 0 } });
  });
});

describe('the next announcement', () => {
  it.each([
    ['is also sent to a rejected token', 'rejected', 2],
    ['is not sent to an unregistered token', 'unregistered', 1],
  ] as const)('%s', async (_, status, expectedPushCount) => {
    const { parentToken, createAnnouncement } = await createSchoolWithParentDevice();
    pushGateway.setStatus(status, parentToken);
    await createAnnouncement();
    await server.runJobs();

    await createAnnouncement();
    await server.runJobs();

    expect(pushGateway.listPushes(parentToken)).toHaveLength(expectedPushCount);
  });
});

describe('a failing device', () => {
  it('is retried three times', async () => {
    const { parentToken } = await createFailedAnnouncement();

    expect(pushGateway.listPushes(parentToken)).toHaveLength(4);
  });

  it('causes no second push to a device that received the first', async () => {
    const { studentToken } = await createFailedAnnouncement();

    expect(pushGateway.listPushes(studentToken)).toHaveLength(1);
  });

  it('fails the announcement after the third retry', async () => {
    const { id, getReport } = await createFailedAnnouncement();

    expect(await getReport(id)).toMatchObject({ state: 'failed', deviceCounts: { delivered: 1, failed: 1 } });
  });

  it('leaves the item in the inbox', async () => {
    const { id, school, findInboxItems } = await createFailedAnnouncement();

    expect(await findInboxItems(school.parent, id)).toHaveLength(1);
  });

  it('is logged without its token', async () => {
    const { parentToken } = await createFailedAnnouncement();

    expect(server.logLines.join()).toContain('push not delivered');
    expect(server.logLines.join()).not.toContain(parentToken);
  });

  it.each([
    [10, { pending: 1 }],
    [16, { delivered: 1 }],
  ])(
    "honors the service's 15-minute retry delay: after %i minutes, %o",
    async (minuteCount, expectedCounts) => {
      const { parentToken, createAnnouncement, runCronMinutes, getReport } =
        await createSchoolWithParentDevice();
      const outcome = {
        status: 'failed',
        reason: 'ServiceUnavailable',
        minRetryDelayMilliseconds: 900_000,
      } as const;
      vi.spyOn(pushGateway, 'send').mockResolvedValueOnce([{ token: parentToken, outcome }]);
      const id = await createAnnouncement();
      await server.runJobs();

      await runCronMinutes(minuteCount);

      expect((await getReport(id)).deviceCounts).toMatchObject(expectedCounts);
    },
  );
});

describe('Retry', () => {
  it('returns the announcement to sent once the device receives it', async () => {
    const { id, parentToken, retryAnnouncement, getReport } = await createFailedAnnouncement();
    pushGateway.setStatus('delivered', parentToken);

    await retryAnnouncement(id);
    await server.runJobs();

    expect(await getReport(id)).toMatchObject({ state: 'sent', deviceCounts: { delivered: 2, failed: 0 } });
  });

  it('sends nothing to the devices that already received it', async () => {
    const { id, studentToken, retryAnnouncement } = await createFailedAnnouncement();

    await retryAnnouncement(id);
    await server.runJobs();

    expect(pushGateway.listPushes(studentToken)).toHaveLength(1);
  });

  it('allows three more retries', async () => {
    const { id, parentToken, retryAnnouncement, runCronMinutes } = await createFailedAnnouncement();

    await retryAnnouncement(id);
    await runCronMinutes(15);

    expect(pushGateway.listPushes(parentToken)).toHaveLength(8);
  });
});
