import { nameKey, search, searchKey } from './text';
import { validCaption, validNote, validProduct, validStep } from './validation';

function problems(check) {
  try {
    check();
  } catch (error) {
    return Object.values(error.problems).filter(Boolean);
  }
  return [];
}

const step = (name, others = []) => validStep({ name, activeDays: [1], productIds: [] }, others);
const product = (values) => validProduct({ name: 'Gel', brand: '', notes: '', ...values }, false);
const note = (body, date = '2027-01-04', saved?) =>
  validNote({ body, date, mood: null }, '2027-01-04', saved);

test.each([
  [' crème  RICHE', 'Crème Riche'],
  ['Cre\u0300me', 'Crème'],
  ['STRAẞE', 'Straße'],
  ['ＳＰＦ\u00a050', 'spf 50'],
  ['', null],
])('%j is the same name as %j', (a, b) => expect(nameKey(a)).toBe(nameKey(b)));

test('accents make names differ, but search ignores them', () => {
  expect(nameKey('Creme')).not.toBe(nameKey('Crème'));
  const items = ["Crème L'Eau", '100% oil', 'a_b'].map((name) => ({
    name,
    searchKey: searchKey(name),
  }));
  const found = (query) => search(items, query).map((item) => item.name);
  expect(['l’eau  CREME ', '%', '_'].map(found)).toEqual([["Crème L'Eau"], ['100% oil'], ['a_b']]);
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
  [200, validCaption],
])('a limit of %i counts an emoji as one character', (max, check) => {
  expect(problems(() => check(`${'🧴'.repeat(max)} `))).toEqual([]);
  expect(problems(() => check('🧴'.repeat(max + 1)))).toEqual([
    `This is 1 character over the limit of ${max}.`,
  ]);
});

test('a note cannot move to the future, but may keep a date that now lies there', () => {
  expect(problems(() => note('a', '2027-01-05'))).toEqual(['Choose today or an earlier date.']);
  expect(problems(() => note('a', '2027-01-05', '2027-01-05'))).toEqual([]);
});
