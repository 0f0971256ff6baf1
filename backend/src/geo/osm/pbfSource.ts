import type { FileHandle } from 'node:fs/promises';

import { parse } from 'osm-pbf-parser-node';

import { InvalidExtractError, type OsmElement, type OsmSource } from './elements';
import { listBlocks, readBlock, type PbfBlock } from './pbfBlocks';

function checkFileHeader(content: Buffer): void {
  if (content.includes('HistoricalInformation')) {
    throw new InvalidExtractError('holds the full edit history. Use a current extract.');
  }
}

/**
 * Reads one block at a time. Passes after the first skip the blocks without the requested type.
 * `onProgress` receives the completed fraction of the first pass plus one pass for each type.
 */
export async function createPbfSource(
  file: FileHandle,
  onProgress: (fraction: number) => void,
): Promise<OsmSource> {
  const blocks = await listBlocks(file);
  for (const block of blocks.filter(({ type }) => type === 'OSMHeader')) {
    await readBlock(file, block, checkFileHeader);
  }
  const dataBlocks = blocks.filter(({ type }) => type === 'OSMData');
  const typesByBlock = new Map<PbfBlock, Set<OsmElement['type']>>();
  let readCount = 0;

  return async function* readElements(type) {
    for (const block of dataBlocks) {
      if (typesByBlock.get(block)?.has(type) === false) continue;
      const elements = await readBlock(
        file,
        block,
        (content) => parse(content, {}) as OsmElement[],
      );
      typesByBlock.set(block, new Set(elements.map((element) => element.type)));
      readCount += 1;
      onProgress(Math.min(1, readCount / (2 * dataBlocks.length)));
      yield elements;
    }
  };
}
