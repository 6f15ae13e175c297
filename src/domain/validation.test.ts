import { explain } from '@/copy/problems';
import { nameKey, search, sortKey } from './text';
import { validNote, validPhotoDetails, validProduct, validStep } from './validation';

const TODAY = '2027-01-04';

function problems(check) {
  try {
    check();
  } catch (error) {
    return Object.values(error.problems).filter(Boolean).map(explain);
  }
  return [];
}

const step = (name, others = [], values = {}) =>
  validStep(
    { name, activeDays: [1], ...values },
    others.map((name) => ({ name })),
    TODAY,
  );
const product = (values) =>
  validProduct({ name: 'Gel', brand: '', notes: '', openedOn: null, ...values }, [], TODAY);
const note = (body, date = TODAY, saved?) => validNote({ body, date, mood: null }, TODAY, saved);
const photo = (values) => validPhotoDetails({ date: TODAY, caption: '', ...values }, TODAY);

test.each([
  [' crème  RICHE', 'Crème Riche'],
  ['Cre\u0300me', 'Crème'],
  ['STRAẞE', 'Straße'],
  ['ＳＰＦ\u00a050', 'spf 50'],
  ['Kiehl’s', "kiehl's"],
  ['L´Eau', 'LʼEau'],
  ['', null],
])('%j is the same name as %j', (a, b) => expect(nameKey(a)).toBe(nameKey(b)));

test('accents make names differ', () => expect(nameKey('Creme')).not.toBe(nameKey('Crème')));

test.each([
  ['l’eau  CREME ', "Crème L'Eau"],
  ['leau', "Crème L'Eau"],
  ['elf', 'e.l.f.'],
  ['spf50', 'SPF 50+'],
  ['oil-free', '100% oil free'],
  ['100%', '100% oil free'],
  ['مرطب', 'مرطب'],
])('a search for %j finds %j', (query, name) => {
  const names = ["Crème L'Eau", 'e.l.f.', 'SPF 50+', '100% oil free', 'مرطب'];
  const items = names.map((name) => ({ name, keys: sortKey(name) }));
  expect(search(items, query)).toMatchObject([{ name }]);
});

test('names are tidied, and must be present and unique', () => {
  expect(step('  Eye \t cream ').name).toBe('Eye cream');
  expect(problems(() => step(' \u200b'))).toEqual(['Give the step a name.']);
  expect(problems(() => step('toner', ['Toner']))).toEqual([
    'This routine already has a step called Toner.',
  ]);
});

test.each([
  [40, step],
  [60, (name) => product({ name })],
  [60, (brand) => product({ brand })],
  [500, (notes) => product({ notes })],
  [2000, note],
  [200, (caption) => photo({ caption })],
])('a limit of %i counts an emoji as one character', (max, check) => {
  expect(problems(() => check(`${'🧴'.repeat(max)} `))).toEqual([]);
  expect(problems(() => check('🧴'.repeat(max + 1)))).toEqual([
    `This is 1 character over the limit of ${max}.`,
  ]);
});

test('a note cannot move to the future, but may keep a date that now lies there', () => {
  expect(problems(() => note('a', '2027-01-05'))).toEqual(['Choose today or an earlier date.']);
  expect(problems(() => note('a', '2027-01-05', { date: '2027-01-05' }))).toEqual([]);
});

test.each(['\u200b', ' \u2060\n\ufe0f', '\u3164', '\0', '\u202e\u00ad'])('%j is empty', (text) => {
  expect(problems(() => note(text))).toEqual(['Write something before saving.']);
  expect([photo({ caption: text }).caption, product({ notes: text }).notes]).toEqual([null, null]);
});

test('a NUL is dropped and cuts nothing short, and joiners stay', () => {
  expect([note('a\0b\n👩‍🔬').body, step('a\0b').name]).toEqual(['ab\n👩‍🔬', 'ab']);
});

test.each([
  ['0027-01-04', 'Choose a date from 1900 to today.'],
  ['12026-01-04', 'Choose a date from 1900 to today.'],
  ['1899-12-31', 'Choose a date from 1900 to today.'],
  ['2026-02-30', 'Choose a date from 1900 to today.'],
  ['2031-01-04', 'Choose today or an earlier date.'],
  ['1900-01-01', undefined],
])('the date %s, for a note, a photo and a product', (date, message) => {
  const checks = [() => note('a', date), () => photo({ date }), () => product({ openedOn: date })];
  expect(checks.map((check) => problems(check)[0])).toEqual(Array(3).fill(message));
});

test('a rhythm is 2 to 30 days from today or later, on every weekday', () => {
  const every = (days, from) => step('Retinoid', [], { rhythm: { days, from } });
  expect(every(30, TODAY).activeDays).toHaveLength(7);
  expect(problems(() => every(31, TODAY))).toEqual(['Choose from 2 to 30 days.']);
  expect(problems(() => every(2, '2027-01-03'))).toEqual(['Choose today or a later date.']);
});
