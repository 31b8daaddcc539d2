import type { OutgoingMessage } from '@bellpack/domain/api/clubMessages';
import { isClubStaff } from '@bellpack/domain/clubs/clubAccess';
import { and, eq } from 'drizzle-orm';

import type { MemberContext } from '../../context';
import { requireRow } from '../../db/queries';
import { clubs, clubThreads } from '../../db/schema/clubs';
import { ApiError } from '../../http/apiError';
import { clubTexts } from '../../messages/clubs';
import { mutationMessages } from '../../messages/mutations';
import { runMutationOnce } from '../mutations/runMutationOnce';
import { limitRequests } from '../rateLimits/rateLimits';
import { appendMessage, type ThreadKey } from './appendMessage';
import { getVisibleThread } from './threadQueries';

async function sendMessage(
  context: MemberContext,
  threadKey: ThreadKey,
  { mutationId, body }: OutgoingMessage,
): Promise<void> {
  const isOwnThread = threadKey.membershipId === context.membershipId;
  const rule = isOwnThread ? 'clubMessagesByAccount' : 'clubStaffRepliesByAccount';
  await limitRequests(context, [{ rule, key: context.userId }]);
  await runMutationOnce(context, mutationId, (transaction) => appendMessage(transaction, threadKey, body));
}

export async function contactClub(
  context: MemberContext,
  clubId: string,
  message: OutgoingMessage,
): Promise<{ threadId: string }> {
  const { db, schoolId, membershipId, roles } = context;
  const [club] = await db
    .select()
    .from(clubs)
    .where(and(eq(clubs.id, clubId), eq(clubs.schoolId, schoolId), clubs.active));
  if (!club) throw new ApiError('not_found', mutationMessages.clubRemoved);
  if (isClubStaff(club, membershipId, roles)) throw new ApiError('invalid_state', clubTexts.senderIsStaff);

  await sendMessage(context, { clubId, membershipId }, message);
  const threads = await db
    .select({ threadId: clubThreads.id })
    .from(clubThreads)
    .where(and(eq(clubThreads.clubId, clubId), eq(clubThreads.membershipId, membershipId)));
  return requireRow(threads);
}

export async function replyToClubThread(
  context: MemberContext,
  threadId: string,
  message: OutgoingMessage,
): Promise<void> {
  const thread = await getVisibleThread(context, threadId);
  if (!thread.isMemberActive) throw new ApiError('invalid_state', clubTexts.memberLeft);
  await sendMessage(context, thread, message);
}
