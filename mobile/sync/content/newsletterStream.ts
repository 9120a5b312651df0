import { Backoff } from '../backoff';
import type { ContentFeed } from './contentFeed';
import { reachNetwork, type Connection } from '../connection';
import { Signal } from '../observable';
import type { Cancel, NewsletterNotice, Platform } from '../platform';

const WAITS = { firstMs: 2000, longestMs: 120_000 };

/** Holds the event stream open, which tells of the content as it opens and whenever that changes. */
export class NewsletterStream {
  /** Fires once the issue has been fetched, so that a tap on the notice can open it. */
  readonly published = new Signal<NewsletterNotice>();

  private readonly backoff: Backoff;
  private closeStream: Cancel | null = null;

  constructor(
    private readonly platform: Platform,
    private readonly connection: Connection,
    private readonly content: ContentFeed,
  ) {
    this.backoff = new Backoff(connection, WAITS, () => void this.open());
  }

  /** Also replaces an open stream, since one that lived through a tunnel or a sleep may be silently dead. */
  async open(): Promise<void> {
    const network = await reachNetwork(this.platform).catch(() => this.backoff.failed());
    if (!network || this.connection.isClosed) return;
    this.close();
    this.closeStream = network.openStream(this.connection.token, {
      onOpen: () => this.backoff.reset(),
      onContent: (tags) => void this.content.refresh(tags),
      // The tags that hold the issue come just before it.
      onNewsletter: (issue) => void this.content.settled().then(() => this.published.emit(issue)),
      onBreak: (status) => {
        this.backoff.failed();
        // An ordinary call finds out whether that 401 was our server's, and signs out if so.
        if (status === 401) void this.content.refresh();
      },
    });
  }

  close(): void {
    this.closeStream?.();
    this.closeStream = null;
  }
}
