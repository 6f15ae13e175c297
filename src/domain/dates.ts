import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import type { Day, Month, Time } from './records';

const EDIT_WINDOW_DAYS = 7;
const DAY_MS = 86_400_000;

/** The earliest date that the user can enter. */
export const FIRST_DAY: Day = '1900-01-01';

/** Local noon, which no daylight-saving change skips or repeats. */
function noon(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function shiftDay(day: Day, by: number): Day {
  return lightFormat(addDays(noon(day), by), 'yyyy-MM-dd');
}

export function weekdayOf(day: Day): number {
  return getISODay(noon(day));
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function shiftMonth(month: Month, by: number): Month {
  return lightFormat(addMonths(noon(`${month}-01`), by), 'yyyy-MM');
}

export function daysOf(month: Month): Day[] {
  const length = getDaysInMonth(noon(`${month}-01`));
  return Array.from({ length }, (_, i) => `${month}-${String(i + 1).padStart(2, '0')}`);
}

/** Bounds between which every date of the month sorts. */
export function rangeOf(month: Month): [first: Day, last: Day] {
  return [`${month}-01`, `${month}-31`];
}

/** The month as rows from Monday to Sunday, with null outside it. */
export function weeksOf(month: Month): (Day | null)[][] {
  const days = daysOf(month);
  const lead = weekdayOf(`${month}-01`) - 1;
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, column) => days[week * 7 + column - lead] ?? null),
  );
}

export function isEditable(day: Day, today: Day): boolean {
  return day === today || (day < today && daysApart(day, today) < EDIT_WINDOW_DAYS);
}

/**
 * A Date whose UTC fields are the given day and time. Formatters and pickers are set to UTC,
 * because Hermes' Date keeps its old offset after a time-zone change.
 */
export function asUtc(day: Day, time: Time = '12:00'): Date {
  // Format 1 let in years of five digits and more, which ISO 8601 writes with a sign.
  const date = day.length > FIRST_DAY.length ? `+${day.padStart(12, '0')}` : day;
  return new Date(`${date}T${time}:00Z`);
}

export function daysApart(first: Day, last: Day): number {
  return Math.round((asUtc(last).getTime() - asUtc(first).getTime()) / DAY_MS);
}

/** Whether the text is a date of the calendar, from 1900 on. */
export function isRealDay(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text) || text < FIRST_DAY) return false;
  return asUtc(text).getUTCDate() === Number(text.slice(8));
}
