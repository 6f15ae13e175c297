import { daysApart, shiftDay, weekdayOf } from './dates';
import type { Day, Rhythm, Step } from './records';

export const RHYTHM_DAYS = { fewest: 2, most: 30 } as const;

export function dueOn(day: Day, steps: readonly Step[]): Step[] {
  const weekday = weekdayOf(day);
  return steps.filter(({ activeDays, rhythm, paused }) => {
    if (paused) return false;
    if (!rhythm) return activeDays.includes(weekday);
    return day >= rhythm.from && daysApart(rhythm.from, day) % rhythm.days === 0;
  });
}

/** The first day of the rhythm that is not before `today`. */
export function nextDue({ days, from }: Rhythm, today: Day): Day {
  const beats = Math.max(0, Math.ceil(daysApart(from, today) / days));
  return shiftDay(from, beats * days);
}
