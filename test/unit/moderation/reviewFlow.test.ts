import assert from 'node:assert/strict';
import { test } from 'node:test';

import { reasonSchema } from '@thenabouts/domain';

import { describeHistory } from '@/services/moderation/describeHistory';
import {
  applyPreset,
  findSelectedPreset,
  REJECTION_PRESETS,
  REPORT_PRESETS,
} from '@/services/moderation/reasons';
import { findConflict, selectNextMemory } from '@/services/moderation/reviewFlow';
import { formatWaitingTime } from '@/services/moderation/waitingTime';

test('any change of status or revision is a conflict', () => {
  for (const [seenStatus, status, revision, expected] of [
    ['pending', 'pending', 1, null],
    ['active', 'active', 1, null],
    ['pending', 'pending', 2, 'edited'],
    ['active', 'pending', 2, 'edited'],
    ['pending', 'active', 1, 'decided'],
    ['pending', 'rejected', 2, 'decided'],
    ['active', 'rejected', 1, 'decided'],
    ['active', 'active', 2, 'decided'],
  ]) {
    const conflict = findConflict({ status: seenStatus, revision: 1 }, { status, revision });
    assert.equal(conflict, expected, `${seenStatus} to ${status} at revision ${revision}`);
  }
});

test('the next memory is the next in line, and skipped ones return at the end', () => {
  const [first, second, third] = [1, 2, 3].map((day) => ({
    id: String(day),
    submittedAt: `2026-01-0${day}T00:00:00.000Z`,
  }));
  assert.equal(selectNextMemory([first, third], second), third);
  assert.equal(selectNextMemory([first, third], third), first);
  assert.equal(selectNextMemory([first], first), undefined);
});

test('waiting time is rounded down and never negative', () => {
  const submittedAt = '2026-01-01T00:00:00.000Z';
  const formatAfter = (minutes) =>
    formatWaitingTime(submittedAt, Date.parse(submittedAt) + minutes * 60_000);
  assert.deepEqual([-5, 0.9, 1, 179, 3000].map(formatAfter), [
    'Just arrived',
    'Just arrived',
    'Waiting 1 minute',
    'Waiting 2 hours',
    'Waiting 2 days',
  ]);
});

test('each preset is a valid reason and selects its own chip', () => {
  for (const presets of [REJECTION_PRESETS, REPORT_PRESETS]) {
    for (const preset of presets) {
      assert.equal(reasonSchema.parse(preset.text), preset.text);
      assert.equal(findSelectedPreset(preset.text, presets), preset);
    }
  }
});

test('a preset replaces the previous preset and keeps typed text', () => {
  const [first, second] = REPORT_PRESETS;
  assert.equal(applyPreset('', first, REPORT_PRESETS), first.text);
  const reason = applyPreset('My garden', first, REPORT_PRESETS);
  assert.equal(applyPreset(reason, second, REPORT_PRESETS), `${second.text}\nMy garden`);
});

test('the history is worded for its audience, newest first', () => {
  const statuses = ['draft', 'pending', 'rejected', 'draft', 'pending', 'active', 'rejected'];
  const entries = statuses.slice(1).map((toStatus, index) => ({
    fromStatus: statuses[index],
    toStatus,
    reason: null,
    createdAt: '2026-01-02T00:00:00.000Z',
    moderatorName: 'Mo',
  }));
  const listTitles = (audience) =>
    describeHistory(entries, '2026-01-01T00:00:00.000Z', audience).map(({ title }) => title);

  assert.deepEqual(listTitles('owner'), [
    'Taken off the map by a moderator',
    'Activated by a moderator',
    'You submitted it again',
    'You edited it',
    'Rejected by a moderator',
    'You submitted it for review',
    'Created',
  ]);
  assert.deepEqual(listTitles('moderator').slice(1, 3), [
    'Activated by Mo',
    'The author submitted it again',
  ]);
});
