import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createApi } from '@/sync/api/api';
import type { Transport } from '@/sync/api/exchange';
import { outboxView } from '@/sync/views/outboxViews';
import { recordsIn, diaryRange } from '@/sync/views/recordViews';
import { Session } from '@/sync/session';
import type { Network, Platform } from '@/sync/platform';
import { MemoryStore } from './MemoryStore';

export const TODAY = '2025-03-12';

const NEVER = () => new Promise<never>(() => undefined);

/** Lets every promise run that waits for no timer and no network. */
export const drain = () => setImmediate();

/** A device that runs the app's real session, on its own clock, and can be killed at any storage write. */
export class Phone {
  readonly store = new MemoryStore();
  keychain: string | null = null;
  now = new Date(`${TODAY}T12:00:00`).getTime();
  /** The app dies in place of the storage write that follows this many. */
  writesUntilKill = Infinity;
  canLoadNetworkCode = true;
  newId: () => string = randomUUID;
  platform: Platform;
  session: Session | null = null;
  private timers = new Set<{ at: number; run(): void }>();

  constructor(private readonly line: { transport: Transport; openStream?: Network['openStream'] }) {}

  get status() {
    return this.session?.state.get().status ?? 'dead';
  }

  get diary() {
    return this.session.state.get().diary;
  }

  get actions() {
    return this.diary.actions;
  }

  get state() {
    return this.diary.copy.state.get();
  }

  get outbox() {
    return outboxView(this.state);
  }

  records(collection) {
    return recordsIn(this.state, collection);
  }

  range(from = TODAY, to = from) {
    return diaryRange(this.state, { from, to });
  }

  /** Kills the app if it runs, and starts it. */
  async start() {
    this.kill();
    this.platform = this.newRun(this.timers);
    this.session = new Session(this.platform);
    void this.session.start();
    await drain();
    return this;
  }

  kill() {
    this.session = null;
    this.timers = new Set();
  }

  /** Moves the clock on, running the timers that fall due. */
  async pass(ms = 1000) {
    const end = this.now + ms;
    for (;;) {
      await drain();
      const [next] = [...this.timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
      if (!next) break;
      this.timers.delete(next);
      this.now = Math.max(this.now, next.at);
      next.run();
    }
    this.now = end;
  }

  /** One run of the app. After its kill, whatever it still asks for never happens. */
  private newRun(timers: Phone['timers']): Platform {
    const whileAlive =
      (act) =>
      (...args) =>
        timers === this.timers ? act(...args) : NEVER();
    const writing = (act) =>
      whileAlive(async (...args) => {
        if (this.writesUntilKill-- > 0) return act(...args);
        this.writesUntilKill = Infinity;
        this.kill();
        return NEVER();
      });
    const { store, line } = this;
    const removeItem = writing((key) => store.removeItem(key));
    const network: Network = {
      api: (token) => createApi(whileAlive(line.transport), token),
      openStream: line.openStream ?? (() => () => undefined),
    };
    return {
      store: {
        getItem: whileAlive((key) => store.getItem(key)),
        getAllKeys: whileAlive(() => store.getAllKeys()),
        setItem: writing((key, value) => store.setItem(key, value)),
        removeItem,
        async multiRemove(keys) {
          for (const key of keys) await removeItem(key);
        },
      },
      tokens: {
        read: async () => this.keychain,
        write: writing((value) => void (this.keychain = value)),
        clear: writing(() => void (this.keychain = null)),
      },
      loadNetwork: async () => {
        if (!this.canLoadNetworkCode) throw new Error('Loading the chunk failed');
        return network;
      },
      now: () => this.now,
      after: (ms, run) => {
        const timer = { at: this.now + ms, run };
        timers.add(timer);
        return () => void timers.delete(timer);
      },
      random: () => 0.5,
      newId: () => this.newId(),
    };
  }
}
