import pLimit from 'p-limit';
import { copy } from '@/copy';
import { write } from '@/db/connection';
import { writeReminder } from '@/db/reminders';
import { NeedsPhone } from '@/device/errors';
import { logError } from '@/device/log';
import { scheduler } from '@/device/reminders';
import { openExactAlarmSettings } from '@/device/system';
import { DEFAULT_REMINDERS, SLOTS, type Reminder, type Slot } from '@/domain/records';
import { attempt } from '@/state/core/attempt';
import { createStore } from '@/state/core/store';
import { notify, withdraw } from '@/state/core/toast';

interface Reminders extends Record<Slot, Reminder> {
  denied: boolean;
  /** The user was sent to the system's page for exact alarms, and is not back yet. */
  atAlarmSettings: boolean;
}

export const useReminders = createStore<Reminders>(() => ({
  ...DEFAULT_REMINDERS,
  denied: false,
  atAlarmSettings: false,
}));

const CAUSE = 'reminders';

const inTurn = pLimit(1);

function reportUnset(error: unknown): void {
  if (!(error instanceof NeedsPhone)) logError(error);
  notify({
    text: error instanceof NeedsPhone ? copy.reminders.needsPhone : copy.reminders.failed,
    cause: CAUSE,
  });
}

/** Asks for permission. A refusal shows the banner. */
export async function mayRemind(): Promise<boolean> {
  try {
    const granted = await scheduler.requestPermission();
    useReminders.setState({ denied: !granted });
    return granted;
  } catch (error) {
    reportUnset(error);
    return false;
  }
}

/** Tries to make the system match `wanted`, and returns what the system has afterwards. */
async function tellSystem(slot: Slot, wanted: Reminder, before: Reminder): Promise<Reminder> {
  let held = before;
  try {
    await scheduler.cancel(slot);
    held = { ...wanted, enabled: false, notificationId: null };
    if (wanted.enabled) {
      held = { ...wanted, notificationId: await scheduler.schedule(slot, wanted.time) };
    }
  } catch (error) {
    reportUnset(error);
  }
  return held;
}

async function apply(slot: Slot, change: Partial<Reminder>): Promise<void> {
  const before = useReminders.getState()[slot];
  const after = await tellSystem(slot, { ...before, ...change }, before);
  const fields = ['enabled', 'time', 'notificationId'] as const;
  if (fields.every((field) => after[field] === before[field])) return;
  const { ok } = await attempt(() => write((sql) => writeReminder(sql, slot, after)));
  useReminders.setState({ [slot]: ok ? after : await tellSystem(slot, before, after) });
}

/** The prompt stays outside the queue: if Android closes its window, it is never answered. */
export async function changeReminder(slot: Slot, change: Partial<Reminder>): Promise<void> {
  withdraw(CAUSE);
  if (!change.enabled || (await mayRemind())) await inTurn(() => apply(slot, change));
}

/** Switches reminders off if permission was withdrawn, and clears the banner once it is back. */
function checkReminderPermission(): Promise<void> {
  return inTurn(async () => {
    const state = useReminders.getState();
    const enabled = SLOTS.filter((slot) => state[slot].enabled);
    if (enabled.length === 0 && !state.denied) return;
    const denied = !(await scheduler.hasPermission());
    useReminders.setState({ denied });
    if (denied) for (const slot of enabled) await apply(slot, { enabled: false });
  }).catch(reportUnset);
}

/** Makes the system's reminders match the saved ones. Android's do not follow a zone change. */
export async function rescheduleReminders(): Promise<void> {
  await checkReminderPermission();
  await inTurn(async () => {
    for (const slot of SLOTS) await apply(slot, {});
  });
}

export function allowExactAlarms(): void {
  useReminders.setState({ atAlarmSettings: true });
  openExactAlarmSettings();
}

/** A reminder that was set before exact alarms were allowed stays inexact until it is set again. */
export function remindersOnResume(): Promise<void> {
  if (!useReminders.getState().atAlarmSettings) return checkReminderPermission();
  useReminders.setState({ atAlarmSettings: false });
  return rescheduleReminders();
}

export function cancelAllReminders(): Promise<void> {
  return inTurn(() => scheduler.cancelAll());
}

export function showRemindersWhileInFront(): void {
  scheduler.showWhileInFront();
}

export function onReminderTap(listener: (slot: Slot) => void): () => void {
  return scheduler.onTap(listener);
}
