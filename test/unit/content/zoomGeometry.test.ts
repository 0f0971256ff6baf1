import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  clampTranslation,
  computeFittedSize,
  MAX_ZOOM_SCALE,
  scaleAboutFocus,
} from '@/services/content/zoomGeometry';

import { assertClose } from '../../support/assertClose';

const PROPERTY_OPTIONS = { seed: 31 };
const createRange = (min, max) => fc.double({ min, max, noNaN: true });
const sizes = fc.record({ width: createRange(50, 900), height: createRange(50, 900) });
const offsets = fc.record({ x: createRange(-900, 900), y: createRange(-900, 900) });
const zooms = fc.record({
  scale: createRange(1, MAX_ZOOM_SCALE),
  x: createRange(-3000, 3000),
  y: createRange(-3000, 3000),
});

test('a fitted image keeps its aspect ratio and touches the viewport on one axis', () => {
  fc.assert(
    fc.property(createRange(0.05, 20), sizes, (aspectRatio, viewport) => {
      const { width, height } = computeFittedSize(aspectRatio, viewport);
      assertClose(width / height, aspectRatio, 1e-9);
      assertClose(Math.max(width / viewport.width, height / viewport.height), 1, 1e-9);
    }),
    PROPERTY_OPTIONS,
  );
});

test('scaling stays within its limits and keeps the same image point under the focus', () => {
  fc.assert(
    fc.property(zooms, createRange(0.01, 50), offsets, (zoom, factor, focus) => {
      const scaled = scaleAboutFocus(zoom, factor, focus);
      assert.ok(scaled.scale >= 1 && scaled.scale <= MAX_ZOOM_SCALE);
      assertClose((focus.x - scaled.x) / scaled.scale, (focus.x - zoom.x) / zoom.scale, 1e-6);
      assertClose((focus.y - scaled.y) / scaled.scale, (focus.y - zoom.y) / zoom.scale, 1e-6);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a translation stops at the image edge, and is zero on an axis where the image fits', () => {
  const image = { width: 300, height: 200 };
  const viewport = { width: 300, height: 500 };
  assert.deepEqual(clampTranslation({ scale: 2, x: -999, y: 40 }, image, viewport), {
    scale: 2,
    x: -150,
    y: 0,
  });
  assert.deepEqual(clampTranslation({ scale: 4, x: 20, y: 999 }, image, viewport), {
    scale: 4,
    x: 20,
    y: 150,
  });
});
