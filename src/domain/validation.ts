// Each `valid…` returns the values to store, or throws `InvalidInput`. A name or a date that is
// already saved may stay as it is, even if it could not be entered now.
import { isRealDay } from './dates';
import { WEEKDAYS, type Day, type Note, type Photo, type Product, type Step } from './records';
import { RHYTHM_DAYS } from './repeats';
import { lengthOf, nameKey, tidyName, tidyText } from './text';

export interface TextRule {
  max: number;
  /** What is stored, and so what is measured. */
  tidy: (text: string) => string;
}

export const TEXT_RULES = {
  stepName: { max: 40, tidy: tidyName },
  productName: { max: 60, tidy: tidyName },
  brand: { max: 60, tidy: tidyName },
  productNotes: { max: 500, tidy: tidyText },
  noteBody: { max: 2000, tidy: tidyText },
  caption: { max: 200, tidy: tidyText },
} satisfies Record<string, TextRule>;

export interface StepDraft extends Pick<Step, 'name' | 'activeDays' | 'rhythm' | 'paused'> {
  productIds: readonly string[];
  /** How many of the routine's other steps come before it. */
  place: number;
}
export type ProductDraft = Pick<Product, 'name' | 'type' | 'openedOn'> & {
  brand: string;
  notes: string;
};
export type NoteDraft = Pick<Note, 'date' | 'body' | 'mood'>;
export type PhotoDetails = Pick<Photo, 'date' | 'area'> & { caption: string };

export type PlainProblem =
  | 'noStepName'
  | 'noWeekday'
  | 'badRhythm'
  | 'noProductName'
  | 'productExists'
  | 'noNote'
  | 'noPhoto'
  | 'cameraOpen'
  | 'unrealDate'
  | 'futureDate'
  | 'pastDate'
  | 'wrongWord';

export type Problem =
  | { code: PlainProblem }
  | { code: 'tooLong'; max: number; over: number }
  | { code: 'stepExists'; name: string };

/** The problem of each field that cannot be saved. */
export type Problems = Partial<Record<string, Problem>>;

export class InvalidInput extends Error {
  constructor(readonly problems: Problems) {
    super('Invalid input');
  }
}

function reject(problems: Problems): void {
  if (Object.values(problems).some(Boolean)) throw new InvalidInput(problems);
}

export function lengthProblem(rule: TextRule, text: string): Problem | undefined {
  const over = lengthOf(rule.tidy(text)) - rule.max;
  return over > 0 ? { code: 'tooLong', max: rule.max, over } : undefined;
}

function requiredProblem(rule: TextRule, text: string, code: PlainProblem): Problem | undefined {
  return rule.tidy(text) ? lengthProblem(rule, text) : { code };
}

/** For the date of something that has happened. */
export function dateProblem(date: Day | null, today: Day, saved?: Day | null): Problem | undefined {
  if (date === null || date === saved) return undefined;
  if (!isRealDay(date)) return { code: 'unrealDate' };
  return date > today ? { code: 'futureDate' } : undefined;
}

function repeatProblem(
  { activeDays, rhythm }: Pick<Step, 'activeDays' | 'rhythm'>,
  today: Day,
  saved?: Step,
): Problem | undefined {
  if (!rhythm) return activeDays.length === 0 ? { code: 'noWeekday' } : undefined;
  const { days, from } = rhythm;
  if (days < RHYTHM_DAYS.fewest || days > RHYTHM_DAYS.most) return { code: 'badRhythm' };
  if (from === saved?.rhythm?.from && days === saved.rhythm.days) return undefined;
  return isRealDay(from) && from >= today ? undefined : { code: 'pastDate' };
}

/** `others` are the routine's other steps in use. */
export function validStep(
  draft: StepDraft,
  others: readonly Pick<Step, 'name'>[],
  today: Day,
  saved?: Step,
): StepDraft {
  const name = TEXT_RULES.stepName.tidy(draft.name);
  const twin = name !== saved?.name && others.find((step) => nameKey(step.name) === nameKey(name));
  reject({
    name: twin
      ? { code: 'stepExists', name: twin.name }
      : requiredProblem(TEXT_RULES.stepName, name, 'noStepName'),
    repeat: repeatProblem(draft, today, saved),
  });
  return { ...draft, name, activeDays: draft.rhythm ? WEEKDAYS : [...draft.activeDays].sort() };
}

/** `namesakes` are the other products with the draft's name. */
export function validProduct(
  draft: ProductDraft,
  namesakes: readonly Pick<Product, 'brand'>[],
  today: Day,
  saved?: Product,
): Omit<Product, 'id' | 'createdAt'> {
  const name = TEXT_RULES.productName.tidy(draft.name);
  const brand = TEXT_RULES.brand.tidy(draft.brand) || null;
  const renamed = name !== saved?.name || brand !== saved.brand;
  const twin = renamed && namesakes.some((other) => nameKey(other.brand) === nameKey(brand));
  reject({
    name: twin
      ? { code: 'productExists' }
      : requiredProblem(TEXT_RULES.productName, name, 'noProductName'),
    brand: lengthProblem(TEXT_RULES.brand, draft.brand),
    openedOn: dateProblem(draft.openedOn, today, saved?.openedOn),
    notes: lengthProblem(TEXT_RULES.productNotes, draft.notes),
  });
  return { ...draft, name, brand, notes: TEXT_RULES.productNotes.tidy(draft.notes) || null };
}

export function validNote({ date, body, mood }: NoteDraft, today: Day, saved?: Note): NoteDraft {
  reject({
    date: dateProblem(date, today, saved?.date),
    body: requiredProblem(TEXT_RULES.noteBody, body, 'noNote'),
  });
  return { date, body: TEXT_RULES.noteBody.tidy(body), mood };
}

export function validPhotoDetails(
  { date, area, caption }: PhotoDetails,
  today: Day,
  saved?: Photo,
): Pick<Photo, 'date' | 'area' | 'caption'> {
  reject({
    date: dateProblem(date, today, saved?.date),
    caption: lengthProblem(TEXT_RULES.caption, caption),
  });
  return { date, area, caption: TEXT_RULES.caption.tidy(caption) || null };
}
