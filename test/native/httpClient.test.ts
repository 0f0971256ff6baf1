// Runs axios over React Native's own XMLHttpRequest and FormData, down to the native module's calls.
import { expect, jest, test } from '@jest/globals';
import { Networking } from 'react-native';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    sendRequest: jest.fn((...args) => args.find((arg) => typeof arg === 'function')(1)),
  },
}));

globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

// axios looks for XMLHttpRequest when it loads.
const { createHttpClient } = jest.requireActual('@/services/api/httpClient');
const { createTransport } = jest.requireActual('@/services/api/transport');
const { uploadMedia } = jest.requireActual('@/services/api/uploadMedia');
const transport = createTransport(createHttpClient('https://api.example.org'), {
  getToken: () => null,
});

/** Ends `request` with a native error, and returns its `ApiError`. */
async function failRequest(request, message, isTimeout) {
  const pendingError = request.catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  const { didCompleteNetworkResponse } = Object.fromEntries(Networking.addListener.mock.calls);
  didCompleteNetworkResponse([1, message, isTimeout]);
  return pendingError;
}

test.each([
  { message: 'The request timed out.', isTimeout: true, expectedCode: 'timeout' },
  { message: 'timeout', isTimeout: undefined, expectedCode: 'timeout' },
  { message: 'Unable to resolve host', isTimeout: undefined, expectedCode: 'network' },
])(
  'the native error "$message" has code=$expectedCode',
  async ({ message, isTimeout, expectedCode }) => {
    const error = await failRequest(transport.sendCommand({ url: '/me' }), message, isTimeout);
    expect(error.code).toBe(expectedCode);
  },
);

test('an upload has a typed file part, and no Content-Type or timeout of its own', async () => {
  const file = { uri: 'file:///drafts/a.jpg', name: 'a.jpg', type: 'image/jpeg' };
  await failRequest(uploadMedia(transport, 'id', { kind: 'image', file }), 'Canceled');
  const [, , , headers, body, , , timeoutMs] = Networking.sendRequest.mock.lastCall;
  expect(headers).not.toHaveProperty('content-type');
  expect(body.getParts()).toMatchObject([{ fieldName: 'kind' }, { fieldName: 'file', ...file }]);
  expect(timeoutMs).toBe(0);
});
