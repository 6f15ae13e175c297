import { create } from 'zustand';
import { copy } from '@/copy';
import { openDatabase, read } from '@/db/connection';
import { NewerFormat } from '@/db/migrations';
import { readReminders } from '@/db/reminders';
import { readSettings } from '@/db/settings';
import { isOpenElsewhere } from '@/device/system';
import { readChecklist, syncClock, useChecklist } from './checklist';
import { finishErase } from './erase';
import { useReminders } from './reminders';
import { useSettings } from './settings';
import { notify } from './toast';

export type Phase = 'opening' | 'ready' | 'broken' | 'newer' | 'elsewhere';

export const usePhase = create<Phase>(() => 'opening');

/** Opens the database and reads what the first screen needs. A failure never resets anything. */
export async function openApp(): Promise<void> {
  usePhase.setState('opening');
  try {
    await openDatabase();
    const today = syncClock();
    const [{ erasePending, ...settings }, reminders, checklist] = await read((sql) =>
      Promise.all([readSettings(sql), readReminders(sql), readChecklist(sql, today)]),
    );
    if (erasePending && !(await finishErase())) notify(copy.erase.unfinished);
    useSettings.setState(settings);
    useReminders.setState(reminders);
    useChecklist.setState(checklist);
    usePhase.setState('ready');
  } catch (error) {
    usePhase.setState(
      error instanceof NewerFormat ? 'newer' : isOpenElsewhere(error) ? 'elsewhere' : 'broken',
    );
  }
}
