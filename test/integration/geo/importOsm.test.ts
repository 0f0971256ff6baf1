import assert from 'node:assert/strict';
import path from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { importOsmFile } from '../../../backend/src/geo/import/importOsmFile';
import { OperatorError } from '../../../backend/src/operatorError';
import { buildScriptCommand, spawnCommand } from '../../support/backendProcess';
import { encodePbf } from '../../support/geo/encodePbf';
import { createExtractBuilder } from '../../support/geo/extractBuilder';
import { startGeoBackend } from '../../support/geo/geoBackend';
import {
  fetchPlaceLabel,
  fetchPlaces,
  formatWalkPath,
  REAL_EXTRACT_NAMES,
  scoreReferenceTrips,
} from '../../support/geo/geoRequests';
import { expectSuccess } from '../../support/httpClient';
import { requiresTestData, resolveTestDataPath } from '../../support/testData';
import { waitUntil } from '../../support/waitUntil';

const backend = await startGeoBackend();
const { database, visitor, writeInput } = backend;
after(backend.stop);

function createStreetExtract(name) {
  const builder = createExtractBuilder();
  builder.addStreet(name, [0, 0], [750, 0], [1500, 0]);
  return builder;
}

const oldExtract = createStreetExtract('Old Road');
const newExtract = createStreetExtract('New Road');
const newBytes = encodePbf(newExtract.elements);
beforeEach(() => backend.importExtract(oldExtract));

/** The name of the only street, on which label, search and route must agree. */
async function fetchStreetName() {
  const [from, to] = [
    [0, 0],
    [1500, 0],
  ].map(oldExtract.locatePoint);
  const label = await fetchPlaceLabel(visitor, from);
  assert.deepEqual(
    (await fetchPlaces(visitor, 'road')).map(({ placeLabel }) => placeLabel),
    [label],
  );
  assert.equal((await expectSuccess(visitor.get(formatWalkPath(from, to)))).distanceM, 1500);
  return label;
}

function runImportCommand(filePath, settings) {
  const command = buildScriptCommand('backend/src/admin.ts', 'import-osm', filePath);
  return spawnCommand(command, { DATABASE_URL: backend.databaseUrl, ...settings }).completion;
}

/** Runs `operation(pid)` while an import that has written its tiles waits to write its names. */
async function importWithPause(operation) {
  const client = await database.pool.connect();
  await client.query(`
    create function wait_for_lock() returns trigger language plpgsql as
      'begin perform pg_advisory_xact_lock(1); return null; end';
    create trigger pause after insert on place_names execute function wait_for_lock();
    select pg_advisory_lock(1)`);
  const outcomes = Promise.allSettled([backend.importExtract(newExtract)]);
  try {
    const { pid } = await waitUntil(async () => {
      const { rows } = await client.query(
        'select pid from pg_stat_activity where pg_backend_pid() = any(pg_blocking_pids(pid))',
      );
      return rows[0];
    });
    await operation(pid);
  } finally {
    await client.query('select pg_advisory_unlock(1)');
    await outcomes;
    await client.query('drop function wait_for_lock cascade');
    client.release();
  }
  return (await outcomes)[0].status;
}

test('the command replaces the data and shows progress, given a path relative to the caller', async () => {
  const filePath = await writeInput('Köln city.PBF', newBytes);
  const { exitCode, output } = await runImportCommand(path.basename(filePath), {
    INIT_CWD: path.dirname(filePath),
  });
  assert.equal(exitCode, 0, output);
  assert.match(output, /\[=+\] 100%/);
  assert.match(output, /Imported 2 km of walkable streets/);
  assert.equal(await fetchStreetName(), 'New Road');
});

test('the command reports a missing file in one line', async () => {
  assert.deepEqual(await runImportCommand('/missing/city.osm.pbf'), {
    exitCode: 1,
    output: 'The file /missing/city.osm.pbf does not exist. The street data is unchanged.\n',
  });
});

test('uncompressed and unsorted files give the same data', async () => {
  const options = { compression: 'none', blockSize: 1, typeOrder: ['way', 'node'] };
  await backend.importExtract({ elements: newExtract.elements.toReversed() }, options);
  assert.equal(await fetchStreetName(), 'New Road');
});

for (const [description, content, message] of [
  ['an empty file', '', /is empty/],
  ['OSM XML', '<?xml version="1.0"?><osm></osm>', /not in OpenStreetMap PBF format.*osmium/],
  ['a gzip archive', gzipSync(newBytes), /not in OpenStreetMap PBF format/],
  ['a truncated file', newBytes.subarray(0, -1), /is truncated/],
  ['a download padded with zeros', Buffer.concat([newBytes, Buffer.alloc(64)]), /is damaged/],
  ['a damaged block', Buffer.from(newBytes).fill(7, newBytes.length - 20), /is damaged/],
  ['nodes alone', encodePbf(newExtract.elements, { typeOrder: ['node'] }), /no walkable streets/],
  ['ways alone', encodePbf(newExtract.elements, { typeOrder: ['way'] }), /no walkable streets/],
  ['LZ4 blocks', encodePbf(newExtract.elements, { compression: 'lz4' }), /other than zlib/],
  ['a history file', encodePbf([], { requiredFeatures: ['HistoricalInformation'] }), /history/],
]) {
  test(`refuses ${description} and keeps the old data`, async () => {
    await assert.rejects(importOsmFile(database, await writeInput('bad.pbf', content)), {
      message,
    });
    assert.equal(await fetchStreetName(), 'Old Road');
  });
}

test('refuses a directory, and a file cut at any byte', async () => {
  await assert.rejects(importOsmFile(database, backend.mediaDirectory), /not a regular file/);
  const lengths = fc.sample(fc.nat(newBytes.length - 1), { seed: 3, numRuns: 80 });
  for (const length of lengths) {
    const filePath = await writeInput('cut.pbf', newBytes.subarray(0, length));
    await assert.rejects(importOsmFile(database, filePath), OperatorError);
  }
  assert.equal(await fetchStreetName(), 'Old Road');
});

test('requests get the old data until an import commits', async () => {
  const status = await importWithPause(async () =>
    assert.equal(await fetchStreetName(), 'Old Road'),
  );
  assert.deepEqual([status, await fetchStreetName()], ['fulfilled', 'New Road']);
});

test('an import that loses its connection leaves the old data', async () => {
  const status = await importWithPause((pid) =>
    database.pool.query('select pg_terminate_backend($1)', [pid]),
  );
  assert.deepEqual([status, await fetchStreetName()], ['rejected', 'Old Road']);
});

test('of two concurrent imports, one remains whole', async () => {
  const otherBytes = encodePbf(createStreetExtract('Other Road').elements);
  const filePaths = [await writeInput('a.pbf', newBytes), await writeInput('b.pbf', otherBytes)];
  await Promise.all(filePaths.map((filePath) => importOsmFile(database, filePath)));
  assert.match(await fetchStreetName(), /^(New|Other) Road$/);
});

for (const name of REAL_EXTRACT_NAMES) {
  test(`routes and labels in ${name} match the reference`, requiresTestData, async () => {
    await importOsmFile(database, resolveTestDataPath('osm', `${name}.osm.pbf`));
    const { accurateRouteCount, matchingLabelCount } = await scoreReferenceTrips(visitor, name);
    assert.ok(accurateRouteCount >= 38, `accurateRouteCount=${accurateRouteCount}`);
    assert.ok(matchingLabelCount >= 38, `matchingLabelCount=${matchingLabelCount}`);
  });
}
