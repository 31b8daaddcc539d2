import type { FeedbackInput } from '@bellpack/domain/api/feedback';

import { runInTransaction, type UserContext } from '../../context';
import { requireRow } from '../../db/queries';
import { feedback } from '../../db/schema/feedback';
import { enqueueJob } from '../../jobs/enqueueJob';
import { encodeImage } from '../images/encodeImage';
import { replaceImage } from '../images/replaceImage';
import { limitRequests } from '../rateLimits/rateLimits';

export async function createFeedback(
  context: UserContext,
  { screenshotBase64, ...input }: FeedbackInput,
): Promise<{ id: string }> {
  await limitRequests(context, [
    { rule: 'feedbackByAccount', key: context.userId },
    { rule: 'feedbackByIpAddress', key: context.ipAddress },
  ]);
  const screenshot = screenshotBase64
    ? await encodeImage(Buffer.from(screenshotBase64, 'base64'), 'screenshot')
    : null;

  return runInTransaction(context, async (transaction) => {
    const { id } = requireRow(
      await transaction.db
        .insert(feedback)
        .values({ ...input, userId: transaction.userId, createdAt: transaction.clock.getNow() })
        .returning({ id: feedback.id }),
    );
    await replaceImage(transaction, 'feedbackId', id, screenshot);
    await enqueueJob(transaction, 'sendFeedback', { feedbackId: id });
    return { id };
  });
}
