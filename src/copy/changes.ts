import type { Difference, StepChange } from '@/domain/changes';
import type { ProductLabel } from '@/domain/records';
import { nextDue } from '@/domain/repeats';
import { copy } from '.';
import { format } from './format';
import { everyFewDays, productWords, weekdaysLine } from './steps';

function swapWords(gained: ProductLabel[], lost: ProductLabel[]): string {
  const namesakes = gained.some(({ name }) => lost.some((other) => other.name === name));
  const [now, then] = [listed(gained, namesakes), listed(lost, namesakes)];
  if (now && then) return `${now}, in place of ${then}`;
  return now ? `Now with ${now}` : `No longer with ${then}`;
}

function listed(products: readonly ProductLabel[], withBrand = false): string {
  return products.map((product) => productWords(product, withBrand)).join(' and ');
}

function words(difference: Difference, { day, step }: StepChange): string {
  switch (difference.code) {
    case 'added':
      return step.products.length > 0 ? `Added, with ${listed(step.products)}` : 'Added';
    case 'removed':
      return 'Removed';
    case 'renamed':
      return `Renamed from ${difference.from}`;
    case 'paused':
      return copy.step.paused;
    case 'resumed':
      return 'Switched back on';
    case 'products':
      return swapWords(difference.gained, difference.lost);
    case 'days':
      return step.rhythm
        ? `${everyFewDays(step.rhythm.days)}, from ${format.dayOfMonth(nextDue(step.rhythm, day))}`
        : (weekdaysLine(step.activeDays) ?? copy.step.everyDay);
  }
}

/** "Zinc Fluid, in place of Sun Milk" */
export function changeWords(change: StepChange): string {
  return change.differences.map((difference) => words(difference, change)).join('. ');
}
