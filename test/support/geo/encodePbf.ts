import { deflateSync } from 'node:zlib';

import Pbf from 'pbf';

const MEMBER_TYPES = ['node', 'way', 'relation'];
const GROUP_FIELD_BY_TYPE = { node: 1, way: 3, relation: 4 };

function encodeMessage(writeFields) {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function computeDeltas(values) {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeBlock(type, content, compression) {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(2, content.length);
    const field = { none: 1, zlib: 3, lz4: 6 }[compression];
    pbf.writeBytesField(field, compression === 'zlib' ? deflateSync(content) : content);
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const lengthPrefix = Buffer.alloc(4);
  lengthPrefix.writeUInt32BE(header.length);
  return Buffer.concat([lengthPrefix, header, blob]);
}

function encodeElements(elements) {
  const stringIndexes = new Map([['', 0]]);
  function internString(text) {
    if (!stringIndexes.has(text)) stringIndexes.set(text, stringIndexes.size);
    return stringIndexes.get(text);
  }
  function writeElement({ type, id, tags = {}, lat, lon, refs, members }, pbf) {
    if (type === 'node') pbf.writeSVarintField(1, id);
    else pbf.writeVarintField(1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(internString));
    pbf.writePackedVarint(3, Object.values(tags).map(internString));
    if (type === 'node') {
      pbf.writeSVarintField(8, Math.round(lat * 1e7));
      pbf.writeSVarintField(9, Math.round(lon * 1e7));
    } else if (type === 'way') {
      pbf.writePackedSVarint(8, computeDeltas(refs));
    } else {
      pbf.writePackedVarint(
        8,
        members.map(({ role }) => internString(role)),
      );
      pbf.writePackedSVarint(9, computeDeltas(members.map(({ ref }) => ref)));
      pbf.writePackedVarint(
        10,
        members.map((member) => MEMBER_TYPES.indexOf(member.type)),
      );
    }
  }

  const group = encodeMessage((pbf) => {
    for (const element of elements) {
      pbf.writeMessage(GROUP_FIELD_BY_TYPE[element.type], writeElement, element);
    }
  });
  const stringTable = encodeMessage((pbf) => {
    for (const text of stringIndexes.keys()) pbf.writeStringField(1, text);
  });
  return encodeMessage((pbf) => {
    pbf.writeBytesField(1, stringTable);
    pbf.writeBytesField(2, group);
  });
}

/** Encodes OSM elements as an .osm.pbf file. The compression 'lz4' only marks the blocks as such. */
export function encodePbf(
  elements,
  { compression = 'zlib', blockSize = 8000, typeOrder = MEMBER_TYPES, requiredFeatures = [] } = {},
) {
  const fileHeader = encodeMessage((pbf) => {
    for (const feature of ['OsmSchema-V0.6', ...requiredFeatures]) pbf.writeStringField(4, feature);
  });
  const blocks = [encodeBlock('OSMHeader', fileHeader, compression)];
  for (const type of typeOrder) {
    const elementsOfType = elements.filter((element) => element.type === type);
    for (let start = 0; start < elementsOfType.length; start += blockSize) {
      const content = encodeElements(elementsOfType.slice(start, start + blockSize));
      blocks.push(encodeBlock('OSMData', content, compression));
    }
  }
  return Buffer.concat(blocks);
}
