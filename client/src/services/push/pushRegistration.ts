import { deviceEndpoints, type DeviceInput } from '@bellpack/domain/api/devices';
import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';

import type { DevicePushToken } from '../../adapters/notifications';
import { catchStorageFailure } from '../../storage/storageError';
import { ApiError, NetworkError } from '../api/errors';
import { waitUntilUnlocked } from '../concurrency';
import type { DataServices } from '../createDataServices';
import type { NotificationPermissionService } from '../reminders/notificationPermissionService';
import type { AppState } from '../store/appStore';
import { hasSessionChanged, hasSyncEnded } from '../store/transitions';

// Stored, because the OS can end the app's process when the user revokes the permission.
const IS_REGISTERED_KEY = 'bellpack.isPushRegistered';

export interface PushRegistration {
  waitUntilIdle(): Promise<void>;
  disposeService(): void;
}

/** Keeps the native push token registered with the API while the user is signed in and permits notifications. */
export function createPushRegistration(
  { adapters, api, preferences, store }: DataServices,
  permissionService: NotificationPermissionService,
): PushRegistration {
  const { keyValueStore, notifications } = adapters;
  const mutex = new Mutex();
  const abortController = new AbortController();
  const { signal } = abortController;
  let pushToken: DevicePushToken | null = null;
  let isTokenRequestPending = false;
  let lastRegistration: (DeviceInput & { sessionToken: string }) | null = null;

  async function registerDevice(sessionToken: string, { token, platform }: DevicePushToken): Promise<void> {
    const body = { pushToken: token, platform, language: preferences.getLanguage() };
    const registration = { ...body, sessionToken };
    if (shallow(registration, lastRegistration)) return;
    await catchStorageFailure(keyValueStore.setItem(IS_REGISTERED_KEY, 'true'));
    await api.callEndpoint(deviceEndpoints.registerDevice, { body }, { signal });
    lastRegistration = registration;
  }

  async function unregisterDevice(): Promise<void> {
    if (!(await catchStorageFailure(keyValueStore.getItem(IS_REGISTERED_KEY)))) return;
    lastRegistration = null;
    await api.callEndpoint(deviceEndpoints.unregisterDevice, {}, { signal });
    await catchStorageFailure(keyValueStore.removeItem(IS_REGISTERED_KEY));
  }

  async function reconcileRegistration(): Promise<void> {
    const { sessionToken } = store.getState();
    const { permission } = permissionService.store.getState();
    if (!sessionToken || !permission || signal.aborted) return;
    try {
      if (permission !== 'granted') await unregisterDevice();
      else if (pushToken) await registerDevice(sessionToken, pushToken);
      else void requestPushToken();
    } catch (error) {
      // A failed request is repeated after the next sync.
      if (!(error instanceof NetworkError || error instanceof ApiError || signal.aborted)) throw error;
    }
  }

  function scheduleReconciliation(): void {
    void mutex.runExclusive(reconcileRegistration);
  }

  function handlePushToken(newPushToken: DevicePushToken): void {
    pushToken = newPushToken;
    scheduleReconciliation();
  }

  /** Runs outside the mutex, because iOS leaves the request pending for as long as APNs is unreachable. */
  async function requestPushToken(): Promise<void> {
    if (isTokenRequestPending) return;
    isTokenRequestPending = true;
    const newPushToken = await notifications.getPushToken();
    isTokenRequestPending = false;
    if (newPushToken) handlePushToken(newPushToken);
  }

  function handleStateChange(state: AppState, previousState: AppState): void {
    const hasLanguageChanged = state.preferences.language !== previousState.preferences.language;
    if (hasLanguageChanged || hasSessionChanged(state, previousState) || hasSyncEnded(state, previousState)) {
      scheduleReconciliation();
    }
  }

  const unsubscribeFunctions = [
    store.subscribe(handleStateChange),
    permissionService.store.subscribe(({ permission }, previousState) => {
      if (permission !== previousState.permission) scheduleReconciliation();
    }),
    notifications.addPushTokenListener(handlePushToken),
  ];

  return {
    waitUntilIdle: () => waitUntilUnlocked(mutex),
    disposeService() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      abortController.abort();
    },
  };
}
