import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isRemoteUrl, stripSignature } from '@/services/content/mediaUrl';

test('only HTTP URLs need a connection', () => {
  assert.equal(isRemoteUrl('https://example.org/media/a.jpg'), true);
  assert.equal(isRemoteUrl('file:///drafts/a.jpg'), false);
  assert.equal(isRemoteUrl('blob:http://example.org/1'), false);
});

test('the signature is removed from a remote URL, and a local URI is kept whole', () => {
  assert.equal(stripSignature('https://example.org/a.jpg?expires=1'), 'https://example.org/a.jpg');
  assert.equal(stripSignature('file:///drafts/who?.jpg'), 'file:///drafts/who?.jpg');
});
