import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { computeDistanceM, computePathLengthM, toLngLat } from '@thenabouts/domain';
import fc from 'fast-check';

import { assertClose } from '../../support/assertClose';
import { createExtractBuilder } from '../../support/geo/extractBuilder';
import { startGeoBackend } from '../../support/geo/geoBackend';
import { fetchPlaceLabel, formatWalkPath } from '../../support/geo/geoRequests';
import { expectError, expectSuccess } from '../../support/httpClient';

const backend = await startGeoBackend();
after(backend.stop);

/** Imports what `build` adds, and returns requests that take points in metres. */
async function importTown(build, origin) {
  const builder = createExtractBuilder(origin);
  build(builder);
  await backend.importExtract(builder);
  const { locatePoint } = builder;
  const requestWalk = (from, to) =>
    backend.visitor.get(formatWalkPath(locatePoint(from), locatePoint(to)));
  return {
    locatePoint,
    requestWalk,
    fetchLabel: (point) => fetchPlaceLabel(backend.visitor, locatePoint(point)),
    async assertLength(from, to, expectedM) {
      assertClose((await expectSuccess(requestWalk(from, to))).distanceM, expectedM, 1);
      assertClose((await expectSuccess(requestWalk(to, from))).distanceM, expectedM, 1);
    },
  };
}

const WEST = [0, 0];
const MIDDLE = [100, 0];
const EAST = [200, 0];

/** A 1,200 m loop from WEST to EAST, and a 200 m shortcut with the given tags. */
function importShortcut(wayTags, nodeTags) {
  return importTown(({ addStreet, addWay, addNode }) => {
    addStreet('Loop Road', WEST, [0, 500], [200, 500], EAST);
    addWay([WEST, MIDDLE, EAST], wayTags);
    addNode(MIDDLE, nodeTags);
  });
}

test('without street data there is no route and no label', async () => {
  const position = { lat: 48, lng: 11 };
  await expectError(backend.visitor.get(formatWalkPath(position, position)), 404, 'not_found');
  assert.equal(await fetchPlaceLabel(backend.visitor, position), null);
});

test('a route joins the street at the nearest point and takes 5 km/h', async () => {
  const town = await importTown(({ addStreet }) => addStreet('Long Road', [0, 0], [3000, 0]));
  const route = await expectSuccess(town.requestWalk([1000, 30], [1950, -20]));
  assert.deepEqual([route.distanceM, route.durationS, route.coordinates.length], [1000, 720, 4]);
  assert.deepEqual(route.coordinates[0], toLngLat(town.locatePoint([1000, 30])));
  assert.deepEqual(route.coordinates[3], toLngLat(town.locatePoint([1950, -20])));
});

test('a route within one edge keeps its bends, and takes the short way around a ring', async () => {
  const town = await importTown(({ addStreet }) =>
    addStreet('Ring', [0, 0], [400, 0], [400, 400], [0, 400], [0, 0]),
  );
  await town.assertLength([300, 0], [400, 100], 200);
  await town.assertLength([50, 0], [0, 50], 100);
});

test('a route to the starting point is a line of length 0', async () => {
  const town = await importShortcut({ highway: 'footway' });
  const { coordinates, distanceM } = await expectSuccess(town.requestWalk(WEST, WEST));
  assert.deepEqual([coordinates.length, distanceM], [2, 0]);
});

for (const [wayTags, nodeTags, expectedM] of [
  [{ highway: 'steps' }, undefined, 200],
  [{ highway: 'residential', oneway: 'yes' }, undefined, 200],
  [{ highway: 'service', access: 'private' }, undefined, 1200],
  [{ highway: 'motorway' }, undefined, 1200],
  [{ railway: 'rail' }, undefined, 1200],
  [{ highway: 'footway' }, { barrier: 'gate' }, 200],
  [{ highway: 'footway' }, { barrier: 'gate', access: 'private' }, 1200],
]) {
  test(`a shortcut with ${JSON.stringify({ ...wayTags, ...nodeTags })} gives ${expectedM} m`, async () => {
    await (await importShortcut(wayTags, nodeTags)).assertLength(WEST, EAST, expectedM);
  });
}

test('a node that the extract lacks leaves a gap in its way', async () => {
  const town = await importTown(({ addStreet, addNode, elements }) => {
    addStreet('Loop Road', WEST, [0, 500], [200, 500], EAST, MIDDLE, WEST);
    elements.splice(elements.indexOf(addNode(MIDDLE)), 1);
  });
  await town.assertLength(WEST, EAST, 1200);
});

test('a route finds a bridge that is 4 km away', async () => {
  const town = await importTown(({ addStreet }) => {
    addStreet('South Bank', [0, 0], [4000, 0]);
    addStreet('Far Bridge', [4000, 0], [4000, 150]);
    addStreet('North Bank', [4000, 150], [0, 150]);
  });
  await town.assertLength([0, 0], [0, 150], 8150);
});

