import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { generateOpenApiJson, OPENAPI_FILE_URL } from '../../../dev/openApiDocument';

const generatedJson = await generateOpenApiJson();

test('docs/openapi.json is current', async () => {
  const isCurrent = (await readFile(OPENAPI_FILE_URL, 'utf8')) === generatedJson;
  assert.ok(isCurrent, 'The schemas have changed. Run: npm run dev:openapi');
});

test('docs/api.md lists every endpoint', async () => {
  const page = await readFile(new URL('api.md', OPENAPI_FILE_URL), 'utf8');
  const endpoints = Object.entries(JSON.parse(generatedJson).paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const listedEndpoints = [...page.matchAll(/^\| `([A-Z]+ \/[^`?]*)/gm)].map((match) => match[1]);
  assert.deepEqual(listedEndpoints.sort(), endpoints.sort());
});
