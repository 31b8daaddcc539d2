import { describe, expect, it } from 'vitest';

import { enqueueSyncPush } from '../../jobs/enqueueSyncPush';
import { createAnnouncementFixture } from '../../testing/announcementFixture';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();
const { school, registerDevice, disableNotifications } = await createAnnouncementFixture(server);

describe('sendSyncPush', () => {
  it('sends one silent push for consecutive changes', async () => {
    const pushToken = await registerDevice(school.student);

    await enqueueSyncPush(server.context, school.schoolId);
    await enqueueSyncPush(server.context, school.schoolId);
    await server.runDelayedJobs();

    expect(server.pushGateway.listPushes(pushToken)).toMatchObject([
      { message: { alert: null, data: { type: 'sync', schoolId: school.schoolId } } },
    ]);
  });

  it('sends to a user who switched announcements off', async () => {
    const pushToken = await registerDevice(school.parent);
    await disableNotifications(school.parent, 'announcement');

    await enqueueSyncPush(server.context, school.schoolId);
    await server.runDelayedJobs();

    expect(server.pushGateway.listPushes(pushToken)).toHaveLength(1);
  });

  it("skips another school's members", async () => {
    const { school: otherSchool } = await createAnnouncementFixture(server);
    const pushToken = await registerDevice(otherSchool.student);

    await enqueueSyncPush(server.context, school.schoolId);
    await server.runDelayedJobs();

    expect(server.pushGateway.listPushes(pushToken)).toEqual([]);
  });
});
