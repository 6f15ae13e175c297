import { localTime, type LocalTime } from '@/device/clock';
import type { Day } from '@/domain/records';
import { createStore } from './store';

export const useClock = createStore<LocalTime>(() => localTime());

export function useToday(): Day {
  return useClock((state) => state.today);
}

/** Brings the screens up to the device's clock. With `knownZone`, it builds no formatter. */
export function syncClock(knownZone?: string): LocalTime {
  const now = localTime(knownZone);
  const { today, hour, zone } = useClock.getState();
  if (now.today !== today || now.hour !== hour || now.zone !== zone) useClock.setState(now);
  return now;
}
