import swagger from '@fastify/swagger';
import {
  errorBodySchema,
  mediaItemSchema,
  mediaUploadFieldsSchema,
  memorySchema,
  profileSchema,
  reviewedSnapshotSchema,
} from '@thenabouts/domain';
import Fastify, { type FastifySchema, type RouteOptions } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { RouteAccess } from '../backend/src/auth/authentication';
import type { Dependencies } from '../backend/src/dependencies';
import { ROUTE_PLUGINS } from '../backend/src/server';
import manifest from '../package.json' with { type: 'json' };

export const OPENAPI_FILE_URL = new URL('../docs/openapi.json', import.meta.url);

const SECURITY_BY_ACCESS: Record<RouteAccess, FastifySchema['security']> = {
  optional: [{}, { session: [] }],
  signedIn: [{ session: [] }],
  moderator: [{ session: ['moderator'] }],
};

/** The upload route validates these fields while it streams, and so declares no body. */
const UPLOAD_ROUTE = '/memories/:id/media';
const UPLOAD_SCHEMA = {
  consumes: ['multipart/form-data'],
  body: mediaUploadFieldsSchema.extend({ file: z.file().optional() }),
};

/** Adds what the server applies to a route outside its schema. */
function completeRouteSchema({ schema, url, config }: RouteOptions): FastifySchema {
  const successResponses = schema?.response ?? {
    200: { content: { '*/*': { schema: z.file() } } },
  };
  return {
    ...schema,
    ...(url === UPLOAD_ROUTE && UPLOAD_SCHEMA),
    tags: url.split('/').slice(1, 2),
    security: config?.access && SECURITY_BY_ACCESS[config.access],
    response: { ...successResponses, default: errorBodySchema },
  };
}

interface RequestBody {
  content: Record<string, { schema: { required?: string[] } }>;
}

/** A `JSON.stringify` replacer that corrects the generator's output. */
function correctDocumentEntry(key: string, value: unknown): unknown {
  // Each named schema also gets an "Input" variant, which no request uses.
  if (key.endsWith('Input')) return undefined;
  if (key !== 'requestBody') return value;
  // The server reads an absent body as `{}`, so a body without a required field is optional.
  const { content } = value as RequestBody;
  return { required: Object.values(content).some(({ schema }) => schema.required), content };
}

/** Returns the OpenAPI document, as JSON, of the schemas that the routes validate with. */
export async function generateOpenApiJson(): Promise<string> {
  z.globalRegistry
    .add(errorBodySchema, { id: 'Error' })
    .add(mediaItemSchema, { id: 'MediaItem' })
    .add(memorySchema, { id: 'Memory' })
    .add(profileSchema, { id: 'Profile' })
    .add(reviewedSnapshotSchema, { id: 'ReviewedSnapshot' });

  const server = Fastify();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Thenabouts API', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) =>
      jsonSchemaTransform({ ...input, schema: completeRouteSchema(input.route) }),
    transformObject: jsonSchemaTransformObject,
  });
  // No handler runs, and registration reads only the media directory.
  const dependencies = { mediaStorage: { directory: import.meta.dirname } } as Dependencies;
  for (const plugin of ROUTE_PLUGINS) await server.register(plugin, dependencies);
  await server.ready();
  const document = server.swagger();
  await server.close();
  return `${JSON.stringify(document, correctDocumentEntry, 2)}\n`;
}
