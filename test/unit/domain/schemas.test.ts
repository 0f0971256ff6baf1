import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildSignInDeepLink,
  emailSchema,
  eraYearSchema,
  memoryContentSchema,
  memoryCreateSchema,
  memoryUpdateSchema,
  nearbyQuerySchema,
  normalizeSignInCode,
  parseSignInDeepLink,
} from '@thenabouts/domain';

const { title: titleSchema, body: bodySchema } = memoryContentSchema.shape;
const getFirstMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test('lengths count code points after trimming and NFC', () => {
  assert.equal(titleSchema.parse('😀'.repeat(80)), '😀'.repeat(80));
  assert.equal(titleSchema.parse(` ${'e\u0301'.repeat(80)}\u00a0`), 'é'.repeat(80));
  assert.equal(
    getFirstMessage(titleSchema, 'x'.repeat(81)),
    'The title can have at most 80 characters.',
  );
  assert.equal(getFirstMessage(titleSchema, ' ab  '), 'The title needs at least 3 characters.');
});

test('pasted line breaks become spaces in a title and LF in a story', () => {
  assert.equal(titleSchema.parse('The old\r\n  bakery\t'), 'The old bakery');
  assert.equal(bodySchema.parse('\ufeffOne\r\n\r\nTwo\r'), 'One\n\nTwo');
});

test('text that cannot be stored is refused with its cause', () => {
  for (const text of ['abc\0', 'abc\ud83d', `abc${'\u0301\u0323'.repeat(32_000)}`]) {
    assert.match(getFirstMessage(titleSchema, text), /character that cannot be saved/);
  }
});

test('a year is accepted as people type it', () => {
  for (const input of [1960, '1960', ' 1960s ', '1960’s', "1960'S", '１９６０']) {
    assert.equal(eraYearSchema.parse(input), 1960);
  }
  assert.equal(eraYearSchema.parse(' '), null);
  assert.equal(eraYearSchema.parse(1800), 1800);
  assert.equal(eraYearSchema.parse(new Date().getFullYear()), new Date().getFullYear());
});

test('an ambiguous or out-of-range year gets a message with the range', () => {
  for (const input of ['60s', '1960-65', '1964s', 1799, 1960.5, new Date().getFullYear() + 2]) {
    assert.match(getFirstMessage(eraYearSchema, input), /^Enter a year from 1800 to \d{4}/);
  }
});

test('request bodies cannot set server-owned fields, and an update adds no defaults', () => {
  const input = { title: 'Tram', lat: 1, lng: 2, status: 'active', ownerId: 'x' };
  assert.deepEqual(memoryCreateSchema.parse(input), {
    title: 'Tram',
    body: '',
    lat: 1,
    lng: 2,
    placeLabel: null,
    eraYear: null,
  });
  assert.deepEqual(memoryUpdateSchema.parse(input), { title: 'Tram', lat: 1, lng: 2 });
});

test('a blank or non-decimal coordinate is an error, not zero', () => {
  assert.deepEqual(nearbyQuerySchema.parse({ lat: '-1.5', lng: '1e-7' }), {
    lat: -1.5,
    lng: 1e-7,
    radiusM: 5000,
    limit: 50,
  });
  for (const lat of ['', ' ', '0x10', '48,4', '1.2.3', 'Infinity', '91']) {
    assert.equal(
      getFirstMessage(nearbyQuerySchema, { lat, lng: '0' }),
      'Latitude must be a number from -90 to 90.',
    );
  }
});

test('an e-mail address is normalized, and must be one whole address', () => {
  assert.equal(emailSchema.parse(' Name+Tag@Example.ORG\n'), 'name+tag@example.org');
  assert.equal(emailSchema.parse('Anna＠Mu\u0308ller.de'), 'anna@müller.de');
  for (const address of ['r&d@example.org', "o'neill@example.co.uk", 'a@example.xn--p1ai']) {
    assert.equal(emailSchema.parse(address), address);
  }
  for (const input of [
    'name',
    'name@example',
    'name@example..org',
    'Name <name@example.org>',
    'a@example.org, b@example.org',
    'a@example.org\r\nBcc: b@example.org',
  ]) {
    assert.match(getFirstMessage(emailSchema, input), /^Enter an e-mail address/);
  }
});

test('a sign-in code is the same however it is typed or pasted', () => {
  const inputs = [
    '7K2M-90XD-41RB',
    ' 7k2m 9oxd 4lrb\n',
    '7K2M–9OXD—4IRB',
    'https://example.org/auth/link?code=7K2M-90XD-41RB&utm=mail',
  ];
  for (const input of inputs) assert.equal(normalizeSignInCode(input), '7K2M90XD41RB');
  assert.equal(parseSignInDeepLink(buildSignInDeepLink('7K2M90XD41RB')), '7K2M90XD41RB');
  assert.equal(parseSignInDeepLink('thenabouts://expo-development-client/?code=1'), null);
});
