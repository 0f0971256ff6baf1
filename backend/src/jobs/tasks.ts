import { parseCronItems, type TaskList } from 'graphile-worker';

import type { Dependencies } from '../dependencies';
import { deleteOrphanedFiles } from '../media/deleteOrphanedFiles';
import { sendDecisionMail } from '../moderation/decisionMail';
import { sendModeratorDigests } from '../moderation/moderatorDigest';
import { deleteExpiredRecords } from './deleteExpiredRecords';
import { DIGEST_JOB_OPTIONS } from './enqueueJob';

export function createTaskList(dependencies: Dependencies): TaskList {
  return {
    sendDecisionMail: (payload) => sendDecisionMail(dependencies, payload),
    sendModeratorDigests: () => sendModeratorDigests(dependencies),
    deleteExpiredRecords: () => deleteExpiredRecords(dependencies),
    deleteOrphanedFiles: () => deleteOrphanedFiles(dependencies),
  };
}

/** Each occurrence runs on one replica only. */
export const CRON_ITEMS = parseCronItems([
  {
    task: 'sendModeratorDigests',
    match: '*/5 * * * *',
    options: { ...DIGEST_JOB_OPTIONS, backfillPeriod: 0 },
  },
  ...['deleteExpiredRecords', 'deleteOrphanedFiles'].map((task) => ({
    task,
    match: '0 * * * *',
    options: { jobKey: task, backfillPeriod: 0 },
  })),
]);
