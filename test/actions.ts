// The app without its screens: the real stores and actions on real SQLite.
import { monthOf } from '@/domain/dates';
import { itemsOn, statusOn, tally } from '@/domain/history';
import { WEEKDAYS } from '@/domain/records';
import { beginJournal, chooseStarter } from '@/state/app/onboarding';
import { openApp } from '@/state/app/start';
import { syncClock } from '@/state/core/clock';
import { queryClient } from '@/state/core/queries';
import { historyShown, monthRead } from '@/state/records/history';
import { saveProduct } from '@/state/records/products';
import { useRoutines } from '@/state/records/routines';
import { deleteStep, saveStep } from '@/state/records/steps';
import { pickDay } from '@/state/view/pickedDay';
import { tapStep } from '@/state/view/taps';

export const jan = (day) => `2027-01-${String(day).padStart(2, '0')}`;

/** Sets the device's clock to a local time. The app has not noticed yet. */
export const setClock = (day, time = '09:00') => jest.setSystemTime(new Date(`${day}T${time}`));

export function goTo(day, time?) {
  setClock(day, time);
  syncClock();
}

export async function begin(am = 'basic', pm = 'blank') {
  await openApp();
  chooseStarter('AM', am);
  chooseStarter('PM', pm);
  await beginJournal();
}

export const stepsOf = (slot = 'AM') =>
  useRoutines.getState().steps.filter((step) => step.slot === slot);
export const names = (slot?) => stepsOf(slot).map((step) => step.name);
export const step = (name, slot?) => stepsOf(slot).find((other) => other.name === name);

/** Like a screen, it trusts a month that is in memory. */
export const history = async (day) =>
  historyShown(await queryClient.fetchQuery(monthRead(monthOf(day))));

export const items = async (day, slot = 'AM') =>
  itemsOn(await history(day), day).filter((item) => item.slot === slot);

export const due = async (day, slot?) => (await items(day, slot)).filter((item) => item.scheduled);

export const marker = async (day) => statusOn(await history(day), day);

/** Opens the day as Day detail does, and taps a step. */
export function tapOn(day, stepId, slot = 'AM') {
  pickDay('dayDetail', day);
  return tapStep({ view: 'dayDetail', day, slot }, { stepId });
}

export async function tap(day, ...stepNames) {
  for (const name of stepNames) {
    await tapOn(day, (await items(day)).find((item) => item.name === name).stepId);
  }
}

export const tapAll = async (day) => tap(day, ...(await due(day)).map((item) => item.name));

export async function count(day) {
  const { done, total } = tally(await items(day));
  return `${done} of ${total}`;
}

export function addStep(name, values = {}, slot = 'AM') {
  const fresh = { activeDays: WEEKDAYS, rhythm: null, paused: false, productIds: [] };
  return saveStep(slot, { name, ...fresh, place: stepsOf(slot).length, ...values });
}

export function editStep(name, values, slot = 'AM') {
  const { id, activeDays, rhythm, paused, products } = step(name, slot);
  const saved = { name, activeDays, rhythm, paused, productIds: products.map((p) => p.id) };
  return saveStep(slot, { ...saved, place: names(slot).indexOf(name), ...values }, id);
}

export const remove = (name) => deleteStep('AM', step(name).id);

export const productDraft = (name, brand = '') => ({
  name,
  brand,
  type: 'cleanser',
  openedOn: null,
  notes: '',
});

/** Returns its id. */
export const addProduct = async (name, values = {}) =>
  (await saveProduct({ ...productDraft(name), ...values })).value;

export const photoDraft = (values = {}) => ({
  image: { width: 1, height: 1, full: '', thumbnail: '' },
  date: jan(4),
  caption: '',
  area: 'face',
  ...values,
});
