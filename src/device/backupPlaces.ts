import type { ByteSource } from '@/backup/zipReader';
import type { Sink } from '@/backup/zipWriter';

/** Stages the file that `fill` writes, and then puts it where the user chose. */
export type Destination = (stem: string, fill: (sink: Sink) => Promise<void>) => Promise<void>;

/** Lends the file that the user chose to a task. */
export type Origin = <T>(task: (source: ByteSource) => Promise<T>) => Promise<T>;
