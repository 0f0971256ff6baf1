import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { startBackendProcess } from '../../support/backendProcess';
import { startDatabaseProxy } from '../../support/databaseProxy';
import { expectError, expectSuccess } from '../../support/httpClient';
import { createJpeg, createMemoryInStatus, signInRoles } from '../../support/memoryActions';
import { startReplica } from '../../support/testBackend';
import { waitForBlockedQueries } from '../../support/testDatabase';
import { createTestEnvironment } from '../../support/testEnvironment';
import { buildValidRequests, sendRequest } from '../../support/validRequests';
import { waitUntil } from '../../support/waitUntil';

let environment;
let proxy;
let backend;
let roles;
before(async () => {
  environment = await createTestEnvironment();
  proxy = await startDatabaseProxy(environment.databaseUrl);
  environment.addCleanup(proxy.stop);
  backend = await startBackendProcess(environment, { settings: { DATABASE_URL: proxy.url } });
  roles = await signInRoles(backend);
});
after(() => environment?.destroy());

/** Right after a short outage, a request can still draw a connection whose loss is unnoticed. */
function waitForRecovery({ visitor }) {
  return waitUntil(async () => (await visitor.get('/health')).status === 204);
}

test('every endpoint gives 503 while the database is unreachable, and then recovers', async () => {
  const file = await createJpeg();
  const memory = await createMemoryInStatus(roles, 'active', { media: [{ kind: 'image', file }] });
  const requests = buildValidRequests({ memory, file, code: '0000-0000-0000' });
  delete requests['GET /auth/link'];

  await proxy.stop();
  for (const request of Object.values(requests)) {
    await expectError(sendRequest(roles.owner, request), 503, 'unavailable');
  }
  await proxy.start();
  assert.deepEqual(await expectSuccess(roles.owner.get(`/memories/${memory.id}`)), memory);
});

test('a connection lost inside a transaction gives 503 and changes nothing', async () => {
  const memory = await createMemoryInStatus(roles, 'pending');
  await environment.database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('memories').select('id').forUpdate().execute();
    const pendingReply = roles.moderator.post(`/moderation/${memory.id}/activate`);
    await waitForBlockedQueries(environment.database, 1);
    await proxy.stop();
    await expectError(pendingReply, 503, 'unavailable');
  });
  await proxy.start();
  await waitForRecovery(backend);
  assert.deepEqual(await expectSuccess(roles.owner.get(`/memories/${memory.id}`)), memory);
});

test('jobs resume after an outage that began while one was running', async () => {
  const { smtp } = environment;
  const { email } = roles.owner.profile;
  smtp.mode = 'stall';
  await createMemoryInStatus(roles, 'active');
  await smtp.waitForStalledMessage(email);
  const outputOffset = backend.getOutput().length;
  await proxy.stop();
  smtp.resume();
  await waitUntil(() => backend.getOutput().includes('Failed to complete jobs', outputOffset));

  await proxy.start();
  await waitForRecovery(backend);
  await createMemoryInStatus(roles, 'active', { title: 'After the outage' });
  await smtp.waitForMessage(email, /After the outage/);
});

test('SIGTERM stops the server during an outage', async () => {
  await proxy.stop();
  await expectError(backend.visitor.get('/health'), 503, 'unavailable');
  const { exitCode, output } = await backend.kill('SIGTERM');
  assert.equal(exitCode, 0, output);
  await proxy.start();
});

test('a database that stops answering gives 503 after the timeout', async () => {
  const replica = await startReplica(
    { ...environment, databaseUrl: proxy.url },
    { databaseOptions: { timeoutMs: 500 } },
  );
  await waitForRecovery(replica);
  proxy.discardTraffic();
  // The first request has an open connection, and the second needs a new one.
  await expectError(replica.visitor.get('/health'), 503, 'unavailable');
  await expectError(replica.connectAs(roles.owner).get('/me'), 503, 'unavailable');
  await proxy.stop();
  await proxy.start();
  await waitForRecovery(replica);
});
