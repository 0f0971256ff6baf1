import assert from 'node:assert/strict';
import { test } from 'node:test';

import { computeDestination, toLngLat } from '@thenabouts/domain';

import { handOffDriving } from '@/services/map/driveHandoff';
import { groupBySpot, sortByDistance } from '@/services/map/nearbyMemories';
import { computeRemainingRoute, needsReroute } from '@/services/map/routeProgress';
import { frameArea, limitInsets } from '@/services/map/viewport';

const START = { lat: 48.4, lng: 15.6 };
const createFix = (eastM, northM, accuracyM = 5) => ({
  ...computeDestination(computeDestination(START, 90, eastM), 0, northM),
  accuracyM,
});
const ROUTE = { coordinates: [START, createFix(300, 0), createFix(300, 200)].map(toLngLat) };

test('the remaining route shortens as the user follows it', () => {
  const remainders = [START, createFix(100, 0), createFix(300, 50)].map((fix) =>
    computeRemainingRoute(ROUTE, fix),
  );
  assert.deepEqual(
    remainders.map(({ distanceM }) => distanceM),
    [500, 400, 150],
  );
  assert.deepEqual(
    remainders.map(({ durationS }) => durationS),
    [360, 288, 108],
  );
});

test('only leaving the route by more than the GPS error needs a new request', () => {
  assert.equal(needsReroute(ROUTE, START, createFix(200, 20)), false);
  assert.equal(needsReroute(ROUTE, START, createFix(200, -60)), true);
  assert.equal(needsReroute(ROUTE, START, createFix(200, -60, 80)), false);
});

test('a failed route is requested again only after walking on', () => {
  assert.equal(needsReroute(null, START, createFix(60, 0)), false);
  assert.equal(needsReroute(null, START, createFix(120, 0)), true);
});

test('memories at one spot share a group, whatever the order of the list', () => {
  const memories = [
    { id: 'c', ...createFix(3, 0) },
    { id: 'b', ...createFix(40, 0) },
    { id: 'a', ...START },
  ];
  for (const origin of [START, createFix(50, 0)]) {
    const groups = groupBySpot(sortByDistance(memories, origin));
    assert.deepEqual(
      groups.map((group) => group.map(({ id }) => id)),
      [['a', 'c'], ['b']],
    );
  }
});

test('the framed area reaches the nearest memory but not the farthest', () => {
  const [nearest, farthest] = [createFix(0, 2000), createFix(0, 4000)];
  const [, , , north] = frameArea(START, [nearest, farthest]).bounds;
  assert.ok(north >= nearest.lat - 1e-9 && north < farthest.lat);
});

test('the framed area stays small at the antimeridian', () => {
  const [west, , east] = frameArea({ lat: -16.8, lng: 179.9999 }, []).bounds;
  assert.ok(east > west && east - west < 0.01);
});

test('the drive handoff tries each URL and copies the coordinates if none opens', async () => {
  async function runHandoff(handledUrl) {
    const calls = [];
    const links = {
      listDrivingUrls: () => ['first:', 'second:'],
      openUrl: async (url) => {
        calls.push(url);
        if (url !== handledUrl) throw new Error(`No handler for url=${url}`);
      },
      copyText: async (text) => calls.push(text),
    };
    return [await handOffDriving(links, START), ...calls];
  }
  assert.deepEqual(await runHandoff('first:'), ['opened', 'first:']);
  assert.deepEqual(await runHandoff('second:'), ['opened', 'first:', 'second:']);
  assert.deepEqual(await runHandoff(null), ['copied', 'first:', 'second:', '48.400000, 15.600000']);
});

test('insets are reduced only where they would cover the whole map', () => {
  assert.deepEqual(limitInsets({ top: 240, bottom: 260 }, 860), { top: 240, bottom: 260 });
  assert.deepEqual(limitInsets({ top: 240, bottom: 460 }, 500), { top: 60, bottom: 300 });
  assert.deepEqual(limitInsets({ top: 44, bottom: 0 }, 0), { top: 0, bottom: 0 });
});
