import type { Day } from './records';
import { dateProblem } from './validation';

export const PHOTO_SIDE = 2048;
export const THUMBNAIL_SIDE = 400;
export const JPEG_QUALITY = 0.85;
export const MAX_IMAGE_BYTES = 100_000_000;

export interface Size {
  width: number;
  height: number;
}

/** A picture as the camera or the library hands it over. */
export interface SourceImage extends Size {
  uri: string;
  fileSize?: number;
  /** Whatever its file says of when it was taken. */
  takenAt?: unknown;
}

/** A photo that is ready to save. It lives in memory only, as base64 JPEGs. */
export interface PreparedPhoto extends Size {
  full: string;
  thumbnail: string;
}

/** The calendar day that the camera recorded. Null if it is missing, zeroed or in the future. */
export function dayTaken({ takenAt }: SourceImage, today: Day): Day | null {
  const day = String(takenAt).slice(0, 10).replace(/[:/]/g, '-');
  return dateProblem(day, today) ? null : day;
}

/** The size with its long side at most `side`. Never larger than it was. */
export function fitWithin({ width, height }: Size, side: number): Size {
  const scale = Math.min(1, side / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function thumbnailName(fileName: string): string {
  return `thumb-${fileName}`;
}

export function filesOf(fileName: string): string[] {
  return [fileName, thumbnailName(fileName)];
}

/** A name that cannot lead out of the photo folder. */
export function isPhotoFileName(name: string): boolean {
  return /^[\w-]+\.jpg$/.test(name);
}

/** The photos to which these files belong, thumbnails included. */
export function photosAmong(files: readonly string[]): string[] {
  return [...new Set(files.filter(isPhotoFileName).map((name) => name.replace(/^thumb-/, '')))];
}

export type PhotoGap = 'missing' | 'unreadable';

/** How many photos a backup or a restore has to do without. */
export type PhotoGaps = Record<PhotoGap, number>;
