import type { Account } from '../storage/account';
import { BEGAN_HERE, pageName, type PageAddress, type PageChange, type PageSets } from '../storage/pages';
import type { OutboxItem } from '../storage/writes';

export interface DiaryState {
  account: Account;
  /** The server's records, as last seen. */
  pageSets: PageSets;
  /** Names of pages that are on the device but not yet in memory. */
  unread: readonly string[];
  /** Months and content types whose fetch failed, so that screens stop waiting for them. */
  missed: readonly string[];
  /** Oldest first. */
  outbox: readonly OutboxItem[];
  /** Whether the last call got an answer from our server. */
  reachable: boolean;
  /** The key of a write that the server keeps failing on. */
  stuckKey: string | null;
}

export type DiaryEvent =
  | { type: 'pagesRead'; found: readonly PageChange[]; lost: readonly PageAddress[]; monthsLost: boolean }
  | { type: 'pagesChanged'; changes: readonly PageChange[] }
  | { type: 'fetchMissed'; parts: readonly string[] }
  | { type: 'queued'; item: OutboxItem }
  | { type: 'refused'; item: OutboxItem }
  | { type: 'finished'; keys: readonly string[] }
  | { type: 'stuck'; key: string }
  | { type: 'called'; reachable: boolean };

export function emptyState(account: Account): DiaryState {
  return { account, pageSets: {}, unread: [], missed: [], outbox: [], reachable: true, stuckKey: null };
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
    case 'queued':
      return { ...state, outbox: [...state.outbox, event.item] };
    case 'refused':
      return {
        ...state,
        outbox: state.outbox.map((item) => (item.key === event.item.key ? event.item : item)),
      };
    case 'finished':
      return { ...state, outbox: state.outbox.filter(({ key }) => !event.keys.includes(key)) };
    case 'stuck':
      return event.key === state.stuckKey ? state : { ...state, stuckKey: event.key };
    case 'called':
      return event.reachable === state.reachable ? state : { ...state, reachable: event.reachable };
  }
}
