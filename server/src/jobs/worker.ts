import { Logger, run, type Runner, type RunnerOptions, runOnce, type Task } from 'graphile-worker';

import type { AppContext } from '../context';
import { CRONTAB, jobHandlers } from './jobHandlers';

const JOB_CONCURRENCY = 4;

function createTask(
  context: AppContext,
  jobName: string,
  handler: (context: AppContext, payload: never) => Promise<void>,
): Task {
  return async (payload) => {
    try {
      // enqueueJob checks each payload's type.
      await handler(context, payload as never);
    } catch (error) {
      context.logger.error({ err: error, jobName }, 'job failed');
      // graphile-worker stores and logs the message, and the original one can hold personal data.
      throw new Error(`job ${jobName} failed`, { cause: error });
    }
  };
}

function buildRunnerOptions(context: AppContext): RunnerOptions {
  return {
    pgPool: context.pool,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => context.logger[level === 'error' ? 'warn' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      Object.entries(jobHandlers).map(([jobName, handler]) => [
        jobName,
        createTask(context, jobName, handler),
      ]),
    ),
  };
}

export function startWorker(context: AppContext): Promise<Runner> {
  return run({ ...buildRunnerOptions(context), concurrency: JOB_CONCURRENCY, crontab: CRONTAB });
}

/** Runs jobs until none is due. */
export function runDueJobs(context: AppContext): Promise<void> {
  return runOnce(buildRunnerOptions(context));
}
