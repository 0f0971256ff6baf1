import {
  computeDistanceM,
  getNextStatus,
  idSchema,
  listMediaKinds,
  meetsSubmitRequirements,
  MEMORY_CONTENT_FIELDS,
  memoryCreateSchema,
  memoryUpdateSchema,
  nearbyMemorySchema,
  nearbyQuerySchema,
  SUBMIT_REQUIREMENTS_MESSAGE,
  type HistoryEntry,
  type Memory,
} from '@thenabouts/domain';
import type { FastifyInstance } from 'fastify';

import { FakeApiError, type FakeState } from './state';

export function applyEdit(state: FakeState, memory: Memory, changes: Partial<Memory>): Memory {
  const status = getNextStatus(memory.status, 'edit');
  return Object.assign(memory, changes, state.createRevision(), { status });
}

export function registerMemoryRoutes(server: FastifyInstance, state: FakeState) {
  const listMemories = () => [...state.memoriesById.values()];

  server.get('/memories/nearby', (request) => {
    const query = nearbyQuerySchema.parse(request.query);
    return listMemories()
      .filter(({ status }) => status === 'active')
      .map((memory) =>
        nearbyMemorySchema.parse({
          ...memory,
          mediaKinds: listMediaKinds(memory.media),
          distanceM: computeDistanceM(query, memory),
        }),
      )
      .filter(({ distanceM }) => distanceM <= query.radiusM)
      .sort((left, right) => left.distanceM - right.distanceM)
      .slice(0, query.limit);
  });

  server.get('/me/memories', (request) => {
    const profile = state.requireProfile(request);
    return listMemories()
      .filter(({ ownerId }) => ownerId === profile.id)
      .sort((left, right) => right.revision - left.revision);
  });

  server.get('/memories/:id', state.requireVisibleMemory);

  server.post<{ Params: { id: string } }>('/memories/:id', (request) => {
    const profile = state.requireProfile(request);
    const id = idSchema.parse(request.params.id);
    const content = memoryCreateSchema.parse(request.body);
    if (!state.memoriesById.has(id)) {
      state.memoriesById.set(id, {
        id,
        ...content,
        ...state.createRevision(),
        ownerId: profile.id,
        authorName: profile.displayName,
        status: 'draft',
        createdAt: new Date().toISOString(),
        submittedAt: null,
        activatedAt: null,
        rejectReason: null,
        media: [],
      });
    }
    return state.requireOwnMemory(request);
  });

  server.patch('/memories/:id', (request) => {
    const memory = state.requireOwnMemory(request);
    const { expectedRevision = memory.revision, ...changes } = memoryUpdateSchema.parse(
      request.body,
    );
    if (expectedRevision !== memory.revision) {
      throw new FakeApiError('stale_revision', 'This memory was changed on another device.');
    }
    const hasChanges = MEMORY_CONTENT_FIELDS.some(
      (field) => field in changes && changes[field] !== memory[field],
    );
    return hasChanges ? applyEdit(state, memory, changes) : memory;
  });

  server.delete('/memories/:id', (request, reply) => {
    state.memoriesById.delete(state.requireOwnMemory(request).id);
    return reply.code(204).send();
  });

  server.post('/memories/:id/submit', (request) => {
    const memory = state.requireOwnMemory(request);
    const status = getNextStatus(memory.status, 'submit');
    if (!status) throw new FakeApiError('wrong_status', 'This memory is already submitted.');
    if (!meetsSubmitRequirements({ body: memory.body, mediaCount: memory.media.length })) {
      throw new FakeApiError('rule_not_met', SUBMIT_REQUIREMENTS_MESSAGE);
    }
    const authorName = state.requireProfile(request).displayName;
    return Object.assign(memory, { status, authorName, submittedAt: new Date().toISOString() });
  });

  server.get('/memories/:id/history', (request): HistoryEntry[] => {
    const { submittedAt } = state.requireOwnMemory(request);
    if (!submittedAt) return [];
    return [{ fromStatus: 'draft', toStatus: 'pending', reason: null, createdAt: submittedAt }];
  });
}
