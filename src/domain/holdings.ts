import type { Day } from './records';

/** What a journal holds, in a backup or on this phone. */
export interface Holdings {
  /** Days with a tick. */
  days: number;
  notes: number;
  /** Those whose pictures are there. */
  photos: number;
  /** Its latest date. Null if it has not begun, and holds nothing. */
  upTo: Day | null;
}

export type JournalPart =
  'routines' | 'history' | 'products' | 'notes' | 'drafts' | 'photos' | 'settings';
