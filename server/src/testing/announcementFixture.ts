import { randomUUID } from 'node:crypto';

import { announcementEndpoints } from '@bellpack/domain/api/announcements';
import { syncEndpoints } from '@bellpack/domain/api/sync';
import { addMinutes } from 'date-fns/addMinutes';

import { deliverAnnouncements } from '../services/announcements/deliverAnnouncements';
import type { Actor } from './testClient';
import type { TestServer } from './testServer';

export const ANNOUNCEMENT_INPUT = {
  title: 'Parent night',
  body: 'Doors open at 6 PM.',
  audienceRoles: ['parent'],
  timing: 'now',
};

/** The morning after TEST_NOW. */
export const SCHEDULE_INPUT = { timing: 'scheduled', sendDate: '2027-01-13', sendTime: '07:30' };
export const SCHEDULED_INSTANT = '2027-01-13T15:30:00.000Z';

/** Creates a school, and returns it with the actions that announcement and push tests share. */
export async function createAnnouncementFixture(server: TestServer) {
  const school = await server.createSchool();
  const admin = server.createClient(school.admin);
  // The seed's holiday import enqueues a sync push. It runs here, before any device is registered.
  await server.runDelayedJobs();

  return {
    school,
    admin,

    registerDevice: (actor: Actor, overrides?: object) =>
      server.createClient(actor).registerDevice(overrides),

    disableNotifications: (actor: Actor, kind: string) =>
      server.createClient(actor).callEndpoint(syncEndpoints.applyAccountMutation, {
        body: {
          mutationId: randomUUID(),
          mutation: { type: 'setNotificationPreference', kind, isEnabled: false },
        },
      }),

    /** Returns the announcement's id. */
    async createAnnouncement(overrides: object = {}) {
      const body = { ...ANNOUNCEMENT_INPUT, ...overrides };
      return (await admin.callEndpoint(announcementEndpoints.createAnnouncement, { body })).id;
    },

    updateAnnouncement: (announcementId: string, overrides: object) =>
      admin.callEndpoint(announcementEndpoints.updateAnnouncement, {
        params: { announcementId },
        body: { ...ANNOUNCEMENT_INPUT, version: 1, ...overrides },
      }),

    retryAnnouncement: (announcementId: string) =>
      admin.callEndpoint(announcementEndpoints.retryAnnouncement, { params: { announcementId } }),

    deleteAnnouncement: (announcementId: string) =>
      admin.callEndpoint(announcementEndpoints.deleteAnnouncement, { params: { announcementId } }),

    getReport: (announcementId: string) =>
      admin.callEndpoint(announcementEndpoints.getAnnouncementReport, { params: { announcementId } }),

    /** Returns the items with `announcementId` in the inbox of `actor`. */
    async findInboxItems(actor: Actor, announcementId: string) {
      const { announcements } = await server.createClient(actor).getSchoolData();
      return announcements.filter(({ id }) => id === announcementId);
    },

    /** Advances the clock and runs the cron task, once for each minute. */
    async runCronMinutes(minuteCount: number) {
      for (let minute = 0; minute < minuteCount; minute++) {
        server.clock.setNow(addMinutes(server.clock.getNow(), 1));
        await deliverAnnouncements(server.context);
      }
    },
  };
}
