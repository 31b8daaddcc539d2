import { z } from 'zod';

import { createTextSchema } from '../models/primitives';
import { createdSchema, type EndpointGroup } from './endpoint';

const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;
const MAX_REQUEST_BYTES = 8 * 1024 * 1024;

export const feedbackKindSchema = z.enum(['bug', 'feature']);
export type FeedbackKind = z.infer<typeof feedbackKindSchema>;

export const feedbackInputSchema = z.object({
  kind: feedbackKindSchema,
  text: createTextSchema(MIN_FEEDBACK_LENGTH, MAX_FEEDBACK_LENGTH),
  appVersion: createTextSchema(0, 50),
  deviceModel: createTextSchema(0, 200),
  /** A JPEG, PNG or WebP image. It shares a request with `text`, so that both are stored or neither is. */
  screenshotBase64: z.base64().max(MAX_REQUEST_BYTES).nullable(),
});
export type FeedbackInput = z.infer<typeof feedbackInputSchema>;

export const feedbackEndpoints = {
  createFeedback: {
    method: 'POST',
    path: '/v1/feedback',
    summary: 'Store a bug report or feature request and mail it to the operator',
    body: feedbackInputSchema,
    maxBodyBytes: MAX_REQUEST_BYTES,
    response: createdSchema,
    timeoutMilliseconds: 60_000,
  },
} satisfies EndpointGroup;
