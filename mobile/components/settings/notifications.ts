import type { Clock } from '@driver-health/core/time/instants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** `blocked` means that the system will not ask again, so only its settings can allow notifications. */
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

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const { id, name } of [TIP_CHANNEL, NEWSLETTER_CHANNEL]) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

function accessOf({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationAccess {
  // Android's `granted` flag stays true when notifications are switched off in its settings; `status` tells.
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export async function notificationAccess(): Promise<NotificationAccess> {
  return accessOf(await Notifications.getPermissionsAsync());
}

/** Shows the system's question, if it still has one to ask. Resolves to whether notifications are allowed. */
export async function askForNotifications(): Promise<boolean> {
  // Android 13 asks only once a channel exists.
  await createChannels();
  return accessOf(await Notifications.requestPermissionsAsync()) === 'granted';
}

/** The fixed identifier makes a new time replace the old one. */
export async function scheduleTipReminder(clock: Clock | null): Promise<void> {
  if (clock === null) return Notifications.cancelScheduledNotificationAsync(TIP_CHANNEL.id);
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: TIP_CHANNEL.id,
    content: { title: 'Your tip for today', body: 'Read it on your next break.' },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: TIP_CHANNEL.id,
      hour: Number(clock.slice(0, 2)),
      minute: Number(clock.slice(3)),
    },
  });
}

export async function announceIssue(issue: { id: string; title: string }): Promise<void> {
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: issue.id,
    content: { title: 'New newsletter', body: issue.title, data: { issueId: issue.id } },
    trigger: { channelId: NEWSLETTER_CHANNEL.id },
  });
}

/** Returns the function that stops listening. */
export function onIssueTapped(open: (issueId: string) => void): () => void {
  const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) => {
    const issueId = notification.request.content.data?.issueId;
    if (typeof issueId === 'string') open(issueId);
  });
  return () => subscription.remove();
}

export async function removeNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}
