import { listTag } from '@driver-health/core/listTag';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { jsonArray, sendJson } from '../http/json';

export const unchanged = z.undefined().meta({ description: '`If-None-Match` names this very list.' });

/** Sends records that are JSON already, or 304 to a client that holds them all. */
export function sendList(reply: FastifyReply, records: readonly string[]): FastifyReply {
  const json = jsonArray(records);
  const held = reply.request.headers['if-none-match'];
  if (held && held === listTag(JSON.parse(json))) return reply.code(304).header('etag', held).send();
  return sendJson(reply, json);
}
