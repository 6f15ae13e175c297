const utc = (options: Intl.DateTimeFormatOptions): ((date: Date) => string) => {
  let formatter: Intl.DateTimeFormat | undefined;
  return (date) => {
    formatter ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
    return formatter.format(date);
  };
};

/** Dates and times in the device's locale. Each reads the Date's UTC fields: see `asUtc`. */
export const format = {
  day: utc({ weekday: 'long', day: 'numeric', month: 'long' }),
  fullDay: utc({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
  date: utc({ day: 'numeric', month: 'long', year: 'numeric' }),
  month: utc({ month: 'long', year: 'numeric' }),
  weekday: utc({ weekday: 'long' }),
  time: utc({ hour: 'numeric', minute: '2-digit' }),
};
