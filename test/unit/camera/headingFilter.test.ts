import assert from 'node:assert/strict';
import { test } from 'node:test';

import { normalizeSignedAngleDeg } from '@thenabouts/domain';
import fc from 'fast-check';

import { computeCameraPose } from '@/services/heading/cameraPose';
import { createHeadingFilter } from '@/services/heading/headingFilter';
import { offsetAzimuth } from '@/services/heading/quaternion';

import { replayTrace } from '../../../dev/traces/sensorTrace';
import {
  assertAngleClose,
  createAngleArbitrary,
  createPoseArbitrary,
} from '../../support/heading/angles';
import {
  createUprightPose,
  generateSamples,
  TEST_FIELD,
} from '../../support/heading/syntheticMotion';
import {
  computeMeanErrorDeg,
  ERROR_BOUNDS,
  listSystemAzimuths,
  loadRunSets,
} from '../../support/heading/traceScoring';
import { requiresTestData } from '../../support/testData';

const OPTIONS = { seed: 3, numRuns: 40 };
const STILL_AZIMUTH_DEG = 40;

function filterSamples(samples) {
  const estimateHeading = createHeadingFilter(TEST_FIELD);
  return samples.map((sample) => ({ ...estimateHeading(sample), timeS: sample.timestampS }));
}

function computeSystemAzimuthDeg({ attitude }) {
  return computeCameraPose(attitude).azimuthDeg + TEST_FIELD.declinationDeg;
}

/** A still phone in a field that is disturbed from the fifth second on. */
function generateDisturbedSamples(overrides = {}) {
  return generateSamples({
    durationS: 20,
    getPose: () => createUprightPose(STILL_AZIMUTH_DEG),
    isDisturbedAt: (timeS) => timeS >= 5,
    ...overrides,
  });
}

function assertFinalAzimuth(samples, expectedDeg, toleranceDeg = 1.5) {
  assertAngleClose(filterSamples(samples).at(-1).pose.azimuthDeg, expectedDeg, toleranceDeg);
}

test('a turn through north has no jump and little lag, at any speed, pitch and roll', () => {
  fc.assert(
    fc.property(createPoseArbitrary(65), createAngleArbitrary(-360, 360), (pose, rateDegPerS) => {
      const getPose = (timeS) => ({ ...pose, azimuthDeg: rateDegPerS * (timeS - 1) });
      for (const estimate of filterSamples(generateSamples({ durationS: 2, getPose }))) {
        assertAngleClose(
          estimate.pose.azimuthDeg,
          getPose(estimate.timeS).azimuthDeg,
          estimate.timeS < 0.2 ? 5 : 2.5,
        );
      }
    }),
    OPTIONS,
  );
});

test('hand tremor is reduced to under a quarter of its amplitude', () => {
  fc.assert(
    fc.property(fc.integer({ min: 7, max: 12 }), (frequencyHz) => {
      const getPose = (timeS) => createUprightPose(Math.sin(2 * Math.PI * frequencyHz * timeS));
      for (const { pose } of filterSamples(generateSamples({ durationS: 3, getPose })).slice(50)) {
        assertAngleClose(pose.azimuthDeg, 0, 0.25);
      }
    }),
    OPTIONS,
  );
});

test('a disturbance that pulls the system attitude away leaves the heading in place', () => {
  fc.assert(
    fc.property(createPoseArbitrary(65), createAngleArbitrary(-30, 30), (pose, rateDegPerS) => {
      const getPose = (timeS) => ({ ...pose, azimuthDeg: pose.azimuthDeg + rateDegPerS * timeS });
      const samples = generateDisturbedSamples({ getPose });
      const expectedDeg = getPose(samples.at(-1).timestampS).azimuthDeg;
      const systemErrorDeg = computeSystemAzimuthDeg(samples.at(-1)) - expectedDeg;
      assert.ok(Math.abs(normalizeSignedAngleDeg(systemErrorDeg)) > 25);
      assertFinalAzimuth(samples, expectedDeg);
    }),
    OPTIONS,
  );
});

test('a start inside a disturbance is corrected within 3 s of leaving it', () => {
  const samples = generateDisturbedSamples({ durationS: 18, isDisturbedAt: (timeS) => timeS < 15 });
  assertFinalAzimuth(
    samples.filter(({ timestampS }) => timestampS >= 8),
    STILL_AZIMUTH_DEG,
  );
});

test('a wrong system heading is corrected in an undisturbed field', () => {
  const getPose = (timeS) => createUprightPose(45 * Math.min(timeS, 8));
  const samples = generateSamples({ durationS: 10, getPose }).map((sample) => ({
    ...sample,
    attitude: offsetAzimuth(sample.attitude, 30),
  }));
  assertFinalAzimuth(samples, 0, 5);
});

test('a gyroscope bias of 0.3°/s does not accumulate', () => {
  const samples = generateDisturbedSamples({ durationS: 300, isDisturbedAt: () => false }).map(
    (sample) => ({ ...sample, rotationRateRadPerS: { x: 0, y: 0.0052, z: 0 } }),
  );
  for (const { pose } of filterSamples(samples)) {
    assertAngleClose(pose.azimuthDeg, STILL_AZIMUTH_DEG, 4);
  }
});

test('dropped frames keep the correction, and a long gap restarts from the system attitude', () => {
  const samples = generateDisturbedSamples();
  const dropSamples = (fromS, toS) =>
    samples.filter(({ timestampS }) => timestampS < fromS || timestampS > toS);
  assertFinalAzimuth(dropSamples(19.5, 19.9), STILL_AZIMUTH_DEG);
  assertFinalAzimuth(dropSamples(15, 19.9), computeSystemAzimuthDeg(samples.at(-1)));
});

test('without a usable gyroscope or magnetometer the system attitude is used', () => {
  for (const samples of [
    generateDisturbedSamples({ rateHz: 5 }),
    generateDisturbedSamples().map((sample) => ({ ...sample, rotationRateRadPerS: null })),
    generateDisturbedSamples().map((sample) => ({ ...sample, magneticFieldUt: null })),
  ]) {
    assertFinalAzimuth(samples, computeSystemAzimuthDeg(samples.at(-1)));
  }
});

test('a lasting disturbance flags the compass once, and a passing one does not', () => {
  function listFlagChanges(endS) {
    const isDisturbedAt = (timeS) => timeS >= 20 && timeS < endS;
    return filterSamples(generateDisturbedSamples({ durationS: 80, isDisturbedAt }))
      .map(({ isCompassUnreliable }) => isCompassUnreliable)
      .filter((flag, index, flags) => flag !== flags[index - 1]);
  }
  assert.deepEqual(listFlagChanges(50), [false, true, false]);
  assert.deepEqual(listFlagChanges(23), [false]);
});

test('the error on the recordings stays within its bounds', requiresTestData, () => {
  const { disturbed, windows, undisturbed } = loadRunSets();
  for (const [runs, maxRatio, maxExcessDeg] of [
    [disturbed, ERROR_BOUNDS.disturbedRatio, 0],
    [windows, ERROR_BOUNDS.windowRatio, 0],
    [undisturbed, 1, ERROR_BOUNDS.undisturbedExcessDeg],
  ]) {
    const errorDeg = computeMeanErrorDeg(runs, replayTrace);
    const boundDeg = maxRatio * computeMeanErrorDeg(runs, listSystemAzimuths) + maxExcessDeg;
    assert.ok(errorDeg <= boundDeg, `errorDeg=${errorDeg} exceeds boundDeg=${boundDeg}`);
  }
});
