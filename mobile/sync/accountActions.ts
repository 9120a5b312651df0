import type { AccountCalls, Credentials, Grant, ResetDelivery } from './api/accountCalls';
import type { Api } from './api/api';
import { ApiFailure } from './api/failure';
import { reachNetwork } from './connection';
import type { Diary } from './diary';
import { passwordCheckOf } from './earlierDiary';
import type { Platform } from './platform';
import type { Ending } from './session';

/** They reject with a message fit to show, and `field` where one is at fault. All but `signOut` need the network. */
export interface AccountActions {
  register(typed: Credentials & { joinCode?: string }): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  requestReset(email: string): Promise<ResetDelivery>;
  /** Sets the new password and signs in with it. */
  confirmReset(confirmation: Credentials & { code: string }): Promise<void>;
  changeAccount(change: Parameters<AccountCalls['changeAccount']>[0]): Promise<void>;
  /** Wipes this user from the device. Writes that the server lacks go too, unless they are kept for the next sign-in. */
  signOut(options?: { keepUnsent: boolean }): Promise<void>;
  deleteAccount(password: string): Promise<void>;
}

interface SessionControls {
  openDiary(): Diary | null;
  enter(grant: Grant, password: string, isNewAccount: boolean): Promise<void>;
  end(diary: Diary, ending: Ending): Promise<void>;
}

export function accountActions(
  platform: Platform,
  { openDiary, enter, end }: SessionControls,
): AccountActions {
  const nobody = async (): Promise<Api> => (await reachNetwork(platform)).api();
  const signIn: AccountActions['signIn'] = async (credentials) =>
    enter(await (await nobody()).signIn(credentials), credentials.password, false);

  return {
    signIn,
    register: async (typed) => enter(await (await nobody()).register(typed), typed.password, true),
    requestReset: async (email) => (await nobody()).requestReset(email),
    async confirmReset({ code, ...credentials }) {
      await (await nobody()).confirmReset({ ...credentials, code });
      await signIn(credentials);
    },
    async changeAccount(change) {
      const diary = openDiary();
      if (!diary) return;
      const { email } = await diary.connection.call((api) => api.changeAccount(change));
      await diary.copy.noteAccount({
        email,
        passwordCheck: passwordCheckOf(change.newPassword ?? change.password),
      });
    },
    async signOut(options) {
      const diary = openDiary();
      if (diary) await end(diary, options?.keepUnsent ? 'handed_over' : 'left');
    },
    async deleteAccount(password) {
      const diary = openDiary();
      if (!diary) return;
      try {
        await diary.connection.call((api) => api.deleteAccount(password));
      } catch (error) {
        const code = error instanceof ApiFailure && error.detail.code;
        // Perhaps only the reply was lost. Refreshes go on until one finds out.
        if (code === 'unreachable') void diary.fetcher.refresh();
        if (code !== 'account_deleted') throw error;
      }
      await end(diary, 'account_deleted');
    },
  };
}
