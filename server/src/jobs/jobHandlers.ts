import type { AppContext } from '../context';
import { sendEmailCode } from '../services/accounts/sendEmailCode';
import { deliverAnnouncements } from '../services/announcements/deliverAnnouncements';
import { deleteExpiredRecords } from '../services/deleteExpiredRecords';
import { sendFeedback } from '../services/feedback/sendFeedback';
import { sendClubMessagePush } from '../services/push/sendClubMessagePush';
import { sendSyncPush } from '../services/push/sendSyncPush';
import { sendClaimCode } from '../services/memberships/sendClaimCode';
import { sendAdminInvitation } from '../services/schools/addAdmin';
import { refreshHolidays } from '../services/schools/refreshHolidays';
import { unlockAbandonedJobs } from './jobMaintenance';
import type { JobName, JobPayloads } from './jobPayloads';

export type JobHandlers = {
  [Name in JobName]: (context: AppContext, payload: JobPayloads[Name]) => Promise<void>;
};

export const pushJobHandlers = {
  deliverAnnouncements,
  sendSyncPush,
  sendClubMessagePush,
} satisfies Partial<JobHandlers>;

export const generalJobHandlers: Omit<JobHandlers, keyof typeof pushJobHandlers> = {
  refreshHolidays,
  deleteExpiredRecords,
  unlockAbandonedJobs,
  sendEmailCode,
  sendAdminInvitation,
  sendClaimCode,
  sendFeedback,
};

/** In graphile-worker's crontab format, in UTC. */
export const CRONTAB = `
* * * * * deliverAnnouncements ?max=1&jobKey=deliverAnnouncements
* * * * * unlockAbandonedJobs ?max=1&jobKey=unlockAbandonedJobs
20 8 * * * deleteExpiredRecords
40 8 * * 0 refreshHolidays ?fill=1w
`;
