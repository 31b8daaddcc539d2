import { z } from 'zod';

import type { KeyValueStore } from '../adapters/keyValueStore';
import { createJsonTextSchema } from './jsonText';
import { catchStorageFailure } from './storageError';

const PROMPT_HISTORY_KEY = 'bellpack.notificationPrompts';

const notificationPromptKindSchema = z.enum(['request', 'denied', 'exactAlarm']);
export type NotificationPromptKind = z.infer<typeof notificationPromptKindSchema>;

const promptHistorySchema = z.object({
  hasRequestedPermission: z.boolean(),
  dismissedPrompts: z.array(notificationPromptKindSchema),
});
export type PromptHistory = z.infer<typeof promptHistorySchema>;

export const EMPTY_PROMPT_HISTORY: PromptHistory = { hasRequestedPermission: false, dismissedPrompts: [] };

export async function readPromptHistory(keyValueStore: KeyValueStore): Promise<PromptHistory> {
  const text = await catchStorageFailure(keyValueStore.getItem(PROMPT_HISTORY_KEY));
  return createJsonTextSchema(promptHistorySchema).catch(EMPTY_PROMPT_HISTORY).parse(text);
}

export async function writePromptHistory(
  keyValueStore: KeyValueStore,
  history: PromptHistory,
): Promise<void> {
  await catchStorageFailure(keyValueStore.setItem(PROMPT_HISTORY_KEY, JSON.stringify(history)));
}
