import type { Role } from '@driver-health/core/choices';
import { MINUTE_MS } from '@driver-health/core/time/instants';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sessionOf, type Session } from '../accounts/sessions';
import type { Settings } from '../settings';
import { ApiError, notSignedIn, tooMany } from './apiError';

/** `open` needs no token. `entry` needs none either, but is limited per address, as it hashes passwords or sends mail. */
export type Access = 'open' | 'entry' | Role;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Left out, the route is for anyone who is signed in. */
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every closed route. */
    session: Session;
  }
}

export function needsToken(access: Access | undefined): boolean {
  return access !== 'open' && access !== 'entry';
}

const BEARER = /^Bearer +(\S+)$/i;
const COUNTERS_KEPT = 50_000;
const ONLY_FOR: Record<Role, string> = {
  driver: 'An editor account has no diary.',
  editor: 'Only editors can change content.',
};

export function requireRole(session: Session, role: Role): void {
  if (session.role !== role) throw new ApiError(403, { code: 'forbidden', message: ONLY_FOR[role] });
}

/** Closes every route that does not say otherwise. It runs before a body is read. */
export async function guardRoutes(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(rateLimit, { global: false });
  const perMinute = { timeWindow: MINUTE_MS, cache: COUNTERS_KEPT };
  const perAddress = app.createRateLimit({ ...perMinute, max: settings.signInsPerMinute });
  const perUser = app.createRateLimit({
    ...perMinute,
    max: settings.requestsPerMinute,
    keyGenerator: (request) => request.session.uid,
  });

  async function countAgainst(limit: typeof perUser, request: FastifyRequest): Promise<void> {
    const usage = await limit(request);
    if (!usage.isAllowed && usage.isExceeded) throw tooMany('too_many_requests', 'requests', usage.ttl);
  }

  app.decorateRequest('session');
  app.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (access === 'open' || request.is404) return;
    reply.header('cache-control', 'no-store');
    if (access === 'entry') return countAgainst(perAddress, request);

    const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw notSignedIn();
    const session = await sessionOf(app.database.db, token);
    request.session = session;
    await countAgainst(perUser, request);
    if (access) requireRole(session, access);
  });
}
