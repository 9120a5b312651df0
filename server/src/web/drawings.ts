import { DRAWINGS } from '@driver-health/core/content/drawings';
import type { FastifyInstance } from 'fastify';

export function addDrawingRoutes(app: FastifyInstance): void {
  for (const [path, { svg }] of Object.entries(DRAWINGS)) {
    app.get(path, { config: { access: 'open' }, schema: { hide: true } }, async (_request, reply) =>
      reply.type('image/svg+xml').header('cache-control', 'public, max-age=86400').send(svg),
    );
  }
}
