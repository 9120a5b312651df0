import { readAccount, readToken, writeAccount, writeToken, type Account } from '../storage/account';
import { ACCOUNT_KEY, ALL_PAGES_PREFIX, outboxPrefix } from '../storage/keys';
import { removeByPrefix } from '../storage/keyValueStore';
import { BEGAN_HERE } from '../storage/pages';
import type { Credentials, Grant, ResetDelivery } from './api/accountCalls';
import type { Api } from './api/api';
import { Diary } from './diary';
import { deviceFull } from './api/failure';
import { SerialQueue } from './serialQueue';
import { reachNetwork } from './connection';
import { LocalCopy } from './localCopy';
import { Observable } from './observable';
import { afterReplacing } from './pageUpdates';
import type { Platform } from './platform';

export type SessionState =
  | { status: 'starting' }
  /** `endedFor` is the e-mail of a user whose sign-in the server ended. */
  | { status: 'signedOut'; endedFor: string | null }
  | { status: 'signedIn'; diary: Diary };

/** The calls that need the network. They reject with a message fit to show, and `field` where one is at fault. */
export interface AccountActions {
  register(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  requestReset(email: string): Promise<ResetDelivery>;
  /** Sets the new password and signs in with it. */
  confirmReset(confirmation: Credentials & { code: string }): Promise<void>;
  /** Wipes this user from the device, waiting writes included. It works offline too. */
  signOut(): Promise<void>;
  deleteAccount(password: string): Promise<void>;
}

/** The first screen is drawn before any network code loads. */
const WAKE_AFTER_MS = 300;
/** How long a sign-in waits for the diary before it opens Today without it. */
const FIRST_FETCH_MS = 5000;

/** Who is signed in on this device, and what is wiped when that ends. */
export class Session {
  readonly state = new Observable<SessionState>({ status: 'starting' });
  /** Starting, entering and leaving never overlap, so a late wipe cannot hit the next user. */
  private readonly queue = new SerialQueue();
  private diary: Diary | null = null;

  constructor(private readonly platform: Platform) {}

  /** Opens what is on the device, with no network call. */
  start(): Promise<void> {
    return this.queue.run(async () => {
      await this.closeDiary();
      const account = await readAccount(this.platform.store).catch(() => null);
      try {
        const token = account && (await readToken(this.platform.tokens, account.uid));
        if (account && token) return this.show(await this.openDiary(account, token));
        // The iOS keychain outlives an uninstall, and a kill can interrupt a wipe.
        await this.wipeSignIn();
      } catch {
        // Unreadable storage. Signing in again mends it or reports it, and the outbox is left as it is.
      }
      this.state.set({ status: 'signedOut', endedFor: account?.email ?? null });
    });
  }

  /** Stops all work and leaves the device as it is. `start` takes it up again. */
  stop(): Promise<void> {
    return this.queue.run(() => this.closeDiary());
  }

  wake(): void {
    this.diary?.wake();
  }

  readonly actions: AccountActions = {
    register: async (credentials) => this.enter(await (await this.api()).register(credentials), true),
    signIn: async (credentials) => this.enter(await (await this.api()).signIn(credentials), false),
    requestReset: async (email) => (await this.api()).requestReset(email),
    confirmReset: async ({ code, ...credentials }) => {
      await (await this.api()).confirmReset({ ...credentials, code });
      await this.actions.signIn(credentials);
    },
    signOut: async () => {
      const { diary } = this;
      if (!diary) return;
      await this.leave(diary);
      // Offline, the token cannot be revoked. Nobody holds it any more, and it runs out by itself.
      void this.api(diary.connection.token)
        .then((api) => api.signOut())
        .catch(() => undefined);
    },
    deleteAccount: async (password) => {
      const { diary } = this;
      if (!diary) return;
      await diary.connection.call((api) => api.deleteAccount(password));
      await this.leave(diary);
    },
  };

  private async api(token?: string): Promise<Api> {
    return (await reachNetwork(this.platform)).api(token);
  }

  private enter({ token, profile }: Grant, isNewAccount: boolean): Promise<void> {
    return this.queue.run(async () => {
      const { uid, email, role } = profile;
      let diary: Diary;
      try {
        await this.closeDiary();
        await this.wipeSignIn();
        await writeAccount(this.platform.store, profile);
        diary = await this.openDiary({ uid, email, role }, token);
        await diary.copy.revisePages((pageSets) => [
          ...afterReplacing(pageSets, 'profile', [profile]),
          ...(isNewAccount ? afterReplacing(pageSets, BEGAN_HERE.pageSet, []) : []),
        ]);
        await writeToken(this.platform.tokens, uid, token);
      } catch {
        await this.closeDiary();
        throw deviceFull();
      }
      if (!isNewAccount) {
        await new Promise<void>((resolve) => {
          const cancel = this.platform.after(FIRST_FETCH_MS, resolve);
          void diary.fetcher.refresh().then(cancel).then(resolve);
        });
      }
      this.show(diary);
    });
  }

  private async openDiary(account: Account, token: string): Promise<Diary> {
    const copy = await LocalCopy.open(this.platform, account);
    const diary: Diary = new Diary(this.platform, copy, token, () => void this.expire(diary));
    this.diary = diary;
    return diary;
  }

  private show(diary: Diary): void {
    this.state.set({ status: 'signedIn', diary });
    diary.connection.after(WAKE_AFTER_MS, () => diary.wake());
  }

  /** A 401. The outbox stays under the user's id, and is sent when that user signs in again. */
  private expire(diary: Diary): Promise<void> {
    return this.queue.run(async () => {
      if (this.diary !== diary) return;
      await this.closeDiary();
      // What cannot be wiped now is wiped at the next start or sign-in.
      await this.wipeSignIn().catch(() => undefined);
      this.state.set({ status: 'signedOut', endedFor: diary.copy.state.get().account.email });
    });
  }

  private leave(diary: Diary): Promise<void> {
    return this.queue.run(async () => {
      await this.closeDiary();
      try {
        await removeByPrefix(this.platform.store, outboxPrefix(diary.copy.state.get().account.uid));
        await this.platform.store.removeItem(ACCOUNT_KEY);
        await this.wipeSignIn();
      } finally {
        this.state.set({ status: 'signedOut', endedFor: null });
      }
    });
  }

  private async wipeSignIn(): Promise<void> {
    await this.platform.tokens.clear();
    await removeByPrefix(this.platform.store, ALL_PAGES_PREFIX);
  }

  private async closeDiary(): Promise<void> {
    const { diary } = this;
    this.diary = null;
    await diary?.close();
  }
}
