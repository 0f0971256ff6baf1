import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import os from 'node:os';
import { after, before, describe, test } from 'node:test';

import { resolveConnectionConfig } from '../../../backend/src/database/connectionConfig';
import { executeStatement, openDatabase } from '../../../backend/src/database/openDatabase';
import { OperatorError } from '../../../backend/src/operatorError';
import { startBackendProcess } from '../../support/backendProcess';
import { findFreePort } from '../../support/freePort';
import { expectError, expectSuccess } from '../../support/httpClient';
import { createMemoryInStatus, MEMORY_CONTENT, signInRoles } from '../../support/memoryActions';
import { requiresServerBinaries, startPrivateCluster } from '../../support/privateCluster';
import { createTestEnvironment } from '../../support/testEnvironment';
import { waitUntil } from '../../support/waitUntil';

describe('on a private PostgreSQL server', requiresServerBinaries, () => {
  let cluster;
  const buildTcpUrl = (credentials, name = 'thenabouts') =>
    `postgresql://${credentials}@127.0.0.1:${cluster.port}/${name}`;
  const buildSocketUrl = (userInfo, port = cluster.port) =>
    `postgresql://${userInfo}/thenabouts?host=${cluster.socketDirectory}&port=${port}`;
  const executeAsSuperuser = (statement) =>
    executeStatement(resolveConnectionConfig(cluster.superuserUrl), statement);

  before(async () => {
    // The developer's own defaults must not apply to this server.
    delete process.env.PGPASSWORD;
    delete process.env.PGUSER;
    cluster = await startPrivateCluster();
    await executeAsSuperuser(`create role creator login createdb password 'p@ss/word'`);
    await executeAsSuperuser(`create role limited login password 'secret'`);
    await executeAsSuperuser('create database foreign_owned');
    await executeAsSuperuser(`create database latin template template0 encoding 'LATIN1'`);
  });
  after(() => cluster?.destroy());

  test('each setup fault gets one message with its remedy, and without the password', async () => {
    const unusedPort = await findFreePort();
    const cases = [
      [
        `postgresql://limited:secret@localhost:${unusedPort}/thenabouts`,
        'service postgresql start',
      ],
      [buildSocketUrl('', unusedPort), 'service postgresql start'],
      [buildSocketUrl(''), `createuser --createdb ${os.userInfo().username}`],
      [buildSocketUrl('limited@'), 'DATABASE_URL=postgresql://limited:PASSWORD@localhost'],
      [buildTcpUrl('limited'), 'needs a password for the role "limited"'],
      [buildTcpUrl('limited:secret2'), 'refused the password of the role "limited"'],
      [buildTcpUrl('absent:secret'), 'createuser --createdb --pwprompt absent'],
      [buildTcpUrl('limited:secret'), `psql -c 'ALTER ROLE "limited" CREATEDB'`],
      [buildTcpUrl('limited:secret', 'foreign_owned'), '"foreign_owned" OWNER TO "limited"'],
      [buildTcpUrl('limited:secret', 'latin'), 'has the encoding LATIN1'],
      [buildTcpUrl('limited:secret/#'), 'percent-encoded'],
    ];
    for (const [url, expectedText] of cases) {
      const error = await openDatabase(url, { createIfMissing: true }).catch((reason) => reason);
      assert.ok(error instanceof OperatorError, `${url}: ${error}`);
      assert.ok(error.message.includes(expectedText), error.message);
      assert.doesNotMatch(error.message, /secret/);
    }
    await assert.rejects(openDatabase(buildTcpUrl('limited:secret')), /createdb -O limited/);
  });

  test('replicas that start at once create and migrate the database with CREATEDB alone', async () => {
    const url = buildTcpUrl('creator:p%40ss%2Fword', 'concurrent');
    const databases = await Promise.all(
      [1, 2, 3].map(() => openDatabase(url, { createIfMissing: true })),
    );
    for (const database of databases) {
      assert.deepEqual(await database.selectFrom('memories').select('id').execute(), []);
      await database.destroy();
    }
  });

  test('a restart or crash under load loses nothing that was acknowledged', async (context) => {
    const environment = await createTestEnvironment({
      serverUrl: buildTcpUrl('creator:p%40ss%2Fword'),
    });
    context.after(environment.destroy);
    const roles = await signInRoles(await startBackendProcess(environment));
    const acknowledgedIds = [];
    const createDraftsUntilOutage = async () => {
      for (;;) {
        const reply = await roles.owner.post(`/memories/${randomUUID()}`, MEMORY_CONTENT);
        if (reply.status !== 201) return expectError(reply, 503, 'unavailable');
        acknowledgedIds.push(reply.body.id);
      }
    };

    for (const mode of ['fast', 'immediate']) {
      const minCount = acknowledgedIds.length + 5;
      const load = Promise.all([1, 2, 3].map(createDraftsUntilOutage));
      await waitUntil(() => acknowledgedIds.length >= minCount);
      await Promise.all([cluster.stop(mode), load]);
      await expectError(roles.visitor.get('/health'), 503, 'unavailable');
      await cluster.start();

      const storedIds = (await expectSuccess(roles.owner.get('/me/memories'))).map(({ id }) => id);
      const lostIds = acknowledgedIds.filter((id) => !storedIds.includes(id));
      assert.deepEqual(lostIds, []);
    }
    await createMemoryInStatus(roles, 'active');
    await environment.smtp.waitForMessage(roles.owner.profile.email, /on the map/);
  });
});
