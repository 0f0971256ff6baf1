import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isBlockingBarrier, isStreet, isWalkable } from '../../../backend/src/geo/osm/streetTags';

function parseTags(text) {
  return Object.fromEntries(text.split(' ').map((tag) => tag.split('=')));
}

test('a way is walkable by its class, unless foot or access tags say otherwise', () => {
  for (const [text, expected] of Object.entries({
    'highway=cycleway': true,
    'highway=cycleway foot=no': false,
    'highway=pedestrian area=yes': true,
    'highway=primary foot=use_sidepath': false,
    'highway=primary motorroad=yes': false,
    'highway=trunk': false,
    'highway=trunk sidewalk=both': true,
    'highway=trunk sidewalk:left=yes': true,
    'highway=trunk sidewalk=no': false,
    'highway=trunk foot=yes': true,
    'highway=service access=customers': false,
    'highway=service access=no foot=designated': true,
    'highway=service access=delivery;permissive': true,
    'highway=track access=unknown': true,
    'highway=construction': false,
    'highway=proposed foot=yes': false,
  })) {
    const tags = parseTags(text);
    assert.equal(isStreet(tags) && isWalkable(tags), expected, text);
  }
});

test('a barrier blocks if it is solid, locked or not public', () => {
  for (const [text, expected] of Object.entries({
    'barrier=bollard': false,
    'barrier=gate locked=yes': true,
    'barrier=gate foot=no': true,
    'barrier=lift_gate access=private foot=yes': false,
    'barrier=fence': true,
    'entrance=yes access=private': true,
    'highway=crossing': false,
  })) {
    assert.equal(isBlockingBarrier(parseTags(text)), expected, text);
  }
});
