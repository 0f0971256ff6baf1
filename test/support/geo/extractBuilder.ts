import { computeDestination } from '@thenabouts/domain';

/** Real node ids exceed 32 bits. */
const FIRST_ELEMENT_ID = 9_000_000_000;

/** Builds OSM elements from [east, north] points in metres. Ways through one point share its node. */
export function createExtractBuilder(origin = { lat: 48, lng: 11 }) {
  const elements = [];
  const nodesByPoint = new Map();

  function locatePoint([eastM, northM]) {
    const { lat, lng } = computeDestination(computeDestination(origin, 0, northM), 90, eastM);
    return { lat: Math.round(lat * 1e7) / 1e7, lng: Math.round(lng * 1e7) / 1e7 };
  }
  function addElement(element) {
    elements.push({ ...element, id: FIRST_ELEMENT_ID + elements.length });
    return elements.at(-1);
  }
  function addNode(point, tags) {
    const key = point.join();
    if (!nodesByPoint.has(key)) {
      const { lat, lng } = locatePoint(point);
      nodesByPoint.set(key, addElement({ type: 'node', lat, lon: lng }));
    }
    return Object.assign(nodesByPoint.get(key), tags && { tags });
  }
  const addWay = (points, tags) =>
    addElement({ type: 'way', refs: points.map((point) => addNode(point).id), tags });

  return {
    elements,
    locatePoint,
    addNode,
    addWay,
    addStreet: (name, ...points) => addWay(points, { highway: 'residential', name }),
    addMultipolygon: (ways, tags) =>
      addElement({
        type: 'relation',
        members: ways.map(({ id }) => ({ type: 'way', ref: id, role: 'outer' })),
        tags: { type: 'multipolygon', ...tags },
      }),
  };
}
