import assert from 'node:assert/strict';
import { test } from 'node:test';

import { computeGeomagneticField } from '@/services/heading/geomagneticField';
import { createHeadingTracker } from '@/services/heading/headingTracker';
import { FIRST_SAMPLE_TIMEOUT_MS } from '@/services/heading/watchHeading';

import { assertAngleClose } from '../../support/heading/angles';
import { createUprightPose, generateSamples } from '../../support/heading/syntheticMotion';

const POSITION = { lat: 60.17, lng: 24.94 };
const field = computeGeomagneticField(POSITION, new Date());
const [eastSample] = generateSamples({ durationS: 1, getPose: () => createUprightPose(90), field });

function setUpTracker({ mock }, hasAttitude) {
  mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  const listeners = new Map();
  const createWatch = (name) => (listener) => {
    assert.equal(listeners.has(name), false);
    listeners.set(name, listener);
    return () => listeners.delete(name);
  };
  const tracker = createHeadingTracker({
    hasNorthReferencedAttitude: () => Promise.resolve(hasAttitude),
    watchMotion: createWatch('motion'),
    watchCompass: createWatch('compass'),
  });
  return { tracker, listeners, releaseSensors: tracker.getState().acquireSensors(POSITION) };
}

test('the sensors run once for all callers, and stop with the last release', async (context) => {
  const { tracker, listeners, releaseSensors } = setUpTracker(context, true);
  const releaseSecondCaller = tracker.getState().acquireSensors(POSITION);
  await Promise.resolve();
  releaseSensors();
  listeners.get('motion')(eastSample);
  context.mock.timers.tick(2 * FIRST_SAMPLE_TIMEOUT_MS);
  assert.deepEqual([...listeners.keys()], ['motion']);
  assertAngleClose(tracker.getState().pose.azimuthDeg, 90, 0.01);

  releaseSecondCaller();
  assert.equal(listeners.size, 0);
  assert.equal(tracker.getState().pose, null);
});

test('a release before the capability check resolves starts no sensor', async (context) => {
  const { listeners, releaseSensors } = setUpTracker(context, true);
  releaseSensors();
  await Promise.resolve();
  context.mock.timers.tick(FIRST_SAMPLE_TIMEOUT_MS);
  assert.equal(listeners.size, 0);
});

test('the compass fallback settles on the true heading after a single change', async (context) => {
  const { tracker, listeners } = setUpTracker(context, false);
  await Promise.resolve();
  for (const magneticHeadingDeg of [340, 30]) {
    listeners.get('compass')({ magneticHeadingDeg });
    context.mock.timers.tick(1500);
    const { pose, compassStatus } = tracker.getState();
    assert.equal(compassStatus, 'flatOnly');
    assertAngleClose(pose.azimuthDeg, magneticHeadingDeg + field.declinationDeg, 0.1);
  }
});

test('silent sensors are reported as missing until a sample arrives', async (context) => {
  const { tracker, listeners } = setUpTracker(context, true);
  await Promise.resolve();
  context.mock.timers.tick(FIRST_SAMPLE_TIMEOUT_MS);
  assert.deepEqual([...listeners.keys()], ['motion', 'compass']);
  context.mock.timers.tick(FIRST_SAMPLE_TIMEOUT_MS);
  assert.equal(tracker.getState().compassStatus, 'missing');

  listeners.get('motion')(eastSample);
  assert.equal(tracker.getState().compassStatus, 'attitude');
  assert.deepEqual([...listeners.keys()], ['motion']);
});
