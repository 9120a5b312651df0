import type { Clock } from '@driver-health/core/time/instants';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { useMemo } from 'react';
import { Platform } from 'react-native';

/** `blocked` means refused, so that the way to notifications leads through the system's settings. */
export type NotificationAccess = 'granted' | 'askable' | 'blocked';

const TIP_CHANNEL = { id: 'daily-tip', name: 'Daily tip' };
const NEWSLETTER_CHANNEL = { id: 'newsletter', name: 'Newsletter' };

// Without a handler, a notification that arrives while the app is open is not shown at all.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a notification without sound.
    shouldPlaySound: Platform.OS === 'android',
    shouldSetBadge: false,
  }),
});

/** Expo Go on Android has no store of channels, and puts every notification in one of its own. */
const hasChannels = (): boolean => !isRunningInExpoGo();

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android' || !hasChannels()) return;
  for (const { id, name } of [TIP_CHANNEL, NEWSLETTER_CHANNEL]) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

function accessOf({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationAccess {
  if (status === 'granted') return 'granted';
  // Android's `granted` flag can stay true when notifications are switched off in its settings.
  return canAskAgain && !granted ? 'askable' : 'blocked';
}

export async function notificationAccess(): Promise<NotificationAccess> {
  return accessOf(await Notifications.getPermissionsAsync());
}

/** Shows the system's question, if it still has one to ask. */
export async function askForNotifications(): Promise<NotificationAccess> {
  // Android 13 asks only once a channel exists.
  await createChannels();
  return accessOf(await Notifications.requestPermissionsAsync()) === 'granted' ? 'granted' : 'blocked';
}

/** The fixed identifier makes a new time replace the old one. */
export async function scheduleTipReminder(clock: Clock | null): Promise<void> {
  await createChannels();
  if (clock === null) return Notifications.cancelScheduledNotificationAsync(TIP_CHANNEL.id);
  await Notifications.scheduleNotificationAsync({
    identifier: TIP_CHANNEL.id,
    content: { title: 'Your tip for today', body: 'Read it on your next break.' },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      ...(hasChannels() && { channelId: TIP_CHANNEL.id }),
      hour: Number(clock.slice(0, 2)),
      minute: Number(clock.slice(3)),
    },
  });
}

export async function announceIssue(issue: { id: string; title: string }): Promise<void> {
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: issue.id,
    content: { title: 'New newsletter', body: issue.title },
    trigger: hasChannels() ? { channelId: NEWSLETTER_CHANNEL.id } : null,
  });
}

/** The notification that was tapped, also one that started the app, until `forgetTap` is called. */
export function useTappedNotice(): { issueId: string | null } | null {
  const request = Notifications.useLastNotificationResponse()?.notification.request;
  return useMemo(
    () => (request ? { issueId: request.identifier === TIP_CHANNEL.id ? null : request.identifier } : null),
    [request],
  );
}

export function forgetTap(): void {
  Notifications.clearLastNotificationResponse();
}

export async function removeNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}
