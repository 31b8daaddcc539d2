import type { AnnouncementContent } from '@bellpack/domain/api/announcements';

import type { SchoolContext } from '../../context';
import { type AnnouncementRow, announcements } from '../../db/schema/announcements';
import { ApiError } from '../../http/apiError';
import { announcementMessages } from '../../messages/announcements';

/** Refuses an existing `id`, so a request that is repeated after a lost response notifies nobody twice. */
export async function insertDraft(
  { db, schoolId, membershipId }: SchoolContext,
  { title, body, audienceRoles }: AnnouncementContent,
  id?: string,
): Promise<AnnouncementRow> {
  const [draft] = await db
    .insert(announcements)
    .values({ id, schoolId, authorMembershipId: membershipId, title, body, audienceRoles, state: 'draft' })
    .onConflictDoNothing()
    .returning();
  if (!draft) throw new ApiError('already_exists', announcementMessages.alreadyCreated);
  return draft;
}
