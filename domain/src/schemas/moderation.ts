import { z } from 'zod';

import { TEXT_LIMITS } from '../limits';
import { createTextSchema, revisionSchema, timestampSchema } from './fields';
import { memorySchema } from './memory';

export const reasonSchema = createTextSchema('A reason', TEXT_LIMITS.reason);

export const activationRequestSchema = z.object({ revision: revisionSchema.optional() });
/** The body of both `reject` and `deactivate`. */
export const rejectionRequestSchema = activationRequestSchema.extend({ reason: reasonSchema });
export type RejectionRequest = z.infer<typeof rejectionRequestSchema>;
export const reportRequestSchema = z.object({ reason: reasonSchema });

export const reportedMemorySchema = memorySchema.extend({
  reportCount: z.int(),
  reports: z
    .array(z.object({ reason: z.string(), count: z.int(), lastReportedAt: timestampSchema }))
    .describe('Open reports grouped by reason, most frequent first.'),
});
export type ReportedMemory = z.infer<typeof reportedMemorySchema>;
