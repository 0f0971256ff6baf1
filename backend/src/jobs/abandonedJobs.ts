import type { Pool } from 'pg';

/** Covers the moment between a worker pool's first job and its advisory lock. */
const LIVENESS_GRACE_PERIOD = '3 seconds';

/**
 * graphile-worker leaves the jobs of a killed process locked for four hours. So each worker pool
 * holds an advisory lock on its id, in the one session of `livenessPool`, and unlocks the jobs of
 * the worker pools that hold none.
 */
export async function unlockAbandonedJobs(livenessPool: Pool, workerPoolId: string): Promise<void> {
  await livenessPool.query('select pg_advisory_lock(hashtextextended($1, 0))', [workerPoolId]);
  await livenessPool.query(
    `select graphile_worker.force_unlock_workers(array_agg(locked_by))
     from graphile_worker.jobs
     where locked_by <> $1
       and locked_at < now() - $2::interval
       and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
     having count(*) > 0`,
    [workerPoolId, LIVENESS_GRACE_PERIOD],
  );
}
