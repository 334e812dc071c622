import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Channel, LocalNotifications, Permission } from './types';

// Without a handler, a notification that is due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  // Android's `status` is "denied" before anyone has been asked.
  return canAskAgain ? 'unasked' : 'denied';
}

function createChannel({ id, name, urgent }: Channel): Promise<unknown> {
  const { AndroidAudioUsage, AndroidImportance } = Notifications;
  return Notifications.setNotificationChannelAsync(id, {
    name,
    importance: urgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    audioAttributes: { usage: urgent ? AndroidAudioUsage.ALARM : AndroidAudioUsage.NOTIFICATION },
    enableVibrate: true,
  });
}

export const localNotifications: LocalNotifications = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  askPermission: async (channel) => {
    // Android asks only once the app has a channel.
    await createChannel(channel);
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),
  show: async ({ id, title, body, channel, link, at }) => {
    await createChannel(channel);
    const channelId = channel.id;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: link === null ? {} : { link },
        sound: true,
        interruptionLevel: channel.urgent ? 'timeSensitive' : 'active',
      },
      trigger:
        at === undefined
          ? { channelId }
          : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
    });
  },
  cancel: async (id) => {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  onOpen: (open) => {
    const follow = (response: Notifications.NotificationResponse | null): void => {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(link);
    };
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
