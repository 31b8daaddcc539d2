import { eq, getTableColumns, isNotNull, type SQL } from 'drizzle-orm';

import type { ServiceContext } from '../../context';
import { users } from '../../db/schema/accounts';
import { feedback } from '../../db/schema/feedback';
import { images } from '../../db/schema/images';

export type FeedbackRecord = typeof feedback.$inferSelect & { email: string; hasScreenshot: boolean };

/** Returns the feedback that matches `condition` with each sender's address, oldest first. */
export function listFeedback({ db }: ServiceContext, condition?: SQL): Promise<FeedbackRecord[]> {
  return db
    .select({
      ...getTableColumns(feedback),
      email: users.email,
      hasScreenshot: isNotNull(images.id).mapWith(Boolean),
    })
    .from(feedback)
    .innerJoin(users, eq(users.id, feedback.userId))
    .leftJoin(images, eq(images.feedbackId, feedback.id))
    .where(condition)
    .orderBy(feedback.createdAt, feedback.id);
}

/** Returns JPEG bytes, or undefined if the feedback has no screenshot. */
export async function findScreenshot(
  { db }: ServiceContext,
  feedbackId: string,
): Promise<Buffer | undefined> {
  const [image] = await db
    .select({ bytes: images.bytes })
    .from(images)
    .where(eq(images.feedbackId, feedbackId));
  return image?.bytes;
}
