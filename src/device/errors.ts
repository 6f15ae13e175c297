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
