import { waitUntil } from './waitUntil';

const JOB_TIMEOUT = { timeoutMs: 90_000 };

/** Resolves when no job is running or can still run. */
export function waitForEmptyJobQueue({ database }) {
  return waitUntil(async () => {
    const { rowCount } = await database.pool.query(
      'select from graphile_worker.jobs where attempts < max_attempts or locked_at is not null',
    );
    return rowCount === 0;
  }, JOB_TIMEOUT);
}

/** Resolves with {retryDelayS} once a job of `taskName` has failed. */
export function waitForFailedJob({ database }, taskName) {
  return waitUntil(async () => {
    const { rows } = await database.pool.query(
      `select extract(epoch from run_at - now())::float as "retryDelayS" from graphile_worker.jobs
       where task_identifier = $1 and last_error is not null and attempts < max_attempts`,
      [taskName],
    );
    return rows[0];
  }, JOB_TIMEOUT);
}
