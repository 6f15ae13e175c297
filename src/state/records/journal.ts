import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { read, write } from '@/db/connection';
import { readEntryDays, readJournalDay, readJournalPage } from '@/db/journal';
import { readPhoto } from '@/db/photos';
import type { Sql } from '@/db/sql';
import {
  isPhoto,
  type Day,
  type JournalEntry,
  type JournalFilter,
  type Month,
  type Photo,
} from '@/domain/records';
import { withEntry, type Page } from '@/domain/timeline';
import {
  keyedRead,
  outdate,
  queryClient,
  reviseAnswers,
  useRead,
  type Answer,
  type Read,
  type Topic,
} from '@/state/core/queries';

const PAGE_SIZE = 20;
const TIMELINE: Topic = 'timeline';

async function readPage(filter: JournalFilter, after?: JournalEntry): Promise<Page> {
  const entries = await read((sql) => readJournalPage(sql, filter, PAGE_SIZE, after));
  return { entries, upTo: entries[PAGE_SIZE - 1] };
}

/**
 * One transaction that stores an entry, or with only an id, removes it. The timeline's pages take
 * the change without being read again, however many are loaded.
 */
export async function saveEntry(
  change: JournalEntry | Pick<JournalEntry, 'id'>,
  task: (sql: Sql) => Promise<void>,
): Promise<void> {
  await write(task);
  const entry = 'date' in change ? change : undefined;
  const hiddenBy = entry && isPhoto(entry) ? 'notes' : 'photos';
  reviseAnswers(TIMELINE, (timeline: InfiniteData<Page>, filter) => ({
    ...timeline,
    pages: withEntry(timeline.pages, change.id, filter === hiddenBy ? undefined : entry),
  }));
  // A page that is on its way would be added to the pages as they were.
  void queryClient.refetchQueries({ queryKey: [TIMELINE], fetchStatus: 'fetching' });
  await outdate(['journal']);
}

/** The timeline, newest first. `more` reads the next page, and one that fails leaves the others. */
export function useTimeline(filter: JournalFilter): Answer<JournalEntry[]> & { more: () => void } {
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetchNextPageError } =
    useInfiniteQuery(
      {
        queryKey: [TIMELINE, filter],
        queryFn: ({ pageParam }) => readPage(filter, pageParam),
        initialPageParam: undefined as JournalEntry | undefined,
        getNextPageParam: (page) => page.upTo,
        placeholderData: keepPreviousData,
      },
      queryClient,
    );
  const more = (): void => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  };
  return {
    data: data?.pages.flatMap((page) => page.entries),
    error,
    retry: isFetchNextPageError ? more : () => void refetch(),
    more,
  };
}

export function useDayEntries(day: Day): Answer<JournalEntry[]> {
  return useRead(keyedRead(['journal', 'day', day], (sql) => readJournalDay(sql, day)));
}

export function entryDaysRead(month: Month): Read<Day[]> {
  return keyedRead(['journal', 'days', month], (sql) => readEntryDays(sql, month));
}

export function useEntryDays(month: Month): Answer<Day[]> {
  return useRead(entryDaysRead(month));
}

/** Null once it is deleted. */
export function usePhoto(id: string): Answer<Photo | null> {
  return useRead(keyedRead(['journal', 'photo', id], (sql) => readPhoto(sql, id)));
}
