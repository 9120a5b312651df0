import { COLLECTIONS, type Collection } from '@driver-health/core/collections';
import { WRITE_SCHEMAS, type WriteOf } from '@driver-health/core/schemas/diary';
import type { DateRange } from '@driver-health/core/time/dates';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { idParams, noContent } from '../http/api';
import { invalid } from '../http/apiError';
import { sendJson } from '../http/json';
import { addSyncRoutes } from '../sync/routes';
import { sendRecords, unchanged } from './lists';
import { deleteRecord, findRecord, type Scope } from './queries';
import { rangeQuery, recordSchema } from './schemas';
import { createRecord, editRecord } from './writes';

interface ById {
  Params: { id: string };
}

function addCollectionRoutes<C extends Collection>(app: FastifyInstance, collection: C): void {
  const { db } = app.database;
  const config = { access: 'driver' } as const;
  const body = WRITE_SCHEMAS[collection];
  const record = recordSchema(collection);
  const scopeOf = ({ session }: FastifyRequest): Scope<C> => ({ uid: session.uid, collection });

  // `GET /foods` is also the search, so it has a route of its own.
  if (collection !== 'foods') {
    app.get<{ Querystring: Partial<DateRange> }>(
      `/${collection}`,
      {
        config,
        schema: {
          summary: 'List by local date, oldest first',
          querystring: rangeQuery,
          response: { 200: z.array(record), 304: unchanged },
        },
      },
      (request, reply) => sendRecords(reply, scopeOf(request), request.query),
    );
  }

  app.post(
    `/${collection}`,
    {
      config,
      schema: {
        summary: 'Create under a new `id`; a repeat answers 200',
        body,
        response: { 200: record, 201: record },
      },
    },
    async (request, reply) => {
      const write = request.body as WriteOf<C>;
      if (!write.id) throw invalid('A new entry needs an id, which is a UUID.', 'id');
      app.diaryCap.admit(request.session.uid, write);
      const { created, json } = await createRecord(db, scopeOf(request), { ...write, id: write.id });
      return sendJson(reply.code(created ? 201 : 200), json);
    },
  );

  app.put<ById>(
    `/${collection}/:id`,
    {
      config,
      schema: {
        summary: 'Edit, unless the stored record is newer',
        params: idParams,
        body,
        response: { 200: record },
      },
    },
    async (request, reply) => {
      const write = { ...(request.body as WriteOf<C>), id: request.params.id };
      app.diaryCap.admit(request.session.uid, write);
      return sendJson(reply, await editRecord(db, scopeOf(request), write));
    },
  );

  app.delete<ById>(
    `/${collection}/:id`,
    { config, schema: { summary: 'Delete for good', params: idParams, response: { 204: noContent } } },
    async (request, reply) => {
      const [scope, { id }] = [scopeOf(request), request.params];
      if ((await findRecord(db, scope, id)) === undefined) app.diaryCap.admit(scope.uid);
      await deleteRecord(db, scope, id);
      return reply.code(204).send();
    },
  );
}

export function addDiaryRoutes(app: FastifyInstance): void {
  for (const collection of COLLECTIONS) addCollectionRoutes(app, collection);
  addSyncRoutes(app.withTypeProvider());
}
