import type { Slot, Time } from '@/domain/records';

export interface ReminderScheduler {
  /** Until this is called, a reminder that falls due while the app is in front shows nothing. */
  showWhileInFront(): void;
  /** Replaces the slot's daily reminder, and returns its notification id. */
  schedule(slot: Slot, time: Time): Promise<string>;
  cancel(slot: Slot): Promise<void>;
  /** Also dismisses the reminders that were delivered. */
  cancelAll(): Promise<void>;
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Reports taps, beginning with one that started the app. Returns a function that stops it. */
  onTap(listener: (slot: Slot) => void): () => void;
}
