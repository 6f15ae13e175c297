import { asUtc } from '@/domain/dates';
import type { Day, Month, Time } from '@/domain/records';

/** Whatever the locale prefers, the calendar and the digits are those of the grid. */
const LIKE_THE_GRID = { timeZone: 'UTC', calendar: 'gregory', numberingSystem: 'latn' };

let locales: string[] | undefined;

/** Hermes ignores `calendar`. Where that gives a known date another year, the grid wins. */
function localesLikeTheGrid(): string[] {
  const year = new Intl.DateTimeFormat([], { year: 'numeric', ...LIKE_THE_GRID });
  return year.format(asUtc('2001-07-01')).includes('2001') ? [] : ['en-GB'];
}

function formatter<T>(
  options: Intl.DateTimeFormatOptions,
  toDate: (value: T) => Date,
): (value: T) => string {
  let built: Intl.DateTimeFormat | undefined;
  return (value) => {
    locales ??= localesLikeTheGrid();
    built ??= new Intl.DateTimeFormat(locales, { ...options, ...LIKE_THE_GRID });
    return built.format(toDate(value));
  };
}

const ofDay = (day: Day): Date => asUtc(day);
const ofMonth = (month: Month): Date => asUtc(`${month}-01`);
const ofTime = (time: Time): Date => asUtc('2001-01-01', time);
/** 2001 began on a Monday. */
const ofWeekday = (weekday: number): Date => asUtc(`2001-01-0${weekday}`);

/** Dates and times in the device's locale. */
export const format = {
  day: formatter({ weekday: 'long', day: 'numeric', month: 'long' }, ofDay),
  shortDay: formatter({ weekday: 'short', day: 'numeric', month: 'short' }, ofDay),
  fullDay: formatter({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }, ofDay),
  date: formatter({ day: 'numeric', month: 'long', year: 'numeric' }, ofDay),
  shortDate: formatter({ day: 'numeric', month: 'short', year: 'numeric' }, ofDay),
  dayOfMonth: formatter({ day: 'numeric', month: 'short' }, ofDay),
  month: formatter({ month: 'long', year: 'numeric' }, ofMonth),
  monthName: formatter({ month: 'long' }, ofMonth),
  shortMonthName: formatter({ month: 'short' }, ofMonth),
  weekday: formatter({ weekday: 'long' }, ofWeekday),
  shortWeekday: formatter({ weekday: 'short' }, ofWeekday),
  weekdayLetter: formatter({ weekday: 'narrow' }, ofWeekday),
  time: formatter({ hour: 'numeric', minute: '2-digit' }, ofTime),
};
