import type { BackgroundTasksAdapter } from '@bellpack/client/src/adapters/backgroundTasks';

interface FakeBackgroundTasks extends BackgroundTasksAdapter {
  /** Runs the task as the OS does. Rejects unless the app has defined and registered it. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundTasks(): FakeBackgroundTasks {
  let runDefinedTask: (() => Promise<void>) | null = null;
  let isRegistered = false;

  return {
    defineTasks(runTask) {
      runDefinedTask = runTask;
    },
    async registerTasks() {
      isRegistered = true;
    },
    async runTask() {
      if (!runDefinedTask) throw new Error('runTask requires a prior call of defineTasks');
      if (!isRegistered) throw new Error('runTask requires a prior call of registerTasks');
      await runDefinedTask();
    },
  };
}
