import type { OutgoingHttpHeaders } from 'node:http';
import { z } from 'zod';
import { readTags } from '../content/lists';
import type { Api } from '../http/api';
import { createStreams } from './streams';

const eventStream = {
  description:
    '`newsletter` events with `{id, title}` as their data, and `content` events with the tags of the lists.',
  content: { 'text/event-stream': { schema: z.string() } },
};

export async function addEventRoutes(app: Api): Promise<void> {
  const streams = createStreams();
  app.addHook('preClose', async () => streams.close());
  // After a gap, ending the streams makes phones reconnect and fetch what they missed.
  await app.database.broadcast.listen((message) => streams.deliver(JSON.parse(message)), streams.endAll);

  app.get(
    '/events',
    {
      exposeHeadRoute: false,
      schema: { summary: 'Follow server-sent events', response: { 200: eventStream } },
    },
    (request, reply) => {
      // The last header stops nginx from holding events back.
      reply
        .headers({ 'content-type': 'text/event-stream; charset=utf-8', 'x-accel-buffering': 'no' })
        .hijack();
      reply.raw.writeHead(200, reply.getHeaders() as OutgoingHttpHeaders);
      streams.add(reply.raw, request.session);
      // Read once the stream is listening, so that no change falls between the two.
      readTags(app.database.db, request.session.role).then(
        (tags) => streams.tell(reply.raw, tags),
        () => reply.raw.destroy(),
      );
    },
  );
}
