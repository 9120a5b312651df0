import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useSheetExit } from './useSheetExit';

/** Asks before the browser's own back, reload or close throws typed text away. */
export function useBrowserExitGuard(unsaved: boolean): void {
  const { leave, isFinished } = useSheetExit();
  const leaveAfterAsking = useEffectEvent(leave);
  const isSaved = useEffectEvent(isFinished);
  const focused = useIsFocused();
  useEffect(() => {
    if (!unsaved || !focused) return undefined;
    // On the browser's back the router resets itself, which no sheet can prevent. So leave as the arrow does.
    const stepBack = (event: NavigateEvent): void => {
      if (event.navigationType !== 'traverse' || !event.cancelable || isSaved()) return;
      event.preventDefault();
      leaveAfterAsking();
    };
    const listening = new AbortController();
    // Older browsers have no Navigation API.
    window.navigation?.addEventListener('navigate', stepBack, { signal: listening.signal });
    addEventListener('beforeunload', (event) => event.preventDefault(), { signal: listening.signal });
    return () => listening.abort();
  }, [unsaved, focused]);
}
