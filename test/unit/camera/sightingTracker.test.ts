import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';

import { computeDestination, toDegrees } from '@thenabouts/domain';

import { JUMP_CONFIRMATION_MS } from '@/services/capture/positionSmoother';
import { createSightingTracker } from '@/services/capture/sightingTracker';

import { assertClose } from '../../support/assertClose';
import { assertAngleClose } from '../../support/heading/angles';

// On the antimeridian, where averaging longitudes would fail.
const MEMORY = { id: 'target', lat: -16.8, lng: 180 };

beforeEach(() => mock.timers.enable({ apis: ['setTimeout', 'Date'] }));
afterEach(() => mock.timers.reset());

function setUpTracker() {
  const tracker = createSightingTracker();
  tracker.getState().setMemories([MEMORY]);
  const getSighting = () => tracker.getState().sightings[0];

  /** Emits a fix one second after the previous one, at an offset from the memory. */
  function emitFix(eastM, northM, accuracyM = 5) {
    mock.timers.tick(1000);
    const position = computeDestination(computeDestination(MEMORY, 90, eastM), 0, northM);
    tracker.getState().setFix({ ...position, accuracyM, timestampMs: Date.now() });
    return getSighting();
  }
  return { tracker, getSighting, emitFix };
}

test('one GPS jump changes the distance and not the bearing', () => {
  const { emitFix, getSighting } = setUpTracker();
  emitFix(0, -60);
  const jumped = emitFix(80, 0);
  assertClose(jumped.distanceM, 80, 0.01);
  assertAngleClose(jumped.bearingDeg, 0, 0.01);
  emitFix(0, -60);
  mock.timers.tick(2 * JUMP_CONFIRMATION_MS);
  assertAngleClose(getSighting().bearingDeg, 0, 0.01);
});

test('a jump that is not contradicted is accepted, even without a further fix', () => {
  const { emitFix, getSighting } = setUpTracker();
  emitFix(0, -60);
  emitFix(80, 0);
  mock.timers.tick(JUMP_CONFIRMATION_MS);
  assertAngleClose(getSighting().bearingDeg, 270, 0.01);
});

test('an inaccurate fix hardly moves the bearing', () => {
  const { emitFix } = setUpTracker();
  emitFix(0, -60);
  const { bearingDeg, isOnSpot } = emitFix(40, -60, 80);
  assertAngleClose(bearingDeg, 0, 0.5);
  assert.equal(isOnSpot, false);
});

test('the bearing follows a user who walks past', () => {
  const { emitFix } = setUpTracker();
  for (let eastM = -40; eastM <= 40; eastM += 1.4) {
    assertAngleClose(emitFix(eastM, -40).bearingDeg, toDegrees(Math.atan2(-eastM, 40)), 3);
  }
});

test('the bearing of the approach is held on the spot, and released beyond it', () => {
  const { emitFix } = setUpTracker();
  for (let eastM = -20; eastM < 0; eastM += 1) emitFix(eastM, 0, 8);
  for (const [eastM, northM] of [
    [0, 0],
    [3, 2],
    [-1, -4],
    [2, 9],
  ]) {
    const { bearingDeg, isOnSpot } = emitFix(eastM, northM, 8);
    assert.equal(isOnSpot, true);
    assertAngleClose(bearingDeg, 90, 0.1);
  }
  for (let northM = 10; northM < 20; northM += 1) emitFix(0, northM, 8);
  const { bearingDeg, isOnSpot } = emitFix(0, 20, 8);
  assert.equal(isOnSpot, false);
  assertAngleClose(bearingDeg, 180, 1);
});

test('a start on the spot holds the first bearing', () => {
  const { emitFix } = setUpTracker();
  emitFix(2, 0);
  assertAngleClose(emitFix(-3, 1).bearingDeg, 270, 0.1);
});

test('a repeated position keeps the state object, and a lost fix clears the sightings', () => {
  const { emitFix, tracker } = setUpTracker();
  emitFix(0, -60);
  const state = tracker.getState();
  emitFix(0, -60);
  assert.equal(tracker.getState(), state);
  state.setFix(null);
  assert.deepEqual(tracker.getState().sightings, []);
});
