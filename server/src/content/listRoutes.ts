import { MOST_TEXTS_ASKED } from '@driver-health/core/content/copies';
import {
  contentSchema,
  contentTagsSchema,
  contentType,
  outlineSchema,
} from '@driver-health/core/schemas/content';
import { instant, recordId } from '@driver-health/core/schemas/fields';
import { epochOf } from '@driver-health/core/time/instants';
import { z } from 'zod';
import type { Api } from '../http/api';
import { jsonArrayChunks, sendJsonChunks } from '../http/json';
import { readOutline, readTags, readTexts, readWholeList } from './lists';

const idList = z
  .string('Give the ids once, with commas between them.')
  .transform((text) => text.split(','))
  .pipe(z.array(recordId).max(MOST_TEXTS_ASKED, `Ask for at most ${MOST_TEXTS_ASKED} items.`));

export function addListRoutes(app: Api): void {
  const { db } = app.database;

  app.get(
    '/content',
    {
      schema: {
        summary: 'List published items; editors also get drafts',
        querystring: z.object({ type: contentType.optional() }),
        response: { 200: z.array(contentSchema) },
      },
    },
    async ({ session: { role }, query: { type } }, reply) =>
      sendJsonChunks(reply, jsonArrayChunks(readWholeList(db, { role, type }))),
  );

  app.get(
    '/content/tags',
    {
      schema: {
        summary: 'Get a tag for each list, which changes with it',
        response: { 200: contentTagsSchema },
      },
    },
    ({ session }) => readTags(db, session.role),
  );

  app.get(
    '/content/outline',
    {
      schema: {
        summary: 'List items without their texts; with `since`, only those changed later',
        querystring: z.object({ type: contentType.optional(), since: instant.optional() }),
        response: { 200: z.array(outlineSchema) },
      },
    },
    ({ session: { role }, query: { type, since } }) =>
      readOutline(db, { role, type }, since ? epochOf(since) : undefined),
  );

  app.get(
    '/content/texts',
    {
      schema: {
        summary: 'Get whole items in the order asked, until their texts reach 50,000 characters',
        querystring: z.object({ ids: idList.optional() }),
        response: { 200: z.array(contentSchema) },
      },
    },
    ({ session, query }) => readTexts(db, session.role, query.ids ?? []),
  );
}
