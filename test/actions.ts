// The app without its screens: the real stores and actions on real SQLite.
import { monthOf } from '@/domain/dates';
import { WEEKDAYS } from '@/domain/records';
import { tally } from '@/domain/schedule';
import { loadMonth, syncClock, useChecklist } from '@/state/checklist';
import { selectItems, selectMarkers } from '@/state/days';
import { chooseStarter, finishOnboarding } from '@/state/onboarding';
import { deleteStep, saveStep } from '@/state/routines';
import { openApp } from '@/state/start';
import { tapStep } from '@/state/ticks';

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
  await finishOnboarding();
}

export const stepsOf = (slot = 'AM') =>
  useChecklist.getState().steps.filter((step) => step.slot === slot);
export const names = (slot?) => stepsOf(slot).map((step) => step.name);
export const step = (name, slot?) => stepsOf(slot).find((other) => other.name === name);

/** Like a screen, it trusts a month that is in memory. */
export async function show(month) {
  if (!(month in useChecklist.getState().months)) await loadMonth(month);
}

export async function items(day, slot = 'AM') {
  await show(monthOf(day));
  return selectItems(useChecklist.getState(), day, slot);
}

export async function tap(day, ...stepNames) {
  for (const name of stepNames) {
    await tapStep(day, 'AM', (await items(day)).find((item) => item.name === name).stepId);
  }
}

export const tapAll = async (day) => tap(day, ...(await items(day)).map((item) => item.name));

export async function count(day) {
  const { done, total } = tally(await items(day));
  return `${done} of ${total}`;
}

export async function marker(day) {
  await show(monthOf(day));
  return selectMarkers(useChecklist.getState(), monthOf(day))[Number(day.slice(8)) - 1];
}

export const addStep = (name, values = {}, slot = 'AM') =>
  saveStep(slot, { name, activeDays: WEEKDAYS, productIds: [], ...values });

export function editStep(name, values, slot = 'AM') {
  const { id, activeDays, products } = step(name, slot);
  return saveStep(slot, { name, activeDays, productIds: products.map((p) => p.id), ...values }, id);
}

export const remove = (name) => deleteStep('AM', step(name).id);

export const productDraft = (name, brand = '') => ({
  name,
  brand,
  type: 'cleanser',
  openedOn: null,
  notes: '',
});
