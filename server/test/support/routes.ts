import { COLLECTIONS } from '@driver-health/core/collections';
import { newEmail, PASSWORD } from './client';
import { bodyFor, PROFILE } from './records';
import type { TestServer } from './testServer';

export interface Route {
  /** Like `PUT /weights/{id}`. */
  name: string;
  method: string;
  path: string;
}

/** Every route of the API, from the app itself, so that no test can miss a new one. */
export async function routesOf(server: TestServer): Promise<Route[]> {
  const { paths } = (await server.nobody.get('/openapi.json')).body;
  return Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((verb) => ({
      name: `${verb.toUpperCase()} ${path}`,
      method: verb.toUpperCase(),
      path,
    })),
  );
}

/** A body that passes the route's schema. */
export function validBody({ method, path }: Route, contentId: string): Record<string, unknown> | undefined {
  if (path === '/account') return { password: 'not the password', newPassword: PASSWORD, email: newEmail() };
  if (method === 'GET' || method === 'DELETE') return undefined;
  const stem = [...COLLECTIONS, 'content' as const].find((name) => name === path.split('/')[1]);
  if (stem) return bodyFor(stem);
  if (path === '/sync/writes') return { writes: [] };
  if (path === '/sync/check') return { held: {} };
  if (path === '/profile') return PROFILE;
  if (path === '/content-progress') return { contentId, readAt: '2025-03-16T12:00:00+01:00' };
  return { email: newEmail(), password: PASSWORD, code: 'AAAAAAAA' };
}
