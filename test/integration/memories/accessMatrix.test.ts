import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { createSignInCode } from '../../../backend/src/auth/signInCodes';
import { HOUR_MS } from '../../../backend/src/duration';
import { createClient, expectSuccess } from '../../support/httpClient';
import {
  createJpeg,
  createMemoryInStatus,
  listNearby,
  signInRoles,
} from '../../support/memoryActions';
import { startTestBackend } from '../../support/testBackend';
import { buildValidRequests, sendRequest } from '../../support/validRequests';

const STATUSES = ['draft', 'pending', 'active', 'rejected'];
const ROLES = ['visitor', 'expiredSession', 'otherUser', 'owner', 'moderator'];

// A row has one cell for each of ROLES. A cell is one HTTP status, or one for each of STATUSES.
const FORBIDDEN_IF_ACTIVE = [404, 404, 403, 404];
const OK_IF_ACTIVE = [404, 404, 200, 404];
const OK_UNLESS_DRAFT = [404, 200, 200, 200];
const allowAnyone = (cell) => ROLES.map(() => cell);
const allowSignedIn = (cell) => [401, 401, cell, cell, cell];
const allowOwner = (cell) => [401, 401, FORBIDDEN_IF_ACTIVE, cell, [404, 403, 403, 403]];
const allowModerator = (cell) => [401, 401, 403, 403, cell];

const ACCESS_MATRIX = {
  'GET /health': allowAnyone(204),
  'POST /auth/magic-link': allowAnyone(204),
  'GET /auth/link': allowAnyone(200),
  'POST /auth/verify': allowAnyone(200),
  'POST /auth/sign-out': allowSignedIn(204),
  'GET /me': allowSignedIn(200),
  'PATCH /me': allowSignedIn(200),
  'DELETE /me': allowSignedIn(204),
  'GET /me/memories': allowSignedIn(200),
  'GET /memories/nearby': allowAnyone(200),
  'GET /memories/:id': [OK_IF_ACTIVE, [401, 401, 200, 401], OK_IF_ACTIVE, 200, OK_UNLESS_DRAFT],
  'POST /memories/:id': [401, 401, 409, 200, 409],
  'PATCH /memories/:id': allowOwner(200),
  'DELETE /memories/:id': allowOwner(204),
  'POST /memories/:id/submit': allowOwner([200, 409, 409, 409]),
  'GET /memories/:id/history': [401, 401, FORBIDDEN_IF_ACTIVE, 200, OK_UNLESS_DRAFT],
  'POST /memories/:id/report': allowAnyone([404, 404, 204, 404]),
  'POST /memories/:id/media': allowOwner(201),
  'PATCH /memories/:id/media/:mediaId': allowOwner(200),
  'DELETE /memories/:id/media/:mediaId': allowOwner(204),
  'GET /media/:fileName': allowAnyone(OK_IF_ACTIVE),
  'GET /moderation/pending': allowModerator(200),
  'GET /moderation/reported': allowModerator(200),
  'POST /moderation/:id/activate': allowModerator([404, 200, 409, 409]),
  'POST /moderation/:id/reject': allowModerator([404, 200, 409, 409]),
  'POST /moderation/:id/deactivate': allowModerator([404, 409, 200, 409]),
  'POST /moderation/:id/dismiss-reports': allowModerator([404, 204, 204, 204]),
  'GET /geo/reverse': allowAnyone(200),
  'GET /geo/search': allowAnyone(200),
  // This database has no street data.
  'GET /geo/walk': allowAnyone(404),
};

let backend;
let file;
before(async () => {
  backend = await startTestBackend();
  file = await createJpeg();
});
after(() => backend?.stop());

const fixturesByStatus = new Map();

async function getFixture(status) {
  if (!fixturesByStatus.has(status)) {
    const roles = await signInRoles(backend);
    const memory = await createMemoryInStatus(roles, status, { media: [{ kind: 'image', file }] });
    const expiredSession = createClient(backend.url, { token: 'expired' });
    fixturesByStatus.set(status, { memory, clients: { ...roles, expiredSession } });
  }
  return fixturesByStatus.get(status);
}

async function checkCell(endpoint, role, status, expectedStatus) {
  const { memory, clients } = await getFixture(status);
  backend.clock.advance(HOUR_MS);
  const code = await createSignInCode(backend.dependencies, 'matrix@example.org');
  const request = buildValidRequests({ memory, code, file })[endpoint];
  const reply = await sendRequest(clients[role], request);
  assert.equal(reply.status, expectedStatus, `${role}, ${status} memory`);

  if (reply.status >= 400) {
    assert.deepEqual(Object.keys(reply.body), ['code', 'message']);
    const stored = await expectSuccess(clients.owner.get(`/memories/${memory.id}`));
    assert.deepEqual([stored.status, stored.revision], [status, memory.revision]);
  } else if (request.method !== 'GET') {
    fixturesByStatus.delete(status);
  }
}

test('the matrix has a row for every endpoint', () => {
  assert.deepEqual(Object.keys(ACCESS_MATRIX).sort(), backend.endpoints.toSorted());
});

for (const [endpoint, row] of Object.entries(ACCESS_MATRIX)) {
  test(endpoint, async () => {
    // The status of a memory matters only where the path names one.
    const statuses = endpoint.includes(':') ? STATUSES : ['active'];
    for (const [roleIndex, role] of ROLES.entries()) {
      const cell = row[roleIndex];
      for (const [statusIndex, status] of statuses.entries()) {
        await checkCell(endpoint, role, status, Array.isArray(cell) ? cell[statusIndex] : cell);
      }
    }
  });
}

test('each list holds a memory only for the right role and status', async () => {
  for (const status of STATUSES) {
    const { memory, clients } = await getFixture(status);
    const hasMemory = (items) => Array.isArray(items) && items.some(({ id }) => id === memory.id);
    for (const [role, client] of Object.entries(clients)) {
      assert.deepEqual(
        [
          hasMemory(await listNearby(client)),
          hasMemory((await client.get('/me/memories')).body),
          hasMemory((await client.get('/moderation/pending')).body),
        ],
        [status === 'active', role === 'owner', role === 'moderator' && status === 'pending'],
        `${role}, ${status} memory`,
      );
    }
  }
});

test('private fields go to the owner and moderators, and an e-mail address to nobody', async () => {
  const privateFields = ['ownerId', 'rejectReason', 'lastReviewedSnapshot'];
  const expectedFields = { owner: privateFields.slice(0, 2), moderator: privateFields };
  const { memory, clients } = await getFixture('active');
  for (const [role, client] of Object.entries(clients)) {
    const body = await expectSuccess(client.get(`/memories/${memory.id}`));
    const presentFields = privateFields.filter((field) => field in body);
    assert.deepEqual(presentFields, expectedFields[role] ?? [], role);
    assert.doesNotMatch(JSON.stringify(body), /@|storagePath/);
  }
});
