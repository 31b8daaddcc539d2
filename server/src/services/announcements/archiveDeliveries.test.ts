import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';

import { pushDeliveries } from '../../db/schema/announcements';
import { createAnnouncementFixture } from '../../testing/announcementFixture';
import { setUpTestServer } from '../../testing/testServer';
import { deleteExpiredRecords } from '../deleteExpiredRecords';

const server = await setUpTestServer();
let fixture, announcementId;

beforeEach(async () => {
  fixture = await createAnnouncementFixture(server);
  const { student, classmate, parent } = fixture.school;
  await fixture.registerDevice(student);
  server.pushGateway.setStatus('rejected', await fixture.registerDevice(classmate));
  server.pushGateway.setStatus('failed', await fixture.registerDevice(parent));
  announcementId = await fixture.createAnnouncement({ audienceRoles: ['student', 'parent'] });
  await fixture.runCronMinutes(12);
});

async function runCleanupAfter(dayCount: number) {
  server.clock.setNow(addDays(server.clock.getNow(), dayCount));
  await deleteExpiredRecords(server.context);
}

it.each([
  [29, ['delivered', 'failed', 'rejected']],
  [31, ['failed']],
])('after %i days keeps the rows that are %j', async (dayCount, expectedStatuses) => {
  await runCleanupAfter(dayCount);

  const rows = await server.db
    .select()
    .from(pushDeliveries)
    .where(eq(pushDeliveries.announcementId, announcementId));
  expect(rows.map(({ status }) => status).sort()).toEqual(expectedStatuses);
});

it("keeps the report's device counts", async () => {
  await runCleanupAfter(31);

  const { deviceCounts } = await fixture.getReport(announcementId);
  expect(deviceCounts).toEqual({ delivered: 1, rejected: 1, failed: 1, pending: 0 });
});
