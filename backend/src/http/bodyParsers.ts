import { isUtf8 } from 'node:buffer';

import { errorCodes, type FastifyInstance } from 'fastify';

import { HttpError } from './httpError';

/** Accepts UTF-8 JSON only, and treats `null`, or an empty body of any content type, as `{}`. */
export function registerBodyParsers(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();

  server.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      if (body.length === 0) done(null);
      else if (isUtf8(body)) void parseJson(request, body.toString(), done);
      else done(new HttpError('invalid_input', 'The request must be encoded as UTF-8.'));
    },
  );

  server.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });

  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => {
    done(body.length === 0 ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE());
  });
}
