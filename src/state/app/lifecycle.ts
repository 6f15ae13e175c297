import { AppState, type AppStateStatus } from 'react-native';
import { everyMinute, instant } from '@/device/clock';
import { isFreshVisit, shouldLock, type Instant } from '@/domain/absence';
import { syncClock, useClock } from '@/state/core/clock';
import { remindersOnResume, rescheduleReminders } from '@/state/records/reminders';
import { leaveEditableDays, leaveUnattendedDays } from '@/state/view/pickedDay';
import { showMonth } from '@/state/view/progress';
import { revealNow } from '@/state/view/today';
import { returnToApp, useLock } from './lock';

function comeBack(left: Instant): void {
  const back = instant();
  returnToApp(shouldLock(left, back));
  leaveUnattendedDays();
  if (!isFreshVisit(left, back)) return;
  revealNow(left.wall);
  leaveEditableDays();
  showMonth(null);
}

/**
 * Follows the clock, the time zone and trips to the background. Returns a function that stops.
 * It must run outside React: Android remounts every screen when it rebuilds the activity, and a
 * crash unmounts them, while the lock has to keep time.
 */
export function watchDevice(): () => void {
  let left: Instant | null = null;

  const appState = AppState.addEventListener('change', (status: AppStateStatus) => {
    // `inactive` is not a trip away: Face ID and the notification shade cause it too.
    if (status === 'background') {
      left ??= instant();
      useLock.setState({ away: true });
    }
    if (status !== 'active') return;
    syncClock();
    if (left) comeBack(left);
    left = null;
    void remindersOnResume();
  });

  const stops = [
    () => appState.remove(),
    everyMinute(() => {
      syncClock();
      leaveUnattendedDays();
    }),
    useClock.subscribe((now, before) => {
      if (now.today !== before.today) revealNow(left?.wall ?? Date.now());
      if (now.zone !== before.zone) void rescheduleReminders();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
