import { copy } from '@/copy';
import type { Day, Note, Product, Step } from './records';
import { lengthOf, nameKey, tidyName } from './text';

export interface TextRule {
  max: number;
  /** What is stored, and so what is measured. */
  tidy: (text: string) => string;
}

const trim = (text: string): string => text.trim();

export const TEXT_RULES = {
  stepName: { max: 40, tidy: tidyName },
  productName: { max: 60, tidy: tidyName },
  brand: { max: 60, tidy: tidyName },
  productNotes: { max: 500, tidy: trim },
  noteBody: { max: 2000, tidy: trim },
  caption: { max: 200, tidy: trim },
} satisfies Record<string, TextRule>;

export type StepDraft = Pick<Step, 'name' | 'activeDays'> & { productIds: readonly string[] };
export type ProductDraft = Pick<Product, 'name' | 'type' | 'openedOn'> & {
  brand: string;
  notes: string;
};
export type NoteDraft = Pick<Note, 'date' | 'body' | 'mood'>;

/** A message for each field that cannot be saved. */
export type Problems = Partial<Record<string, string>>;

export class InvalidInput extends Error {
  constructor(readonly problems: Problems) {
    super('Invalid input');
  }
}

function reject(problems: Problems): void {
  if (Object.values(problems).some(Boolean)) throw new InvalidInput(problems);
}

export function lengthProblem(rule: TextRule, text: string): string | undefined {
  const over = lengthOf(rule.tidy(text)) - rule.max;
  return over > 0 ? copy.invalid.tooLong(rule.max, over) : undefined;
}

export function weekdaysProblem(days: readonly number[]): string | undefined {
  return days.length === 0 ? copy.invalid.noWeekday : undefined;
}

/** Each `valid…` returns the values to store, or throws `InvalidInput`. */
export function validStep(draft: StepDraft, otherNames: readonly string[]): StepDraft {
  const name = TEXT_RULES.stepName.tidy(draft.name);
  const twin = otherNames.find((other) => nameKey(other) === nameKey(name));
  reject({
    name: !name
      ? copy.invalid.noStepName
      : twin
        ? copy.invalid.stepExists(twin)
        : lengthProblem(TEXT_RULES.stepName, name),
    activeDays: weekdaysProblem(draft.activeDays),
  });
  return { ...draft, name, activeDays: [...draft.activeDays].sort() };
}

export function validProduct(
  draft: ProductDraft,
  hasTwin: boolean,
): Omit<Product, 'id' | 'createdAt'> {
  const name = TEXT_RULES.productName.tidy(draft.name);
  reject({
    name: !name
      ? copy.invalid.noProductName
      : hasTwin
        ? copy.invalid.productExists
        : lengthProblem(TEXT_RULES.productName, name),
    brand: lengthProblem(TEXT_RULES.brand, draft.brand),
    notes: lengthProblem(TEXT_RULES.productNotes, draft.notes),
  });
  return {
    ...draft,
    name,
    brand: TEXT_RULES.brand.tidy(draft.brand) || null,
    notes: TEXT_RULES.productNotes.tidy(draft.notes) || null,
  };
}

/** After flying west a saved note may lie in the future. It can keep that date. */
export function validNote(draft: NoteDraft, today: Day, savedDate?: Day): NoteDraft {
  const body = TEXT_RULES.noteBody.tidy(draft.body);
  reject({
    body: body ? lengthProblem(TEXT_RULES.noteBody, body) : copy.invalid.noNote,
    date: draft.date > today && draft.date !== savedDate ? copy.invalid.futureDate : undefined,
  });
  return { ...draft, body };
}

export function validCaption(caption: string): string | null {
  reject({ caption: lengthProblem(TEXT_RULES.caption, caption) });
  return TEXT_RULES.caption.tidy(caption) || null;
}
