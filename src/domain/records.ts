/** A local calendar date, `YYYY-MM-DD`. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;
/** A time of day, `HH:mm`. */
export type Time = string;

export const SLOTS = ['AM', 'PM'] as const;
export type Slot = (typeof SLOTS)[number];

/** ISO weekdays: 1 is Monday. */
export const WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

export const STARTER_KEYS = ['basic', 'hydrating', 'blank'] as const;
export type StarterKey = (typeof STARTER_KEYS)[number];

export const PRODUCT_TYPES = [
  'cleanser',
  'toner',
  'serum',
  'treatment',
  'moisturizer',
  'sunscreen',
  'oil',
  'mask',
  'other',
] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

/** The steps that starters have, each by the type of product that it takes. */
export type StepKind = Extract<ProductType, 'cleanser' | 'serum' | 'moisturizer' | 'sunscreen'>;

export const MOODS = ['calm', 'irritated', 'dry', 'oily', 'breakout', 'good'] as const;
export type Mood = (typeof MOODS)[number];

export const AREAS = ['face', 'left', 'right', 'other'] as const;
export type Area = (typeof AREAS)[number];

export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEMES)[number];

export const JOURNAL_FILTERS = ['all', 'notes', 'photos'] as const;
export type JournalFilter = (typeof JOURNAL_FILTERS)[number];

export type Source = 'today' | 'progress';

/** Where a note or a photo is begun, and the day that is on screen there, if any. */
export interface NewEntry {
  source: Source;
  day?: Day;
}

export interface Product {
  id: string;
  name: string;
  brand: string | null;
  type: ProductType;
  openedOn: Day | null;
  notes: string | null;
  createdAt: string;
}

export interface ProductLabel extends Pick<Product, 'id' | 'name' | 'brand' | 'type'> {
  /** Another product in the library has the same name. */
  hasNamesake: boolean;
}

/** Every so many calendar days, beginning on a date. */
export interface Rhythm {
  days: number;
  from: Day;
}

export interface Step {
  id: string;
  slot: Slot;
  name: string;
  /** A starter added it, and it still has its name. Any other step is the user's own. */
  fromStarter: boolean;
  /** Its place among the routine's steps. An archived step keeps its own. */
  position: number;
  activeDays: readonly number[];
  /** With a rhythm, `activeDays` is all seven. */
  rhythm: Rhythm | null;
  /** Scheduled on no day. Its rhythm runs on meanwhile. */
  paused: boolean;
  archived: boolean;
  products: readonly ProductLabel[];
}

export interface Tick {
  stepId: string;
  date: Day;
  slot: Slot;
  /** The step's name when it was ticked. */
  name: string;
}

export interface Note {
  id: string;
  date: Day;
  body: string;
  mood: Mood | null;
  source: Source;
  createdAt: string;
  updatedAt: string;
}

export interface Photo {
  id: string;
  date: Day;
  fileName: string;
  width: number;
  height: number;
  caption: string | null;
  area: Area;
  source: Source;
  createdAt: string;
}

export type JournalEntry = Note | Photo;

export function isPhoto(entry: JournalEntry): entry is Photo {
  return 'fileName' in entry;
}

const orderKey = (entry: JournalEntry): string => entry.date + entry.createdAt + entry.id;

/** Sorts by date, then by creation time. */
export function oldestFirst(a: JournalEntry, b: JournalEntry): number {
  return orderKey(a) < orderKey(b) ? -1 : 1;
}

export interface Reminder {
  enabled: boolean;
  time: Time;
  notificationId: string | null;
}

export const DEFAULT_REMINDERS: Record<Slot, Reminder> = {
  AM: { enabled: false, time: '07:30', notificationId: null },
  PM: { enabled: false, time: '21:30', notificationId: null },
};

export interface Settings {
  /** The local date of onboarding, or null before it. */
  onboardedOn: Day | null;
  lockEnabled: boolean;
  theme: ThemeChoice;
  backupSavedOn: Day | null;
}
