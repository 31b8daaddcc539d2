import { setTimeout } from 'node:timers/promises';

import { Logger, run, type Runner, type RunnerOptions, runOnce, type Task } from 'graphile-worker';

import type { AppContext } from '../context';
import { CRONTAB, generalJobHandlers, type JobHandlers, pushJobHandlers } from './jobHandlers';

const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MILLISECONDS = 2000;

interface Worker {
  /** Resolves when the running jobs have finished. */
  stop(): Promise<void>;
}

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

function buildRunnerOptions(context: AppContext, jobHandlers: Partial<JobHandlers>): RunnerOptions {
  return {
    pgPool: context.pool,
    noHandleSignals: true,
    // Without batching, nothing awaits the query that records a job's result, so its failure ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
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

/** Resolves once `runner` has stopped: because `signal` aborted, or because it could not record a job's result. */
async function waitUntilStopped(runner: Runner, signal: AbortSignal): Promise<void> {
  // `stop` rejects if the runner is already stopping.
  const stopRunner = (): void => void runner.stop().catch(() => undefined);
  if (signal.aborted) stopRunner();
  signal.addEventListener('abort', stopRunner);
  await runner.promise.finally(() => signal.removeEventListener('abort', stopRunner));
}

async function runJobsUntilAborted(
  context: AppContext,
  options: RunnerOptions,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await waitUntilStopped(await run({ ...options, concurrency: JOB_CONCURRENCY }), signal);
    } catch (error) {
      context.logger.error({ err: error }, 'job worker failed');
    }
    if (signal.aborted) return;
    context.logger.warn('job worker stopped; restarting');
    await setTimeout(RESTART_DELAY_MILLISECONDS);
  }
}

/** Runs jobs in the background, and resumes after a database outage. */
export function startWorker(context: AppContext): Worker {
  const controller = new AbortController();
  // Push jobs have their own runner, so an unresponsive push service cannot delay mail.
  const exitPromises = [
    { ...buildRunnerOptions(context, generalJobHandlers), crontab: CRONTAB },
    { ...buildRunnerOptions(context, pushJobHandlers), parsedCronItems: [] },
  ].map((options) => runJobsUntilAborted(context, options, controller.signal));
  return {
    async stop() {
      controller.abort();
      await Promise.all(exitPromises);
    },
  };
}

/** Runs jobs until none is due. */
export function runDueJobs(context: AppContext): Promise<void> {
  return runOnce(buildRunnerOptions(context, { ...generalJobHandlers, ...pushJobHandlers }));
}
