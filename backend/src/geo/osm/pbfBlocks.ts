// The PBF container: a sequence of [header length, BlobHeader, Blob]. The parser library's own
// stream is not used: it buffers a file of another format whole and cannot skip blocks.
import type { FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';

import Pbf from 'pbf';

import { InvalidExtractError } from './elements';

/** Limits of the file format. */
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const LENGTH_PREFIX_BYTES = 4;

const BLOB_HEADER_FIELD = { type: 1, dataSize: 3 };
const BLOB_FIELD = { raw: 1, zlibData: 3 };

/** Every file has this BlobHeader type field right after its first length prefix. */
const SIGNATURE = Buffer.from('\n\tOSMHeader');

export interface PbfBlock {
  type: string;
  offset: number;
  sizeBytes: number;
}

async function readBytes(file: FileHandle, offset: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, offset);
  return buffer.subarray(0, bytesRead);
}

/** Runs `decode`, reporting any failure as damage at `offset`. */
function decodeAt<Result>(offset: number, decode: () => Result): Result {
  try {
    return decode();
  } catch (error) {
    if (error instanceof InvalidExtractError) throw error;
    throw new InvalidExtractError(`is damaged near byte ${offset}. Download it again.`, {
      cause: error,
    });
  }
}

function checkSize(sizeBytes: number, maxBytes: number): number {
  if (sizeBytes < 1 || sizeBytes > maxBytes) {
    throw new RangeError(`sizeBytes=${sizeBytes} is outside 1..${maxBytes}.`);
  }
  return sizeBytes;
}

function decodeBlobHeader(bytes: Buffer) {
  const header = { type: '', sizeBytes: 0 };
  new Pbf(bytes).readFields((field, _, pbf) => {
    if (field === BLOB_HEADER_FIELD.type) header.type = pbf.readString();
    if (field === BLOB_HEADER_FIELD.dataSize) header.sizeBytes = pbf.readVarint();
  }, null);
  checkSize(header.sizeBytes, MAX_BLOB_BYTES);
  if (header.type !== 'OSMHeader' && header.type !== 'OSMData') {
    throw new RangeError(`Unknown block type "${header.type}".`);
  }
  return header;
}

/** Locates every block from the headers alone, so a wrong or truncated file fails at once. */
export async function listBlocks(file: FileHandle): Promise<PbfBlock[]> {
  const stats = await file.stat();
  if (!stats.isFile()) throw new InvalidExtractError('is not a regular file.');
  if (stats.size === 0) throw new InvalidExtractError('is empty.');
  if (!SIGNATURE.equals(await readBytes(file, LENGTH_PREFIX_BYTES, SIGNATURE.length))) {
    throw new InvalidExtractError(
      'is not in OpenStreetMap PBF format. Unpack an archive first; convert OSM XML with ' +
        '"osmium cat FILE -o city.osm.pbf".',
    );
  }

  let position = 0;
  function consumeBytes(length: number): number {
    if (position + length > stats.size) {
      throw new InvalidExtractError(
        `is truncated: it ends inside a block, after ${stats.size} bytes. Download it again.`,
      );
    }
    position += length;
    return position - length;
  }
  async function decodeNext<Result>(length: number, decode: (bytes: Buffer) => Result) {
    const offset = consumeBytes(length);
    const bytes = await readBytes(file, offset, length);
    return decodeAt(offset, () => decode(bytes));
  }

  const blocks: PbfBlock[] = [];
  while (position < stats.size) {
    const headerBytes = await decodeNext(LENGTH_PREFIX_BYTES, (bytes) =>
      checkSize(bytes.readUInt32BE(), MAX_HEADER_BYTES),
    );
    const header = await decodeNext(headerBytes, decodeBlobHeader);
    blocks.push({ ...header, offset: consumeBytes(header.sizeBytes) });
  }
  return blocks;
}

function unpackBlob(bytes: Buffer): Buffer {
  let content: Buffer | undefined;
  new Pbf(bytes).readFields((field, _, pbf) => {
    if (field === BLOB_FIELD.raw) {
      content = Buffer.from(pbf.readBytes());
    } else if (field === BLOB_FIELD.zlibData) {
      content = inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOB_BYTES });
    }
  }, null);
  if (!content) {
    throw new InvalidExtractError(
      'uses a compression other than zlib. Convert it with "osmium cat FILE -o city.osm.pbf".',
    );
  }
  return content;
}

export async function readBlock<Result>(
  file: FileHandle,
  block: PbfBlock,
  decode: (content: Buffer) => Result,
): Promise<Result> {
  const bytes = await readBytes(file, block.offset, block.sizeBytes);
  return decodeAt(block.offset, () => decode(unpackBlob(bytes)));
}
