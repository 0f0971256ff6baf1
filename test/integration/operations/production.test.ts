import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';

import {
  buildScriptCommand,
  PROJECT_ROOT,
  spawnCommand,
  startBackendProcess,
} from '../../support/backendProcess';
import { createClient, expectError, expectSuccess } from '../../support/httpClient';
import { waitForFailedJob } from '../../support/jobQueue';
import { readMediaFixture } from '../../support/mediaFiles';
import {
  createDraft,
  createMemoryInStatus,
  listNearby,
  signInRoles,
} from '../../support/memoryActions';
import { startPausedUpload } from '../../support/pausedUpload';
import { extractSignInCode } from '../../support/smtpSink';
import { createTestEnvironment } from '../../support/testEnvironment';
import { waitUntil } from '../../support/waitUntil';

const START_COMMAND = ['npm', 'run', '--silent', 'backend:start'];

let environment;
let backend;
before(async () => {
  const build = await spawnCommand(['npm', 'run', 'backend:build']).completion;
  assert.equal(build.exitCode, 0, build.output);
  environment = await createTestEnvironment();
  // The server has to migrate by itself.
  await environment.database.pool.query('drop schema graphile_worker cascade');
  backend = await startBackendProcess(environment, {
    command: START_COMMAND,
    settings: { LOG_LEVEL: 'debug' },
    cleanupSignal: 'SIGTERM',
  });
});
after(() => environment?.destroy());

function runAdmin(...adminArguments) {
  const command = buildScriptCommand('backend/src/admin.ts', ...adminArguments);
  return spawnCommand(command, { DATABASE_URL: environment.databaseUrl }).completion;
}

async function signInByMail(email) {
  await expectSuccess(backend.visitor.post('/auth/magic-link', { email }));
  const code = extractSignInCode(await environment.smtp.waitForMessage(email, /Sign in/));
  await expectSuccess(backend.visitor.get(`/auth/link?code=${code}`));
  const session = await expectSuccess(backend.visitor.post('/auth/verify', { code }));
  return { code, client: createClient(backend.url, session) };
}

test('the build has no sample data, no test login and no code from dev/ or test/', async () => {
  const { rowCount } = await environment.database.pool.query('select from profiles');
  assert.equal(rowCount, 0);
  assert.deepEqual(await listNearby(backend.visitor), []);

  const sourceMap = await readFile(path.join(PROJECT_ROOT, 'backend/dist/main.js.map'), 'utf8');
  const { sources } = JSON.parse(sourceMap);
  assert.ok(sources.includes('../src/main.ts'));
  const foreignSources = sources.filter((source) => !/^\.\.\/(\.\.\/domain\/)?src\//.test(source));
  assert.deepEqual(foreignSources, []);
});

test('without its settings it exits and names each one', async () => {
  const names = [
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'MEDIA_DIRECTORY',
    'SIGNING_SECRET',
  ];
  const settings = Object.fromEntries(names.map((name) => [name, undefined]));
  const { exitCode, output } = await spawnCommand(START_COMMAND, settings).completion;
  assert.equal(exitCode, 1);
  assert.deepEqual(output.match(/\w+(?= is missing)/g), names);
});

test('the moderator flag can precede the first sign-in, and applies to the next request', async () => {
  assert.equal((await runAdmin('grant-moderator', ' First@Example.org ')).exitCode, 0);
  const { client } = await signInByMail('first@example.org');
  await expectSuccess(client.get('/moderation/pending'));
  assert.equal((await runAdmin('revoke-moderator', 'first@example.org')).exitCode, 0);
  await expectError(client.get('/moderation/pending'), 403, 'forbidden');

  const { exitCode, output } = await runAdmin('grant-moderator', 'first');
  assert.equal(exitCode, 1);
  assert.match(output, /Expected an e-mail address/);
});

test('the built worker thread converts HEIC and remuxes video', async () => {
  const media = [
    { kind: 'image', file: readMediaFixture('photo.heic') },
    { kind: 'video', file: readMediaFixture('clip.mp4') },
  ];
  const memory = await createMemoryInStatus(await signInRoles(backend), 'draft', { media });
  const mimeTypes = memory.media.map(({ mimeType }) => mimeType);
  assert.deepEqual(mimeTypes, ['image/jpeg', 'video/mp4']);
});

test('the log holds no code, token, e-mail address or coordinates', async () => {
  const { code, client: owner } = await signInByMail('private@example.org');
  await listNearby(owner, { lat: 48.409851, lng: 15.615213 });
  await owner.get('/memories/nearby?lat=48.409851&lng=east');
  await owner.get(`/unknown/${code}?lat=48.409851`);
  await owner.get(`/%zz?code=${code}`);
  const { email } = owner.profile;
  environment.smtp.refusedRecipients.add(email);
  await expectError(owner.post('/auth/magic-link', { email }), 503, 'unavailable');
  await createMemoryInStatus({ ...(await signInRoles(backend)), owner }, 'active');
  await waitForFailedJob(environment, 'sendDecisionMail');
  await waitUntil(() => backend.getOutput().includes('Failed task'));

  const log = backend.getOutput();
  assert.match(log, /"route":"\/memories\/nearby"/);
  assert.match(log, /command=RCPT TO, reply=550/);
  for (const secret of [code, code.replaceAll('-', ''), owner.token, 'private@', '48.409851']) {
    assert.ok(!log.includes(secret), `The log contains ${secret}`);
  }
});

test('SIGTERM to npm lets the requests in flight finish, and then stops the server', async () => {
  const owner = await backend.signIn();
  const { id } = await createDraft(owner);
  const finishUpload = await startPausedUpload(environment, owner, id);
  environment.smtp.mode = 'stall';
  const linkReply = backend.visitor.post('/auth/magic-link', { email: 'slow@example.org' });
  await environment.smtp.waitForStalledMessage('slow@example.org');

  const completion = backend.kill('SIGTERM');
  await waitUntil(async () => !(await backend.visitor.get('/health').catch(() => null)));
  environment.smtp.resume();
  await expectSuccess(linkReply);
  await expectSuccess(finishUpload());
  assert.equal((await completion).exitCode, 0);
});
