import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { read } from '@/db/connection';
import { readEntryDays, readJournalDay, readJournalPage } from '@/db/journal';
import { readPhoto } from '@/db/photos';
import type { Day, JournalEntry, JournalFilter, Month, Photo } from '@/domain/records';
import { keyedRead, queryClient, useRead, type Answer, type Topic } from '@/state/core/queries';

const PAGE_SIZE = 20;

/** The timeline, newest first. `more` reads the next page, and one that fails leaves the others. */
export function useTimeline(filter: JournalFilter): Answer<JournalEntry[]> & { more: () => void } {
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetchNextPageError } =
    useInfiniteQuery(
      {
        queryKey: ['journal' satisfies Topic, 'timeline', filter],
        queryFn: ({ pageParam }) =>
          read((sql) => readJournalPage(sql, filter, PAGE_SIZE, pageParam)),
        initialPageParam: undefined as JournalEntry | undefined,
        getNextPageParam: (page) => page[PAGE_SIZE - 1],
        placeholderData: keepPreviousData,
      },
      queryClient,
    );
  const more = (): void => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  };
  return {
    data: data?.pages.flat(),
    error,
    retry: isFetchNextPageError ? more : () => void refetch(),
    more,
  };
}

export function useDayEntries(day: Day): Answer<JournalEntry[]> {
  return useRead(keyedRead(['journal', 'day', day], (sql) => readJournalDay(sql, day)));
}

export function useEntryDays(month: Month): Answer<Day[]> {
  return useRead(keyedRead(['journal', 'days', month], (sql) => readEntryDays(sql, month)));
}

/** Null once it is deleted. */
export function usePhoto(id: string): Answer<Photo | null> {
  return useRead(keyedRead(['journal', 'photo', id], (sql) => readPhoto(sql, id)));
}
