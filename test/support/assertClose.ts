import assert from 'node:assert/strict';

export function assertClose(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `actual=${actual} differs from expected=${expected} by more than tolerance=${tolerance}`,
  );
}
