import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ServiceContext } from '../../context';
import { type FeedbackRecord, findScreenshot, listFeedback } from './feedbackQueries';

/** Returns all feedback. With `screenshotDirectory`, also writes each screenshot there as `<id>.jpg`. */
export async function exportFeedback(
  context: ServiceContext,
  screenshotDirectory?: string,
): Promise<FeedbackRecord[]> {
  const records = await listFeedback(context);
  if (screenshotDirectory === undefined) return records;

  await mkdir(screenshotDirectory, { recursive: true });
  for (const { id } of records) {
    const screenshot = await findScreenshot(context, id);
    if (screenshot) await writeFile(path.join(screenshotDirectory, `${id}.jpg`), screenshot);
  }
  return records;
}
