import { randomUUID } from 'node:crypto';

import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import { buildEntryFields } from '@bellpack/domain/testing/builders';
import { beforeEach, describe, expect, it } from 'vitest';

import { createCalendarFixture } from '../../testing/calendarFixture';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();
let fixture;

function renameDayType(dayType, name) {
  return fixture.admin.callEndpoint(calendarEndpoints.updateDayType, {
    query: { dayType },
    body: { name, isDefault: false },
  });
}

/** Sends a new entry for B days, and returns the day types that the server stored. */
async function sendQueuedEntry({ student }) {
  const fields = buildEntryFields({ days: { kind: 'dayTypes', dayTypes: ['B day'] } });
  await student.sendMutation({ type: 'createEntry', entryId: randomUUID(), fields });
  return (await student.getPersonalData()).entries[0].fields.days.dayTypes;
}

describe('an entry that arrives after its day type was renamed', () => {
  beforeEach(async () => {
    fixture = await createCalendarFixture(server);
    await renameDayType('B day', 'Gold');
  });

  it('takes the new name', async () => {
    expect(await sendQueuedEntry(fixture)).toEqual(['Gold']);
  });

  it('takes the last of several names', async () => {
    await renameDayType('Gold', 'Silver');

    expect(await sendQueuedEntry(fixture)).toEqual(['Silver']);
  });

  it('keeps a name that the school has reused', async () => {
    await fixture.admin.callEndpoint(calendarEndpoints.createDayType, {
      body: { name: 'B day', isDefault: false },
    });

    expect(await sendQueuedEntry(fixture)).toEqual(['B day']);
  });
});
