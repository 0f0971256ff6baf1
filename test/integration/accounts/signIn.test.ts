import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { deleteExpiredRecords } from '../../../backend/src/jobs/deleteExpiredRecords';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../backend/src/duration';
import { createClient, expectError, expectSuccess } from '../../support/httpClient';
import { extractSignInCode } from '../../support/smtpSink';
import { startTestBackend } from '../../support/testBackend';

let backend;
before(async () => (backend = await startTestBackend()));
after(() => backend?.stop());
beforeEach(() => backend.clock.advance(HOUR_MS));

async function requestCode(email, headers) {
  assert.equal((await backend.visitor.post('/auth/magic-link', { email }, headers)).status, 204);
  return extractSignInCode(backend.smtp.messages.at(-1));
}

const verifyCode = (code) => backend.visitor.post('/auth/verify', { code });

test('a mailed code starts a session with an anonymous default name', async () => {
  const code = await requestCode('rosalind@example.org', { 'x-forwarded-host': 'other.test' });
  assert.match(code, /^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){2}$/);
  const [message] = backend.smtp.listMessages('rosalind@example.org');
  for (const part of [message.text, message.html]) {
    assert.ok(part.includes(`${backend.url}/auth/link?code=${code}`));
  }

  const session = await expectSuccess(verifyCode(code));
  assert.equal(session.profile.isModerator, false);
  assert.doesNotMatch(session.profile.displayName, /rosalind/i);
  const profile = await expectSuccess(createClient(backend.url, session).get('/me'));
  assert.deepEqual(profile, session.profile);
});

test('the address and the code are accepted as people type them', async () => {
  const first = await expectSuccess(verifyCode(await requestCode('ada@example.org')));
  const code = await requestCode('  Ada@Example.ORG\n');
  const second = await expectSuccess(verifyCode(` ${code.toLowerCase().replaceAll('-', ' ')} `));
  assert.equal(second.profile.id, first.profile.id);
  assert.notEqual(second.token, first.token);
});

test('an invalid address gets 400 and no mail', async () => {
  const messageCount = backend.smtp.messages.length;
  for (const email of [
    '',
    'ada',
    'a@example.org, b@example.org',
    'a@example.org\r\nBcc: b@c.org',
  ]) {
    await expectError(backend.visitor.post('/auth/magic-link', { email }), 400, 'invalid_input');
  }
  assert.equal(backend.smtp.messages.length, messageCount);
});

test('the link page offers the deep link and the code, and consumes nothing', async () => {
  const code = await requestCode('page@example.org');
  const { status, headers, body } = await backend.visitor.get(`/auth/link?code=${code}`);
  assert.equal(status, 200);
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('referrer-policy'), 'no-referrer');
  assert.ok(body.includes(`href="thenabouts://sign-in?code=${code}">Open in Thenabouts</a>`));
  assert.ok(body.includes(`>${code}<`));
  await expectSuccess(verifyCode(code));
});

test('the link page explains a damaged link and echoes none of it', async () => {
  for (const query of ['', '?code=7K2M-9Q', '?code=a&code=b', '?code=<script>alert(1)</script>']) {
    const { status, body } = await backend.visitor.get(`/auth/link${query}`);
    assert.equal(status, 400);
    assert.match(body.toString(), /This link is incomplete/);
    assert.doesNotMatch(body.toString(), /script/i);
  }
});

test('a code works once, also for concurrent requests', async () => {
  const code = await requestCode('once@example.org');
  const replies = await Promise.all([1, 2, 3].map(() => verifyCode(code)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401, 401]);
});

test('a code lasts 15 minutes, and then gets the same reply as an unknown one', async () => {
  const codes = [await requestCode('late@example.org'), await requestCode('late@example.org')];
  backend.clock.advance(14 * MINUTE_MS);
  await expectSuccess(verifyCode(codes[0]));
  backend.clock.advance(MINUTE_MS);
  for (const code of [...codes, '0000-0000-0000']) {
    assert.equal(await expectError(verifyCode(code), 401, 'link_expired'), 'Link expired');
  }
});

test('codes and tokens are stored hashed', async () => {
  const { token } = await expectSuccess(verifyCode(await requestCode('hash@example.org')));
  const code = await requestCode('hash@example.org');
  const { rows } = await backend.database.pool.query(
    'select code_hash as hash from sign_in_codes union all select token_hash from sessions',
  );
  const storedBytes = Buffer.concat(rows.map(({ hash }) => hash));
  assert.equal(storedBytes.length, rows.length * 32);
  for (const secret of [token, Buffer.from(token, 'base64url'), code, code.replaceAll('-', '')]) {
    assert.ok(!storedBytes.includes(secret));
  }
});

test('sign-out revokes only its own token', async () => {
  const phone = await backend.signIn({ email: 'two@example.org' });
  const tablet = await backend.signIn({ email: 'two@example.org' });
  assert.equal((await phone.post('/auth/sign-out')).status, 204);
  await expectError(phone.get('/me'), 401, 'unauthenticated');
  await expectSuccess(tablet.get('/me'));
});

test('a session expires after 90 days without use', async () => {
  const client = await backend.signIn();
  for (const idleDayCount of [89, 89]) {
    backend.clock.advance(idleDayCount * DAY_MS);
    await expectSuccess(client.get('/me'));
  }
  backend.clock.advance(90 * DAY_MS);
  await expectError(client.get('/me'), 401, 'unauthenticated');
});

test('the cleanup job removes expired records and keeps current ones', async () => {
  await backend.signIn();
  await requestCode('expired@example.org');
  backend.clock.advance(91 * DAY_MS);
  await backend.signIn();
  await requestCode('current@example.org');
  await backend.database.pool.query(`
    select graphile_worker.add_job('unknownTask');
    select graphile_worker.permanently_fail_jobs(array[(graphile_worker.add_job('unknownTask')).id])`);

  await deleteExpiredRecords(backend.dependencies);
  const { rows } = await backend.database.pool.query(`select
    (select count(*) from sessions) as sessions,
    (select count(*) from sign_in_codes) as codes,
    (select count(*) from rate_limits) as counters,
    (select count(*) from graphile_worker.jobs where task_identifier = 'unknownTask') as jobs`);
  assert.deepEqual(rows, [{ sessions: 1, codes: 1, counters: 2, jobs: 1 }]);
});
