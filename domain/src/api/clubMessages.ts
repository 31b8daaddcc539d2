import { z } from 'zod';

import { createTextSchema, idSchema } from '../models/primitives';
import { instantSchema } from '../time/timezone';
import { clubParamsSchema } from './clubs';
import { type EndpointGroup, schoolParamsSchema, successSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './paging';

export const MAX_CLUB_MESSAGE_LENGTH = 1000;

export const clubMessageInputSchema = z.object({ body: createTextSchema(1, MAX_CLUB_MESSAGE_LENGTH) });
export type ClubMessageInput = z.infer<typeof clubMessageInputSchema>;

/** A request that repeats a `mutationId` succeeds without sending a second message. */
const outgoingMessageSchema = clubMessageInputSchema.extend({ mutationId: idSchema });
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

const clubMessageSchema = z.object({
  id: idSchema,
  authorMembershipId: idSchema,
  authorName: z.string(),
  body: z.string(),
  sentAt: instantSchema,
});
export type ClubMessage = z.infer<typeof clubMessageSchema>;

const threadBaseSchema = z.object({
  id: idSchema,
  clubId: idSchema,
  clubName: z.string(),
  /** The member who started the thread. */
  membershipId: idSchema,
  memberName: z.string(),
});

const clubThreadSummarySchema = threadBaseSchema.extend({
  clubCategory: z.string(),
  lastMessage: clubMessageSchema.pick({ authorMembershipId: true, body: true, sentAt: true }),
});
export type ClubThreadSummary = z.infer<typeof clubThreadSummarySchema>;

const clubThreadSchema = threadBaseSchema.extend({
  isMemberActive: z.boolean(),
  /** Also counts the messages that were deleted with their author's account. */
  messageCount: z.int(),
  /** Newest first. */
  messages: z.array(clubMessageSchema),
});
export type ClubThread = z.infer<typeof clubThreadSchema>;

const clubThreadQuerySchema = pageQuerySchema.extend({ clubId: idSchema.optional() });
export type ClubThreadQuery = z.output<typeof clubThreadQuerySchema>;

const threadParamsSchema = schoolParamsSchema.extend({ threadId: idSchema });

export const clubMessageEndpoints = {
  listInboxThreads: {
    method: 'GET',
    path: '/v1/schools/:schoolId/club-threads',
    summary: 'Search the threads that the member started or receives, newest first',
    params: schoolParamsSchema,
    query: clubThreadQuerySchema,
    response: createPageSchema(clubThreadSummarySchema),
  },
  listSchoolThreads: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/club-threads',
    summary: 'Search the threads of every club, newest first',
    params: schoolParamsSchema,
    query: clubThreadQuerySchema,
    response: createPageSchema(clubThreadSummarySchema),
  },
  getClubThread: {
    method: 'GET',
    path: '/v1/schools/:schoolId/club-threads/:threadId',
    summary: "Get a thread as its member, the club's advisor or an admin",
    params: threadParamsSchema,
    response: clubThreadSchema,
  },
  contactClub: {
    method: 'POST',
    path: '/v1/schools/:schoolId/clubs/:clubId/messages',
    summary: "Send a message to a club's advisor, or to the admins if it has none",
    params: clubParamsSchema,
    body: outgoingMessageSchema,
    response: z.object({ threadId: idSchema }),
  },
  replyToClubThread: {
    method: 'POST',
    path: '/v1/schools/:schoolId/club-threads/:threadId/messages',
    summary: "Add a message to a thread as its member, the club's advisor or an admin",
    params: threadParamsSchema,
    body: outgoingMessageSchema,
    response: successSchema,
  },
} satisfies EndpointGroup;
