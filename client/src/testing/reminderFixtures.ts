import type { SampleMember } from '@bellpack/dev/seed/sampleSchool';

import { launchApp } from './launchApp';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';
import { createSchool } from './testServer';

/** Lakeview's Math 7 starts at 10:00 on this Tuesday, and its student has more than 60 upcoming reminders. */
const BEFORE_MATH = '2027-01-05T09:50-05:00';

/** Returns a signed-in phone in Lakeview's timezone on which notifications are allowed. */
export function createPermittedPhone({ token }: SampleMember, options?: TestPhoneOptions): TestPhone {
  const phone = createTestPhone({ token, now: BEFORE_MATH, timezone: 'America/New_York', ...options });
  phone.notifications.state.permission = 'granted';
  return phone;
}

export async function launchLakeviewStudent(options?: TestPhoneOptions) {
  const school = await createSchool('lakeview');
  const phone = createPermittedPhone(school.student, options);
  await launchApp(phone);
  return { school, phone };
}

/** Starts the app's services without a UI. */
export async function startLakeviewServices(options?: TestPhoneOptions) {
  const school = await createSchool('lakeview');
  const phone = createPermittedPhone(school.student, options);
  phone.startServices();
  await phone.waitUntilIdle();
  return { school, phone };
}

export function listPendingByTitle(phone: TestPhone, title: string) {
  return phone.notifications.getPendingNotifications().filter((notification) => notification.title === title);
}

export function listDeliveredTitles(phone: TestPhone): string[] {
  return phone.notifications.getDeliveredNotifications().map(({ title }) => title);
}
