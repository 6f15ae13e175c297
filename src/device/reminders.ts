import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { copy } from '@/copy';
import { SLOTS, type Slot } from '@/domain/records';
import { logError } from './log';
import type { ReminderScheduler } from './reminderScheduler';

const CHANNEL = 'reminders';

/** Fixed, so that scheduling a slot again replaces its reminder. */
const identifier = (slot: Slot): string => `reminder-${slot}`;

/** Expo Go refuses the channel. Without it, reminders arrive on the library's fallback channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: copy.reminders.title,
    importance: Notifications.AndroidImportance.DEFAULT,
  }).catch(logError);
}

export const scheduler: ReminderScheduler = {
  showWhileInFront: () =>
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    }),

  async schedule(slot, time) {
    await createChannel();
    return Notifications.scheduleNotificationAsync({
      identifier: identifier(slot),
      content: { ...copy.reminders.notification[slot], sound: true, data: { slot } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
        channelId: CHANNEL,
      },
    });
  },

  cancel: (slot) => Notifications.cancelScheduledNotificationAsync(identifier(slot)),

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).status === 'granted';
  },

  hasPermission: async () => (await Notifications.getPermissionsAsync()).status === 'granted',

  onTap(listener) {
    const report = (response: Notifications.NotificationResponse | null): void => {
      const slot = SLOTS.find((s) => s === response?.notification.request.content.data?.slot);
      if (!slot) return;
      Notifications.clearLastNotificationResponse();
      listener(slot);
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
