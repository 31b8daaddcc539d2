import { randomUUID } from 'node:crypto';

import { type LoginName, type SampleMember, type SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { clubMessageEndpoints } from '@bellpack/domain/api/clubMessages';
import { eventEndpoints } from '@bellpack/domain/api/events';
import { DEFAULT_EVENT_TIMES, type EventInput } from '@bellpack/domain/events/eventInput';
import { roleSchema } from '@bellpack/domain/models/membership';
import type { DateRange } from '@bellpack/domain/time/calendarDate';

import { launchApp } from './launchApp';
import { createTestPhone, type TestPhoneOptions } from './testPhone';
import { createClient, createSchool } from './testServer';

/** Launches the app with notifications allowed. `clubId` is the club that the teacher advises and the student joined. */
export async function launchRiversideAs(login: LoginName, options?: TestPhoneOptions) {
  const school = await createSchool();
  const phone = createTestPhone({ ...options, token: school[login].token });
  phone.notifications.state.permission = 'granted';
  await launchApp(phone);
  return { school, phone, clubId: school.ids['Robotics Club']! };
}

/** Returns the thread's id. */
export async function contactClub(member: SampleMember, clubId: string, body: string): Promise<string> {
  const { threadId } = await createClient(member).callEndpoint(clubMessageEndpoints.contactClub, {
    params: { clubId },
    body: { body, mutationId: randomUUID() },
  });
  return threadId;
}

export async function sendReply(member: SampleMember, threadId: string, body: string): Promise<void> {
  await createClient(member).callEndpoint(clubMessageEndpoints.replyToClubThread, {
    params: { threadId },
    body: { body, mutationId: randomUUID() },
  });
}

/** Creates an event for everyone, all-day by default, and returns its id. */
export async function createEvent(
  { admin }: SampleSchool,
  fields: DateRange & Partial<EventInput>,
): Promise<string> {
  const defaults = { title: 'Spirit days', description: '', location: '', allDay: true };
  const { id } = await createClient(admin).callEndpoint(eventEndpoints.createEvent, {
    body: { ...defaults, ...DEFAULT_EVENT_TIMES, audienceRoles: roleSchema.options, ...fields },
  });
  return id;
}
