import type * as ExpoNotifications from 'expo-notifications';
import { inTurn } from '../lib/inTurn';
import type { Reminders } from '../lib/services/wear';

/** Identifies both the notification and its Android channel. Scheduling under the same id replaces the notification. */
const REMINDER_ID = 'service-reminder';

export function createReminders(notifications: typeof ExpoNotifications): Reminders {
  const runSerially = inTurn();

  // Without a handler, a notification that arrives while the app is in the foreground is dropped.
  notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  /** A no-op on iOS. Android 13 shows the permission prompt only once a channel exists. */
  const ensureChannel = () =>
    notifications.setNotificationChannelAsync(REMINDER_ID, {
      name: 'Service reminder',
      importance: notifications.AndroidImportance.DEFAULT,
    });

  return {
    async requestPermission() {
      await ensureChannel();
      return (await notifications.requestPermissionsAsync()).granted;
    },

    schedule: ({ weekday, hour, title, body }) =>
      runSerially(async () => {
        await ensureChannel();
        await notifications.scheduleNotificationAsync({
          identifier: REMINDER_ID,
          content: { title, body },
          trigger: {
            type: notifications.SchedulableTriggerInputTypes.WEEKLY,
            channelId: REMINDER_ID,
            // expo-notifications numbers weekdays from 1 for Sunday.
            weekday: weekday + 1,
            hour,
            minute: 0,
          },
        });
      }),

    cancel: () =>
      runSerially(async () => {
        await notifications.cancelScheduledNotificationAsync(REMINDER_ID);
        await notifications.dismissNotificationAsync(REMINDER_ID);
      }),

    addTapListener(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null) {
        if (response?.notification.request.identifier !== REMINDER_ID) return;
        notifications.clearLastNotificationResponse();
        listener();
      }
      handleResponse(notifications.getLastNotificationResponse());
      const subscription = notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
