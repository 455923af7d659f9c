import { Logger, parseCronItems, run } from 'graphile-worker';
import { accountJobs } from './account/jobs.js';
import { aiJobs } from './ai/jobs.js';
import { authJobs } from './auth/jobs.js';
import { billingJobs } from './billing/jobs.js';
import { moderationJobs } from './moderation/jobs.js';
import { pulseJobs } from './pulse/jobs.js';

const JOB_CONCURRENCY = 2;
const JOB_POOL_SIZE = 3;
const MAX_JOB_ATTEMPT_COUNT = 3;
const RESTART_DELAY_MS = 2000;

/** Each job is `{ name, schedule, run(services) }`, where `schedule` is a cron pattern in UTC. */
export const JOBS = [
  ...authJobs,
  ...accountJobs,
  ...pulseJobs,
  ...billingJobs,
  ...aiJobs,
  ...moderationJobs,
];

// The worker's messages quote error text, which can hold user input, so only metadata is logged.
function createWorkerLogger(logger) {
  return new Logger((scope) => (level, message, metadata) => {
    if (level !== 'error') return;
    const jobName = metadata?.job?.task_identifier;
    logger.error({ err: metadata?.error, jobName, scope: scope.label }, 'job worker error');
  });
}

function buildRunnerOptions(services) {
  return {
    connectionString: services.config.DATABASE_URL,
    maxPoolSize: JOB_POOL_SIZE,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createWorkerLogger(services.logger),
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, () => job.run(services)])),
    parsedCronItems: parseCronItems(
      JOBS.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        options: { maxAttempts: MAX_JOB_ATTEMPT_COUNT },
      })),
    ),
  };
}

/** Starts the worker. Each scheduled run goes to one instance. Resolves to `stopJobs()`. */
export async function startJobs(services) {
  let runner = null;
  let restartTimeoutId = null;
  let isStopped = false;

  async function startRunner() {
    runner = await run(buildRunnerOptions(services));
    runner.promise.then(scheduleRestart, scheduleRestart);
  }

  // graphile-worker stops itself when the database is unreachable at the end of a job.
  function scheduleRestart(error) {
    runner = null;
    if (isStopped) return;
    services.logger.error({ err: error }, 'job worker is not running and will be restarted');
    restartTimeoutId = setTimeout(() => startRunner().catch(scheduleRestart), RESTART_DELAY_MS);
  }

  await startRunner();
  return async function stopJobs() {
    isStopped = true;
    clearTimeout(restartTimeoutId);
    await runner?.stop();
  };
}
