import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatMetricDistance, formatPlaybackTime, formatTravelTime } from '@/utils/format';

test('a distance in camera range never reads as 100 m', () => {
  assert.deepEqual([59.9999, 99.8, 100, 1000, 2999, 123_456].map(formatMetricDistance), [
    '60 m',
    '99 m',
    '100 m',
    '1,000 m',
    '3.0 km',
    '123 km',
  ]);
});

test('travel time is at least a minute', () => {
  assert.deepEqual([5, 324, 3900].map(formatTravelTime), ['1 min', '5 min', '1 h 5 min']);
});

test('playback time pads the seconds', () => {
  assert.deepEqual([7.9, 600].map(formatPlaybackTime), ['0:07', '10:00']);
});
