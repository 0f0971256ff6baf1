// The commands of the model-based test. Each sends requests about one memory id and updates the
// model: {id, memory: {status, version, content} | null, displayName, review, firstSubmission, ...}.
// `version` counts the model's own edits, so that expectations never rely on the server's revisions.
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { expectSuccess } from '../../support/httpClient';
import { createDraft, createJpeg, uploadMedia } from '../../support/memoryActions';

const STATUS_AFTER_EDIT = {
  draft: 'draft',
  pending: 'pending',
  active: 'pending',
  rejected: 'draft',
};
const DECISIONS = {
  activate: { from: 'pending', to: 'active' },
  reject: { from: 'pending', to: 'rejected' },
  deactivate: { from: 'active', to: 'rejected' },
};
const LONG_BODY = 'A story that is long enough to submit.';
const MEDIA_IDS = [1, 2].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`);

const isSubmittable = ({ body, media }) => body.length >= 20 || media.length > 0;

function assertOutcome({ status, body }, expectedOutcome) {
  assert.equal(status < 300 ? 'ok' : body.code, expectedOutcome);
}

async function applyEdit(model, pendingReply, getChanges) {
  const reply = await pendingReply;
  if (!model.memory) return assertOutcome(reply, 'not_found');
  const { status, content } = model.memory;
  const edited = { ...content, ...getChanges(content) };
  if (['pending', 'active'].includes(status) && !isSubmittable(edited)) {
    return assertOutcome(reply, 'rule_not_met');
  }
  assertOutcome(reply, 'ok');
  if (reply.body.url) model.unsignedUrls.add(reply.body.url.split('?')[0]);
  if (isDeepStrictEqual(edited, content)) return;
  model.memory = {
    status: STATUS_AFTER_EDIT[status],
    version: ++model.versionCount,
    content: { ...edited, authorName: model.displayName },
  };
}

async function applyDecision(model, { moderator, coverage }, decision) {
  const { event, review } = decision;
  const body = { revision: review.revision, reason: 'A reason' };
  const reply = await moderator.post(`/moderation/${model.id}/${event}`, body);
  const { status = 'draft', version } = model.memory ?? {};
  let outcome = 'ok';
  if (status === 'draft') outcome = 'not_found';
  else if (status !== DECISIONS[event].from) outcome = 'wrong_status';
  else if (version !== review.version) outcome = 'stale_revision';

  coverage.add(`${event}: ${outcome}`);
  if (decision === model.lastDecision) coverage.add(`repeated: ${outcome}`);
  if (review.version < model.creationVersion) coverage.add(`recreated: ${outcome}`);
  model.lastDecision = decision;
  assertOutcome(reply, outcome);
  if (outcome !== 'ok') return;
  model.memory.status = DECISIONS[event].to;
  if (event === 'activate') model.activatedContent = review.content;
}

export const ACTIONS = {
  async recreateMemory(model, system, title) {
    await ACTIONS.deleteMemory(model, system);
    await createDraft(system.owner, { id: model.id, title, body: LONG_BODY });
    model.creationVersion = ++model.versionCount;
    const content = { title, body: LONG_BODY, authorName: model.displayName, media: [] };
    model.memory = { status: 'draft', version: model.creationVersion, content };
    await ACTIONS.submitMemory(model, system);
  },
  async deleteMemory(model, { owner }) {
    assertOutcome(await owner.delete(`/memories/${model.id}`), model.memory ? 'ok' : 'not_found');
    model.memory = null;
  },
  async submitMemory(model, { owner }) {
    const reply = await owner.post(`/memories/${model.id}/submit`);
    const { memory } = model;
    if (!memory) return assertOutcome(reply, 'not_found');
    if (memory.status === 'rejected' && memory.content.authorName !== model.displayName) {
      Object.assign(memory, { status: 'draft', version: ++model.versionCount });
    }
    if (memory.status !== 'draft') return assertOutcome(reply, 'wrong_status');
    if (!isSubmittable(memory.content)) return assertOutcome(reply, 'rule_not_met');
    assertOutcome(reply, 'ok');
    memory.status = 'pending';
    memory.content = { ...memory.content, authorName: model.displayName };
    model.firstSubmission ??= { ...memory };
  },
  editFields: (model, { owner }, fields) =>
    applyEdit(model, owner.patch(`/memories/${model.id}`, fields), () => fields),
  async addMedia(model, { owner }, id, kind, size) {
    const isText = kind === 'text';
    const item = { id, textContent: isText ? `Note ${size}` : null, widthPx: isText ? null : size };
    const part = isText
      ? { textContent: item.textContent }
      : { file: await createJpeg({ width: size }) };
    await applyEdit(model, uploadMedia(owner, model.id, { id, kind, ...part }), ({ media }) => ({
      media: media.some((other) => other.id === id) ? media : [...media, item],
    }));
  },
  async removeMedia(model, { owner }) {
    const [item, ...media] = model.memory?.content.media ?? [];
    const pendingReply = owner.delete(`/memories/${model.id}/media/${item?.id ?? MEDIA_IDS[0]}`);
    if (item) await applyEdit(model, pendingReply, () => ({ media }));
    else assertOutcome(await pendingReply, 'not_found');
  },
  async renameOwner(model, { owner }, displayName) {
    await expectSuccess(owner.patch('/me', { displayName }));
    model.displayName = displayName;
  },
  async reviewMemory(model, { moderator }) {
    const reply = await moderator.get(`/memories/${model.id}`);
    if (!model.memory || model.memory.status === 'draft') return assertOutcome(reply, 'not_found');
    const content = extractContent(reply.body);
    assert.deepEqual(content, model.memory.content);
    model.review = { version: model.memory.version, revision: reply.body.revision, content };
  },
  decideOnLastReview: (model, system, event) =>
    applyDecision(model, system, { event, review: model.review }),
  async reviewAndDecide(model, system, event) {
    await ACTIONS.reviewMemory(model, system);
    await ACTIONS.decideOnLastReview(model, system, event);
  },
  activateWithoutRevision: (model, system) =>
    applyDecision(model, system, { event: 'activate', review: model.firstSubmission }),
  repeatDecision: (model, system) =>
    model.lastDecision && applyDecision(model, system, model.lastDecision),
  async sendForbiddenRequest(model, system, [role, method, route]) {
    const body = { title: 'Not mine', status: 'active', revision: model.review.revision };
    const { status } = await system[role].sendRequest(method, route.replace(':id', model.id), body);
    assert.ok([401, 403, 404].includes(status), `Unexpected status ${status}`);
  },
  async reportMemory(model, { visitor }) {
    const reply = await visitor.post(`/memories/${model.id}/report`, { reason: 'Spam' });
    assertOutcome(reply, model.memory?.status === 'active' ? 'ok' : 'not_found');
  },
};

export function extractContent({ title, body, authorName, media }) {
  const items = media.map(({ id, textContent, widthPx }) => ({ id, textContent, widthPx }));
  return { title, body, authorName, media: items };
}

const title = fc.constantFrom('Ferry', 'Market', 'Cinema');
const event = fc.constantFrom('activate', 'activate', 'activate', 'reject', 'deactivate');
const body = fc.constantFrom('Short', LONG_BODY, `${LONG_BODY} And more.`);
const forbiddenRequest = fc.constantFrom(
  ['otherUser', 'PATCH', '/memories/:id'],
  ['otherUser', 'DELETE', '/memories/:id'],
  ['otherUser', 'POST', '/memories/:id/submit'],
  ['moderator', 'PATCH', '/memories/:id'],
  ['moderator', 'DELETE', '/memories/:id'],
  ['owner', 'POST', '/moderation/:id/activate'],
  ['visitor', 'POST', '/moderation/:id/activate'],
);

/** The weight of each action, and the arbitraries of its arguments. */
export const ACTION_PARAMETERS = {
  recreateMemory: [2, title],
  deleteMemory: [1],
  submitMemory: [5],
  editFields: [5, fc.record({ title, body }, { requiredKeys: [] })],
  addMedia: [
    4,
    fc.constantFrom(...MEDIA_IDS),
    fc.constantFrom('image', 'text'),
    fc.integer({ min: 8, max: 64 }),
  ],
  removeMedia: [2],
  renameOwner: [1, fc.constantFrom('Marta', 'Olavi')],
  reviewMemory: [2],
  decideOnLastReview: [4, event],
  reviewAndDecide: [6, event],
  activateWithoutRevision: [2],
  repeatDecision: [3],
  sendForbiddenRequest: [2, forbiddenRequest],
  reportMemory: [1],
};
