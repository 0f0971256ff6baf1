import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { importOsmFile } from '../../../backend/src/geo/import/importOsmFile';
import { startTestBackend } from '../testBackend';
import { encodePbf } from './encodePbf';

/** Returns a function that writes a file, which lasts until `environment` is destroyed. */
export async function createInputWriter(environment) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'thenabouts-input-'));
  environment.addCleanup(() => rm(directory, { recursive: true, force: true }));
  return async (fileName, content) => {
    const filePath = path.join(directory, fileName);
    await writeFile(filePath, content);
    return filePath;
  };
}

/** A test backend whose `importExtract` takes an extract builder through a real PBF file. */
export async function startGeoBackend() {
  const backend = await startTestBackend();
  const writeInput = await createInputWriter(backend);
  return {
    ...backend,
    writeInput,
    importExtract: async ({ elements }, encodingOptions) =>
      importOsmFile(
        backend.database,
        await writeInput('extract.osm.pbf', encodePbf(elements, encodingOptions)),
      ),
  };
}
