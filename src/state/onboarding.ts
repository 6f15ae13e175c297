import { write } from '@/db/connection';
import { writeReminder } from '@/db/reminders';
import { readSettings, writeOnboardedOn } from '@/db/settings';
import {
  DEFAULT_REMINDERS,
  SLOTS,
  type Reminder,
  type Slot,
  type StarterKey,
} from '@/domain/records';
import { attempt, type Outcome } from './attempt';
import { readChecklist, syncClock, useChecklist } from './checklist';
import { mayRemind, useReminders } from './reminders';
import { applyStarter } from './routines';
import { useSettings } from './settings';
import { createStore } from './store';

interface Choices {
  starters: Record<Slot, StarterKey>;
  reminders: Record<Slot, Reminder>;
}

/** In memory only, so closing the app midway leaves nothing behind. */
export const useOnboarding = createStore<Choices>(() => ({
  starters: { AM: 'basic', PM: 'basic' },
  reminders: DEFAULT_REMINDERS,
}));

export function chooseStarter(slot: Slot, starter: StarterKey): void {
  useOnboarding.setState(({ starters }) => ({ starters: { ...starters, [slot]: starter } }));
}

export async function chooseReminder(slot: Slot, change: Partial<Reminder>): Promise<void> {
  if (change.enabled && !(await mayRemind())) return;
  useOnboarding.setState(({ reminders }) => ({
    reminders: { ...reminders, [slot]: { ...reminders[slot], ...change } },
  }));
}

/** Saves every choice in one transaction. Reminders are scheduled once Today is on screen. */
export function finishOnboarding(): Promise<Outcome> {
  return attempt(async () => {
    const { starters, reminders } = useOnboarding.getState();
    const today = syncClock();
    const saved = await write(async (sql) => {
      if ((await readSettings(sql)).onboardedOn) return null;
      for (const slot of SLOTS) {
        await applyStarter(sql, slot, starters[slot], today);
        await writeReminder(sql, slot, reminders[slot]);
      }
      await writeOnboardedOn(sql, today);
      return readChecklist(sql, today);
    });
    if (!saved) return;
    useChecklist.setState(saved);
    useReminders.setState(reminders);
    useSettings.setState({ onboardedOn: today });
  });
}
