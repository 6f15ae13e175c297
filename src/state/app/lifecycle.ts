import { AppState, type AppStateStatus } from 'react-native';
import { everyMinute, instant } from '@/device/clock';
import { isFreshVisit, type Instant } from '@/domain/absence';
import { syncClock, useClock } from '@/state/core/clock';
import { remindersOnResume, rescheduleReminders } from '@/state/records/reminders';
import { leaveEditableDays, leaveUnattendedDays, shownDay } from '@/state/view/pickedDay';
import { showMonth } from '@/state/view/progress';
import { lastNight, showNow, useVisit } from '@/state/view/today';
import { returnToApp, useLock } from './lock';

function comeBack(left: Instant): void {
  const back = instant();
  returnToApp(left, back);
  leaveUnattendedDays();
  useVisit.setState({ on: useClock.getState().today });
  if (!isFreshVisit(left, back)) return;
  // People wait between the steps of last night's routine.
  if (shownDay('todayTab') !== lastNight()) showNow(left.wall);
  leaveEditableDays(lastNight());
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
      if (now.today !== before.today) showNow(left?.wall);
      if (now.zone !== before.zone) void rescheduleReminders();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
