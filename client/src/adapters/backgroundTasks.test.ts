import { periodicTaskModule, pushTaskModule, taskManagerModule } from '../testing/nativeNotificationModules';

import { BackgroundTaskResult, BackgroundTaskStatus } from 'expo-background-task';
import { BackgroundNotificationTaskResult } from 'expo-notifications';

import { nativeBackgroundTasks } from './backgroundTasks';

const PERIODIC_TASK_NAME = 'bellpack-periodic-refresh';
const PUSH_TASK_NAME = 'bellpack-push-refresh';

/** Starts a task as the OS does, and resolves to the result that the OS receives. */
function executeTask(taskName: string) {
  return new Promise((resolve) => {
    taskManagerModule.notifyTaskFinishedAsync.mockImplementationOnce((_, { result }) => resolve(result));
    taskManagerModule.emit(taskManagerModule.EVENT_NAME, { executionInfo: { eventId: '1', taskName } });
  });
}

beforeEach(() => jest.clearAllMocks());

describe('defineTasks', () => {
  it.each([
    [PERIODIC_TASK_NAME, BackgroundTaskResult.Success],
    [PUSH_TASK_NAME, BackgroundNotificationTaskResult.NewData],
  ])('reports the success of %s', async (taskName, expectedResult) => {
    nativeBackgroundTasks.defineTasks(() => Promise.resolve());

    expect(await executeTask(taskName)).toBe(expectedResult);
  });

  it.each([
    [PERIODIC_TASK_NAME, BackgroundTaskResult.Failed],
    [PUSH_TASK_NAME, BackgroundNotificationTaskResult.Failed],
  ])('reports the failure of %s', async (taskName, expectedResult) => {
    nativeBackgroundTasks.defineTasks(() => Promise.reject(new Error('Refill failed')));

    expect(await executeTask(taskName)).toBe(expectedResult);
  });
});

describe('registerTasks', () => {
  beforeEach(() => nativeBackgroundTasks.defineTasks(() => Promise.resolve()));

  it('registers the periodic task and the push task', async () => {
    periodicTaskModule.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);

    await nativeBackgroundTasks.registerTasks();

    expect(periodicTaskModule.registerTaskAsync).toHaveBeenCalledWith(PERIODIC_TASK_NAME, {
      minimumInterval: 60,
    });
    expect(pushTaskModule.registerTaskAsync).toHaveBeenCalledWith(PUSH_TASK_NAME);
  });

  it('registers nothing where background tasks are restricted', async () => {
    periodicTaskModule.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);

    await nativeBackgroundTasks.registerTasks();

    expect(periodicTaskModule.registerTaskAsync).not.toHaveBeenCalled();
    expect(pushTaskModule.registerTaskAsync).not.toHaveBeenCalled();
  });
});
