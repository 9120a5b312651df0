import {
  batchAnswerSchema,
  batchSchema,
  checkAnswerSchema,
  checkSchema,
} from '@driver-health/core/schemas/sync';
import { deviceClock, type DeviceClock } from '@driver-health/core/sync/clock';
import { SYNC_VERSION } from '@driver-health/core/sync/protocol';
import { SERVER_TOO_OLD } from '@driver-health/core/sync/refusals';
import type { Instant } from '@driver-health/core/time/instants';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import { ApiError } from '../http/apiError';
import { applyBatch } from './batch';
import { changedParts } from './check';

const BATCH_LIMIT_BYTES = 512 * 1024;

/** It runs before the body is checked, since a later app's body need not pass today's schema. */
async function refuseLaterApps({ body }: FastifyRequest): Promise<void> {
  const version = (body as { version?: unknown } | null)?.version;
  if (typeof version === 'number' && version > SYNC_VERSION) throw new ApiError(409, SERVER_TOO_OLD);
}

function clockOf({ sentAt }: { sentAt?: Instant }): DeviceClock | undefined {
  return sentAt ? deviceClock(sentAt, Date.now()) : undefined;
}

export function addSyncRoutes(app: Api): void {
  app.post(
    '/sync/writes',
    {
      bodyLimit: BATCH_LIMIT_BYTES,
      preValidation: refuseLaterApps,
      schema: {
        summary: 'Apply writes in order, each merged with what is stored and answered on its own',
        body: batchSchema,
        response: { 200: batchAnswerSchema },
      },
    },
    async ({ session, body }) => {
      const clock = clockOf(body);
      return {
        clockAheadMs: clock?.aheadMs ?? 0,
        results: await applyBatch(app, session, body.writes, clock),
      };
    },
  );

  app.post(
    '/sync/check',
    {
      preValidation: refuseLaterApps,
      schema: {
        summary: 'Name the lists that differ from what a device holds',
        body: checkSchema,
        response: { 200: checkAnswerSchema },
      },
    },
    async ({ session, body }) => ({
      clockAheadMs: clockOf(body)?.aheadMs ?? 0,
      changed: await changedParts(app.database.db, session, body.held),
    }),
  );
}
