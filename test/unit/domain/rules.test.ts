import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  findDurationViolation,
  findSizeViolation,
  getNextStatus,
  listMediaKinds,
  meetsSubmitRequirements,
  MEMORY_STATUSES,
} from '@thenabouts/domain';

test('only the documented status transitions exist', () => {
  const transitions = MEMORY_STATUSES.flatMap((status) =>
    ['edit', 'submit', 'activate', 'reject', 'deactivate']
      .filter((event) => getNextStatus(status, event))
      .map((event) => `${status} ${event} ${getNextStatus(status, event)}`),
  );
  assert.deepEqual(transitions, [
    'draft edit draft',
    'draft submit pending',
    'pending edit pending',
    'pending activate active',
    'pending reject rejected',
    'active edit pending',
    'active deactivate rejected',
    'rejected edit draft',
  ]);
});

test('submitting needs one media item or 20 characters of story', () => {
  assert.equal(meetsSubmitRequirements({ body: '', mediaCount: 1 }), true);
  assert.equal(meetsSubmitRequirements({ body: 'x'.repeat(20), mediaCount: 0 }), true);
  assert.equal(meetsSubmitRequirements({ body: ` ${'😀'.repeat(19)} `, mediaCount: 0 }), false);
});

test('a file at its size limit passes, and one byte more names the limit', () => {
  for (const [kind, limitMb] of Object.entries({ image: 15, audio: 20, video: 100 })) {
    assert.equal(findSizeViolation(kind, limitMb * 2 ** 20), null);
    assert.match(findSizeViolation(kind, limitMb * 2 ** 20 + 1), new RegExp(`${limitMb} MB`));
  }
});

test('a recording stopped at the duration limit passes', () => {
  assert.equal(findDurationViolation('video', 120.4), null);
  assert.match(findDurationViolation('video', 120.5), /2 minutes/);
  assert.equal(findDurationViolation('audio', 600.4), null);
  assert.match(findDurationViolation('audio', 601), /10 minutes/);
});

test('media kinds are distinct and ordered, and a story alone counts as text', () => {
  assert.deepEqual(listMediaKinds([{ kind: 'video' }, { kind: 'image' }, { kind: 'video' }]), [
    'image',
    'video',
  ]);
  assert.deepEqual(listMediaKinds([]), ['text']);
});
