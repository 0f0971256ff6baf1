import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';

import { createSignInCode } from '../../../backend/src/auth/signInCodes';
import { HOUR_MS, MINUTE_MS } from '../../../backend/src/duration';
import { expectError, expectSuccess } from '../../support/httpClient';
import { createMemoryInStatus, signInRoles } from '../../support/memoryActions';
import { startReplica, startTestBackend } from '../../support/testBackend';

let backend;
let proxiedReplica;
before(async () => {
  backend = await startTestBackend();
  proxiedReplica = await startReplica(backend, { config: { trustedProxies: ['loopback'] } });
});
after(() => backend?.stop());
beforeEach(() => backend.clock.advance(HOUR_MS));

function requestLink({ visitor }, email, headers) {
  return visitor.post('/auth/magic-link', { email }, headers);
}

function guessCode({ visitor }, forwardedAddress) {
  const headers = forwardedAddress && { 'x-forwarded-for': forwardedAddress };
  return visitor.post('/auth/verify', { code: '0000-0000-0000' }, headers);
}

/** Sends the requests at once, alternating between the replicas, and counts each status. */
async function countStatuses(requestCount, sendRequest) {
  const replies = await Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      sendRequest(index % 2 ? backend : proxiedReplica, index),
    ),
  );
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test('an address gets 5 links in any 15 minutes, across replicas', async () => {
  const email = 'limited@example.org';
  const sendRequest = (replica) => requestLink(replica, email.toUpperCase());
  await expectSuccess(requestLink(backend, email));
  backend.clock.advance(10 * MINUTE_MS);
  assert.deepEqual(await countStatuses(8, sendRequest), { 204: 4, 429: 4 });
  assert.equal(backend.smtp.listMessages(email).length, 5);

  const { headers, body } = await requestLink(backend, email);
  assert.equal(body.code, 'rate_limited');
  assert.equal(Math.ceil(headers.get('retry-after') / 60), 5);
  backend.clock.advance(5 * MINUTE_MS);
  assert.deepEqual(await countStatuses(3, sendRequest), { 204: 1, 429: 2 });
});

test('a client gets 100 links an hour', async () => {
  const sendRequest = (replica, index) => requestLink(replica, `user${index}@example.org`);
  assert.deepEqual(await countStatuses(103, sendRequest), { 204: 100, 429: 3 });
});

test('requests during a mail outage get 503 and do not use up the limit', async () => {
  backend.smtp.mode = 'refuse';
  for (let attempt = 0; attempt < 6; attempt++) {
    await expectError(requestLink(backend, 'outage@example.org'), 503, 'unavailable');
  }
  backend.smtp.resume();
  await expectSuccess(requestLink(backend, 'outage@example.org'));
});

test('failed codes block a client, without consuming its correct code', async () => {
  assert.deepEqual(await countStatuses(25, (replica) => guessCode(replica)), { 401: 20, 429: 5 });
  backend.clock.advance(10 * MINUTE_MS);
  const code = await createSignInCode(backend.dependencies, 'blocked@example.org');
  await expectError(backend.visitor.post('/auth/verify', { code }), 429, 'rate_limited');
  backend.clock.advance(5 * MINUTE_MS);
  await expectSuccess(backend.visitor.post('/auth/verify', { code }));
});

test('a forwarded address counts only behind a trusted proxy', async () => {
  const countGuesses = (replica) =>
    countStatuses(21, (_, index) => guessCode(replica, `192.0.2.${index}`));
  assert.deepEqual(await countGuesses(backend), { 401: 20, 429: 1 });
  assert.deepEqual(await countGuesses(proxiedReplica), { 401: 21 });
});

test('the addresses of one IPv6 /64 share a limit', async () => {
  const sendRequest = (_, index) => guessCode(proxiedReplica, `2001:db8::${index + 1}`);
  assert.deepEqual(await countStatuses(21, sendRequest), { 401: 20, 429: 1 });
  for (const address of ['2001:db8:1::1', 'unknown', '192.0.2.1:4711', '[::g']) {
    await expectError(guessCode(proxiedReplica, address), 401, 'link_expired');
  }
});

test('a client can send 20 reports an hour, not counting refused ones', async () => {
  const { id } = await createMemoryInStatus(await signInRoles(backend), 'active');
  const absentReport = backend.visitor.post(`/memories/${randomUUID()}/report`, { reason: 'Spam' });
  await expectError(absentReport, 404, 'not_found');
  const sendRequest = ({ visitor }) => visitor.post(`/memories/${id}/report`, { reason: 'Spam' });
  assert.deepEqual(await countStatuses(22, sendRequest), { 204: 20, 429: 2 });
});
