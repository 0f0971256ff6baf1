import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { composeMail } from '../mail/composeMail';
import type { ContentBlock } from '../mail/htmlLayout';

const decisionNoticeSchema = z.object({
  event: z.enum(['activate', 'reject', 'deactivate']),
  ownerId: z.string(),
  title: z.string(),
  reason: z.string().nullable(),
});
export type DecisionNotice = z.infer<typeof decisionNoticeSchema>;

const RESUBMIT_INSTRUCTION =
  'Nothing is lost. Open it under My memories in Thenabouts, make your changes and submit it again.';

const TEXTS_BY_EVENT = {
  activate: {
    heading: 'Your memory is on the map',
    summary: 'A moderator has activated your memory. Thank you for sharing it.',
    nextStep:
      'Anyone nearby can now find it and reveal it at its spot. To see it yourself, open My memories in Thenabouts and choose “Show on map”.',
  },
  reject: {
    heading: 'Your memory needs a change',
    summary: 'A moderator has reviewed your memory and can’t put it on the map as it is.',
    nextStep: RESUBMIT_INSTRUCTION,
  },
  deactivate: {
    heading: 'Your memory was taken off the map',
    summary: 'A moderator has looked at your memory again, and visitors can no longer see it.',
    nextStep: RESUBMIT_INSTRUCTION,
  },
};

/** The job that tells an owner of a decision. A deleted account gets no mail. */
export async function sendDecisionMail(
  { database, mailer }: Dependencies,
  payload: unknown,
): Promise<void> {
  const { event, ownerId, title, reason } = decisionNoticeSchema.parse(payload);
  const owner = await database
    .selectFrom('profiles')
    .select('email')
    .where('id', '=', ownerId)
    .executeTakeFirst();
  if (!owner) return;

  const { heading, summary, nextStep } = TEXTS_BY_EVENT[event];
  const blocks: ContentBlock[] = [
    { type: 'paragraph', text: summary },
    { type: 'quote', label: 'Memory', text: title },
    ...(reason === null ? [] : [{ type: 'quote', label: 'Reason', text: reason } as const]),
    { type: 'paragraph', text: nextStep },
  ];
  const footer = 'You get this e-mail because you shared a memory on Thenabouts.';
  await mailer.sendMail(
    composeMail(owner.email, { heading, blocks, footer }, `${heading}: ${title}`),
  );
}
