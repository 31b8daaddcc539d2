import { useStore } from 'zustand';

import { useServices } from '../providers/ServicesProvider';
import type { NotificationPromptKind } from '../storage/notificationPromptStorage';

interface NotificationPermissionStatus {
  isGranted: boolean;
  /** The explanation that fits a missing permission. Null if it is granted or not read yet. */
  explanationKind: 'request' | 'denied' | null;
  /** The label of the button that calls `enableNotifications`. */
  actionKey: 'turnOn' | 'openSettings';
  dismissedPrompts: NotificationPromptKind[];
}

export function useNotificationPermission(): NotificationPermissionStatus {
  const { permission, promptHistory } = useStore(useServices().notificationPermission.store);
  const isMissing = permission === 'undetermined' || permission === 'denied';
  // After a first refusal, Android can show its prompt once more.
  const isRefused = permission === 'denied' || promptHistory.hasRequestedPermission;
  const explanationKind = isRefused ? 'denied' : 'request';

  return {
    isGranted: permission === 'granted',
    explanationKind: isMissing ? explanationKind : null,
    actionKey: permission === 'denied' ? 'openSettings' : 'turnOn',
    dismissedPrompts: promptHistory.dismissedPrompts,
  };
}
