import { z } from 'zod';

import { TEXT_LIMITS } from '../limits';
import { createTextSchema, revisionSchema } from './fields';
import { memorySchema } from './memory';

export const reasonSchema = createTextSchema('A reason', TEXT_LIMITS.reason);

export const activationRequestSchema = z.object({ revision: revisionSchema.optional() });
/** The body of both `reject` and `deactivate`. */
export const rejectionRequestSchema = activationRequestSchema.extend({ reason: reasonSchema });
export type RejectionRequest = z.infer<typeof rejectionRequestSchema>;
export const reportRequestSchema = z.object({ reason: reasonSchema });

export const reportedMemorySchema = memorySchema.required({ reportCount: true, reports: true });
export type ReportedMemory = z.infer<typeof reportedMemorySchema>;
