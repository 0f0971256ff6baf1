import { describe, expect, jest, test } from '@jest/globals';
import { normalizeSignedAngleDeg, toRadians } from '@thenabouts/domain';
import { watchHeadingAsync } from 'expo-location';
import { DeviceMotion, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { AppState, Platform } from 'react-native';

import { motionSensors } from '@/native/motionSensors';
import { watchHeading } from '@/services/heading/watchHeading';

import { advanceTime } from './support/helpers';

jest.mock('expo-location');

const IS_IOS = Platform.OS === 'ios';
const FIELD = { declinationDeg: 10, horizontalUt: 20, upwardUt: -44 };

const addMotionListener = jest.spyOn(DeviceMotion, 'addListener');
const addFieldListener = jest.spyOn(Magnetometer, 'addListener');
const emitMotion = (event) => addMotionListener.mock.lastCall[0](event);
const emitField = (event) => addFieldListener.mock.lastCall[0](event);

const appStateListeners = [];
AppState.addEventListener.mockImplementation((_eventName, listener) =>
  appStateListeners.push(listener),
);

function setCompassAvailable(hasCompass) {
  jest.spyOn(Magnetometer, 'isAvailableAsync').mockResolvedValue(IS_IOS || hasCompass);
  jest.spyOn(MagnetometerUncalibrated, 'isAvailableAsync').mockResolvedValue(IS_IOS && hasCompass);
}

async function startHeadingWatch({ hasCompass = true } = {}) {
  setCompassAvailable(hasCompass);
  const states = [];
  const stopWatch = watchHeading(motionSensors, FIELD, (state) => states.push(state));
  await advanceTime();
  return { states, stopWatch };
}

function expectAzimuth({ pose }, expectedDeg, toleranceDeg = 0.01) {
  expect(Math.abs(normalizeSignedAngleDeg(pose.azimuthDeg - expectedDeg))).toBeLessThan(
    toleranceDeg,
  );
}

/** Device axes in magnetic [east, north, up], derived without the app's quaternion code. */
function computeDeviceAxes({ azimuthDeg, pitchDeg, rollDeg }) {
  const { sin, cos } = Math;
  const [azimuth, pitch, roll] = [azimuthDeg - FIELD.declinationDeg, pitchDeg, rollDeg].map(
    toRadians,
  );
  const right = [cos(azimuth), -sin(azimuth), 0];
  const up = [-sin(azimuth) * sin(pitch), -cos(azimuth) * sin(pitch), cos(pitch)];
  return {
    x: right.map((value, index) => value * cos(roll) - up[index] * sin(roll)),
    y: up.map((value, index) => value * cos(roll) + right[index] * sin(roll)),
    z: [-sin(azimuth) * cos(pitch), -cos(azimuth) * cos(pitch), -sin(pitch)],
  };
}

/** Emits what this platform's native modules send for a phone that turns clockwise in `pose`. */
function emitPose(pose, timestamp, turnRateDegPerS = 0) {
  const { x, y, z } = computeDeviceAxes(pose);
  const [fieldX, fieldY, fieldZ] = [x, y, z].map(
    ([, north, up]) => north * FIELD.horizontalUt + up * FIELD.upwardUt,
  );
  const [rateX, rateY, rateZ] = [x, y, z].map(([, , up]) => -turnRateDegPerS * up);
  // The world's x and y are north and west on iOS, and east and north on Android.
  const [topWorldX, topWorldY] = IS_IOS ? [y[1], -y[0]] : y;
  emitField({ x: fieldX, y: fieldY, z: fieldZ, timestamp });
  emitMotion({
    rotation: {
      alpha: Math.atan2(-topWorldX, topWorldY),
      beta: Math.asin(y[2]),
      gamma: Math.atan2(-x[2], z[2]),
      timestamp,
    },
    rotationRate: IS_IOS
      ? { alpha: rateZ, beta: rateY, gamma: rateX, timestamp }
      : { alpha: rateX, beta: rateY, gamma: rateZ, timestamp },
  });
}

describe('true azimuth from raw samples', () => {
  // Angles are [alpha, beta, gamma] in degrees; directions are magnetic.
  test.each([
    { pose: 'upright, facing north', ios: [-90, 90, 0], android: [0, 90, 0], expectedDeg: 10 },
    { pose: 'upright, facing east', ios: [180, 90, 0], android: [-90, 90, 0], expectedDeg: 100 },
    {
      pose: 'upright, facing west, yaw split by gimbal lock',
      ios: [-60, 90, 60],
      android: [30, 90, 60],
      expectedDeg: 280,
    },
    {
      pose: 'facing south, 30° above the horizon',
      ios: [-90, 60, 180],
      android: [0, 60, 180],
      expectedDeg: 190,
    },
    { pose: 'landscape, facing north', ios: [0, 0, -90], android: [90, 0, -90], expectedDeg: 10 },
    { pose: 'flat, top edge to the west', ios: [0, 0, 0], android: [90, 0, 0], expectedDeg: 280 },
  ])('$pose', async (row) => {
    const { states, stopWatch } = await startHeadingWatch();
    const [alpha, beta, gamma] = row[Platform.OS].map(toRadians);
    emitMotion({ rotation: { alpha, beta, gamma, timestamp: 1 } });
    stopWatch();
    expectAzimuth(states[0], row.expectedDeg);
  });

  test.each([
    { pitchDeg: -5, rollDeg: 0 },
    { pitchDeg: 35, rollDeg: -20 },
    { pitchDeg: -50, rollDeg: 80 },
  ])('a turn across north at pitch $pitchDeg° and roll $rollDeg°', async (tilt) => {
    const { states, stopWatch } = await startHeadingWatch();
    // 120° in two seconds, then one second at rest.
    for (let index = 0; index <= 150; index += 1) {
      const azimuthDeg = 300 + 1.2 * Math.min(index, 100);
      emitPose({ azimuthDeg, ...tilt }, 5000 + index / 50, index <= 100 ? 60 : 0);
    }
    stopWatch();
    expectAzimuth(states[0], 300);
    expectAzimuth(states.at(-1), 60, 1);
    expect(states.at(-1)).toMatchObject({
      compassStatus: 'attitude',
      pose: { pitchDeg: expect.closeTo(tilt.pitchDeg), rollDeg: expect.closeTo(tilt.rollDeg) },
    });
  });

  test('a phone without a north-referenced attitude uses the compass heading', async () => {
    const remove = jest.fn();
    watchHeadingAsync.mockResolvedValue({ remove });
    const { states, stopWatch } = await startHeadingWatch({ hasCompass: false });
    const [emitHeading] = watchHeadingAsync.mock.lastCall;
    emitHeading({ magHeading: 355, trueHeading: -1, accuracy: 3 });
    emitHeading({ magHeading: -1, trueHeading: -1, accuracy: 0 });
    await advanceTime(100);
    stopWatch();
    await advanceTime();
    expectAzimuth(states.at(-1), 5);
    expect(addMotionListener).not.toHaveBeenCalled();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('watchMotion', () => {
  test('reports the rotation rate in device axes and rad/s', () => {
    const listener = jest.fn();
    const stopWatch = motionSensors.watchMotion(listener);
    emitPose({ azimuthDeg: 0, pitchDeg: -90, rollDeg: 0 }, 1, 180);
    stopWatch();
    expect(listener.mock.lastCall[0].rotationRateRadPerS).toEqual({
      x: expect.closeTo(0),
      y: expect.closeTo(0),
      z: expect.closeTo(-Math.PI),
    });
  });

  test('drops incomplete, invalid and repeated samples, and an uncalibrated field', () => {
    const listener = jest.fn();
    const stopWatch = motionSensors.watchMotion(listener);
    const rotation = { alpha: 0, beta: 1, gamma: 0, timestamp: 2 };
    emitField({ x: 0, y: 0, z: 0, timestamp: 1 });
    emitMotion({ interval: 15, orientation: 0 });
    emitMotion({ rotation: { ...rotation, beta: NaN, timestamp: 1 } });
    emitMotion({ rotation });
    emitMotion({ rotation });
    stopWatch();
    expect(listener.mock.calls).toMatchObject([
      [{ timestampS: 2, rotationRateRadPerS: null, magneticFieldUt: null }],
    ]);
  });

  test('stops the sensors that Android restarts in the foreground without a listener', async () => {
    motionSensors.watchMotion(jest.fn())();
    motionSensors.watchMotion(jest.fn())();
    appStateListeners.forEach((listener) => listener('active'));
    expect(DeviceMotion.getListenerCount()).toBe(IS_IOS ? 0 : 1);
    await advanceTime(500);
    expect(DeviceMotion.getListenerCount()).toBe(0);
  });

  test('stops both sensors', () => {
    const countListeners = () => DeviceMotion.getListenerCount() + Magnetometer.getListenerCount();
    const stopWatch = motionSensors.watchMotion(jest.fn());
    expect(countListeners()).toBe(2);
    stopWatch();
    expect(countListeners()).toBe(0);
  });
});
