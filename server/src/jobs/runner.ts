import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';

import type { AppContext } from '../context.ts';
import { isTransientError } from '../db/errors.ts';
import { registeredJobs } from './registry.ts';

const JOB_CONCURRENCY = 4;

function createJobLogger({ logger }: AppContext): Logger {
  return new Logger((scope) => (level, message, meta) => {
    if (String(level) === 'error') {
      // `message` repeats the error text, which can contain query parameters.
      logger.error({ job: scope.taskIdentifier, err: meta?.error }, 'job runner error');
    } else {
      logger.debug(message);
    }
  });
}

export function createRunnerOptions(context: AppContext): RunnerOptions {
  return {
    pgPool: context.db.$client,
    logger: createJobLogger(context),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      registeredJobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]),
    ),
  };
}

/**
 * graphile-worker does not await the query that records a job's result, so an outage at that moment
 * would end the process. The job stays locked until `unlockStalledJobsJob` releases it.
 */
function handleUnhandledRejection({ logger }: AppContext, error: unknown): void {
  if (!isTransientError(error)) {
    throw error;
  }
  logger.warn({ err: error }, 'job result was not recorded');
}

export function startJobRunner(context: AppContext): Promise<Runner> {
  process.on('unhandledRejection', (error) => handleUnhandledRejection(context, error));
  const cronItems = registeredJobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : [],
  );
  return run({
    ...createRunnerOptions(context),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
