import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import fc from 'fast-check';

import { HOUR_MS } from '../../../backend/src/duration';
import { listNearby, signInRoles } from '../../support/memoryActions';
import { startTestBackend } from '../../support/testBackend';
import { ACTION_PARAMETERS, ACTIONS, extractContent } from './activationCommands';

const EXPECTED_COVERAGE = [
  'activate: ok',
  'activate: stale_revision',
  'activate: not_found',
  'reject: ok',
  'deactivate: ok',
  'repeated: wrong_status',
  'repeated: stale_revision',
  'recreated: stale_revision',
  'public file',
];

let backend;
before(async () => (backend = await startTestBackend()));
after(() => backend?.stop());

/** The invariant: a visitor gets exactly what a moderator saw and activated, or nothing. */
async function checkVisitorView(model, { visitor, coverage }) {
  const expectedContent = model.memory?.status === 'active' ? model.activatedContent : undefined;
  const urls = [...model.unsignedUrls];
  const [reply, nearby, ...fileReplies] = await Promise.all([
    visitor.get(`/memories/${model.id}`),
    listNearby(visitor),
    ...urls.map((url) => visitor.get(url)),
  ]);
  assert.deepEqual(reply.status === 404 ? undefined : extractContent(reply.body), expectedContent);
  assert.equal(nearby.find(({ id }) => id === model.id)?.title, expectedContent?.title);

  const servedUrls = urls.filter((_, index) => fileReplies[index].status !== 404);
  const publishedUrls = reply.body.media?.flatMap(({ url }) => url ?? []) ?? [];
  assert.deepEqual(servedUrls.sort(), publishedUrls.sort());
  if (servedUrls.length > 0) coverage.add('public file');
}

const commandArbitrary = fc.oneof(
  ...Object.entries(ACTION_PARAMETERS).map(([name, [weight, ...arbitraries]]) => ({
    weight,
    arbitrary: fc.tuple(...arbitraries).map((actionArguments) => ({
      check: () => true,
      async run(model, system) {
        await ACTIONS[name](model, system, ...actionArguments);
        await checkVisitorView(model, system);
      },
      toString: () => name + JSON.stringify(actionArguments),
    })),
  })),
);

test('after any sequence of requests, a visitor receives only activated content', async () => {
  const system = { ...(await signInRoles(backend)), coverage: new Set() };

  /** Each sequence starts with a first submission that the moderator has open. */
  async function createInitialState() {
    backend.clock.advance(HOUR_MS);
    const model = { id: randomUUID(), memory: null, versionCount: 0, unsignedUrls: new Set() };
    await backend.database.deleteFrom('memories').execute();
    await ACTIONS.renameOwner(model, system, 'Aino');
    await ACTIONS.recreateMemory(model, system, 'Harbour');
    await ACTIONS.reviewMemory(model, system);
    return { model, real: system };
  }

  await fc.assert(
    fc.asyncProperty(
      fc.commands([commandArbitrary], { maxCommands: 24, size: 'max' }),
      (commands) => fc.asyncModelRun(createInitialState, commands),
    ),
    { seed: 1964, numRuns: 30 },
  );
  const missingCases = EXPECTED_COVERAGE.filter((name) => !system.coverage.has(name));
  assert.deepEqual(missingCases, []);
});
