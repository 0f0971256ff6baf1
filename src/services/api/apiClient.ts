import {
  historyEntrySchema,
  mediaItemSchema,
  memorySchema,
  NEARBY_LIMITS,
  nearbyMemorySchema,
  placeSchema,
  profileSchema,
  reportedMemorySchema,
  reverseResultSchema,
  routeResultSchema,
  sessionSchema,
  type Coordinates,
  type MediaUpdate,
  type MemoryContent,
  type MemoryUpdate,
  type RejectionRequest,
} from '@thenabouts/domain';
import type { AxiosInstance } from 'axios';

import { createTransport, type Credentials } from './transport';
import { uploadMedia, type MediaUpload, type UploadOptions } from './uploadMedia';

export type ApiClient = ReturnType<typeof createApiClient>;

const buildGet = (url: string, params?: object) => ({ url, params });
const buildPost = (url: string, data: object = {}) => ({ method: 'POST', url, data });
const buildPatch = (url: string, data: object) => ({ method: 'PATCH', url, data });
const buildDelete = (url: string) => ({ method: 'DELETE', url });

/** One function for each endpoint. Each rejects with `ApiError`. */
export function createApiClient(httpClient: AxiosInstance, credentials: Credentials) {
  const transport = createTransport(httpClient, credentials);
  const { requestJson, requestPage, sendCommand } = transport;

  return {
    requestMagicLink: (email: string) => sendCommand(buildPost('/auth/magic-link', { email })),
    verifyCode: (code: string) => requestJson(sessionSchema, buildPost('/auth/verify', { code })),
    signOut: () => sendCommand(buildPost('/auth/sign-out')),
    getProfile: () => requestJson(profileSchema, buildGet('/me')),
    updateProfile: (displayName: string) =>
      requestJson(profileSchema, buildPatch('/me', { displayName })),
    deleteProfile: () => sendCommand(buildDelete('/me')),

    listNearbyMemories: ({ lat, lng }: Coordinates) =>
      requestJson(
        nearbyMemorySchema.array(),
        buildGet('/memories/nearby', {
          lat,
          lng,
          radiusM: NEARBY_LIMITS.defaultRadiusM,
          limit: NEARBY_LIMITS.defaultCount,
        }),
      ),
    listOwnMemories: () => requestJson(memorySchema.array(), buildGet('/me/memories')),
    getMemory: (id: string) => requestJson(memorySchema, buildGet(`/memories/${id}`)),
    listHistory: (id: string) =>
      requestJson(historyEntrySchema.array(), buildGet(`/memories/${id}/history`)),
    createMemory: (id: string, content: MemoryContent) =>
      requestJson(memorySchema, buildPost(`/memories/${id}`, content)),
    updateMemory: (id: string, update: MemoryUpdate) =>
      requestJson(memorySchema, buildPatch(`/memories/${id}`, update)),
    deleteMemory: (id: string) => sendCommand(buildDelete(`/memories/${id}`)),
    submitMemory: (id: string) => requestJson(memorySchema, buildPost(`/memories/${id}/submit`)),
    reportMemory: (id: string, reason: string) =>
      sendCommand(buildPost(`/memories/${id}/report`, { reason })),

    uploadMedia: (memoryId: string, upload: MediaUpload, options?: UploadOptions) =>
      uploadMedia(transport, memoryId, upload, options),
    updateMedia: (memoryId: string, mediaId: string, update: MediaUpdate) =>
      requestJson(mediaItemSchema, buildPatch(`/memories/${memoryId}/media/${mediaId}`, update)),
    deleteMedia: (memoryId: string, mediaId: string) =>
      sendCommand(buildDelete(`/memories/${memoryId}/media/${mediaId}`)),

    listPendingMemories: (pageQuery?: string) =>
      requestPage(memorySchema, '/moderation/pending', pageQuery),
    listReportedMemories: (pageQuery?: string) =>
      requestPage(reportedMemorySchema, '/moderation/reported', pageQuery),
    activateMemory: (id: string, revision: number) =>
      requestJson(memorySchema, buildPost(`/moderation/${id}/activate`, { revision })),
    rejectMemory: (id: string, request: RejectionRequest) =>
      requestJson(memorySchema, buildPost(`/moderation/${id}/reject`, request)),
    deactivateMemory: (id: string, request: RejectionRequest) =>
      requestJson(memorySchema, buildPost(`/moderation/${id}/deactivate`, request)),
    dismissReports: (id: string) => sendCommand(buildPost(`/moderation/${id}/dismiss-reports`)),

    reverseGeocode: ({ lat, lng }: Coordinates) =>
      requestJson(reverseResultSchema, buildGet('/geo/reverse', { lat, lng })),
    getWalkingRoute: (from: Coordinates, to: Coordinates) =>
      requestJson(
        routeResultSchema,
        buildGet('/geo/walk', {
          fromLat: from.lat,
          fromLng: from.lng,
          toLat: to.lat,
          toLng: to.lng,
        }),
      ),
    searchPlaces: (query: string) =>
      requestJson(placeSchema.array(), buildGet('/geo/search', { q: query })),
  };
}
