import type { LocalizedText } from '@bellpack/domain/localization/localizedText';

import type { SchoolContext } from '../../context';
import { enqueueSyncPush } from '../../jobs/enqueueSyncPush';
import { recordAuditLog } from '../schools/adminTransaction';

/** Records a write that can move members' reminders, and asks their phones to sync. */
export async function recordScheduleChange(
  context: SchoolContext,
  description: LocalizedText,
): Promise<void> {
  await recordAuditLog(context, description);
  await enqueueSyncPush(context, context.schoolId);
}
