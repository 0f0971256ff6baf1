import assert from 'node:assert/strict';

/**
 * Each method resolves with {status, headers, body}, where `body` is parsed JSON or a Buffer.
 * A plain object is sent as JSON; FormData, a string, a Buffer and a stream are sent as they are.
 * `target` is a path or an absolute URL.
 */
export function createClient(baseUrl, { token, profile, headers: clientHeaders } = {}) {
  async function sendRequest(method, target, body, headers = {}) {
    const isRaw =
      typeof body === 'string' ||
      [FormData, Uint8Array, ReadableStream].some((type) => body instanceof type);
    const isJson = body !== undefined && !isRaw;
    const response = await fetch(target.startsWith('/') ? baseUrl + target : target, {
      method,
      duplex: 'half',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...clientHeaders,
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return {
    token,
    profile,
    sendRequest,
    get: (target, headers) => sendRequest('GET', target, undefined, headers),
    post: (target, body, headers) => sendRequest('POST', target, body, headers),
    patch: (target, body, headers) => sendRequest('PATCH', target, body, headers),
    delete: (target, headers) => sendRequest('DELETE', target, undefined, headers),
  };
}

/** Awaits a reply, asserts a 2xx status and returns the body. */
export async function expectSuccess(pendingReply) {
  const { status, body } = await pendingReply;
  assert.ok(status >= 200 && status < 300, `Expected 2xx, got ${status}: ${body.message}`);
  return body;
}

/** Awaits a reply, asserts its status and error code, and returns the message. */
export async function expectError(pendingReply, status, code) {
  const reply = await pendingReply;
  assert.deepEqual({ status: reply.status, code: reply.body.code }, { status, code });
  return reply.body.message;
}
