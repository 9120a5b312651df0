import { ACTIVE_TAB_KEY } from './keys';
import { newId } from './newId';

/** Tabs share one storage, so only the last to claim it runs. Returns the way to stop watching. */
export function claimStorage(onTakenOver: () => void): () => void {
  const mine = newId();
  const check = (): void => {
    const holder = localStorage.getItem(ACTIVE_TAB_KEY);
    if (holder !== null && holder !== mine) onTakenOver();
  };
  try {
    localStorage.setItem(ACTIVE_TAB_KEY, mine);
  } catch {
    // Storage is blocked or full; the first write that matters says so.
    return () => undefined;
  }
  // A page that comes back from the back-forward cache has missed its storage events.
  const events = ['storage', 'pageshow'];
  events.forEach((name) => window.addEventListener(name, check));
  return () => events.forEach((name) => window.removeEventListener(name, check));
}
