import {
  accountFrom,
  hasPages,
  readAccount,
  switchAccount,
  wipePages,
  wipeUser,
  type Account,
} from '../storage/account';
import { outboxPrefix } from '../storage/keys';
import { BEGAN_HERE } from '../storage/pages';
import { changeTokens, readTokens } from '../storage/tokens';
import { accountActions, type AccountActions } from './accountActions';
import type { Grant } from './api/accountCalls';
import { deviceFull } from './api/failure';
import { Diary } from './diary';
import { passwordCheckOf } from './earlierDiary';
import { LocalCopy } from './localCopy';
import { Observable } from './observable';
import { afterReplacing } from './pageUpdates';
import type { Platform } from './platform';
import { Revoker } from './revoker';
import { SerialQueue } from './serialQueue';

/**
 * How a sign-in ends, which decides what the device keeps.
 * - `signed_out`: the server revoked it. The waiting writes stay
 * - `unknown`: the server has never heard of it, as after a restore. Everything stays, since it may be the last copy
 * - `account_deleted` and `left`: nothing stays
 * - `handed_over`: the driver signed out, and the waiting writes stay for them
 */
export type Ending = 'signed_out' | 'unknown' | 'account_deleted' | 'left' | 'handed_over';

export type SessionState =
  | { status: 'starting' }
  /** `endedFor` is the e-mail of a user who is expected to sign in again. */
  | { status: 'signedOut'; ending: Ending; endedFor: string | null }
  | { status: 'signedIn'; diary: Diary };

/** All of the first screen is drawn before any network code loads, on a slow phone too. */
const WAKE_AFTER_MS = 900;
/** How long a sign-in waits for the diary before it opens Today without it. */
const FIRST_FETCH_MS = 5000;

/** Who is signed in on this device, and what is wiped when that ends. */
export class Session {
  readonly state = new Observable<SessionState>({ status: 'starting' });
  /** Whether the open diary's last call went unanswered. */
  readonly isCutOff = new Observable(false);
  readonly actions: AccountActions;
  /** Starting, entering and leaving never overlap, so a late wipe cannot hit the next user. */
  private readonly queue = new SerialQueue();
  private readonly revoker: Revoker;
  private diary: Diary | null = null;

  constructor(private readonly platform: Platform) {
    this.revoker = new Revoker(platform, this.queue);
    this.actions = accountActions(platform, {
      openDiary: () => this.diary,
      enter: (...grant) => this.enter(...grant),
      end: (diary, ending) => this.end(diary, ending),
    });
  }

  /** Opens what is on the device, and waits for no network call. */
  start(): Promise<void> {
    const { store, tokens } = this.platform;
    return this.queue.run(async () => {
      await this.closeDiary();
      const account = await readAccount(store);
      let ending: Ending = account ? 'signed_out' : 'left';
      try {
        const { uid, token, toRevoke } = await readTokens(tokens);
        if (toRevoke?.length) void this.revoker.revoke();
        if (account && token && uid === account.uid) return this.show(await this.openDiary(account, token));
        // The iOS keychain outlives an uninstall, and a kill can interrupt a sign-out.
        await this.dropToken();
        if (account && (await hasPages(store, account.uid))) ending = 'unknown';
      } catch {
        // Unreadable storage. Signing in again mends it or reports it, and the outbox is left as it is.
      }
      this.state.set({ status: 'signedOut', ending, endedFor: account?.email ?? null });
    });
  }

  /** Stops all work and leaves the device as it is. `start` takes it up again. */
  stop(): Promise<void> {
    this.revoker.stop();
    return this.queue.run(() => this.closeDiary());
  }

  wake(): void {
    this.diary?.wake();
    void this.revoker.revoke();
  }

  private enter({ token, profile }: Grant, password: string, isNewAccount: boolean): Promise<void> {
    return this.queue.run(async () => {
      const account = accountFrom({ ...profile, passwordCheck: passwordCheckOf(password) });
      let diary: Diary;
      try {
        await this.closeDiary();
        await switchAccount(this.platform.store, account);
        diary = await this.openDiary(account, token);
        await diary.copy.revisePages((pageSets) => [
          // A profile that was kept may know more than the server's. The first refresh compares the two.
          ...(pageSets.profile ? [] : afterReplacing(pageSets, 'profile', [profile])),
          ...(isNewAccount ? afterReplacing(pageSets, BEGAN_HERE.pageSet, []) : []),
        ]);
        await changeTokens(this.platform.tokens, ({ toRevoke }) => ({ uid: account.uid, token, toRevoke }));
      } catch {
        await this.closeDiary();
        throw deviceFull();
      }
      void this.revoker.revoke();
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
    const diary: Diary = new Diary(this.platform, copy, token, (code) => {
      const ending = code === 'signed_out' || code === 'account_deleted' ? code : 'unknown';
      // If the wipe fails, the token stays, and the next start meets the same 401.
      this.end(diary, ending).catch(() => undefined);
    });
    copy.state.subscribe(() => this.isCutOff.set(!copy.state.get().reachable));
    this.diary = diary;
    return diary;
  }

  private show(diary: Diary): void {
    this.state.set({ status: 'signedIn', diary });
    diary.connection.after(WAKE_AFTER_MS, () => diary.wake());
  }

  private end(diary: Diary, ending: Ending): Promise<void> {
    const { store } = this.platform;
    return this.queue.run(async () => {
      if (this.diary !== diary) return;
      await this.closeDiary();
      const { uid, email, role } = diary.copy.state.get().account;
      const isExpectedBack = ending === 'signed_out' || ending === 'unknown';
      try {
        if (ending === 'signed_out') {
          await wipePages(store, uid);
          await switchAccount(store, { uid, email, role });
        }
        if (!isExpectedBack) {
          await wipeUser(store, uid, ending === 'handed_over' ? outboxPrefix(uid) : undefined);
          await switchAccount(store, null);
        }
        await this.dropToken(
          ...(ending === 'left' || ending === 'handed_over' ? [diary.connection.token] : []),
        );
        void this.revoker.revoke();
      } finally {
        this.state.set({ status: 'signedOut', ending, endedFor: isExpectedBack ? email : null });
      }
    });
  }

  private dropToken(...stillValid: string[]): Promise<void> {
    return changeTokens(this.platform.tokens, ({ toRevoke = [] }) => ({
      toRevoke: [...toRevoke, ...stillValid],
    }));
  }

  private async closeDiary(): Promise<void> {
    const { diary } = this;
    this.diary = null;
    await diary?.close();
    this.isCutOff.set(false);
  }
}
