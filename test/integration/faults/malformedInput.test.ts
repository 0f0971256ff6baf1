import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { ERROR_STATUS_BY_CODE } from '@thenabouts/domain';
import fc from 'fast-check';

import { HOUR_MS } from '../../../backend/src/duration';
import { populateDeployment } from '../../support/deploymentState';
import { expectError, expectSuccess } from '../../support/httpClient';
import { createJpeg, createMemoryInStatus } from '../../support/memoryActions';
import { startTestBackend } from '../../support/testBackend';
import { buildValidRequests, sendRequest } from '../../support/validRequests';
import { listRequestMutations } from './malformedRequests';

/** Raise it for a longer search. */
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 12);

const backend = await startTestBackend({ config: { trustedProxies: ['loopback'] } });
after(backend.stop);
await populateDeployment(backend);
const file = await createJpeg();

/** A moderator and their own memory, so that a request passes every access and status check. */
async function createTarget(endpoint) {
  const client = await backend.signIn({ isModerator: true });
  let status = 'active';
  if (endpoint.endsWith('/submit')) status = 'draft';
  if (/\/(activate|reject)$/.test(endpoint)) status = 'pending';
  const memory = await createMemoryInStatus({ owner: client, moderator: client }, status, {
    media: endpoint.includes('/media/') ? [{ kind: 'image', file }] : [],
  });
  const request = buildValidRequests({ memory, file, code: '0000-0000-0000' })[endpoint];
  return { client, request };
}

function applyMutation(request, mutation) {
  const mergedParts = ['params', 'query', 'json', 'form']
    .filter((part) => mutation[part])
    .map((part) => [part, { ...request[part], ...mutation[part] }]);
  return { ...request, ...mutation, ...Object.fromEntries(mergedParts) };
}

for (const [endpointIndex, endpoint] of backend.endpoints.entries()) {
  test(`${endpoint} answers malformed input without a 5xx`, async () => {
    let target = await createTarget(endpoint);
    const isRepeatable = !/^DELETE|(sign-out|submit|activate|reject|media)$/.test(endpoint);

    async function checkMutation(mutation) {
      backend.clock.advance(HOUR_MS);
      const request = applyMutation(target.request, mutation);
      const { status, headers, body } = await sendRequest(target.client, request);
      assert.ok(status < 500, `Status ${status}`);
      if (headers.get('content-type')?.startsWith('text/html')) return;
      if (status >= 400) {
        assert.equal(ERROR_STATUS_BY_CODE[body.code], status);
        assert.ok(body.message.length > 0 && body.message.length < 500);
      } else if (!isRepeatable) {
        target = await createTarget(endpoint);
      }
    }

    for (const [index, mutations] of listRequestMutations(target.request).entries()) {
      const options = { seed: endpointIndex * 100 + index, numRuns: RUN_COUNT, unbiased: true };
      await fc.assert(fc.asyncProperty(mutations, checkMutation), {
        ...options,
        endOnFailure: true,
      });
    }
  });
}

test('a request line over the parser’s limit gets an error body', async () => {
  await expectError(backend.visitor.get(`/geo/search?q=${'x'.repeat(20_000)}`), 413, 'too_large');
});

test('a null body counts as absent, and another non-object gets a message for the user', async () => {
  const { client, request } = await createTarget('POST /moderation/:id/activate');
  const sendBody = (rawBody) =>
    sendRequest(client, { ...request, rawBody, headers: { 'content-type': 'application/json' } });
  assert.match(await expectError(sendBody('[]'), 400, 'invalid_input'), /could not be read/);
  assert.equal((await expectSuccess(sendBody('null'))).status, 'active');
});
