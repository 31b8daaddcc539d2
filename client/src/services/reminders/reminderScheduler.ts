import type { Language } from '@bellpack/domain/localization/localizedText';
import { planReminders, type ReminderPlan } from '@bellpack/domain/reminders/planReminders';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getTranslator } from '../../locales/i18n';
import { waitUntilUnlocked } from '../concurrency';
import type { DataServices } from '../createDataServices';
import { buildPlanNotifications, buildTestNotification } from './buildNotifications';
import type { NotificationPermissionService } from './notificationPermissionService';
import { isAwaitingDelivery, reconcileNotifications } from './reconcileNotifications';

export const TEST_REMINDER_DELAY_SECONDS = 5;

const EMPTY_PLAN: ReminderPlan = { reminders: [], refillNoticeAt: null };

interface ReminderState {
  /** The plan of the latest successful refill. */
  plan: ReminderPlan;
  hasRefillFailed: boolean;
}

/** A refill never rejects: it resolves to false if the OS refused a call. */
export interface ReminderScheduler {
  store: Omit<StoreApi<ReminderState>, 'setState'>;
  /** Makes the pending notifications equal to the current plan. Refills run one at a time. */
  refillReminders(): Promise<boolean>;
  /** Also replaces unchanged reminders, because Android decides at scheduling whether an alarm is exact. */
  rescheduleReminders(): Promise<boolean>;
  sendTestReminder(): Promise<boolean>;
  waitUntilIdle(): Promise<void>;
}

export function createReminderScheduler(
  { adapters, preferences, store: appStore, waitUntilLoaded }: DataServices,
  permissionService: NotificationPermissionService,
): ReminderScheduler {
  const { clock, locale, notifications } = adapters;
  const store = createStore<ReminderState>(() => ({ plan: EMPTY_PLAN, hasRefillFailed: false }));
  const mutex = new Mutex();
  let queuedRefill: Promise<boolean> | null = null;
  let channelLanguage: Language | null = null;
  let testFireAt: Date | null = null;
  // A force stop removes Android's alarms, while expo-notifications still lists them as pending.
  let shouldReplaceAll = Platform.OS === 'android';

  async function configureChannels(language: Language): Promise<void> {
    if (language === channelLanguage) return;
    await notifications.configureChannels((kind) => getTranslator(language)(`reminders:kinds.${kind}`));
    channelLanguage = language;
  }

  async function scheduleCurrentPlan(options: { shouldReplaceAll: boolean }): Promise<ReminderPlan> {
    await waitUntilLoaded();
    const language = preferences.getLanguage();
    await configureChannels(language);
    const permission = await permissionService.refreshPermission();
    const allPending = await notifications.listPendingNotifications();
    const { account, schools } = appStore.getState();
    if (!account || permission !== 'granted') {
      await reconcileNotifications(notifications, {
        ...options,
        pendingNotifications: allPending,
        expectedNotifications: [],
      });
      return EMPTY_PLAN;
    }

    const now = clock.getNow();
    const pendingNotifications = allPending.filter((pending) => !isAwaitingDelivery(pending, now));
    const testNotifications =
      testFireAt && testFireAt > now ? [buildTestNotification(testFireAt, language)] : [];
    const plan = planReminders(schools, now, {
      disabledKinds: account.user.disabledNotificationKinds,
      reservedSlotCount: allPending.length - pendingNotifications.length + testNotifications.length,
    });
    const planNotifications = buildPlanNotifications(plan, {
      language,
      uses24HourClock: locale.getSettings().uses24HourClock,
      hasSeveralSchools: account.memberships.length > 1,
    });
    const expectedNotifications = [...testNotifications, ...planNotifications];
    await reconcileNotifications(notifications, { ...options, pendingNotifications, expectedNotifications });
    return plan;
  }

  async function runRefill(): Promise<boolean> {
    const options = { shouldReplaceAll };
    shouldReplaceAll = false;
    queuedRefill = null;
    try {
      store.setState({ plan: await scheduleCurrentPlan(options), hasRefillFailed: false });
      return true;
    } catch {
      shouldReplaceAll ||= options.shouldReplaceAll;
      store.setState({ hasRefillFailed: true });
      return false;
    }
  }

  function refillReminders(): Promise<boolean> {
    queuedRefill ??= mutex.runExclusive(runRefill);
    return queuedRefill;
  }

  return {
    store,
    refillReminders,
    rescheduleReminders() {
      shouldReplaceAll = true;
      return refillReminders();
    },
    sendTestReminder() {
      testFireAt = new Date(clock.getNow().getTime() + TEST_REMINDER_DELAY_SECONDS * 1000);
      return refillReminders();
    },
    waitUntilIdle: () => waitUntilUnlocked(mutex),
  };
}
