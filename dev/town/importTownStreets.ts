import type { Coordinates } from '@thenabouts/domain';
import type { Position } from 'geojson';

import type { Queryable } from '../../backend/src/database/database';
import { importStreets } from '../../backend/src/geo/import/importStreets';
import type { OsmElement, OsmTags } from '../../backend/src/geo/osm/elements';
import { generateTown } from './generateTown';
import type { Town } from './types';

function convertTownToOsm({ streets, places, landmarks }: Town): OsmElement[] {
  const elements: OsmElement[] = [];
  const nodeIdsByPosition = new Map<string, number>();

  function addNode([lon = 0, lat = 0]: Position, tags?: OsmTags): number {
    const id = elements.length;
    elements.push({ type: 'node', id, lat, lon, tags });
    return id;
  }
  function getStreetNodeId(position: Position): number {
    const id = nodeIdsByPosition.get(position.join()) ?? addNode(position);
    nodeIdsByPosition.set(position.join(), id);
    return id;
  }

  streets.features.forEach(({ geometry, properties: { name, streetClass } }, id) => {
    const refs = geometry.coordinates.map(getStreetNodeId);
    elements.push({ type: 'way', id, refs, tags: { name, highway: streetClass } });
  });
  for (const { geometry, properties } of places.features) {
    const { name, kind } = properties;
    addNode(geometry.coordinates, { name, [kind === 'park' ? 'leisure' : 'place']: kind });
  }
  for (const { name, lat, lng } of Object.values(landmarks)) {
    addNode([lng, lat], { name, historic: 'building' });
  }
  return elements;
}

/** Replaces the street data with the sample town's, through the importer of `import-osm`. */
export async function importTownStreets(database: Queryable, center: Coordinates): Promise<void> {
  const elements = convertTownToOsm(generateTown(center));
  await importStreets(database, () => [elements]);
}
