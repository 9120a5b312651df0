import type { ContentTags } from '@driver-health/core/content/copies';
import axios from 'axios';
import EventSource from 'react-native-sse';
import type { Transport } from './exchange';
import { parseLoosely } from '../../storage/keyValueStore';
import { serverAddress } from './serverAddress';
import type { Network, NewsletterNotice } from '../platform';

const TIMEOUT_MS = 15_000;

const bearer = (token?: string): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

export const transport: Transport = async (request) => {
  const { method, path, query, body, token, timeoutMs = TIMEOUT_MS } = request;
  const { status, data, headers } = await axios.request<unknown>({
    baseURL: serverAddress(),
    url: path,
    method,
    params: query,
    data: body,
    // Without a body, Android's client would still name a content type, which the server cannot read.
    headers: {
      ...bearer(token),
      'Content-Type': body ? 'application/json' : false,
    },
    timeout: timeoutMs,
    validateStatus: null,
  });
  return { status, body: data, retryAfter: headers['retry-after'] as string | undefined };
};

/** The library reopens a stream that the server ended. After an error it is closed, and the caller decides. */
export const openStream: Network['openStream'] = (token, listener) => {
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  // The library never reports an attempt that times out, its own reopening included.
  class WatchedSource extends EventSource<'content' | 'newsletter'> {
    override open(): void {
      watchdog = setTimeout(() => giveUp(0), TIMEOUT_MS);
      super.open();
    }
  }
  const source = new WatchedSource(`${serverAddress()}/events`, {
    headers: bearer(token),
    lineEndingCharacter: '\n',
    timeoutBeforeConnection: 0,
  });
  const close = (): void => {
    clearTimeout(watchdog);
    source.removeAllEventListeners();
    source.close();
  };
  const giveUp = (status: number): void => {
    close();
    // The library arms its own retry after telling its listeners, so it is closed once more afterwards.
    void Promise.resolve().then(close);
    listener.onBreak(status);
  };
  source.addEventListener('open', () => {
    clearTimeout(watchdog);
    listener.onOpen();
  });
  source.addEventListener('content', ({ data }) => listener.onContent(parseLoosely<ContentTags>(data) ?? {}));
  source.addEventListener('newsletter', ({ data }) => {
    const { id, title } = parseLoosely<NewsletterNotice>(data) ?? {};
    if (id && title) listener.onNewsletter({ id, title });
  });
  source.addEventListener('error', (event) => giveUp(event.type === 'error' ? event.xhrStatus : 0));
  return close;
};
