import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { readPositions } from '../../dev/loadTest/readPositions';
import { buildScriptCommand, spawnCommand } from '../support/backendProcess';
import { createInputWriter } from '../support/geo/geoBackend';
import { expectSuccess } from '../support/httpClient';
import { listNearby } from '../support/memoryActions';
import { startTestBackend } from '../support/testBackend';

const POSITIONS = [
  { lat: 60.17, lng: -24.945 },
  { lat: 60.171, lng: -25 },
];
const CLEAN_CSV = 'lat,lng\n60.17,-24.945\n60.171,-25\n';

const backend = await startTestBackend();
const writeInput = await createInputWriter(backend);
after(backend.stop);

async function runImportCommand(content) {
  const filePath = await writeInput('memories.csv', content);
  const command = buildScriptCommand('dev/scripts/importMemories.ts', filePath);
  return spawnCommand(command, { DATABASE_URL: backend.databaseUrl }).completion;
}

test('the command adds an active memory with its own title for each row, or none', async () => {
  const failure = await runImportCommand(`${CLEAN_CSV}91,0\n`);
  assert.equal(failure.exitCode, 1);
  assert.match(failure.output, /^Cannot import .* Line 4 \("91,0"\): Latitude must be .*\n$/);
  assert.deepEqual(await listNearby(backend.visitor, POSITIONS[0]), []);

  await Promise.all([runImportCommand(CLEAN_CSV), runImportCommand(CLEAN_CSV)]);
  const memories = await listNearby(backend.visitor, POSITIONS[0]);
  assert.deepEqual(
    memories.map(({ lat, lng }) => ({ lat, lng })),
    POSITIONS.flatMap((position) => [position, position]),
  );
  assert.equal(new Set(memories.map(({ title }) => title)).size, 4);
  const memory = await expectSuccess(backend.visitor.get(`/memories/${memories[0].id}`));
  assert.equal(memory.status, 'active');
});

for (const [description, content] of Object.entries({
  'a byte order mark and CRLF': `\ufeff${CLEAN_CSV.replaceAll('\n', '\r\n')}`,
  'mixed line endings': 'lat,lng\r\n60.17,-24.945\n60.171,-25\r',
  'UTF-16 with tabs': Buffer.from(`\ufeff${CLEAN_CSV.replaceAll(',', '\t')}`, 'utf16le'),
  'semicolons and decimal commas': 'sep=;\nlat;lng\n60,17;−24,945\n60,171;-25',
  'a title, empty rows and quotes':
    'My points\n\n"Lat", "LNG",\n,,\n"60.17", -24.945,\n60.171,-25,',
  'other columns in another order': 'name,longitude,latitude\n"a,b",-24.945,60.17\nc,-25,60.171',
})) {
  test(`reads a file with ${description}`, async () => {
    assert.deepEqual(await readPositions(await writeInput('variant.csv', content)), POSITIONS);
  });
}

for (const [description, content, message] of [
  ['no content', '', /Expected a header/],
  ['no header', '60.17,24.9\n', /Expected a header/],
  ['two latitude columns', 'lat,lat,lng\n1,2,3', /Expected a header/],
  ['an empty field', 'lat,lng\n60.17,\n', /Line 2 .*Longitude must be/],
  ['unquoted decimal commas', 'lat,lng\n60,17,24,9\n', /Line 2 .*only 2 columns/],
  ['an unclosed quote', 'lat,lng\n"60.17,24.9\n', /Quote Not Closed/],
]) {
  test(`refuses a file with ${description}`, async () => {
    await assert.rejects(readPositions(await writeInput('bad.csv', content)), { message });
  });
}
