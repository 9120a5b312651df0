import { apiErrorSchema } from '@driver-health/core/schemas/errors';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';
import { needsToken } from './access';

const refusal = apiErrorSchema.meta({ description: 'A refusal, with a message fit to show a driver.' });

/** Describes the routes that are added after it, at `/openapi.json`. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Driver Health Tracking', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...route.schema,
          security: needsToken(route.route.config?.access) ? [{ token: [] }] : [],
          response: { ...(route.schema?.response as object), '4xx': refusal },
        },
      }),
  });
  app.get('/openapi.json', { config: { access: 'open' }, schema: { hide: true } }, async () => app.swagger());
}
