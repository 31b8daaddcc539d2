import { randomUUID } from 'node:crypto';

import type { RecordedPush } from '@bellpack/dev/fakes/fakePushGateway';
import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { announcementEndpoints, type AnnouncementInput } from '@bellpack/domain/api/announcements';
import { roleSchema } from '@bellpack/domain/models/membership';

import { createTestPhone, type TestPhone } from './testPhone';
import { callControlRoute, createClient } from './testServer';

/** Returns a phone, not yet started, that permits notifications and has a native push token. */
export function createPushPhone(user?: { token: string }) {
  const phone = createTestPhone({ token: user?.token });
  const pushToken = randomUUID();
  phone.notifications.state.permission = 'granted';
  phone.notifications.state.pushToken = { token: pushToken, platform: phone.deviceInfo.platform };
  return { phone, pushToken };
}

export async function waitForPushRegistration(phone: TestPhone): Promise<void> {
  await phone.waitUntilIdle();
  await phone.getServices().pushRegistration.waitUntilIdle();
}

/** Starts a phone without UI, and resolves once it has registered its push token. */
export async function startPushPhone(user: { token: string }) {
  const pushPhone = createPushPhone(user);
  pushPhone.phone.startServices();
  await waitForPushRegistration(pushPhone.phone);
  return pushPhone;
}

/** Excludes silent sync pushes. A job sends pushes, so poll with `waitFor`. */
export async function listAlertMessages(token: string) {
  const pushes = await callControlRoute<RecordedPush[]>({ url: '/dev/pushes', params: { token } });
  return pushes.map(({ message }) => message).filter(({ alert }) => alert);
}

export function setPushStatus(token: string, status: RecordedPush['status']): Promise<void> {
  return callControlRoute({ method: 'PUT', url: '/dev/push-status', data: { token, status } });
}

export function runNextPushAttempt(announcementId: string): Promise<void> {
  return callControlRoute({ method: 'POST', url: '/dev/push-attempts', data: { announcementId } });
}

/** Sends "Snow day" to everyone, unless `overrides` say otherwise, and returns the announcement's id. */
export async function createAnnouncement(school: SampleSchool, overrides: Partial<AnnouncementInput> = {}) {
  const { id } = await createClient(school.admin).callEndpoint(announcementEndpoints.createAnnouncement, {
    body: {
      title: 'Snow day',
      body: 'School is closed today.',
      audienceRoles: roleSchema.options,
      timing: 'now',
      ...overrides,
    },
  });
  return id;
}

/** Returns the announcements that match `search`, as the admin sees them. */
export async function listAdminAnnouncements(school: SampleSchool, search: string) {
  const admin = createClient(school.admin);
  return (await admin.callEndpoint(announcementEndpoints.listAnnouncements, { query: { search } })).items;
}
