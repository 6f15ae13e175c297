import { NeedsPhone } from './errors';
import type { ReminderScheduler } from './reminderScheduler';

/** A browser can ask for permission, but it cannot schedule a notification. */
export const scheduler: ReminderScheduler = {
  showWhileInFront: () => {},
  schedule: () => Promise.reject(new NeedsPhone()),
  cancel: async () => {},
  cancelAll: async () => {},
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  hasPermission: async () => Notification.permission === 'granted',
  onTap: () => () => {},
};
