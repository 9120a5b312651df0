import type { z } from 'zod';
import type { ApiReply } from '@/sync/api/exchange';

export const reply = (status: number, body: unknown = ''): ApiReply => ({ status, body });

export const refusal = (status: number, code: string, message: string, more = {}) =>
  reply(status, { error: { code, message, ...more } });

export const NOT_FOUND = refusal(404, 'not_found', 'This item no longer exists.');

/** Ends a request early with this reply. */
export class Refused extends Error {
  readonly reply: ApiReply;

  constructor(...details: Parameters<typeof refusal>) {
    super(details[2]);
    this.reply = refusal(...details);
  }
}

export function valid<T>(schema: z.ZodType<T>, body: unknown): T {
  const { data, error } = schema.safeParse(body);
  if (error) throw new Refused(400, 'invalid', error.issues[0].message, { field: error.issues[0].path[0] });
  return data;
}
