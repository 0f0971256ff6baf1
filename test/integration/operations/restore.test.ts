import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { resolveConnectionConfig } from '../../../backend/src/database/connectionConfig';
import { executeStatement } from '../../../backend/src/database/openDatabase';
import { populateDeployment, readDeploymentState } from '../../support/deploymentState';
import { expectSuccess } from '../../support/httpClient';
import { createDraft, listNearby } from '../../support/memoryActions';
import { startTestBackend } from '../../support/testBackend';

const FIXTURES_DIRECTORY = path.resolve(import.meta.dirname, '../../fixtures/database');

async function listIndexDefinitions({ database }) {
  const statement = `select indexdef from pg_indexes where schemaname = 'public' order by 1`;
  return (await database.pool.query(statement)).rows;
}

/** Drops the object fields that `expected` lacks, since a later release may add some. */
function pickExpectedFields(actual, expected) {
  if (!actual || !expected || typeof expected !== 'object') return actual;
  if (Array.isArray(actual)) {
    return actual.map((item, index) => pickExpectedFields(item, expected[index]));
  }
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, pickExpectedFields(actual[key], expected[key])]),
  );
}

async function assertRestored(backend, sessions, expectedState) {
  const state = await readDeploymentState(backend, sessions);
  assert.deepEqual(pickExpectedFields(state, expectedState), expectedState);

  const owner = backend.connectAs(sessions.owner);
  const draft = await createDraft(owner);
  assert.ok(state['/me/memories'].every(({ revision }) => revision < draft.revision));
  const [{ id, revision }] = state['/moderation/pending'];
  const moderator = backend.connectAs(sessions.moderator);
  await expectSuccess(moderator.post(`/moderation/${id}/activate`, { revision }));
  assert.equal((await listNearby(backend.visitor)).length, 2);
  await backend.smtp.waitForMessage(state['/me'].email, /on the map: Edited after review/);
}

test('a dump and a copy of the media directory restore to a working server', async (context) => {
  const original = await startTestBackend();
  context.after(original.stop);
  const sessions = await populateDeployment(original);
  const state = await readDeploymentState(original, sessions);
  const dump = execFileSync('pg_dump', ['--format=custom', original.databaseUrl]);

  const restored = await startTestBackend({
    async restore({ databaseUrl, mediaDirectory }) {
      const options = ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`];
      execFileSync('pg_restore', options, { input: dump });
      await cp(original.mediaDirectory, mediaDirectory, { recursive: true });
    },
  });
  context.after(restored.stop);
  assert.deepEqual(await listIndexDefinitions(restored), await listIndexDefinitions(original));
  await original.stop();
  await assertRestored(restored, sessions, state);
});

const versions = (await readdir(FIXTURES_DIRECTORY)).filter((name) => /^\d/.test(name));
assert.ok(versions.includes('0.1.0'));

for (const version of versions) {
  test(`the database and media of release ${version} open and keep working`, async (context) => {
    const resolvePath = (name) => path.join(FIXTURES_DIRECTORY, version, name);
    const expected = JSON.parse(await readFile(resolvePath('expected.json'), 'utf8'));
    const backend = await startTestBackend({
      // The sessions of the fixture are valid at the time of its creation.
      overrideDependencies: () => ({ clock: { now: () => new Date(expected.createdAt) } }),
      async restore({ databaseUrl, mediaDirectory }) {
        const config = resolveConnectionConfig(databaseUrl);
        await executeStatement(config, await readFile(resolvePath('database.sql'), 'utf8'));
        await executeStatement(
          config,
          'select graphile_worker.reschedule_jobs(array_agg(id), now()) from graphile_worker.jobs',
        );
        await cp(resolvePath('media'), mediaDirectory, { recursive: true });
      },
    });
    context.after(backend.stop);

    await assertRestored(backend, expected.sessions, expected.state);
    // The job of this mail was queued by that release.
    await backend.smtp.waitForMessage(expected.state['/me'].email, /needs a change/);
  });
}
