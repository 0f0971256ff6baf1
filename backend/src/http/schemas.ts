import { idSchema } from '@thenabouts/domain';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });

/** The `response` schema of a command that has no reply. */
export const noContentResponse = { 204: z.undefined().describe('Done.') };
