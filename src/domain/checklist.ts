import { isEditable } from './dates';
import { itemsOn, routineOn, tally, type DayFacts, type DayItem, type Tally } from './history';
import type { Day, Slot } from './records';

/** The screen that shows a list. Day detail has every tick, under its saved name. */
export type ChecklistView = 'todayTab' | 'dayDetail';

/** Whether a day can be ticked, is history, or is still to come. */
export type Tense = 'open' | 'past' | 'future';

export function tenseOf(day: Day, today: Day): Tense {
  if (isEditable(day, today)) return 'open';
  return day < today ? 'past' : 'future';
}

/** One routine on one day, as it is shown. */
export interface Checklist {
  /** The scheduled steps. On a day that cannot be changed, its extras follow them. */
  items: DayItem[];
  /** What else can be ticked. */
  others: DayItem[];
  count: Tally;
  /** False if the routine had no steps at all, rather than none on this day. */
  hasSteps: boolean;
  /** A day before onboarding on which nothing was ticked. */
  beforeStart: boolean;
  tense: Tense;
}

export function checklistOn(
  history: DayFacts,
  day: Day,
  slot: Slot,
  view: ChecklistView,
): Checklist {
  const { today, onboardedOn } = history;
  const wholeDay = itemsOn(history, day);
  const tense = tenseOf(day, today);
  const inSlot = wholeDay.filter((item) => item.slot === slot);
  const listed =
    view === 'todayTab' && day === today
      ? inSlot.filter(
          (item) => item.scheduled || history.steps.some(({ id }) => id === item.stepId),
        )
      : inSlot.map((item) => ({ ...item, name: item.tickedAs }));
  const isOther = (item: DayItem): boolean => tense === 'open' && !item.scheduled;
  return {
    items: listed.filter((item) => !isOther(item)),
    others: listed.filter(isOther),
    count: tally(listed),
    hasSteps: listed.length > 0 || routineOn(history, day).some((step) => step.slot === slot),
    beforeStart: day < onboardedOn && day < today && !wholeDay.some((item) => item.done),
    tense,
  };
}

/** The steps that the day scheduled and that are still to do. */
export function stillOpen(items: readonly DayItem[]): DayItem[] {
  return items.filter((item) => item.scheduled && !item.done);
}
