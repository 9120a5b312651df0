import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { askForNotifications, notificationAccess, type NotificationAccess } from '@/services/notifications';

// One value for the whole app, so that a permission given in Settings reaches the reminder at once.
let known: NotificationAccess | null = null;
const listeners = new Set<() => void>();

function learn(access: NotificationAccess): void {
  // After one refusal, Android reports the same as before its first question.
  known = known === 'blocked' && access === 'askable' ? known : access;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  const check = (): void => void notificationAccess().then(learn);
  // The permission can change in the system's settings while the app is in the background.
  const returns = AppState.addEventListener('change', (state) => state === 'active' && check());
  listeners.add(listener);
  check();
  return () => {
    returns.remove();
    listeners.delete(listener);
    if (listeners.size === 0) known = null;
  };
}

/** Null until the system has answered. */
export function useNotificationAccess(): NotificationAccess | null {
  return useSyncExternalStore(subscribe, () => known);
}

export async function requestNotificationAccess(): Promise<void> {
  learn(await askForNotifications());
}
