const { DateTimeFormat } = Intl;

/** The formats on a device with this locale. Hermes drops the `calendar` option. */
function formatOn(deviceLocale, engine) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(
    (locales, options) =>
      new DateTimeFormat(locales?.length ? locales : deviceLocale, {
        ...options,
        ...(engine === 'Hermes' && { calendar: undefined }),
      }),
  );
  let format;
  jest.isolateModules(() => ({ format } = jest.requireActual('./format')));
  return format;
}

afterEach(() => jest.restoreAllMocks());

test.each(['fa-IR', 'ar-SA-u-ca-islamic-umalqura', 'th-TH', 'ja-JP-u-ca-japanese'])(
  'on Hermes in %s, a heading has the month and the day of the grid',
  (locale) => {
    const format = formatOn(locale, 'Hermes');
    expect([format.month('2027-01'), format.dayOfMonth('2027-01-20')]).toEqual([
      'January 2027',
      '20 Jan',
    ]);
  },
);

test.each([
  ['de-DE', 'Hermes', 'Januar 2027'],
  ['ja-JP', 'Hermes', '2027年1月'],
  ['ar-EG', 'Hermes', 'يناير 2027'],
  ['fa-IR', 'a browser', 'ژانویهٔ 2027'],
])('%s keeps its own words on %s', (locale, engine, month) => {
  expect(formatOn(locale, engine).month('2027-01')).toBe(month);
});
