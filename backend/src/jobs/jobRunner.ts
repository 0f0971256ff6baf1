import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type WorkerEvents } from 'graphile-worker';

import { createPool } from '../database/database';
import type { Dependencies } from '../dependencies';
import { unlockAbandonedJobs } from './abandonedJobs';
import { createTaskList, CRON_ITEMS } from './tasks';

const JOB_CONCURRENCY = 2;
/** The period of the check for abandoned jobs, and the delay before a failed runner restarts. */
const SUPERVISION_INTERVAL_MS = 2000;

export interface JobRunner {
  /** Resolves when the jobs in progress have finished. */
  stop: () => Promise<void>;
}

/** Drops the metadata of each entry, which holds job payloads. */
function createWorkerLogger(log: FastifyBaseLogger): Logger {
  return new Logger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') log.warn(message);
  });
}

/** Runs the background jobs until `stop()`, through any outage of the database. */
export function startJobRunner(dependencies: Dependencies, log: FastifyBaseLogger): JobRunner {
  const controller = new AbortController();
  const { signal } = controller;
  const logFailure = (error: unknown) => log.warn({ err: error }, 'Job runner query failed');
  const waitForInterval = () =>
    setTimeout(SUPERVISION_INTERVAL_MS, undefined, { signal }).catch(() => undefined);

  async function runWorkerPool(): Promise<void> {
    const { poolConfig } = dependencies.database;
    const pgPool = createPool({ ...poolConfig, max: JOB_CONCURRENCY });
    const livenessPool = createPool({ ...poolConfig, max: 1 });
    const events: WorkerEvents = new EventEmitter();
    let workerPoolId = '';
    let isRunning = true;
    events.on('pool:create', ({ workerPool }) => (workerPoolId = workerPool.id));
    events.on('stop', () => (isRunning = false));
    try {
      const runner = await run({
        pgPool,
        events,
        logger: createWorkerLogger(log),
        taskList: createTaskList(dependencies),
        parsedCronItems: CRON_ITEMS,
        concurrency: JOB_CONCURRENCY,
        noHandleSignals: true,
        // With batching, a failure to record a job's result stops the runner. Without it, that
        // failure is an unhandled rejection, which ends the process.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      });
      while (isRunning && !signal.aborted) {
        await unlockAbandonedJobs(livenessPool, workerPoolId).catch(logFailure);
        await waitForInterval();
      }
      if (isRunning) await runner.stop();
      await runner.promise;
    } finally {
      await Promise.all([pgPool.end(), livenessPool.end()]);
    }
  }

  async function superviseWorkerPool(): Promise<void> {
    while (!signal.aborted) {
      await runWorkerPool().catch(logFailure);
      await waitForInterval();
    }
  }

  const completion = superviseWorkerPool();
  return {
    stop: () => {
      controller.abort();
      return completion;
    },
  };
}
