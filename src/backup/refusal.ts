export type RefusalCause =
  'notOurs' | 'nested' | 'cutShort' | 'altered' | 'damaged' | 'newer' | 'unsupported' | 'tooLarge';

/** A file is no backup that can be restored, or the journal is too large to become one. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalCause) {
    super(reason);
  }
}

/** fflate writes no ZIP of 4 GiB. Ten years of a photo a day come to about 2.3 GB and 7,300 entries. */
export const LIMITS = { bytes: 4e9, entries: 50_000, entryBytes: 250e6 } as const;
