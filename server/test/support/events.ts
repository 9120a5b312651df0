import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { onTestFinished } from 'vitest';

/** Opens `/events` and collects what arrives. */
export async function openEvents(origin: string, token: string) {
  const request = get(`${origin}/events`, { headers: { authorization: `Bearer ${token}` }, agent: false });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  onTestFinished(() => void request.destroy());
  const stream = {
    response,
    text: '',
    hasEnded: false,
    newsletters: () =>
      [...stream.text.matchAll(/^event: newsletter\ndata: (.*)\n\n/gm)].map(([, data]) => JSON.parse(data!)),
  };
  response.setEncoding('utf8');
  response
    .on('data', (chunk) => (stream.text += chunk))
    .on('end', () => (stream.hasEnded = true))
    .on('error', () => {});
  return stream;
}
