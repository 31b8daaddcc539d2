import { z } from 'zod';

import type { KeyValueStore } from '../adapters/keyValueStore';
import { readJsonItem, writeJsonItem } from './jsonItem';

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
  return (await readJsonItem(keyValueStore, PROMPT_HISTORY_KEY, promptHistorySchema)) ?? EMPTY_PROMPT_HISTORY;
}

export function writePromptHistory(keyValueStore: KeyValueStore, history: PromptHistory): Promise<void> {
  return writeJsonItem(keyValueStore, PROMPT_HISTORY_KEY, history);
}