test('disconnected paths do not capture an endpoint, and a real island keeps its routes', async () => {
  const town = await importTown(({ addStreet }) => {
    addStreet('Main Road', [0, 0], [3000, 0]);
    addStreet('Courtyard', [100, 100], [150, 100]);
    addStreet('Fenced Path', [1000, 30], [2500, 30]);
    addStreet('Island Road', [0, -400], [1500, -400]);
  });
  await town.assertLength([100, 100], [500, 0], 500);
  await town.assertLength([1200, 25], [500, 0], 725);
  await town.assertLength([100, -400], [900, -400], 800);
  await expectError(town.requestWalk([100, -400], [100, 0]), 404, 'not_found');
  assert.equal(await town.fetchLabel([120, 95]), 'Courtyard');
});

test('a label names the nearest named street or square, not a tunnel below it', async () => {
  const town = await importTown(({ addStreet, addWay, addMultipolygon }) => {
    addStreet('Rue de l’Église', [0, 0], [1000, 0]);
    addStreet('x'.repeat(255), [0, 7], [300, 7]);
    addWay(
      [
        [0, 8],
        [1000, 8],
      ],
      { highway: 'footway' },
    );
    addWay(
      [
        [0, 12],
        [1000, 12],
      ],
      { highway: 'service', tunnel: 'yes', name: 'Service Tunnel' },
    );
    addWay(
      [
        [0, 200],
        [300, 200],
      ],
      { highway: 'service', access: 'private', name: 'Manor Drive' },
    );
    const outline = addWay([
      [800, 100],
      [900, 100],
      [900, 200],
      [800, 100],
    ]);
    addMultipolygon([outline], { highway: 'pedestrian', name: 'Corn Market' });
  });
  assert.equal(await town.fetchLabel([100, 8]), 'Rue de l’Église');
  assert.equal(await town.fetchLabel([100, -250]), 'Rue de l’Église');
  assert.equal(await town.fetchLabel([100, 180]), 'Manor Drive');
  assert.equal(await town.fetchLabel([880, 130]), 'Corn Market');
  assert.equal(await town.fetchLabel([100, -400]), null);
});

test('endpoints outside the area give 404, over 5 km apart 422, and invalid ones 400', async () => {
  const town = await importTown(({ addStreet }) => addStreet('Long Road', [0, 0], [0, 6000]));
  await town.assertLength([0, 0], [0, 4990], 4990);
  await expectError(town.requestWalk([0, 0], [0, 5010]), 422, 'rule_not_met');
  await expectError(town.requestWalk([0, 0], [600, 0]), 404, 'not_found');
  for (const pole of [
    { lat: 90, lng: 180 },
    { lat: -90, lng: -180 },
  ]) {
    await expectError(backend.visitor.get(formatWalkPath(pole, pole)), 404, 'not_found');
  }
  for (const target of ['/geo/walk?fromLat=1', '/geo/reverse?lat=91&lng=0', '/geo/search?q=']) {
    await expectError(backend.visitor.get(target), 400, 'invalid_input');
  }
});

/** Bellman-Ford over `segments`, as an independent reference. */
function computeReferenceLengthM(segments, from, to, locatePoint) {
  const lengthsM = new Map([[from.join(), 0]]);
  const getLengthM = (point) => lengthsM.get(point.join()) ?? Infinity;
  const arcs = segments.flatMap((segment) => [segment, segment.toReversed()]);
  for (const [start, end] of segments.flatMap(() => arcs)) {
    const lengthM = getLengthM(start) + computeDistanceM(locatePoint(start), locatePoint(end));
    lengthsM.set(end.join(), Math.min(getLengthM(end), lengthM));
  }
  return getLengthM(to);
}

for (const origin of [
  { lat: -0.001, lng: 0.001 },
  { lat: -16.8, lng: 180 },
  { lat: 78.2, lng: -15.6 },
]) {
  test(`routes are the shortest in random networks around ${origin.lat}, ${origin.lng}`, async () => {
    const offset = fc.noBias(fc.integer({ min: -700, max: 700 }));
    const pointLists = fc.uniqueArray(fc.tuple(offset, offset), {
      minLength: 24,
      maxLength: 24,
      selector: String,
    });
    for (const points of fc.sample(pointLists, { seed: 5, numRuns: 3 })) {
      const segments = points.flatMap((point, index) =>
        [1, 5].map((step) => [point, points[(index + step) % points.length]]),
      );
      const town = await importTown(
        ({ addStreet }) => segments.forEach((segment) => addStreet('Street', ...segment)),
        origin,
      );
      for (const to of points.slice(7, 15)) {
        const expectedM = computeReferenceLengthM(segments, points[0], to, town.locatePoint);
        const { coordinates } = await expectSuccess(town.requestWalk(points[0], to));
        assertClose(computePathLengthM(coordinates), expectedM, 0.1);
      }
    }
  });
}
