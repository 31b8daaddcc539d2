import { type Language, languageSchema } from '@bellpack/domain/localization/localizedText';
import { and, eq, ne, type SQL } from 'drizzle-orm';

import type { AppContext } from '../../context';
import { clubMessages, clubs, clubThreads } from '../../db/schema/clubs';
import { memberships } from '../../db/schema/memberships';
import { enqueueJob } from '../../jobs/enqueueJob';
import type { JobPayloads } from '../../jobs/jobPayloads';
import { pushMessages } from '../../messages/push';
import type { PushMessage, PushOutcome } from '../../push/pushGateway';
import { buildStaffMembershipCondition } from '../clubs/clubAdvisors';
import { listRecipientDevices } from '../devices/recipientDevices';
import { getRetryDelaySeconds } from './retryPolicy';
import { sendToDevices } from './sendToDevices';

interface ClubMessageRow {
  schoolId: string;
  clubName: string;
  threadId: string;
  authorMembershipId: string;
  threadMembershipId: string;
  advisorMembershipId: string | null;
}

async function findClubMessage({ db }: AppContext, messageId: string): Promise<ClubMessageRow | undefined> {
  const [message] = await db
    .select({
      schoolId: clubs.schoolId,
      clubName: clubs.name,
      threadId: clubThreads.id,
      authorMembershipId: clubMessages.authorMembershipId,
      threadMembershipId: clubThreads.membershipId,
      advisorMembershipId: clubs.advisorMembershipId,
    })
    .from(clubMessages)
    .innerJoin(clubThreads, eq(clubThreads.id, clubMessages.threadId))
    .innerJoin(clubs, eq(clubs.id, clubThreads.clubId))
    .where(eq(clubMessages.id, messageId));
  return message;
}

/** A reply goes to the thread's member. The member's message goes to the advisor, or else to the admins. */
function buildAddresseeCondition(message: ClubMessageRow): SQL {
  const { authorMembershipId, threadMembershipId, advisorMembershipId } = message;
  if (authorMembershipId !== threadMembershipId) return eq(memberships.id, threadMembershipId);
  return buildStaffMembershipCondition(advisorMembershipId);
}

/** The alert names only the club, because it shows on the lock screen and passes through Apple or Google. */
function buildPushMessage({ schoolId, clubName, threadId }: ClubMessageRow, language: Language): PushMessage {
  return {
    alert: { kind: 'club_message', title: clubName, body: pushMessages.clubMessageAlert[language] },
    data: { type: 'clubMessage', schoolId, threadId },
    collapseId: `club-thread-${threadId}`,
  };
}

async function enqueueRetry(
  context: AppContext,
  messageId: string,
  outcomeByDeviceId: Map<string, PushOutcome>,
  attemptNumber: number,
): Promise<void> {
  const retries = [...outcomeByDeviceId].flatMap(([deviceId, outcome]) => {
    const delaySeconds = getRetryDelaySeconds(outcome, attemptNumber);
    return delaySeconds === null ? [] : [{ deviceId, delaySeconds }];
  });
  if (retries.length === 0) return;

  const deviceIds = retries.map((retry) => retry.deviceId);
  await enqueueJob(
    context,
    'sendClubMessagePush',
    { messageId, retry: { deviceIds, attemptNumber: attemptNumber + 1 } },
    { delaySeconds: Math.max(...retries.map((retry) => retry.delaySeconds)) },
  );
}

export async function sendClubMessagePush(
  context: AppContext,
  { messageId, retry }: JobPayloads['sendClubMessagePush'],
): Promise<void> {
  const message = await findClubMessage(context, messageId);
  if (!message) return;

  const recipients = await listRecipientDevices(context, {
    membershipCondition: and(
      eq(memberships.schoolId, message.schoolId),
      ne(memberships.id, message.authorMembershipId),
      buildAddresseeCondition(message),
    ),
    kind: 'club_message',
    deviceIds: retry?.deviceIds,
  });
  for (const language of languageSchema.options) {
    const outcomeByDeviceId = await sendToDevices(
      context,
      buildPushMessage(message, language),
      recipients.filter((device) => device.language === language),
    );
    await enqueueRetry(context, messageId, outcomeByDeviceId, retry?.attemptNumber ?? 1);
  }
}
