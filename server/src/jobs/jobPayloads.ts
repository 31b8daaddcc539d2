import type { Language } from '@bellpack/domain/localization/localizedText';

type NoPayload = Record<string, never>;

/** Each job's payload by name. A payload can outlive an account, so it holds no code, token or personal data. */
export interface JobPayloads {
  refreshHolidays: NoPayload;
  deleteExpiredRecords: NoPayload;
  unlockAbandonedJobs: NoPayload;
  sendEmailCode: {
    userId: string | null;
    purpose: 'password_reset' | 'email_verification';
    language: Language;
  };
  sendAdminInvitation: { membershipId: string };
  sendClaimCode: { rosterEntryId: string | null; language: Language };
  sendFeedback: { feedbackId: string };
  deliverAnnouncements: NoPayload;
  sendSyncPush: { schoolId: string };
  sendClubMessagePush: { messageId: string; retry?: { deviceIds: string[]; attemptNumber: number } };
}

export type JobName = keyof JobPayloads;
