import { randomUUID } from 'node:crypto';

import type { ScheduleEntry } from '@bellpack/domain/models/scheduleEntry';
import { applySchoolMutation, type SchoolMutation } from '@bellpack/domain/mutations/schoolMutations';
import fc from 'fast-check';

import { StorageError } from '../../storage/storageError';
import {
  buildEntryCreation,
  buildEntryUpdate,
  enqueueMutation,
  getVisibleData,
} from '../../testing/syncFixtures';
import { startHeadlessPhone, type TestPhone } from '../../testing/testPhone';
import { createClient, createSchool } from '../../testing/testServer';

const SHARED_ENTRY_ID = randomUUID();

/**
 * Each phone changes its own field of the shared entry and its own entries. The expected result then follows
 * from each phone's confirmed mutations, whatever the order in which the server receives them.
 */
interface Participant {
  phone: TestPhone;
  sharedFieldName: 'room' | 'teacherName';
  ownEntryIds: string[];
  confirmedMutations: SchoolMutation[];
}

async function attemptMutation({ phone, confirmedMutations }: Participant, mutation: SchoolMutation) {
  try {
    await enqueueMutation(phone, mutation);
    confirmedMutations.push(mutation);
  } catch (error) {
    if (!(error instanceof StorageError)) throw error;
  }
}

const ACTIONS: Record<string, (participant: Participant, text: string) => unknown> = {
  updateSharedEntry: (participant, text) =>
    attemptMutation(participant, buildEntryUpdate(SHARED_ENTRY_ID, { [participant.sharedFieldName]: text })),
  createEntry(participant, text) {
    participant.ownEntryIds.push(randomUUID());
    return attemptMutation(participant, buildEntryCreation(text, participant.ownEntryIds.at(-1)));
  },
  updateNewestEntry(participant, text) {
    const entryId = participant.ownEntryIds.at(-1);
    return entryId && attemptMutation(participant, buildEntryUpdate(entryId, { title: text }));
  },
  deleteOldestEntry(participant) {
    const [entryId] = participant.ownEntryIds;
    return (
      entryId &&
      attemptMutation(participant, { type: 'deleteEntries', targets: [{ entryId, isGenerated: false }] })
    );
  },
  async killAndRelaunch({ phone }) {
    // A killed process completes none of its pending writes.
    phone.sqlite.isDiskFull = true;
    await phone.stopServices();
    phone.sqlite.isDiskFull = false;
    await phone.startServices().waitUntilLoaded();
  },
  startSync: ({ phone }) => void phone.getServices().sync.runSync(),
  completeSync: ({ phone }) => phone.runSync(),
  goOffline: ({ phone }) => phone.goOffline(),
  goOnline: ({ phone }) => phone.goOnline(),
  dropResponses: ({ phone }) => (phone.network.mode = 'droppingResponses'),
  duplicateRequests: ({ phone }) =>
    (phone.network.interceptor = (_request, sendRequest) => sendRequest().then(sendRequest)),
  toggleFullDisk: ({ phone }) => (phone.sqlite.isDiskFull = !phone.sqlite.isDiskFull),
};

const stepsArbitrary = fc.array(
  fc.record({ phoneIndex: fc.nat(1), actionName: fc.constantFrom(...Object.keys(ACTIONS)) }),
  { maxLength: 60, size: 'max' },
);

function indexById(entries: ScheduleEntry[]) {
  return Object.fromEntries(entries.map((entry) => [entry.id, entry]));
}

it('converges on the server and two phones, and loses no confirmed edit', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { student } = await createSchool();
  const client = createClient(student);

  async function createParticipant(sharedFieldName: Participant['sharedFieldName']): Promise<Participant> {
    return {
      phone: await startHeadlessPhone(student),
      sharedFieldName,
      ownEntryIds: [],
      confirmedMutations: [],
    };
  }

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await client.sendMutation({ type: 'resetSchedule' });
    await client.sendMutation(buildEntryCreation('Shared', SHARED_ENTRY_ID));
    const initialData = await client.getPersonalData();
    const participants = [await createParticipant('room'), await createParticipant('teacherName')];
    const phones = participants.map(({ phone }) => phone);

    for (const [stepIndex, { phoneIndex, actionName }] of steps.entries()) {
      await ACTIONS[actionName]!(participants[phoneIndex]!, `Step ${stepIndex}`);
    }
    for (const phone of phones) await phone.goOnline();
    for (const phone of phones) await phone.runSync();

    const confirmedMutations = participants.flatMap((participant) => participant.confirmedMutations);
    const expectedEntries = indexById(confirmedMutations.reduce(applySchoolMutation, initialData).entries);
    expect(indexById((await client.getPersonalData()).entries)).toEqual(expectedEntries);
    for (const phone of phones) {
      expect(phone.getState().queuedMutations).toEqual([]);
      expect(indexById(getVisibleData(phone).entries)).toEqual(expectedEntries);
      await phone.stopServices();
    }
  });

  await fc.assert(property, { seed: 20270112, numRuns: 30 });
}, 300_000);
