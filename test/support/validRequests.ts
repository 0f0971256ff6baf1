import { randomUUID } from 'node:crypto';

import { buildUploadForm, MEMORY_CONTENT } from './memoryActions';

/**
 * One valid request for each endpoint, as {method, route, params, query?, json?, form?}. For the media
 * endpoints, the first item of `memory` must be a file, and `file` an image.
 */
export function buildValidRequests({ memory, code, file }) {
  const { id, lat, lng, revision, media } = memory;
  const fileName = media[0] && new URL(media[0].url).pathname.split('/').at(-1);
  const rejection = { revision, reason: 'A reason' };
  const partsByEndpoint = {
    'GET /health': {},
    'POST /auth/magic-link': { json: { email: 'visitor@example.org' } },
    'GET /auth/link': { query: { code } },
    'POST /auth/verify': { json: { code } },
    'POST /auth/sign-out': {},
    'GET /me': {},
    'PATCH /me': { json: { displayName: 'Marta' } },
    'DELETE /me': {},
    'GET /me/memories': {},
    'GET /memories/nearby': { query: { lat, lng, radiusM: 5000, limit: 50 } },
    'GET /memories/:id': {},
    'POST /memories/:id': { json: { ...MEMORY_CONTENT, placeLabel: 'Quay', eraYear: 1964 } },
    'PATCH /memories/:id': {
      json: { ...MEMORY_CONTENT, placeLabel: 'Pier', eraYear: 1971, expectedRevision: undefined },
    },
    'DELETE /memories/:id': {},
    'POST /memories/:id/submit': {},
    'GET /memories/:id/history': {},
    'POST /memories/:id/report': { json: { reason: 'A reason' } },
    'POST /memories/:id/media': { form: { id: randomUUID(), kind: 'image', sortOrder: 1, file } },
    'PATCH /memories/:id/media/:mediaId': { json: { sortOrder: 5, textContent: undefined } },
    'DELETE /memories/:id/media/:mediaId': {},
    'GET /media/:fileName': { query: { expires: undefined, signature: undefined } },
    'GET /moderation/pending': { query: { after: `0_${id}` } },
    'GET /moderation/reported': { query: { after: `0_${id}` } },
    'POST /moderation/:id/activate': { json: { revision } },
    'POST /moderation/:id/reject': { json: rejection },
    'POST /moderation/:id/deactivate': { json: rejection },
    'POST /moderation/:id/dismiss-reports': {},
    'GET /geo/reverse': { query: { lat, lng } },
    'GET /geo/search': { query: { q: 'ferry' } },
    'GET /geo/walk': { query: { fromLat: lat, fromLng: lng, toLat: lat + 0.002, toLng: lng } },
  };
  const params = { id, mediaId: media[0]?.id, fileName };
  return Object.fromEntries(
    Object.entries(partsByEndpoint).map(([endpoint, parts]) => {
      const [method, route] = endpoint.split(' ');
      return [endpoint, { method, route, params, ...parts }];
    }),
  );
}

/** The values of `params` and `query` are inserted as they are, so that they can be malformed. */
function formatTarget({ route, params, query = {} }) {
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map((entry) => entry.join('='))
    .join('&');
  return route.replace(/:(\w+)/g, (_, name) => params[name]) + (queryString && `?${queryString}`);
}

/** `rawBody` replaces the request's `json` or `form`. */
export function sendRequest(client, request) {
  const { method, json, form, rawBody, headers } = request;
  const body = rawBody ?? (form ? buildUploadForm(form) : json);
  return client.sendRequest(method, formatTarget(request), body, headers);
}
