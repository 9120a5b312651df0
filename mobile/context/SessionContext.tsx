import type { Role } from '@driver-health/core/choices';
import { router } from 'expo-router';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { claimStorage } from '@/storage/claimStorage';
import { device, onChanceToSync } from '@/sync/device';
import type { AccountActions } from '@/sync/accountActions';
import { Session, type Ending, type SessionState } from '@/sync/session';
import { standingOf } from '@/sync/views/profileViews';
import { useDialog } from './DialogContext';
import { OpenDiaryContext, useDiaryView } from './openDiary';
import { useToaster } from './ToasterContext';
import { useEarlierDiaryOffer } from './useEarlierDiaryOffer';

export interface SessionView extends AccountActions {
  status: SessionState['status'];
  role: Role | null;
  needsOnboarding: boolean;
  /** The e-mail of a user whose sign-in the server ended. */
  endedFor: string | null;
  /** Why the server ended it. */
  endedNotice: string | null;
}

const NOTICES: Record<Ending, string | null> = {
  signed_out: 'You were signed out. Sign in again, and anything that was waiting will be sent.',
  unknown:
    'The server no longer knows your sign-in, but your diary is kept on this device. Sign in again. If your account is gone, register with the same address and password to upload it.',
  account_deleted: 'The account has been deleted, and nothing of it is left on this device.',
  left: null,
  handed_over: null,
};

const SessionContext = createContext<SessionView | null>(null);

/** Runs the session, and pauses it while another browser tab has the diary open. */
function useRunningSession(): Session {
  const [session] = useState(() => new Session(device));
  const [turn, setTurn] = useState(0);
  const { choose } = useDialog();
  useEffect(() => {
    const stopWaking = onChanceToSync(session.isCutOff, () => session.wake());
    const release = claimStorage(async () => {
      release();
      await session.stop();
      await choose({
        title: 'Open in another tab',
        message: 'The diary runs in one tab at a time. Nothing is lost when you switch.',
        choices: [],
        cancelLabel: 'Use it here',
      });
      setTurn(turn + 1);
    });
    void session.start();
    return () => {
      stopWaking();
      release();
      void session.stop();
    };
  }, [session, turn, choose]);
  return session;
}

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useRunningSession();
  const state = useSyncExternalStore(session.state.subscribe, session.state.get);
  const diary = state.status === 'signedIn' ? state.diary : null;

  const { show, addNote, dismiss } = useToaster();
  useEffect(() => {
    if (!diary) return undefined;
    const review = { label: 'Review', onPress: () => router.navigate('/not-saved') };
    const stops = [
      diary.sender.delayed.subscribe(() => addNote('Saved on this device, will sync')),
      diary.sender.refused.subscribe((reason) =>
        show({ tone: 'error', text: `Not saved. ${reason}`, action: review }),
      ),
      // A toast can name a meal, and the next person at a shared tablet must not read it.
      session.state.subscribe(dismiss),
    ];
    return () => stops.forEach((stop) => stop());
  }, [session, diary, show, addNote, dismiss]);

  return (
    <OpenDiaryContext value={diary}>
      <SessionViewProvider state={state} actions={session.actions}>
        {children}
      </SessionViewProvider>
    </OpenDiaryContext>
  );
}

interface SessionViewProps {
  state: SessionState;
  actions: AccountActions;
  children: ReactNode;
}

function SessionViewProvider({ state, actions, children }: SessionViewProps): ReactNode {
  const { role, needsOnboarding } = useDiaryView(standingOf);
  useEarlierDiaryOffer();
  const view = useMemo<SessionView>(
    () => ({
      ...actions,
      status: state.status,
      role: state.status === 'signedIn' ? role : null,
      needsOnboarding,
      endedFor: state.status === 'signedOut' ? state.endedFor : null,
      endedNotice: state.status === 'signedOut' ? NOTICES[state.ending] : null,
    }),
    [actions, state, role, needsOnboarding],
  );
  return <SessionContext value={view}>{children}</SessionContext>;
}

export function useSession(): SessionView {
  return useContext(SessionContext)!;
}
