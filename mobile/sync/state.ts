import type { Account } from '../storage/account';
import { BEGAN_HERE, pageName, type PageAddress, type PageChange, type PageSets } from '../storage/pages';
import type { OutboxItem } from '../storage/writes';

export interface DiaryState {
  account: Account;
  /** The server's records, as last seen. */
  pageSets: PageSets;
  /** Names of pages that are on the device but not yet in memory. */
  unread: readonly string[];
  /** Months, collections and content types whose fetch failed, so that screens stop waiting for them. */
  missed: readonly string[];
  /** Oldest first. */
  outbox: readonly OutboxItem[];
  /** Whether the last call got an answer from our server. */
  reachable: boolean;
  /** The key of a write that the server keeps failing on. */
  stuckKey: string | null;
  /** Why this app and the server do not fit, if they don't. */
  mismatch: string | null;
  /** How far the device's clock is ahead of the server's. Negative if behind, and 0 if near enough. */
  clockAheadMs: number;
}

type Facts = Omit<DiaryState, 'pageSets' | 'unread' | 'missed'>;

export type DiaryEvent =
  | { type: 'pagesRead'; found: readonly PageChange[]; lost: readonly PageAddress[]; monthsLost: boolean }
  | { type: 'pagesChanged'; changes: readonly PageChange[] }
  | { type: 'fetchMissed'; parts: readonly string[] }
  | { type: 'noted'; facts: Partial<Facts> };

export function emptyState(account: Account): DiaryState {
  return {
    account,
    pageSets: {},
    unread: [],
    missed: [],
    outbox: [],
    reachable: true,
    stuckKey: null,
    mismatch: null,
    clockAheadMs: 0,
  };
}

function withPages(pageSets: PageSets, changes: readonly PageChange[]): PageSets {
  return changes.reduce<PageSets>(
    (next, { pageSet, part, page }) => ({ ...next, [pageSet]: { ...next[pageSet], [part]: page } }),
    pageSets,
  );
}

/** Returns the same state where an event changes nothing, so that nobody is told. */
export function nextState(state: DiaryState, event: DiaryEvent): DiaryState {
  switch (event.type) {
    case 'pagesRead': {
      const names = [...event.found, ...event.lost].map(pageName);
      const pageSets = withPages(state.pageSets, event.found);
      return {
        ...state,
        pageSets: event.monthsLost ? { ...pageSets, [BEGAN_HERE.pageSet]: undefined } : pageSets,
        unread: state.unread.filter((name) => !names.includes(name)),
      };
    }
    case 'pagesChanged':
      return event.changes.length > 0
        ? { ...state, pageSets: withPages(state.pageSets, event.changes) }
        : state;
    case 'fetchMissed': {
      const added = event.parts.filter((part) => !state.missed.includes(part));
      return added.length > 0 ? { ...state, missed: [...state.missed, ...added] } : state;
    }
    case 'noted': {
      const isNews = Object.entries(event.facts).some(
        ([name, value]) => state[name as keyof Facts] !== value,
      );
      return isNews ? { ...state, ...event.facts } : state;
    }
  }
}
