import type { ServerResponse } from 'node:http';
import type { ContentTags } from '@driver-health/core/content/copies';
import { MINUTE_MS } from '@driver-health/core/time/instants';
import type { Session } from '../accounts/sessions';
import type { Announcement } from './announcements';

/** Under the minute after which proxies commonly cut a silent connection. */
const HEARTBEAT_MS = 25_000;
/** Phones hold a whole response in memory, and each reconnection checks the token again. */
const LIFE_MS = 10 * MINUTE_MS;

export interface Streams {
  add(response: ServerResponse, session: Session): void;
  /** Sends the tags unless the stream has them already, so that a saved draft wakes no driver's phone. */
  tell(response: ServerResponse, tags: ContentTags): void;
  deliver(announcement: Announcement): void;
  endAll(): void;
  close(): void;
}

const frameOf = (event: string, data: object): string => `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;

/** The open event streams of this process. */
export function createStreams(): Streams {
  const open = new Map<ServerResponse, Session & { endsAt: number; told?: string }>();
  let closed = false;

  function end(response: ServerResponse): void {
    open.delete(response);
    response.end();
  }

  function endAll(): void {
    for (const response of open.keys()) end(response);
  }

  function tell(response: ServerResponse, tags: ContentTags): void {
    const stream = open.get(response);
    const frame = frameOf('content', tags);
    if (!stream || stream.told === frame) return;
    stream.told = frame;
    response.write(frame);
  }

  const heartbeat = setInterval(() => {
    for (const [response, { endsAt }] of open) {
      if (endsAt <= Date.now()) end(response);
      else response.write(':\n\n');
    }
  }, HEARTBEAT_MS).unref();

  return {
    add(response, session) {
      if (closed || response.destroyed) return end(response);
      // Uneven lives keep phones that connected together from all coming back together.
      open.set(response, { ...session, endsAt: Date.now() + LIFE_MS * (1 + Math.random() / 2) });
      response.on('close', () => open.delete(response));
      response.write(': open\n\n');
    },
    tell,
    deliver(announcement) {
      switch (announcement.kind) {
        case 'newsletter': {
          const frame = frameOf('newsletter', { id: announcement.id, title: announcement.title });
          for (const response of open.keys()) response.write(frame);
          return;
        }
        case 'content':
          for (const [response, { role }] of open) tell(response, announcement.tags[role]);
          return;
        case 'signedOut':
          for (const [response, { uid, tokenHash }] of open) {
            if (uid === announcement.uid && tokenHash === (announcement.tokenHash ?? tokenHash))
              end(response);
          }
      }
    },
    endAll,
    close() {
      closed = true;
      clearInterval(heartbeat);
      endAll();
    },
  };
}
