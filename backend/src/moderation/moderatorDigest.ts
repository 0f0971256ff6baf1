import { formatInteger } from '@thenabouts/domain';

import type { Dependencies } from '../dependencies';
import { addMilliseconds, DAY_MS } from '../duration';
import { composeMail } from '../mail/composeMail';
import type { ContentBlock, DocumentContent } from '../mail/htmlLayout';
import { countQueueEntries, selectPendingQueue, selectReportedQueue } from './queues';

function buildCountBlocks(label: string, memoryCount: number): ContentBlock[] {
  const text = `${formatInteger(memoryCount)} ${memoryCount === 1 ? 'memory' : 'memories'}`;
  return memoryCount === 0 ? [] : [{ type: 'quote', label, text }];
}

function buildDigest(pendingCount: number, reportedCount: number): DocumentContent {
  return {
    heading: 'Memories are waiting for review',
    blocks: [
      ...buildCountBlocks('Submitted', pendingCount),
      ...buildCountBlocks('Reported by visitors', reportedCount),
      {
        type: 'paragraph',
        text: 'When you have a few minutes, open the Review tab in Thenabouts.',
      },
    ],
    footer: 'You get this e-mail at most once a day, because you are a moderator on Thenabouts.',
  };
}

/**
 * The job that mails each moderator who has had no digest for a day, if anything is waiting. It
 * also runs on a schedule, which announces what arrived within a day of the previous digest.
 */
export async function sendModeratorDigests({
  database,
  mailer,
  clock,
}: Dependencies): Promise<void> {
  const dayAgo = addMilliseconds(clock.now(), -DAY_MS);
  const moderators = await database
    .selectFrom('profiles')
    .select(['id', 'email'])
    .where('isModerator', '=', true)
    .where((where) => where('digestSentAt', 'is', null).or('digestSentAt', '<=', dayAgo))
    .execute();
  if (moderators.length === 0) return;

  const pendingCount = await countQueueEntries(database, selectPendingQueue(database));
  const reportedCount = await countQueueEntries(database, selectReportedQueue(database));
  if (pendingCount + reportedCount === 0) return;

  const digest = buildDigest(pendingCount, reportedCount);
  const errors: unknown[] = [];
  for (const { id, email } of moderators) {
    try {
      await mailer.sendMail(composeMail(email, digest));
    } catch (error) {
      // One refused address must not hold back the other moderators' mail.
      errors.push(error);
      continue;
    }
    await database
      .updateTable('profiles')
      .set({ digestSentAt: clock.now() })
      .where('id', '=', id)
      .execute();
  }
  if (errors.length > 0) throw errors[0];
}
