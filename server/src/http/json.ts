import { Readable } from 'node:stream';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

export const BODY_LIMIT_BYTES = 64 * 1024;

/** Every body is read as JSON, whatever it claims to be, and an empty one counts as none. */
export function speakJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(['application/json', '*'], { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas give the types and the OpenAPI document. Tests check answers against them; requests don't pay to.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
}

/** Sends text that is JSON already. */
export function sendJson(reply: FastifyReply, json: string | Readable): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}

export function jsonArray(items: readonly string[]): string {
  return `[${items.join(',')}]`;
}

/** One array, in pieces, from pages of items that are JSON already. */
export async function* jsonArrayChunks(pages: AsyncIterable<readonly string[]>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const page of pages) {
    if (page.length === 0) continue;
    yield separator + page.join(',');
    separator = ',';
  }
  yield ']';
}

/** Asks for the next piece only as fast as the client reads, so a long answer takes no more memory than a short one. */
export function sendJsonChunks(reply: FastifyReply, chunks: AsyncIterable<string>): FastifyReply {
  return sendJson(reply, Readable.from(chunks, { objectMode: false }));
}
