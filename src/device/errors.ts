/** The browser preview cannot do this. */
export class NeedsPhone extends Error {}

export type PhotoCause =
  'tooLarge' | 'unreadable' | 'storage' | 'camera' | 'library' | 'libraryDenied';

/** A picture could not be had, for a reason that the user can be told. */
export class PhotoFailure extends Error {
  constructor(
    readonly reason: PhotoCause,
    cause?: unknown,
  ) {
    super(reason, { cause });
  }
}

/** As SQLite, Android, iOS and the browser say it. */
export function isOutOfSpace(error: unknown): boolean {
  return /disk is full|ENOSPC|No space left|enough space|out of space|QuotaExceeded/i.test(
    String(error),
  );
}

/** SQLite could not write. In the browser, that is all that it says when storage is full. */
export function isRefusedWrite(error: unknown): boolean {
  return String(error).includes('disk I/O error');
}
