// A backup, which users call a copy, is a ZIP of the database, the photos, and a manifest that lists
// both with their checksums.
import type { Day } from '@/domain/records';
import type { Checksum } from './checksum';

export const MANIFEST = 'skincare-journal.json';
export const DATABASE = 'journal.db';
export const PHOTOS = 'photos/';
export const LAYOUT = 1;

export interface Manifest {
  layout: number;
  savedOn: Day;
  database: Checksum;
  photos: Record<string, Checksum>;
}
