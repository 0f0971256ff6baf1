import { toCoordinates, type Coordinates } from '@thenabouts/domain';

import { appendToGroup } from '../collections';
import type { OsmElement, OsmSource } from '../osm/elements';
import { isStreet, isUnderground, isWalkable } from '../osm/streetTags';
import { NodeIndex } from './nodeIndex';
import {
  computeMeanPosition,
  PlaceCollector,
  type DistinctPlace,
  type PlaceEntry,
} from './placeCollector';

/** Bounds the nodes that are kept to locate one named area. */
const MAX_OUTLINE_SAMPLE_COUNT = 8;

export interface StreetWay {
  refs: number[];
  name: string | null;
  isWalkable: boolean;
  isUnderground: boolean;
}

export interface ExtractContent {
  streets: StreetWay[];
  nodes: NodeIndex;
  places: DistinctPlace[];
}

/** A place whose position follows from the nodes `refs`. */
interface PlaceOutline {
  place: PlaceEntry;
  refs: number[];
}

interface Multipolygon extends PlaceOutline {
  isStreet: boolean;
}

async function visitElements<Type extends OsmElement['type']>(
  source: OsmSource,
  type: Type,
  visit: (element: Extract<OsmElement, { type: Type }>) => void,
): Promise<void> {
  for await (const elements of source(type)) {
    for (const element of elements) {
      if (element.type === type) visit(element as Extract<OsmElement, { type: Type }>);
    }
  }
}

function sampleRefs(refs: number[]): number[] {
  const distinctRefs = refs[0] === refs.at(-1) ? refs.slice(1) : refs;
  const step = Math.ceil(distinctRefs.length / MAX_OUTLINE_SAMPLE_COUNT);
  return distinctRefs.filter((_, index) => index % step === 0);
}

/** The squares, parks and buildings that are mapped as relations, by the id of each member way. */
async function readMultipolygons(
  source: OsmSource,
  places: PlaceCollector,
): Promise<Map<number, Multipolygon[]>> {
  const multipolygonsByWayId = new Map<number, Multipolygon[]>();
  await visitElements(source, 'relation', ({ tags, members }) => {
    if (tags?.type !== 'multipolygon') return;
    const place = places.getEntry(tags);
    if (!place) return;
    const multipolygon = { place, refs: [], isStreet: isStreet(tags) };
    for (const { type, ref } of members) {
      if (type === 'way') appendToGroup(multipolygonsByWayId, ref, multipolygon);
    }
  });
  return multipolygonsByWayId;
}

async function readWays(source: OsmSource, places: PlaceCollector) {
  const multipolygonsByWayId = await readMultipolygons(source, places);
  const streets: StreetWay[] = [];
  const areas = new Set<PlaceOutline>();
  const lines: PlaceOutline[] = [];
  await visitElements(source, 'way', ({ id, refs, tags = {} }) => {
    const place = places.getEntry(tags);
    if (isStreet(tags)) {
      const name = place?.name ?? null;
      streets.push({
        refs,
        name,
        isWalkable: isWalkable(tags),
        isUnderground: isUnderground(tags),
      });
    }
    if (place && refs[0] === refs.at(-1)) areas.add({ place, refs: sampleRefs(refs) });
    else if (place) lines.push({ place, refs });

    for (const multipolygon of multipolygonsByWayId.get(id) ?? []) {
      multipolygon.refs.push(...sampleRefs(refs));
      areas.add(multipolygon);
      // The outline names the square. Only a way's own tags make it walkable.
      if (multipolygon.isStreet) {
        streets.push({
          refs,
          name: multipolygon.place.name,
          isWalkable: false,
          isUnderground: false,
        });
      }
    }
  });
  return { streets, areas: [...areas], lines };
}

/**
 * Reads relations, then ways, then nodes, so that only what streets and named places refer to is
 * ever held in memory. The source need not be sorted.
 */
export async function readExtract(source: OsmSource): Promise<ExtractContent> {
  const places = new PlaceCollector();
  const { streets, areas, lines } = await readWays(source, places);
  const nodes = new NodeIndex([...streets, ...areas, ...lines]);
  await visitElements(source, 'node', (node) => {
    // Some tools write a node without a location as an out-of-range coordinate.
    if (Math.abs(node.lat) > 90 || Math.abs(node.lon) > 180) return;
    nodes.storeNode(node);
    if (node.tags) places.getEntry(node.tags)?.positions.push({ lat: node.lat, lng: node.lon });
  });

  const getPositions = (refs: number[]): Coordinates[] =>
    refs
      .map((id) => nodes.getPosition(nodes.findIndex(id)))
      .filter((position) => position !== undefined)
      .map(toCoordinates);
  for (const { place, refs } of areas) {
    const positions = getPositions(refs);
    if (positions.length > 0) place.positions.push(computeMeanPosition(positions));
  }
  for (const { place, refs } of lines) {
    const positions = getPositions(refs);
    const middle = positions[Math.floor(positions.length / 2)];
    if (middle) place.positions.push(middle);
  }
  return { streets, nodes, places: places.listDistinctPlaces() };
}
