import assert from 'node:assert/strict';
import { test } from 'node:test';

import { toDegrees } from '@thenabouts/domain';

import { createSensorModel } from '../../../dev/web/simulator/sensorModel';
import { rotateVector } from '../../../src/services/heading/quaternion';
import { assertClose } from '../../support/assertClose';

const FIELD = { declinationDeg: 10, horizontalUt: 20, upwardUt: -45 };

function readSamples(azimuths, { isDisturbed = false } = {}) {
  const readSensors = createSensorModel();
  return azimuths.map((azimuthDeg, index) => {
    const pose = { azimuthDeg, pitchDeg: 0, rollDeg: 0 };
    return readSensors({ timestampS: index / 50, pose, field: FIELD, isDisturbed });
  });
}

function getMagneticAzimuthDeg({ attitude }) {
  const { x, y } = rotateVector(attitude, { x: 0, y: 0, z: -1 });
  return toDegrees(Math.atan2(x, y));
}

function assertVectorClose(actual, expected) {
  for (const axis of ['x', 'y', 'z']) assertClose(actual[axis], expected[axis], 1e-6);
}

test('an upright phone that faces magnetic north has the field ahead and below', () => {
  const [sample] = readSamples([FIELD.declinationDeg]);
  assertClose(getMagneticAzimuthDeg(sample), 0, 1e-6);
  assertVectorClose(sample.magneticFieldUt, { x: 0, y: -45, z: -20 });
});

test('a right turn through north gives a constant negative rate about the y axis', () => {
  const [, ...samples] = readSamples([356.4, 358.2, 0, 1.8]);
  for (const { rotationRateRadPerS } of samples) {
    assertVectorClose(rotationRateRadPerS, { x: 0, y: -Math.PI / 2, z: 0 });
  }
});

test('a disturbance turns the fused attitude while the gyroscope reports rest', () => {
  const samples = readSamples(Array(500).fill(FIELD.declinationDeg), { isDisturbed: true });
  assert.ok(Math.abs(getMagneticAzimuthDeg(samples.at(-1))) > 20);
  for (const { rotationRateRadPerS } of samples) {
    assertVectorClose(rotationRateRadPerS, { x: 0, y: 0, z: 0 });
  }
});
