import { ERROR_STATUS_BY_CODE, type ErrorCode } from '@thenabouts/domain';

/** An error reply. The app shows `message`, so it is written for the user. */
export class HttpError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.statusCode = ERROR_STATUS_BY_CODE[code];
  }
}
