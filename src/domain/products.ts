import type { Product, ProductLabel, Step, StepKind } from './records';
import { kindOf } from './steps';
import { nameKey } from './text';
import type { ProductDraft } from './validation';

/**
 * The product to offer for a step that has none: that of the same step in the other routine, or
 * else the library's newest of its type.
 */
export function productToOffer(
  kind: StepKind,
  steps: readonly Step[],
  library: readonly Product[],
): ProductLabel | undefined {
  const used = steps.flatMap((step) => (kindOf(step.name) === kind ? step.products : []));
  if (used.length > 0) return used.find(({ type }) => type === kind) ?? used[0];
  const [newest] = library
    .filter(({ type }) => type === kind)
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
  if (!newest) return undefined;
  const key = nameKey(newest.name);
  const hasNamesake = library.some((other) => other !== newest && nameKey(other.name) === key);
  return { ...newest, hasNamesake };
}

/** A product that was entered a second time, with whatever that entry adds. */
export function enteredAgain(owned: Product, draft: ProductDraft): ProductDraft {
  return {
    name: owned.name,
    brand: owned.brand ?? '',
    type: owned.type === 'other' ? draft.type : owned.type,
    openedOn: draft.openedOn ?? owned.openedOn,
    notes: [...new Set([owned.notes, draft.notes.trim()])].join('\n'),
  };
}
