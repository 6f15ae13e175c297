import type { ReminderScheduler } from '@/device/reminderScheduler';

const initial = () => ({
  scheduled: {},
  calls: [],
  permitted: true,
  broken: false,
  listener: undefined,
  heldTap: undefined,
});

/** The in-memory scheduler's state. It records the calls, and `tap` fires a tap by hand. */
export const reminders = {
  ...initial(),
  reset: () => Object.assign(reminders, initial()),
  tap(slot) {
    if (reminders.listener) reminders.listener(slot);
    else reminders.heldTap = slot;
  },
};

export const scheduler: ReminderScheduler = {
  showWhileInFront: () => void reminders.calls.push('showWhileInFront'),
  async schedule(slot, time) {
    reminders.calls.push(`schedule ${slot} ${time}`);
    if (reminders.broken) throw new Error('Scheduling failed');
    reminders.scheduled[slot] = time;
    return `id-${slot}`;
  },
  async cancel(slot) {
    reminders.calls.push(`cancel ${slot}`);
    delete reminders.scheduled[slot];
  },
  async cancelAll() {
    reminders.calls.push('cancelAll');
    reminders.scheduled = {};
  },
  async requestPermission() {
    reminders.calls.push('requestPermission');
    return reminders.permitted;
  },
  hasPermission: async () => reminders.permitted,
  onTap(listener) {
    reminders.listener = listener;
    if (reminders.heldTap) listener(reminders.heldTap);
    reminders.heldTap = undefined;
    return () => (reminders.listener = undefined);
  },
};
