import fastifySwagger from '@fastify/swagger';
import type { FastifySchema } from 'fastify';
import { createJsonSchemaTransform } from 'fastify-type-provider-zod';

import type { App } from './app';
import { instantSchema } from '../../core/schemas/primitives';

const SECURITY_BY_ACCESS: Record<string, FastifySchema['security']> = {
  public: [],
  optional: [{}, { bearerToken: [] }],
  required: [{ bearerToken: [] }],
};

const convertToJsonSchema = createJsonSchemaTransform({
  zodToJsonConfig: {
    // The default describes a codec's decoded type, but responses carry the encoded one.
    override: ({ zodSchema, jsonSchema }) => {
      if (zodSchema === instantSchema) {
        Object.assign(jsonSchema, { type: 'string', format: 'date-time' });
      }
    },
  },
});

/** Serves a description of every route that is registered after this call. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ramp Call API', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const { schema, url } = convertToJsonSchema(document);
      const security = SECURITY_BY_ACCESS[document.route.config?.access ?? 'required'];
      return { schema: { ...schema, security }, url };
    },
  });
  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
}
