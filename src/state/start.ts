import { create } from 'zustand';
import { copy } from '@/copy';
import { openDatabase, read } from '@/db/connection';
import { NewerFormat } from '@/db/migrations';
import { readReminders } from '@/db/reminders';
import { readSettings } from '@/db/settings';
import { isOpenElsewhere } from '@/device/system';
import { logError } from '@/device/log';
import { monthOf } from '@/domain/dates';
import { syncClock } from './clock';
import { monthRead } from './history';
import { queryClient } from './queries';
import { readRoutines, useRoutines } from './routines';
import { finishErase } from './erase';
import { useReminders } from './reminders';
import { useSettings } from './settings';
import { tellNextScreen } from './toast';

export type Phase = 'opening' | 'ready' | 'broken' | 'newer' | 'elsewhere';

export const usePhase = create<Phase>(() => 'opening');

/** Opens the database and reads what the first screen needs. A failure never resets anything. */
export async function openApp(): Promise<void> {
  usePhase.setState('opening');
  try {
    const { today } = syncClock();
    await openDatabase(today);
    const [{ erasePending, ...settings }, reminders, routines] = await read((sql) =>
      Promise.all([readSettings(sql), readReminders(sql), readRoutines(sql)]),
    );
    if (settings.onboardedOn) await queryClient.fetchQuery(monthRead(monthOf(today)));
    if (erasePending && !(await finishErase())) tellNextScreen(copy.erase.unfinished);
    useSettings.setState(settings);
    useReminders.setState(reminders);
    useRoutines.setState(routines);
    usePhase.setState('ready');
  } catch (error) {
    logError(error);
    usePhase.setState(
      error instanceof NewerFormat ? 'newer' : isOpenElsewhere(error) ? 'elsewhere' : 'broken',
    );
  }
}
