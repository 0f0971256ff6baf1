import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { ErrorBody } from '@thenabouts/domain';
import type { ConnectionError } from 'fastify';

import { createMalformedRequestError, createOversizedRequestError } from './errorHandler';

/** Answers a request that Node's HTTP parser refused. Fastify's own reply has no error code. */
export function sendClientErrorReply(error: ConnectionError, socket: Socket): void {
  const { statusCode, code, message } =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? createOversizedRequestError()
      : createMalformedRequestError();
  const body = JSON.stringify({ code, message } satisfies ErrorBody);
  const lines = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  if (socket.writable) socket.write(lines.join('\r\n'));
  socket.destroy();
}
