import { randomUUID } from 'node:crypto';

import type { ErrorCode, Memory, Profile, Session } from '@thenabouts/domain';
import type { FastifyRequest } from 'fastify';

export class FakeApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export type FakeState = ReturnType<typeof createFakeState>;

export function createFakeState(initialMemories: Memory[]) {
  const memoriesById = new Map(initialMemories.map((memory) => [memory.id, memory]));
  const profilesByEmail = new Map<string, Profile>();
  const profilesByToken = new Map<string, Profile>();
  let lastRevision = initialMemories.length;

  const getToken = (request: FastifyRequest) =>
    request.headers.authorization?.replace('Bearer ', '') ?? '';

  function requireProfile(request: FastifyRequest): Profile {
    const profile = profilesByToken.get(getToken(request));
    if (!profile) throw new FakeApiError('unauthenticated', 'Sign in to continue.');
    return profile;
  }

  function requireVisibleMemory(request: FastifyRequest): Memory {
    const memory = memoriesById.get((request.params as { id: string }).id);
    const profile = profilesByToken.get(getToken(request));
    if (memory && profile && memory.ownerId === profile.id) return memory;
    if (memory?.status === 'active') return memory;
    throw new FakeApiError('not_found', 'This memory is no longer available.');
  }

  return {
    memoriesById,
    profilesByToken,
    emailsByCode: new Map<string, string>(),
    filesByMediaId: new Map<string, { bytes: Buffer; mimeType: string }>(),
    getToken,
    requireProfile,
    requireVisibleMemory,
    requireOwnMemory: (request: FastifyRequest): Memory => {
      const profile = requireProfile(request);
      const memory = requireVisibleMemory(request);
      if (memory.ownerId === profile.id) return memory;
      throw new FakeApiError('forbidden', 'Only its owner can change this memory.');
    },
    createRevision: () => ({ revision: ++lastRevision, updatedAt: new Date().toISOString() }),
    createSession: (email: string): Session => {
      const profile = profilesByEmail.get(email) ?? {
        id: randomUUID(),
        email,
        displayName: 'Neighbour',
        isModerator: false,
        createdAt: new Date().toISOString(),
      };
      const token = randomUUID();
      profilesByEmail.set(email, profile);
      profilesByToken.set(token, profile);
      return { token, profile };
    },
  };
}
