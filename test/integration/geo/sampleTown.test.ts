import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { computeDistanceM, getDistanceBand, toCoordinates } from '@thenabouts/domain';

import { DEFAULT_TOWN_CENTER, generateTown } from '../../../dev/town';
import { importTownStreets } from '../../../dev/town/importTownStreets';
import { assertClose } from '../../support/assertClose';
import { fetchPlaceLabel, fetchPlaces, formatWalkPath } from '../../support/geo/geoRequests';
import { expectSuccess } from '../../support/httpClient';
import { startTestBackend } from '../../support/testBackend';

const { database, visitor, stop } = await startTestBackend();
after(stop);

test('the town is the same at every call', () => {
  assert.deepEqual(generateTown(DEFAULT_TOWN_CENTER), generateTown(DEFAULT_TOWN_CENTER));
});

for (const center of [DEFAULT_TOWN_CENTER, { lat: -33.86, lng: 151.21 }]) {
  test(`landmarks around ${center.lat}, ${center.lng} cover each band and can be found`, async () => {
    const { landmarks } = generateTown(center);
    await importTownStreets(database, center);
    assertClose(computeDistanceM(center, landmarks.townHall), 60, 1);

    const bandCounts = { camera: 0, walk: 0, drive: 0 };
    for (const { name, streetName, ...position } of Object.values(landmarks)) {
      const distanceM = computeDistanceM(center, position);
      bandCounts[getDistanceBand(distanceM)] += 1;
      assert.equal(await fetchPlaceLabel(visitor, position), streetName);
      assert.deepEqual((await fetchPlaces(visitor, name))[0], { placeLabel: name, ...position });
      const route = await expectSuccess(visitor.get(formatWalkPath(center, position)));
      assert.ok(route.distanceM < 1.3 * distanceM + 100, `${name}: distanceM=${route.distanceM}`);
    }
    assert.deepEqual(bandCounts, { camera: 3, walk: 5, drive: 2 });
  });
}

test('every street is connected to the square', async () => {
  const { streets, center } = generateTown(DEFAULT_TOWN_CENTER);
  await importTownStreets(database, center);
  const allLines = streets.features
    .flatMap(({ geometry }) => [geometry.coordinates, geometry.coordinates.toReversed()])
    .join(' ');
  for (const { geometry, properties } of streets.features) {
    const vertex = geometry.coordinates[1];
    const route = await expectSuccess(visitor.get(formatWalkPath(center, toCoordinates(vertex))));
    assert.ok(allLines.includes(route.coordinates.slice(-2).join()), properties.name);
  }
});
