import type { FeedbackKind } from '@bellpack/domain/api/feedback';
import { eq } from 'drizzle-orm';

import type { AppContext } from '../../context';
import { feedback } from '../../db/schema/feedback';
import type { JobPayloads } from '../../jobs/jobPayloads';
import { findScreenshot, listFeedback } from './feedbackQueries';

const SUBJECTS: Record<FeedbackKind, string> = {
  bug: 'Bellpack bug report',
  feature: 'Bellpack feature request',
};

export async function sendFeedback(
  context: AppContext,
  { feedbackId }: JobPayloads['sendFeedback'],
): Promise<void> {
  const [record] = await listFeedback(context, eq(feedback.id, feedbackId));
  // The sender deleted their account after the job was enqueued.
  if (!record) return;

  const screenshot = await findScreenshot(context, feedbackId);
  await context.mailer.sendMail({
    to: context.operatorEmail,
    subject: SUBJECTS[record.kind],
    text: [
      `Sender: ${record.email}`,
      `App version: ${record.appVersion}`,
      `Device model: ${record.deviceModel}`,
      `Feedback id: ${record.id}`,
      '',
      record.text,
    ].join('\n'),
    attachments: screenshot && [{ filename: 'screenshot.jpg', content: screenshot }],
  });
}
