import { randomUUID } from 'node:crypto';

import { SAMPLE_PASSWORD, type SampleUser } from '@bellpack/dev/seed/sampleSchool';
import { authEndpoints } from '@bellpack/domain/api/auth';
import type { EntryFields } from '@bellpack/domain/models/scheduleEntry';
import type { PersonalData } from '@bellpack/domain/models/syncData';
import type { SchoolMutation } from '@bellpack/domain/mutations/schoolMutations';
import { DEFAULT_ENTRY_REMINDERS } from '@bellpack/domain/schedule/effectiveEntries';

import { selectActiveSchool, selectActiveSchoolId } from '../services/store/selectors';
import { buildResponse } from './testNetwork';
import { startHeadlessPhone, type TestPhone } from './testPhone';
import { createClient, createSchool } from './testServer';

/** Creates a school and returns its student's synced phone. */
export async function startStudentPhone() {
  const school = await createSchool();
  const { student } = school;
  return { school, student, client: createClient(student), phone: await startHeadlessPhone(student) };
}

export function buildEntryCreation(title: string, entryId: string = randomUUID()): SchoolMutation {
  const fields: EntryFields = {
    title,
    room: '',
    teacherName: '',
    color: 'blue',
    days: { kind: 'everySchoolDay' },
    timing: { kind: 'custom', start: '16:00', end: '17:00' },
    ...DEFAULT_ENTRY_REMINDERS,
  };
  return { type: 'createEntry', entryId, fields };
}

export function buildEntryUpdate(entryId: string, patch: Partial<EntryFields>): SchoolMutation {
  return { type: 'updateEntries', updates: [{ entryId, isGenerated: false, patch }] };
}

export function enqueueMutation(phone: TestPhone, mutation: SchoolMutation): Promise<void> {
  return phone.getServices().sync.enqueueSchoolMutation(selectActiveSchoolId(phone.getState())!, mutation);
}

export function getVisibleData(phone: TestPhone): PersonalData {
  return selectActiveSchool(phone.getState())!.personalData;
}

export function listEntryTitles({ entries }: PersonalData): (string | undefined)[] {
  return entries.map((entry) => entry.fields.title);
}

export async function signInAs(phone: TestPhone, { email }: SampleUser): Promise<void> {
  const session = await createClient().callEndpoint(authEndpoints.signIn, {
    body: { email, password: SAMPLE_PASSWORD },
  });
  await phone.getServices().session.startSession(session);
  await phone.waitUntilIdle();
}

/** Answers the requests whose path ends with `pathSuffix` without sending them. */
export function stubResponses(
  phone: TestPhone,
  pathSuffix: string,
  status: number,
  body: string | object,
): void {
  phone.network.interceptor = async (request, sendRequest) =>
    request.path.endsWith(pathSuffix) ? buildResponse(request, status, body) : sendRequest();
}

/** Runs `action` after the server has answered the next request to `pathSuffix`, and before the app sees the answer. */
export function runBeforeResponse(phone: TestPhone, pathSuffix: string, action: () => unknown): void {
  phone.network.interceptor = async (request, sendRequest) => {
    if (!request.path.endsWith(pathSuffix)) return sendRequest();
    phone.network.interceptor = null;
    const response = await sendRequest();
    await action();
    return response;
  };
}
