import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { parseSettings, SETTING_NAMES } from '../../../backend/src/settings';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgresql:///thenabouts',
  PUBLIC_URL: 'https://example.org',
  SMTP_URL: 'smtps://user%40example.org:password@smtp.example.org',
  MAIL_FROM: 'Thenabouts <hello@example.org>',
  MEDIA_DIRECTORY: '/srv/media',
  SIGNING_SECRET: 'x'.repeat(32),
};

test('settings are normalized, and a blank optional one takes its default', () => {
  const settings = parseSettings({
    ...VALID_ENVIRONMENT,
    PUBLIC_URL: 'https://Example.org/api/\r',
    TRUST_PROXY: 'loopback, 10.0.0.0/8,::1',
    PORT: '',
  });
  assert.equal(settings.PUBLIC_URL, 'https://example.org/api');
  assert.deepEqual(settings.TRUST_PROXY, ['loopback', '10.0.0.0/8', '::1']);
  assert.equal(settings.PORT, 4000);
  assert.deepEqual(parseSettings(VALID_ENVIRONMENT).TRUST_PROXY, []);
});

test('an invalid setting is named with its requirement, and without its value', () => {
  const invalidValues = {
    DATABASE_URL: ['mysql://user:hunter2@host/db', 'postgresql://user:hunter/2@host/db'],
    PUBLIC_URL: ['town.test', 'ftp://town.test', 'https://town.test/?a=b'],
    SMTP_URL: ['mail.test:587', 'https://mail.test'],
    MAIL_FROM: ['Town hall', 'Town hall <hall@town.test'],
    SIGNING_SECRET: ['y'.repeat(31)],
    PORT: ['http', '70000', '80.5'],
    TRUST_PROXY: ['true', '0.0.0.0/0', '10.0.0.0/33'],
    LOG_LEVEL: ['verbose'],
  };
  for (const [name, values] of Object.entries(invalidValues)) {
    for (const value of values) {
      assert.throws(
        () => parseSettings({ ...VALID_ENVIRONMENT, [name]: value }),
        ({ message }) =>
          message.includes(`${name} is invalid: it must`) && !message.includes(value),
      );
    }
  }
});

test('.env.example and docs/deployment.md name every setting', async () => {
  for (const fileName of ['.env.example', 'docs/deployment.md']) {
    const text = await readFile(new URL(`../../../${fileName}`, import.meta.url), 'utf8');
    const missingNames = SETTING_NAMES.filter((name) => !new RegExp(`\\b${name}\\b`).test(text));
    assert.deepEqual(missingNames, []);
  }
});
