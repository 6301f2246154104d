import type * as Notifications from 'expo-notifications';
import type { Notifier } from '.';

const FOREGROUND_BEHAVIOUR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function loadNotifications(): Promise<typeof Notifications> {
  const notifications = await import('expo-notifications');
  notifications.setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOUR) });
  return notifications;
}

export const notifier: Notifier = {
  isAllowed: async () => (await (await loadNotifications()).getPermissionsAsync()).granted,
  requestPermission: async () => (await (await loadNotifications()).requestPermissionsAsync()).granted,
  cancel: async (id) => (await loadNotifications()).cancelScheduledNotificationAsync(id),

  async schedule({ id, title, body, href, channel: { id: channelId, name } }, atMs) {
    const notifications = await loadNotifications();
    const { AndroidImportance, SchedulableTriggerInputTypes } = notifications;
    // Setting it each time keeps its name in the user's language. iOS has no channels, and ignores this.
    await notifications.setNotificationChannelAsync(channelId, { name, importance: AndroidImportance.HIGH });
    await notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { href } },
      trigger: atMs === null ? { channelId } : { type: SchedulableTriggerInputTypes.DATE, date: atMs, channelId },
    });
  },

  async watchTaps(open) {
    const notifications = await loadNotifications();
    const onTap = (response: Notifications.NotificationResponse | null): void => {
      const request = response?.notification.request;
      const href = request?.content.data?.href;
      if (!request || typeof href !== 'string') return;
      notifications.clearLastNotificationResponse();
      open(href, request.identifier);
    };
    // The tap that started the app came before anything listened.
    onTap(notifications.getLastNotificationResponse());
    const subscription = notifications.addNotificationResponseReceivedListener(onTap);
    return () => subscription.remove();
  },
};
