import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';

import fc from 'fast-check';

import {
  SPOKEN_DIRECTION_INTERVAL_MS,
  startAimHaptics,
  startSpokenDirections,
} from '@/services/capture/aimFeedback';
import { createCaptureMachine, selectAimInstruction } from '@/services/capture/captureMachine';

import { createAngleArbitrary } from '../../support/heading/angles';

beforeEach(() => mock.timers.enable({ apis: ['setTimeout', 'setInterval', 'Date'] }));
afterEach(() => mock.timers.reset());

function holdBearing(machine, relativeBearingDeg, durationMs) {
  machine.getState().setRelativeBearing(relativeBearingDeg);
  mock.timers.tick(durationMs);
  return machine.getState().phase;
}

test('a capture happens exactly when ±15° is held for 1000 ms, however samples arrive', () => {
  const stepArbitrary = fc.tuple(
    fc.option(fc.oneof(createAngleArbitrary(-20, 20), fc.constantFrom(-15, 15, 15.001, -180))),
    fc.oneof(fc.integer({ min: 0, max: 700 }), fc.constantFrom(1, 500, 999, 1000)),
  );
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 12 }), (steps) => {
      const machine = createCaptureMachine();
      let heldMs = 0;
      let isCaptureExpected = false;
      for (const [bearingDeg, durationMs] of steps) {
        heldMs = bearingDeg !== null && Math.abs(bearingDeg) <= 15 ? heldMs + durationMs : 0;
        isCaptureExpected ||= heldMs >= 1000;
        assert.equal(
          holdBearing(machine, bearingDeg, durationMs) === 'captured',
          isCaptureExpected,
        );
      }
      machine.getState().resetCapture();
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('after a dismissal the target must be seen outside the arc before the next capture', () => {
  const machine = createCaptureMachine();
  holdBearing(machine, 0, 1000);
  machine.getState().dismissCapture();
  assert.equal(holdBearing(machine, 5, 5000), 'dismissed');
  holdBearing(machine, null, 100);
  assert.equal(holdBearing(machine, 5, 5000), 'dismissed');
  holdBearing(machine, 16, 1);
  assert.equal(holdBearing(machine, 5, 1000), 'captured');
});

test('a dismissal outside the arc allows the next capture at once', () => {
  const machine = createCaptureMachine();
  holdBearing(machine, 90, 0);
  machine.getState().forceCapture();
  machine.getState().dismissCapture();
  assert.equal(holdBearing(machine, 0, 1000), 'captured');
});

test('a dwell that a forced capture interrupted does not reopen a closed panel', () => {
  const machine = createCaptureMachine();
  holdBearing(machine, 0, 500);
  machine.getState().forceCapture();
  machine.getState().dismissCapture();
  assert.equal(holdBearing(machine, 0, 2000), 'dismissed');
});

test('the instruction names the shorter turn', () => {
  const machine = createCaptureMachine();
  const instructions = [null, -16, 16, 170, -170, 3].map((bearingDeg) => {
    holdBearing(machine, bearingDeg, 0);
    return selectAimInstruction(machine.getState());
  });
  assert.deepEqual(instructions, [
    'unknown',
    'turnLeft',
    'turnRight',
    'turnAround',
    'turnAround',
    'holdStill',
  ]);
});

test('a hand that trembles on the edge of the arc gets one haptic, then one on capture', () => {
  const machine = createCaptureMachine();
  const intents = [];
  startAimHaptics(machine, { playFeedback: (intent) => intents.push(intent) });
  for (const bearingDeg of [40, 14, 16, 14, 16]) holdBearing(machine, bearingDeg, 60);
  holdBearing(machine, 14, 1000);
  holdBearing(machine, 0, 1000);
  assert.deepEqual(intents, ['aligned', 'success']);
});

test('directions are spoken when they change, and not over an open panel', () => {
  const machine = createCaptureMachine();
  const texts = [];
  startSpokenDirections(machine, { announceText: (text) => texts.push(text) });
  for (const bearingDeg of [170, 88, 91, -32, 0, 90]) {
    holdBearing(machine, bearingDeg, SPOKEN_DIRECTION_INTERVAL_MS);
  }
  assert.deepEqual(texts, [
    'Turn around. The memory is behind you.',
    'Turn right, about 90 degrees.',
    'Turn left, about 30 degrees.',
    'Straight ahead. Hold still.',
  ]);
});
