import { oldestFirst, type JournalEntry } from './records';

export interface Page {
  /** Newest first. */
  entries: JournalEntry[];
  /** The entry that it was read up to, unless the journal ends here. */
  upTo?: JournalEntry;
}

/** The pages without the entry of this id, and with `entry` in its place if they reach that far. */
export function withEntry(pages: readonly Page[], id: string, entry?: JournalEntry): Page[] {
  const home = entry && pages.find(({ upTo }) => !upTo || oldestFirst(entry, upTo) > 0);
  return pages.map((page) => {
    const others = page.entries.filter((other) => other.id !== id);
    const entries =
      entry && page === home ? [...others, entry].sort((a, b) => oldestFirst(b, a)) : others;
    return { ...page, entries };
  });
}
