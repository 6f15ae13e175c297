// The production scheduler on expo-notifications' own JavaScript, with its native calls recorded.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import native from '../../node_modules/expo-notifications/build/NotificationScheduler';

jest.mock('../../node_modules/expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: jest.fn(async (identifier) => identifier),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => {}),
  requestPermissionsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

jest.mock('../../node_modules/expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock(
  '../../node_modules/expo-notifications/build/NotificationChannelGroupManager',
  () => ({}),
);
// Outside a phone the library takes itself for Expo Go, and warns about push.
jest.mock(
  '../../node_modules/expo-notifications/build/DevicePushTokenAutoRegistration.fx',
  () => ({}),
);

const { scheduler } = jest.requireActual('./reminders');
const android = Platform.OS === 'android';
const response = (slot) => ({ notification: { request: { content: { data: { slot } } } } });

test('a reminder is a daily trigger with a fixed identifier and its slot', async () => {
  expect(await scheduler.schedule('PM', '21:05')).toBe('reminder-PM');
  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith(
    'reminder-PM',
    expect.objectContaining({ data: { slot: 'PM' } }),
    { type: 'daily', hour: 21, minute: 5, channelId: 'reminders' },
  );
  await scheduler.cancel('PM');
  expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-PM');
});

test('cancelling all also dismisses the delivered ones', async () => {
  await scheduler.cancelAll();
  expect(native.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('Android has its channel before it asks, and only the status counts', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    expect(Notifications.setNotificationChannelAsync.mock.calls.length > 0).toBe(android);
    return { granted: true, status: 'denied' };
  });
  expect(await scheduler.requestPermission()).toBe(false);
});

test("a channel that is refused, as in Android's Expo Go, stops no reminder", async () => {
  Notifications.setNotificationChannelAsync.mockRejectedValue(new Error('null cannot be cast'));
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  expect(await scheduler.requestPermission()).toBe(true);
  expect(await scheduler.schedule('AM', '07:30')).toBe('reminder-AM');
});

test('the tap that started the app is reported and cleared, and so are later ones', () => {
  const slots = [];
  Notifications.getLastNotificationResponse.mockReturnValue(response('AM'));
  scheduler.onTap((slot) => slots.push(slot));
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(response('PM'));
  listener(response('other'));
  expect(slots).toEqual(['AM', 'PM']);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});

test('a reminder shows while the app is in front', async () => {
  expect(Notifications.setNotificationHandler).not.toHaveBeenCalled();
  scheduler.showWhileInFront();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});
