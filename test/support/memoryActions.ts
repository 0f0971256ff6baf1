import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { expectSuccess } from './httpClient';

export const MEMORY_CONTENT = {
  title: 'The old ferry landing',
  body: 'We waited here every morning for the first crossing.',
  lat: 60.17036,
  lng: 24.94532,
};
export const REJECT_REASON = 'The pin is not at the spot in the story.';

/** Returns a client for each role, with new profiles. */
export async function signInRoles({ signIn, visitor }) {
  const [owner, otherUser, moderator] = await Promise.all([
    signIn(),
    signIn(),
    signIn({ isModerator: true, displayName: 'Ingrid' }),
  ]);
  return { owner, otherUser, moderator, visitor };
}

export function createDraft(owner, { id = randomUUID(), ...content } = {}) {
  return expectSuccess(owner.post(`/memories/${id}`, { ...MEMORY_CONTENT, ...content }));
}

/** Takes a draft to `status` through the API, and returns the memory as its owner sees it. */
export async function advanceDraft({ owner, moderator }, id, status) {
  if (status !== 'draft') {
    const { revision } = await expectSuccess(owner.post(`/memories/${id}/submit`));
    if (status === 'active') {
      await expectSuccess(moderator.post(`/moderation/${id}/activate`, { revision }));
    } else if (status === 'rejected') {
      const rejection = { revision, reason: REJECT_REASON };
      await expectSuccess(moderator.post(`/moderation/${id}/reject`, rejection));
    }
  }
  return expectSuccess(owner.get(`/memories/${id}`));
}

/** `media` lists the arguments of `uploadMedia`, one for each item. */
export async function createMemoryInStatus(clients, status, { media = [], ...content } = {}) {
  const { id } = await createDraft(clients.owner, content);
  for (const item of media) await expectSuccess(uploadMedia(clients.owner, id, item));
  return advanceDraft(clients, id, status);
}

/** `file` is a Buffer or a Blob. */
export function buildUploadForm({ file, fileName = 'upload', ...fields }) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), ...fields })) {
    form.append(name, String(value));
  }
  if (file) form.append('file', new Blob([file]), fileName);
  return form;
}

/** Sends one media item and resolves with the reply. */
export function uploadMedia(client, memoryId, item) {
  return client.post(`/memories/${memoryId}/media`, buildUploadForm(item));
}

export function createJpeg({ width = 32, height = 24, background = '#c80' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export function listNearby(client, { lat, lng } = MEMORY_CONTENT) {
  return expectSuccess(client.get(`/memories/nearby?lat=${lat}&lng=${lng}&limit=200`));
}
