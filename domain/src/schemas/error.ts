import { z } from 'zod';

/** The HTTP status of each error code that the API returns. */
export const ERROR_STATUS_BY_CODE = {
  invalid_input: 400,
  unauthenticated: 401,
  link_expired: 401,
  forbidden: 403,
  not_found: 404,
  wrong_status: 409,
  stale_revision: 409,
  id_conflict: 409,
  too_large: 413,
  unsupported_type: 415,
  range_not_satisfiable: 416,
  rule_not_met: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export const errorBodySchema = z.object({
  code: z.string().describe(`One of: ${Object.keys(ERROR_STATUS_BY_CODE).join(', ')}.`),
  message: z.string().describe('Written for the user; the app shows it.'),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
