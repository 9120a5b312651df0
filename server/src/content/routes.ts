import { randomUUID } from 'node:crypto';
import type { Content } from '@driver-health/core/records';
import {
  contentEditSchema,
  contentSchema,
  contentWriteSchema,
  markChangeSchema,
  markSchema,
} from '@driver-health/core/schemas/content';
import { z } from 'zod';
import { isMissingParent } from '../db/errors';
import { announce } from '../events/announcements';
import { idParams, noContent, type Api } from '../http/api';
import { ApiError, notFound } from '../http/apiError';
import { claimAnnouncement, deleteContent, findContent, GONE, insertContent, updateContent } from './items';
import { addListRoutes } from './listRoutes';
import { readTags } from './lists';
import { listMarks, markItem } from './marks';

/** The longest body still fits when every character is escaped. */
const CONTENT_LIMIT_BYTES = 512 * 1024;
const CHANGED = 'This item was changed after you opened it.';

export function addContentRoutes(app: Api): void {
  const { db, broadcast } = app.database;
  const forEditors = { config: { access: 'editor' }, bodyLimit: CONTENT_LIMIT_BYTES } as const;

  async function announceTags(): Promise<void> {
    const tags = { driver: await readTags(db, 'driver'), editor: await readTags(db, 'editor') };
    await announce(broadcast, { kind: 'content', tags });
  }

  async function afterSaving(item: Content | undefined): Promise<Content> {
    if (!item) throw notFound(GONE);
    const { id, title } = item;
    await announceTags();
    if (await claimAnnouncement(db, id)) await announce(broadcast, { kind: 'newsletter', id, title });
    return item;
  }

  addListRoutes(app);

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
        summary: 'Edit an item; with `updatedAt`, only if that is still its version',
        params: idParams,
        body: contentEditSchema,
        response: { 200: contentSchema },
      },
    },
    async ({ params, body }) => {
      const saved = await updateContent(db, params.id, body, body.updatedAt);
      const conflict = saved ? undefined : await findContent(db, params.id);
      if (conflict) throw new ApiError(409, { code: 'changed_meanwhile', message: CHANGED, conflict });
      return afterSaving(saved);
    },
  );

  app.delete(
    '/content/:id',
    { ...forEditors, schema: { summary: 'Delete an item', params: idParams, response: { 204: noContent } } },
    async ({ params }, reply) => {
      await deleteContent(db, params.id);
      await announceTags();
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
