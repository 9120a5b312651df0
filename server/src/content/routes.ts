import { randomUUID } from 'node:crypto';
import type { Content } from '@driver-health/core/records';
import {
  contentSchema,
  contentType,
  contentWriteSchema,
  markChangeSchema,
  markSchema,
} from '@driver-health/core/schemas/content';
import { z } from 'zod';
import { isMissingParent } from '../db/errors';
import { announce } from '../events/announcements';
import { idParams, noContent, type Api } from '../http/api';
import { notFound } from '../http/apiError';
import {
  claimAnnouncement,
  deleteContent,
  findContent,
  GONE,
  insertContent,
  listContent,
  updateContent,
} from './items';
import { listMarks, markItem } from './marks';

/** The longest body still fits when every character is escaped. */
const CONTENT_LIMIT_BYTES = 512 * 1024;

export function addContentRoutes(app: Api): void {
  const { db, broadcast } = app.database;
  const forEditors = { config: { access: 'editor' }, bodyLimit: CONTENT_LIMIT_BYTES } as const;

  async function afterSaving(item: Content | undefined): Promise<Content> {
    if (!item) throw notFound(GONE);
    const { id, title } = item;
    if (await claimAnnouncement(db, id)) await announce(broadcast, { kind: 'newsletter', id, title });
    return item;
  }

  app.get(
    '/content',
    {
      schema: {
        summary: 'List published items; editors also get drafts',
        querystring: z.object({ type: contentType.optional() }),
        response: { 200: z.array(contentSchema) },
      },
    },
    ({ session, query }) => listContent(db, session.role, query.type),
  );

  app.post(
    '/content',
    {
      ...forEditors,
      schema: {
        summary: 'Create an item; a repeat of its `id` answers 200',
        body: contentWriteSchema,
        response: { 200: contentSchema, 201: contentSchema },
      },
    },
    async ({ body }, reply) => {
      const id = body.id ?? randomUUID();
      const created = await insertContent(db, id, body);
      const item = await afterSaving(created ?? (await findContent(db, id)));
      return reply.code(created ? 201 : 200).send(item);
    },
  );

  app.put(
    '/content/:id',
    {
      ...forEditors,
      schema: {
        summary: 'Edit an item',
        params: idParams,
        body: contentWriteSchema,
        response: { 200: contentSchema },
      },
    },
    async ({ params, body }) => afterSaving(await updateContent(db, params.id, body)),
  );

  app.delete(
    '/content/:id',
    { ...forEditors, schema: { summary: 'Delete an item', params: idParams, response: { 204: noContent } } },
    async ({ params }, reply) => {
      await deleteContent(db, params.id);
      return reply.code(204).send(undefined);
    },
  );
}

export function addMarkRoutes(app: Api): void {
  const { db } = app.database;

  app.get(
    '/content-progress',
    { schema: { summary: "List one's own marks", response: { 200: z.array(markSchema) } } },
    ({ session }) => listMarks(db, session.uid),
  );

  app.put(
    '/content-progress',
    {
      schema: {
        summary: 'Mark an item as read or completed',
        body: markChangeSchema,
        response: { 200: markSchema },
      },
    },
    ({ session, body }) =>
      markItem(db, session, body).catch((error: unknown) => {
        throw isMissingParent(error) ? notFound(GONE) : error;
      }),
  );
}
