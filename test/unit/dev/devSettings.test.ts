import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readDevSettings } from '../../../dev/backend/devSettings';

test('the preview listens on loopback unless HOST is set, and the phone on the network', () => {
  const { host, publicUrl, previewUrl, smtpUrl } = readDevSettings('web', { HOST: '', PORT: ' ' });
  assert.deepEqual(
    { host, publicUrl, previewUrl, smtpUrl },
    {
      host: '127.0.0.1',
      publicUrl: 'http://127.0.0.1:4000',
      previewUrl: 'http://127.0.0.1:8081',
      smtpUrl: undefined,
    },
  );
  assert.equal(readDevSettings('phone', {}).host, '0.0.0.0');

  const networkSettings = readDevSettings('web', { HOST: '192.0.2.7' });
  assert.equal(networkSettings.isLoopback, false);
  assert.equal(networkSettings.publicUrl, 'http://192.0.2.7:4000');
  assert.ok(networkSettings.previewOrigins.includes('http://192.0.2.7:8081'));
});

test('DEV_SEED_COORDINATES accepts the form that map applications copy', () => {
  const { seedCoordinates } = readDevSettings('web', { DEV_SEED_COORDINATES: '-33.86, 151.21' });
  assert.deepEqual(seedCoordinates, { lat: -33.86, lng: 151.21 });
});

for (const [name, value] of [
  ['DEV_SEED_COORDINATES', '48,41,15,61'],
  ['DEV_SEED_COORDINATES', '48.41,'],
  ['DEV_SEED_COORDINATES', '151.21,-33.86'],
  ['PREVIEW_PORT', '70000'],
  ['PREVIEW_PORT', '4000'],
  ['PORT', 'http'],
]) {
  test(`${name}=${value} is refused with a message that names the setting`, () => {
    assert.throws(() => readDevSettings('web', { [name]: value }), new RegExp(`${name}.* must `));
  });
}
