import { fastifySwagger } from '@fastify/swagger';
import { ApiErrorSchema } from '@tickpane/core';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import type { FastifySchema } from 'fastify';
import type * as v from 'valibot';

import type { App } from './validation';

const REQUEST_PARTS = ['params', 'querystring', 'body'] as const;

/** Serves `/openapi.json`, generated from the schemas of the routes that are registered later. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      info: { title: 'Tickpane API', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, url }) => ({ url, schema: convertRouteSchema(schema) }),
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

function convertRouteSchema(schema: FastifySchema = {}): FastifySchema {
  const responses = Object.entries({ ...(schema.response as object), default: ApiErrorSchema });
  const converted: FastifySchema = {
    ...schema,
    response: Object.fromEntries(responses.map(([status, body]) => [status, convertSchema(body)])),
  };
  for (const part of REQUEST_PARTS) {
    if (schema[part]) converted[part] = convertSchema(schema[part]);
  }
  return converted;
}

function convertSchema(schema: unknown): JsonSchema {
  // Transforms and custom checks have no JSON Schema equivalent and are omitted.
  return toJsonSchema(schema as v.GenericSchema, {
    target: 'openapi-3.0',
    typeMode: 'input',
    errorMode: 'ignore',
  });
}
