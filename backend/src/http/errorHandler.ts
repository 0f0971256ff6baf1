import type { ErrorBody } from '@thenabouts/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable } from '../database/databaseErrors';
import { MailDeliveryError } from '../mail/mailer';
import { HttpError } from './httpError';

export function createUnknownRouteError(): HttpError {
  return new HttpError('not_found', 'There is nothing at this address.');
}

export function createMalformedRequestError(): HttpError {
  return new HttpError('invalid_input', 'This request could not be read.');
}

export function createOversizedRequestError(): HttpError {
  return new HttpError('too_large', 'This request is too large.');
}

function toHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  const { validation, statusCode = 500 } = error;
  // Only a field's schema has a message for the user; a body that is no object has none.
  if (validation?.every(({ instancePath }) => instancePath !== '/')) {
    const messages = new Set(validation.map(({ message }) => message));
    return new HttpError('invalid_input', [...messages].join(' '));
  }
  if (statusCode === 404) return createUnknownRouteError();
  if (statusCode === 413) return createOversizedRequestError();
  if (statusCode === 415) {
    return new HttpError('unsupported_type', 'This request has an unsupported content type.');
  }
  if (statusCode < 500) return createMalformedRequestError();
  if (error instanceof MailDeliveryError) {
    return new HttpError(
      'unavailable',
      'We couldn’t send the e-mail. Check the address, or try again in a moment.',
    );
  }
  return isDatabaseUnavailable(error)
    ? new HttpError('unavailable', 'Thenabouts is unavailable right now. Try again in a moment.')
    : new HttpError('internal', 'Something went wrong on our side. Please try again.');
}

export function sendErrorReply(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, headers, code, message } = toHttpError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  }
  void reply
    .code(statusCode)
    .headers(headers)
    .type('application/json')
    .send({ code, message } satisfies ErrorBody);
}
