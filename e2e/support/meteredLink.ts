import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout as pause } from 'node:timers/promises';

const REQUEST_LINE = /^[A-Z]+ \/\S*(?= HTTP\/)/gm;
const QUIET_MS = 2500;

/** A relay in front of a server on this machine. It counts what passes, headers included, and can be slowed down. */
export async function meteredLink(serverUrl: string) {
  let traffic = { requests: [] as string[], sent: 0, received: 0 };
  let bitsPerMs = Infinity;
  /** When all that has entered the link will have passed it. */
  let freeAt = 0;
  const sockets: Socket[] = [];

  const carry = (direction: 'sent' | 'received') =>
    async function* (chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) {
        traffic[direction] += chunk.length;
        if (direction === 'sent') traffic.requests.push(...(String(chunk).match(REQUEST_LINE) ?? []));
        freeAt = Math.max(freeAt, Date.now()) + (chunk.length * 8) / bitsPerMs;
        await pause(Math.max(0, freeAt - Date.now()));
        yield chunk;
      }
    };
  const relay = createServer((phone) => {
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    sockets.push(phone, server);
    // Either side may hang up at any time.
    void Promise.allSettled([
      pipeline(phone, carry('sent'), server),
      pipeline(server, carry('received'), phone),
    ]);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    slowTo: (kbitPerSecond: number) => void (bitsPerMs = kbitPerSecond),
    /** What passes from the start of an action until the link has gone quiet. */
    async costOf(action: () => Promise<unknown>) {
      traffic = { requests: [], sent: 0, received: 0 };
      await action();
      do await pause(QUIET_MS);
      while (Date.now() - freeAt < QUIET_MS);
      return traffic;
    },
    close() {
      sockets.forEach((socket) => socket.destroy());
      relay.close();
    },
  };
}
