import { setListMembership } from '@bellpack/domain/mutations/setListMembership';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '../../adapters/adapters';
import type { NotificationPermission } from '../../adapters/notifications';
import {
  EMPTY_PROMPT_HISTORY,
  type NotificationPromptKind,
  type PromptHistory,
  readPromptHistory,
  writePromptHistory,
} from '../../storage/notificationPromptStorage';

interface NotificationPermissionState {
  /** Null until the first read. */
  permission: NotificationPermission | null;
  promptHistory: PromptHistory;
}

export interface NotificationPermissionService {
  store: Omit<StoreApi<NotificationPermissionState>, 'setState'>;
  /** Reads the permission, which the user can change in the system settings at any time. */
  refreshPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, or opens the system settings if the prompt is no longer available. */
  enableNotifications(): Promise<void>;
  dismissPrompt(promptKind: NotificationPromptKind): Promise<void>;
}

export function createNotificationPermissionService({
  externalLinks,
  keyValueStore,
  notifications,
}: Adapters): NotificationPermissionService {
  const store = createStore<NotificationPermissionState>(() => ({
    permission: null,
    promptHistory: EMPTY_PROMPT_HISTORY,
  }));
  const historyLoading = readPromptHistory(keyValueStore).then((promptHistory) =>
    store.setState({ promptHistory }),
  );

  function updatePromptHistory(patch: Partial<PromptHistory>): Promise<void> {
    const promptHistory = { ...store.getState().promptHistory, ...patch };
    store.setState({ promptHistory });
    return writePromptHistory(keyValueStore, promptHistory);
  }

  async function refreshPermission(): Promise<NotificationPermission> {
    // A dismissed prompt would show briefly if the permission were known before the history.
    await historyLoading;
    const permission = await notifications.getPermission();
    store.setState({ permission });
    return permission;
  }

  async function enableNotifications(): Promise<void> {
    if ((await refreshPermission()) === 'denied') return externalLinks.openAppSettings();
    store.setState({ permission: await notifications.requestPermission() });
    await updatePromptHistory({ hasRequestedPermission: true });
  }

  function dismissPrompt(promptKind: NotificationPromptKind): Promise<void> {
    const { dismissedPrompts } = store.getState().promptHistory;
    return updatePromptHistory({ dismissedPrompts: setListMembership(dismissedPrompts, promptKind, true) });
  }

  return { store, refreshPermission, enableNotifications, dismissPrompt };
}
