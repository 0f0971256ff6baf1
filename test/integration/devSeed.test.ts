import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { after, mock, test } from 'node:test';

import { seedEmptyDatabase } from '../../dev/backend/seedEmptyDatabase';
import { listMediaFiles } from '../support/mediaFiles';
import { createDraft, listNearby } from '../support/memoryActions';
import { startTestBackend } from '../support/testBackend';

const SEED_COORDINATES = { lat: -33.86, lng: 151.21 };

const backend = await startTestBackend();
const { database, dependencies, mediaDirectory } = backend;
after(backend.stop);
mock.method(console, 'log', () => undefined);

async function listMemories() {
  return database.selectFrom('memories').select(['id', 'revision']).orderBy('id').execute();
}

/** Runs a seed that fails at its first write to `table` that violates `condition`. */
async function interruptSeed(table, condition) {
  await database.pool.query(`alter table ${table} add constraint fault check (${condition})`);
  await assert.rejects(
    seedEmptyDatabase(dependencies, { mediaDirectory, seedCoordinates: SEED_COORDINATES }),
    /fault/,
  );
  await database.pool.query(`alter table ${table} drop constraint fault`);
}

test('the dev seed', async (context) => {
  const runSeed = () => seedEmptyDatabase(dependencies, { mediaDirectory });

  await context.test('is completed at the same centre after an interruption', async () => {
    await interruptSeed('street_tiles', 'false');
    await interruptSeed('dev_seed', 'not is_complete');
    const interruptedMemories = await listMemories();

    assert.deepEqual(await runSeed(), SEED_COORDINATES);
    assert.notDeepEqual(await listMemories(), interruptedMemories);
    const statuses = await database.selectFrom('memories').select('status').distinct().execute();
    assert.equal(statuses.length, 4);
    assert.ok((await listNearby(backend.visitor, SEED_COORDINATES))[0].distanceM < 100);
  });

  await context.test('leaves a seeded database alone', async () => {
    const expectedMemories = await listMemories();
    await runSeed();
    assert.deepEqual(await listMemories(), expectedMemories);
  });

  await context.test('restores lost sample files and keeps other memories', async () => {
    const { id } = await createDraft(await backend.signIn());
    const files = listMediaFiles(backend);
    for (const filePath of files) await rm(filePath);

    await runSeed();
    assert.equal(listMediaFiles(backend).length, files.length);
    assert.ok((await listMemories()).some((memory) => memory.id === id));
  });

  await context.test('does not bring deleted samples back', async () => {
    await database.deleteFrom('memories').execute();
    await runSeed();
    assert.deepEqual(await listMemories(), []);
  });
});
