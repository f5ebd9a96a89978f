import * as Notifications from "expo-notifications";
import { Linking } from "react-native";
import type { LocalNotification, NotificationPermission, Notifier } from "../notifier";

const CHANNEL_ID = "booking-alerts";

export function createNativeNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  let lastReplacement = Promise.resolve();

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
    openSettings: () => Linking.openSettings(),

    replaceScheduled(notifications, channelName) {
      // One at a time: two interleaved replacements would leave notifications of both.
      const replace = () => replaceNotifications(notifications, channelName);
      lastReplacement = lastReplacement.then(replace, replace);
      return lastReplacement;
    },

    subscribeToTaps(listener) {
      function reportTap(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      }
      reportTap(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}

async function replaceNotifications(
  notifications: LocalNotification[],
  channelName: string,
): Promise<void> {
  // Android 13 shows its permission prompt only once a channel exists. On iOS this does nothing.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { fireTime, title, body, target } of notifications) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: target, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireTime,
        channelId: CHANNEL_ID,
      },
    });
  }
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  // Android reports "denied" before the first prompt, so `status` cannot tell the two apart.
  return canAskAgain ? "undetermined" : "denied";
}
