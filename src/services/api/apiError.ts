import { errorBodySchema, type ErrorCode } from '@thenabouts/domain';
import { AxiosError, isAxiosError } from 'axios';

export type ApiErrorCode = ErrorCode | 'network' | 'timeout' | 'cancelled';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** A failed request. `message` is written for the user; `status` is null without a reply. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

export function createTimeoutError(): ApiError {
  return new ApiError('timeout', 'This is taking too long. Check your connection and try again.');
}

export function createNetworkError(): ApiError {
  return new ApiError('network', 'Can’t reach Thenabouts. Check your connection and try again.');
}

function isTimeout(error: AxiosError): boolean {
  if (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT) return true;
  // React Native reports OkHttp's call timeout as a network error, with its message as the body.
  const request = error.request as XMLHttpRequest | undefined;
  return error.code === AxiosError.ERR_NETWORK && request?.responseText === 'timeout';
}

/**
 * Maps a rejection of axios. A reply that is not the API's own, as from a proxy or a captive
 * portal, counts as a network failure, so that its status cannot end a session or discard a draft.
 */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return createNetworkError();
  if (error.code === AxiosError.ERR_CANCELED) return new ApiError('cancelled', 'Cancelled.');
  if (isTimeout(error)) return createTimeoutError();
  const body = errorBodySchema.safeParse(error.response?.data);
  if (!error.response || !body.success) return createNetworkError();
  return new ApiError(body.data.code as ErrorCode, body.data.message, error.response.status);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The text to show the user for any caught value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
