// One deployment with every kind of record, for the backup test and each release's fixture.
import { createHash } from 'node:crypto';

import { importStreets } from '../../backend/src/geo/import/importStreets';
import { expectSuccess } from './httpClient';
import { readMediaFixture } from './mediaFiles';
import { createJpeg, createMemoryInStatus, MEMORY_CONTENT, signInRoles } from './memoryActions';

const { lat, lng } = MEMORY_CONTENT;
const STREET_ELEMENTS = [
  { type: 'node', id: 1, lat, lon: lng },
  { type: 'node', id: 2, lat: lat + 0.002, lon: lng },
  { type: 'node', id: 3, lat: lat + 0.002, lon: lng + 0.004 },
  { type: 'way', id: 1, refs: [1, 2, 3], tags: { highway: 'residential', name: 'Ferry Lane' } },
];

/** Returns the sessions of the owner and the moderator. */
export async function populateDeployment(backend) {
  await importStreets(backend.database, () => [STREET_ELEMENTS]);
  const roles = await signInRoles(backend);
  const { owner, moderator, visitor } = roles;
  const photo = { kind: 'image', file: await createJpeg() };
  const active = await createMemoryInStatus(roles, 'active', {
    title: 'Café “Ståhl” 🌉 שלום',
    placeLabel: 'Ferry Lane',
    eraYear: 1964,
    media: [
      photo,
      { kind: 'audio', file: readMediaFixture('tone.m4a') },
      { kind: 'video', file: readMediaFixture('clip.mp4') },
      { kind: 'text', textContent: 'Written on the back:\nsummer’s end.' },
    ],
  });
  await expectSuccess(visitor.post(`/memories/${active.id}/report`, { reason: 'Wrong spot' }));
  const edited = await createMemoryInStatus(roles, 'active', { media: [photo] });
  await expectSuccess(owner.patch(`/memories/${edited.id}`, { title: 'Edited after review' }));
  for (const status of ['draft', 'pending', 'rejected']) await createMemoryInStatus(roles, status);
  return { owner: { token: owner.token }, moderator: { token: moderator.token } };
}

/** Everything that the API returns of that deployment, with a digest in place of each file URL. */
export async function readDeploymentState(backend, sessions) {
  const { visitor } = backend;
  const owner = backend.connectAs(sessions.owner);
  const moderator = backend.connectAs(sessions.moderator);
  const state = {};

  async function hashFile(url) {
    const bytes = await expectSuccess(visitor.get(url));
    return createHash('sha256').update(bytes).digest('hex');
  }
  async function recordReply(client, path) {
    state[path] = await expectSuccess(client.get(path));
    for (const item of [state[path]].flat().flatMap(({ media = [] }) => media)) {
      item.url &&= await hashFile(item.url);
      item.thumbnailUrl &&= await hashFile(item.thumbnailUrl);
    }
    return state[path];
  }

  await recordReply(owner, '/me');
  for (const { id } of await recordReply(owner, '/me/memories')) {
    await recordReply(owner, `/memories/${id}/history`);
  }
  await recordReply(moderator, '/moderation/pending');
  await recordReply(moderator, '/moderation/reported');
  await recordReply(visitor, `/memories/nearby?lat=${lat}&lng=${lng}`);
  await recordReply(visitor, `/geo/reverse?lat=${lat}&lng=${lng}`);
  await recordReply(visitor, '/geo/search?q=ferry');
  await recordReply(visitor, `/geo/walk?fromLat=${lat}&fromLng=${lng}&toLat=60.1723&toLng=24.949`);
  return state;
}
