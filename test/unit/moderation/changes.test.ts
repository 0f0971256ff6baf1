import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { computeDestination, reviewedSnapshotSchema } from '@thenabouts/domain';

import { diffText } from '@/services/moderation/diffText';
import { listChanges } from '@/services/moderation/listChanges';

const MARKS = { added: '+', removed: '-' };

function formatSegments(segments) {
  return segments
    .map(({ kind, text }) => (kind in MARKS ? `[${MARKS[kind]}${text.trim()}]` : text.trim()))
    .join(' ');
}

function createWords(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix}${index}`).join(' ');
}

describe('diffText', () => {
  for (const [name, before, after, expected] of [
    ['a replaced word', 'The old mill', 'The new mill', 'The [-old] [+new] mill'],
    ['an appended word', 'The mill', 'The mill burned', 'The mill [+burned]'],
    ['a first text', '', 'The mill', '[+The mill]'],
    ['Cyrillic', 'старый мост', 'новый мост', '[-старый] [+новый] мост'],
    ['Arabic', 'السوق القديم', 'السوق الجديد', 'السوق [-القديم] [+الجديد]'],
    ['Japanese', '古い橋です', '古い駅です', '古い [-橋] [+駅] です'],
    ['emoji', 'We 😀 it', 'We 😢 it', 'We [-😀] [+😢] it'],
  ]) {
    test(`marks whole words: ${name}`, () => {
      assert.equal(formatSegments(diffText(before, after)), expected);
    });
  }

  test('abbreviates unchanged passages and keeps the context of a change', () => {
    const story = createWords('w', 100);
    assert.equal(
      formatSegments(diffText(story, story.replace('w50', 'new'))),
      '… w42 w43 w44 w45 w46 w47 w48 w49 [-w50] [+new] w51 w52 w53 w54 w55 w56 w57 w58 …',
    );
  });

  test('shows a rewritten story in full, as replaced', () => {
    const [before, after] = [createWords('a', 900), createWords('b', 900)];
    assert.equal(formatSegments(diffText(before, after)), `[-${before}] [+${after}]`);
  });
});

describe('listChanges', () => {
  const createItem = (id, kind, textContent = null) => ({ id, kind, textContent, sortOrder: 0 });
  const photo = createItem('1', 'image');
  const note = createItem('2', 'text', 'A short note');
  const snapshot = {
    title: 'The mill',
    body: 'It turned all day.',
    lat: 48.4,
    lng: 15.6,
    placeLabel: 'Mill Lane',
    eraYear: 1964,
    authorName: 'Ada',
    media: [photo, note],
  };
  const describeEdit = (edit) =>
    listChanges(snapshot, { ...snapshot, ...edit }).map(
      ({ label, segments }) => `${label}: ${formatSegments(segments)}`,
    );

  test('finds nothing in an unchanged memory', () => {
    assert.deepEqual(describeEdit({}), []);
  });

  test('reports a change to each field of the snapshot', () => {
    const edits = {
      title: ['The old mill', 'Title: The [+old] mill'],
      body: ['It turned\n\nall day.', 'Story: Only spacing or line breaks changed'],
      lat: [computeDestination(snapshot, 0, 240).lat, 'Pin: Moved 240 m'],
      lng: [snapshot.lng + 1e-6, 'Pin: Moved less than 1 m'],
      placeLabel: [null, 'Place name: [-Mill Lane]'],
      eraYear: [1965, 'Year: [-1964] [+1965]'],
      authorName: ['Bea', 'Author name: [-Ada] [+Bea]'],
      media: [[note, photo], 'Media: Order changed'],
    };
    for (const field of reviewedSnapshotSchema.keyof().options) {
      const [value, expected] = edits[field];
      assert.deepEqual(describeEdit({ [field]: value }), [expected]);
    }
  });

  test('counts added and removed files, and shows the words of text items', () => {
    const media = [
      createItem('3', 'image'),
      createItem('4', 'image'),
      createItem('5', 'audio'),
      { ...note, textContent: 'A long note' },
      createItem('6', 'text', 'Another'),
    ];
    assert.deepEqual(describeEdit({ media }), [
      'Media: 2 photos added\n1 recording added\n1 photo removed',
      'Text item: A [-short] [+long] note',
      'Text item: [+Another]',
    ]);
  });
});
