import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

const PERIODIC_TASK_NAME = 'bellpack-periodic-refresh';
const PUSH_TASK_NAME = 'bellpack-push-refresh';

/** A lower bound: the OS chooses when the task runs. */
const MINIMUM_INTERVAL_MINUTES = 60;

export interface BackgroundTasksAdapter {
  /**
   * Sets the function that runs periodically and on a push to an app in the background. Call it while
   * the entry point's module loads: a headless launch renders no component.
   */
  defineTasks(runTask: () => Promise<void>): void;
  /** Asks the OS to run the defined tasks. The registration outlives the process. */
  registerTasks(): Promise<void>;
}

export const nativeBackgroundTasks: BackgroundTasksAdapter = {
  defineTasks(runTask) {
    TaskManager.defineTask(PERIODIC_TASK_NAME, () =>
      runTask().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
    TaskManager.defineTask(PUSH_TASK_NAME, () =>
      runTask().then(
        () => Notifications.BackgroundNotificationTaskResult.NewData,
        () => Notifications.BackgroundNotificationTaskResult.Failed,
      ),
    );
  },

  async registerTasks() {
    // Expo Go and the iOS simulator run no background tasks.
    if ((await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Restricted) return;
    await BackgroundTask.registerTaskAsync(PERIODIC_TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    await Notifications.registerTaskAsync(PUSH_TASK_NAME);
  },
};
