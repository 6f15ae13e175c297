import { recordVersion } from '@/db/history';
import { writeReminder } from '@/db/reminders';
import { readSettings, writeOnboardedOn } from '@/db/settings';
import { monthOf } from '@/domain/dates';
import {
  DEFAULT_REMINDERS,
  SLOTS,
  type Reminder,
  type Slot,
  type StarterKey,
} from '@/domain/records';
import { attempt, type Outcome } from '@/state/core/attempt';
import { syncClock } from '@/state/core/clock';
import { queryClient, save } from '@/state/core/queries';
import { createStore } from '@/state/core/store';
import { monthRead } from '@/state/records/history';
import { mayRemind, useReminders } from '@/state/records/reminders';
import { readRoutines, useRoutines } from '@/state/records/routines';
import { useSettings } from '@/state/records/settings';
import { applyStarter } from '@/state/records/starters';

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
export function beginJournal(): Promise<Outcome> {
  return attempt(async () => {
    const { starters, reminders } = useOnboarding.getState();
    const { today } = syncClock();
    const saved = await save(['history'], async (sql) => {
      if ((await readSettings(sql)).onboardedOn) return null;
      for (const slot of SLOTS) {
        await applyStarter(sql, slot, starters[slot]);
        await writeReminder(sql, slot, reminders[slot]);
      }
      await writeOnboardedOn(sql, today);
      await recordVersion(sql, today);
      return readRoutines(sql);
    });
    if (!saved) return;
    await queryClient.prefetchQuery(monthRead(monthOf(today)));
    useRoutines.setState(saved);
    useReminders.setState(reminders);
    useSettings.setState({ onboardedOn: today });
  });
}
