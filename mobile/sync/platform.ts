import type { ContentTags } from '@driver-health/core/content/copies';
import type { PlainDate } from '@driver-health/core/time/dates';
import { dateOf, localInstant } from '@driver-health/core/time/instants';
import type { TokenStore } from '../storage/tokens';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { Api } from './api/api';

export interface NewsletterNotice {
  id: string;
  title: string;
}

export interface StreamListener {
  onOpen(): void;
  onContent(tags: ContentTags): void;
  onNewsletter(issue: NewsletterNotice): void;
  /** The stream is closed, and does not reconnect by itself. The status is 0 without an answer. */
  onBreak(status: number): void;
}

export interface Network {
  api(token?: string): Api;
  /** Returns the way to close the stream. */
  openStream(token: string, listener: StreamListener): () => void;
}

export type Cancel = () => void;

/** Everything outside the diary's own logic, so that tests can supply and disturb it. */
export interface Platform {
  store: KeyValueStore;
  tokens: TokenStore;
  /** The network code loads after the first screen. In a browser that is a download, which can fail. */
  loadNetwork(): Promise<Network>;
  now(): number;
  after(ms: number, run: () => void): Cancel;
  random(): number;
  newId(): string;
}

/** The date that the device shows, or the true one if its clock is known to be ahead. */
export function todayIn({ now }: Pick<Platform, 'now'>, clockAheadMs = 0): PlainDate {
  return dateOf(localInstant(now() - clockAheadMs));
}
