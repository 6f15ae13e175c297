import { DEFAULT_REMINDERS, type Reminder, type Slot } from '@/domain/records';
import type { Sql, Stored } from './sql';

export async function readReminders(sql: Sql): Promise<Record<Slot, Reminder>> {
  const rows = await sql.getAllAsync<Stored<Reminder> & { slot: Slot }>(
    'SELECT * FROM reminders',
    [],
  );
  const reminders = { ...DEFAULT_REMINDERS };
  for (const { slot, ...row } of rows) reminders[slot] = { ...row, enabled: !!row.enabled };
  return reminders;
}

export async function writeReminder(sql: Sql, slot: Slot, reminder: Reminder): Promise<void> {
  await sql.runAsync(
    'REPLACE INTO reminders (slot, enabled, time, notificationId) VALUES (?, ?, ?, ?)',
    [slot, Number(reminder.enabled), reminder.time, reminder.notificationId],
  );
}
