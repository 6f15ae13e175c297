import { AppState } from 'react-native';
import { everyMinute, instant } from '@/device/clock';
import { coverAppSwitcher } from '@/device/lock';
import { isFreshVisit, shouldLock, type Instant } from '@/domain/absence';
import { syncClock, useClock } from './clock';
import { returnToApp, useLock } from './lock';
import { checkReminderPermission, rescheduleReminders } from './reminders';
import { useSettings } from './settings';
import { revealNow } from './today';

/** Follows the clock, the time zone and trips to the background. Returns a function that stops. */
export function watchDevice(): () => void {
  let left: Instant | null = null;

  const appState = AppState.addEventListener('change', (status) => {
    // `inactive` is not a trip away: Face ID and the notification shade cause it too.
    if (status === 'background') {
      left ??= instant();
      useLock.setState({ away: true });
    }
    if (status !== 'active') return;
    syncClock();
    if (left) {
      const back = instant();
      returnToApp(shouldLock(left, back));
      if (isFreshVisit(left, back)) revealNow(left.wall);
      left = null;
    }
    void checkReminderPermission();
  });

  if (useSettings.getState().lockEnabled) void coverAppSwitcher(true);

  const stops = [
    () => appState.remove(),
    everyMinute(syncClock),
    useClock.subscribe((now, before) => {
      if (now.today !== before.today) revealNow(Date.now());
      if (now.zone !== before.zone) void rescheduleReminders();
    }),
    useSettings.subscribe((now, before) => {
      if (now.lockEnabled !== before.lockEnabled) void coverAppSwitcher(now.lockEnabled);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
