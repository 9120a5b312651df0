import type { ServerResponse } from 'node:http';
import { MINUTE_MS } from '@driver-health/core/time/instants';
import type { Session } from '../accounts/sessions';
import type { Announcement } from './announcements';

/** Under the minute after which proxies commonly cut a silent connection. */
const HEARTBEAT_MS = 25_000;
/** Phones hold a whole response in memory, and each reconnection checks the token again. */
const LIFE_MS = 10 * MINUTE_MS;

export interface Streams {
  add(response: ServerResponse, session: Session): void;
  deliver(announcement: Announcement): void;
  endAll(): void;
  close(): void;
}

/** The open event streams of this process. */
export function createStreams(): Streams {
  const open = new Map<ServerResponse, Session & { endsAt: number }>();
  let closed = false;

  function end(response: ServerResponse): void {
    open.delete(response);
    response.end();
  }

  function endAll(): void {
    for (const response of open.keys()) end(response);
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
    deliver(announcement) {
      if (announcement.kind === 'newsletter') {
        const { id, title } = announcement;
        const frame = `event: newsletter\ndata: ${JSON.stringify({ id, title })}\n\n`;
        for (const response of open.keys()) response.write(frame);
        return;
      }
      for (const [response, { uid, tokenHash }] of open) {
        if (uid === announcement.uid && tokenHash === (announcement.tokenHash ?? tokenHash)) end(response);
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
