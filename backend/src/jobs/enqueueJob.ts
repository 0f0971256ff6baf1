// Jobs are added with SQL, so that they commit or roll back with the caller's transaction.
import { sql } from 'kysely';

import type { Queryable } from '../database/database';
import type { DecisionNotice } from '../moderation/decisionMail';

export async function enqueueDecisionMail(
  database: Queryable,
  notice: DecisionNotice,
): Promise<void> {
  const payload = JSON.stringify(notice);
  await sql`select graphile_worker.add_job('sendDecisionMail', ${payload}::json)`.execute(database);
}

/** The named queue runs one digest job at a time across replicas; the key keeps one waiting. */
export const DIGEST_JOB_OPTIONS = { queueName: 'moderatorDigests', jobKey: 'moderatorDigests' };

export async function enqueueModeratorDigests(database: Queryable): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      'sendModeratorDigests',
      queue_name => ${DIGEST_JOB_OPTIONS.queueName},
      job_key => ${DIGEST_JOB_OPTIONS.jobKey}
    )`.execute(database);
}
