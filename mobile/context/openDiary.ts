import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import type { Diary } from '@/sync/diary';
import { Observable } from '@/sync/observable';
import { stableView } from '@/sync/sameValue';
import { emptyState, type DiaryState } from '@/sync/state';

export const OpenDiaryContext = createContext<Diary | null>(null);

/** What a screen sees in its last render after a sign-out. */
const NOBODY = new Observable(emptyState({ uid: '', email: '', role: 'driver' }));

export function useOpenDiary(): Diary | null {
  return useContext(OpenDiaryContext);
}

/** Re-renders only when the selected value differs. `select` has to keep its identity between renders. */
export function useDiaryView<T>(select: (state: DiaryState) => T): T {
  const source = useOpenDiary()?.copy.state ?? NOBODY;
  const read = useMemo(() => stableView(source.get, select), [source, select]);
  return useSyncExternalStore(source.subscribe, read);
}

export function signedOut(): Promise<never> {
  return Promise.reject(new Error('Sign in again to do that.'));
}
