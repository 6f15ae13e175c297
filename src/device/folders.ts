/**
 * The app's private folders. `incoming` holds a backup's photos until its database is in place, and
 * `erasing` has a file in it while the database is missing on purpose.
 */
export type Folder = 'photos' | 'incoming' | 'erasing';
