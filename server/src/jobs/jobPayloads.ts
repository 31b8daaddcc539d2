import type { Language } from '@bellpack/domain/localization/localizedText';

type NoPayload = Record<string, never>;

/** Each job's payload by name. Payloads are stored in plain text, so they hold no code or token. */
export interface JobPayloads {
  refreshHolidays: NoPayload;
  deleteExpiredRecords: NoPayload;
  sendEmailCode: { email: string; purpose: 'password_reset' | 'email_verification'; language: Language };
  sendAdminInvitation: { membershipId: string };
  sendClaimCode: {
    schoolId: string;
    entry: { role: 'student'; studentNumber: string } | { role: 'teacher'; email: string };
    language: Language;
  };
  sendFeedback: { feedbackId: string };
  deliverAnnouncements: NoPayload;
  sendSyncPush: { schoolId: string };
  sendClubMessagePush: { messageId: string; retry?: { deviceIds: string[]; attemptNumber: number } };
}

export type JobName = keyof JobPayloads;
