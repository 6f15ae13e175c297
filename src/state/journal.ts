import { useCallback, useRef, useState } from 'react';
import { read, write } from '@/db/connection';
import { readJournalDay, readJournalPage } from '@/db/journal';
import { readPhoto } from '@/db/photos';
import type { Sql } from '@/db/sql';
import type { Day, JournalEntry, JournalFilter, Photo } from '@/domain/records';
import { createStore } from './store';
import { useQuery, type Query } from './useQuery';

const PAGE_SIZE = 20;

const useRevision = createStore<number>(() => 0);

/** Saves a change to notes or photos, and makes every view of them read again. */
export async function editJournal(edit: (sql: Sql) => Promise<void>): Promise<void> {
  await write(edit);
  useRevision.setState((revision) => revision + 1);
}

interface Pages {
  filter: JournalFilter;
  revision: number;
  entries: JournalEntry[];
}

/** The timeline, newest first. `more` reads the next page. */
export function useTimeline(filter: JournalFilter): Query<JournalEntry[]> & { more: () => void } {
  const revision = useRevision();
  const [wanted, setWanted] = useState({ filter, size: PAGE_SIZE });
  const size = wanted.filter === filter ? wanted.size : PAGE_SIZE;
  const pages = useRef<Pages>(null);

  const load = useCallback(async () => {
    const last = pages.current;
    const have = last?.filter === filter && last.revision === revision ? last.entries : [];
    const missing = Math.max(0, size - have.length);
    const page = await read((sql) => readJournalPage(sql, filter, missing, have.at(-1)));
    pages.current = { filter, revision, entries: [...have, ...page] };
    return pages.current.entries;
  }, [filter, revision, size]);

  const query = useQuery(load, null);
  const more = (): void => {
    if (query.data && query.data.length >= size) setWanted({ filter, size: size + PAGE_SIZE });
  };
  return { ...query, more };
}

export function useDayEntries(day: Day): Query<JournalEntry[]> {
  const load = useCallback(() => read((sql) => readJournalDay(sql, day)), [day]);
  return useQuery(load, useRevision());
}

export function usePhoto(id: string): Query<Photo | undefined> {
  const load = useCallback(() => read((sql) => readPhoto(sql, id)), [id]);
  return useQuery(load, useRevision());
}
