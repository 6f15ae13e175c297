import { shiftDay } from '@/domain/dates';
import { WEEKDAYS, type Day, type ProductLabel, type Step } from '@/domain/records';
import { nextDue } from '@/domain/repeats';
import { copy } from '.';
import { format } from './format';

export const everyFewDays = (days: number): string => `Every ${days} days`;

/** Undefined for all seven. */
export function weekdaysLine(activeDays: readonly number[]): string | undefined {
  if (activeDays.length === WEEKDAYS.length) return undefined;
  if (activeDays.length > 1) return activeDays.map(format.shortWeekday).join(', ');
  return `Every ${activeDays.map(format.weekday).join()}`;
}

/** When a step repeats, unless that is every day. */
export function repeatLine({ activeDays, rhythm, paused }: Step, today: Day): string | undefined {
  if (paused) return copy.step.paused;
  if (rhythm) {
    const next = nextDue(rhythm, today);
    const near = { [today]: 'today', [shiftDay(today, 1)]: 'tomorrow' }[next];
    const date = next.slice(0, 4) === today.slice(0, 4) ? format.shortDay : format.shortDate;
    return `${everyFewDays(rhythm.days)}, next ${near ?? `on ${date(next)}`}`;
  }
  return weekdaysLine(activeDays);
}

/** A product's name, and its brand where that is needed to tell it from another. */
export function productWords(product: ProductLabel, withBrand = false): string {
  const { name, brand, hasNamesake } = product;
  return brand && (withBrand || hasNamesake) ? `${name} · ${brand}` : name;
}
