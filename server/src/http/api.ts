import { recordId } from '@driver-health/core/schemas/fields';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { OpenDatabase } from '../db/open';
import type { DiaryCap } from '../diary/cap';

declare module 'fastify' {
  interface FastifyInstance {
    database: OpenDatabase;
    diaryCap: DiaryCap;
  }
}

/** The app, with routes typed by their zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const noContent = z.undefined().meta({ description: 'Done.' });
export const idParams = z.object({ id: recordId });
