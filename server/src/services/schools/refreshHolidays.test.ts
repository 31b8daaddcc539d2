import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { schools } from '../../db/schema/schools';
import { createCalendarFixture } from '../../testing/calendarFixture';
import { setUpTestServer } from '../../testing/testServer';
import { refreshHolidays } from './refreshHolidays';

const server = await setUpTestServer();
const HOLIDAY = '2027-01-18';

it("keeps an admin's day on a holiday's date", async () => {
  const { editDays, listDays } = await createCalendarFixture(server);
  await editDays(HOLIDAY, { noSchool: true, note: 'Day of service' });

  await refreshHolidays(server.context);

  expect(await listDays(HOLIDAY)).toMatchObject([{ source: 'admin', note: 'Day of service' }]);
});

it('leaves a reopened holiday open', async () => {
  const { editDays, resolveDay } = await createCalendarFixture(server);
  await editDays(HOLIDAY, { noSchool: false });

  await refreshHolidays(server.context);

  expect((await resolveDay(HOLIDAY)).status).toBe('open');
});

it("adds next year's holidays once the year changes", async () => {
  const { listDays } = await createCalendarFixture(server);
  const now = server.clock.getNow();
  server.clock.setNow('2028-01-02T00:00:00Z');

  await refreshHolidays(server.context);

  server.clock.setNow(now.toISOString());
  expect(await listDays('2029-07-04')).toMatchObject([{ note: 'Independence Day' }]);
});

it('keeps the revision if nothing changed', async () => {
  const { schoolId } = await server.createSchool();
  const getRevision = async () =>
    (await server.db.select().from(schools).where(eq(schools.id, schoolId)))[0].revision;
  const expectedRevision = await getRevision();

  await refreshHolidays(server.context);

  expect(await getRevision()).toBe(expectedRevision);
});
