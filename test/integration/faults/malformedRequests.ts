// Arbitraries of mutations. A mutation overrides one part of a valid request.
import fc from 'fast-check';

const ODD_TEXTS = [
  ...['', ' ', '\0', 'abc\0def', '\ud800', 'abc\udfff', '\u202eabc', '\ufeff', '\r\n\r\n'],
  ...['null', 'NaN', 'Infinity', '-0', '1e309', '1e-400', '0x10', '1.2.3', '1,5', '٣', '９０'],
  ...["'; select 1; --", '%', '_', '\\', '\\u0000', '{}', '$1', '__proto__', '<b>', '../../x'],
  ...['x'.repeat(201), '🌉'.repeat(300), `e${'\u0301\u0323'.repeat(300)}`, 'ﷺ'.repeat(100)],
];
const ODD_NUMBERS = [0, -1, 0.5, 90, -90, 180, -180, 5e-324, 1e-200, 2 ** 31, 2 ** 53 - 1, 1e308];
const ODD_ESCAPES = [
  '%',
  '%00',
  '%zz',
  '%ff%fe',
  '%c0%af',
  '%ed%a0%80',
  '%2e%2e%2fx',
  'a&a=b',
  '+',
];
const CONTENT_TYPES = [
  ...['application/json', 'application/json; charset=utf-16', 'APPLICATION/JSON', 'text/plain'],
  ...['application/x-www-form-urlencoded', 'multipart/form-data', ';', 'json'],
  ...['multipart/form-data; boundary=x', 'multipart/form-data; boundary='],
];
const HEADER_NAMES = [
  ...['authorization', 'accept', 'accept-encoding', 'content-encoding', 'content-type'],
  ...['range', 'if-range', 'if-match', 'if-none-match', 'if-unmodified-since', 'x-forwarded-for'],
];
const HEADER_VALUES = [
  ...['', '*', 'Bearer', 'Bearer ÿ', 'Basic eA==', 'gzip', '"etag"', 'x'.repeat(8000)],
  ...['bytes=9-1', 'bytes=999999-', 'bytes=0-1,3-4', 'Thu, 01 Jan 1970 00:00:00 GMT'],
];

const text = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...ODD_TEXTS) },
  fc.string({ unit: 'binary' }),
);
const number = fc.oneof({ weight: 3, arbitrary: fc.constantFrom(...ODD_NUMBERS) }, fc.double());
const fieldValue = fc.oneof(
  { weight: 3, arbitrary: text },
  { weight: 2, arbitrary: number },
  fc.jsonValue(),
  fc.constantFrom(null, [], 'x'.repeat(5001), 'x'.repeat(150_000)),
);
const urlValue = fc.oneof(
  fc.constantFrom(...ODD_ESCAPES),
  text.map((value) => encodeURIComponent(value.toWellFormed())),
  number.map(encodeURIComponent),
);

/** Replaces one field of `request[part]`, or gives all of its coordinates one extreme value. */
function mutateFields(request, part, valueArbitrary) {
  const fields = request[part];
  const names = Object.keys(fields).filter(
    (name) => part !== 'params' || request.route.includes(`:${name}`),
  );
  if (names.length === 0) return [];
  const replaceFields = (replacedNames, value) => ({
    [part]: Object.fromEntries(replacedNames.map((name) => [name, value])),
  });
  const numericNames = names.filter((name) => typeof fields[name] === 'number');
  const coordinateNames = numericNames.filter((name) => /lat|lng/i.test(name));
  return [
    ...names.map((name) => valueArbitrary.map((value) => replaceFields([name], value))),
    ...(coordinateNames.length > 0
      ? [number.map((value) => replaceFields(coordinateNames, value))]
      : []),
  ];
}

function mutateBody(request) {
  const json = JSON.stringify({ ...request.json, note: 'Café' });
  const rawBody = fc.oneof(
    fc.uint8Array(),
    fc.jsonValue().map((value) => JSON.stringify(value)),
    fc.nat(json.length).map((length) => json.slice(0, length)),
    fc.constantFrom('utf16le', 'latin1').map((encoding) => Buffer.from(json, encoding)),
    fc.constantFrom(
      '{"__proto__":{"isModerator":true}}',
      '['.repeat(50_000) + ']'.repeat(50_000),
      '--x\r\nContent-Disposition: form-data; name="id"\r\n\r\nunterminated',
      '--x\r\nno header\r\n\r\nvalue\r\n--x--\r\n',
    ),
  );
  const contentType = fc.oneof(fc.constant('application/json'), fc.constantFrom(...CONTENT_TYPES));
  return fc
    .tuple(rawBody, contentType)
    .map(([body, type]) => ({ rawBody: body, headers: { 'content-type': type } }));
}

function mutateHeader() {
  return fc
    .tuple(fc.constantFrom(...HEADER_NAMES), fc.constantFrom(...HEADER_VALUES))
    .map(([name, value]) => ({ headers: { [name]: value } }));
}

/** One arbitrary for each way in which `request` can be damaged. */
export function listRequestMutations(request) {
  const valuesByPart = {
    params: urlValue,
    query: urlValue,
    json: fieldValue,
    form: fc.oneof(text, number),
  };
  return [
    ...Object.entries(valuesByPart)
      .filter(([part]) => request[part])
      .flatMap(([part, valueArbitrary]) => mutateFields(request, part, valueArbitrary)),
    ...(request.method === 'GET' ? [] : [mutateBody(request)]),
    mutateHeader(),
  ];
}
