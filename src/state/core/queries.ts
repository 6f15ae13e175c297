import { useIsFocused } from '@react-navigation/native';
import {
  notifyManager,
  QueryCache,
  QueryClient,
  QueryObserver,
  queryOptions,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useCallback, useId, useMemo, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { read, write } from '@/db/connection';
import { isDamage } from '@/db/damage';
import type { Sql } from '@/db/sql';
import { logError } from '@/device/log';

/** The first part of every query's key. A write names the topics that it outdates. */
export type Topic = 'history' | 'steps' | 'products' | 'journal' | 'timeline' | 'once';

type Key = readonly [Topic, ...string[]];
export type Read<T> = UseQueryOptions<T, Error, T, Key>;

/** Only this app changes the database, so an answer holds until a write outdates it. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: logError }),
  defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
});

// The default waits for a timer, which on a phone is the next frame.
notifyManager.setScheduler(queueMicrotask);

export function keyedRead<T>(queryKey: Key, task: (sql: Sql) => Promise<T>): Read<T> {
  return queryOptions({ queryKey, queryFn: () => read(task) });
}

export interface Answer<T> {
  /** The latest answer. It stays while a newer one loads, and if that fails. */
  data: T | undefined;
  error: Error | null;
  retry: () => void;
}

export { isDamage };

/** A screen out of view is not redrawn for a new answer. It has the latest in its first frame back. */
export function useRead<T>(options: Read<T>): Answer<T> {
  const { data, error, refetch } = useQuery(
    useIsFocused() ? options : { ...options, notifyOnChangeProps: [] },
    queryClient,
  );
  return { data, error, retry: () => void refetch() };
}

/** Keeps an answer in memory, so that moving to it does not wait. Its arrival redraws nothing. */
export function useReadAhead<T>(options: Read<T>): void {
  useRead({ ...options, notifyOnChangeProps: [] });
}

/**
 * What `select` makes of an answer and a store together. It redraws only when that changes, and like
 * `useRead`, only in view. `options` must stay the same object for the same read.
 */
export function useSelection<T, State, Selected>(
  options: Read<T>,
  store: StoreApi<State>,
  select: (answer: T | undefined, state: State) => Selected,
): Selected {
  const focused = useIsFocused();
  const observer = useMemo(() => new QueryObserver(queryClient, options), [options]);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [observer, store].map((source) => source.subscribe(() => focused && redraw()));
      return () => stops.forEach((stop) => stop());
    },
    [observer, store, focused],
  );
  const selection = useShallow<void, Selected>(() =>
    select(observer.getCurrentResult().data, store.getState()),
  );
  return useSyncExternalStore(subscribe, selection);
}

/** Read when its component mounts, and never kept. No write needs to outdate it. */
export function useFreshRead<T>(task: (sql: Sql) => Promise<T>): Answer<T> {
  return useRead({ ...keyedRead(['once', useId()], task), gcTime: 0 });
}

/** For a write that knows what it did: changes a topic's answers without reading them again. */
export function reviseAnswers<T, Name extends string>(
  topic: Topic,
  revise: (answer: T, name: Name) => T,
): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const [itsTopic, name] = query.queryKey;
    const { data } = query.state;
    if (itsTopic !== topic || data === undefined) continue;
    const revised = revise(data as T, name as Name);
    if (revised !== data) query.setState({ data: revised });
  }
}

/** Reads again what is on screen and forgets the rest, so that no screen opens on an old answer. */
export async function outdate(topics: readonly Topic[]): Promise<void> {
  await Promise.all(
    topics.map((topic) => {
      queryClient.removeQueries({ queryKey: [topic], type: 'inactive' });
      return queryClient.invalidateQueries({ queryKey: [topic] });
    }),
  );
}

/** One transaction. It resolves once the screens have what it changed. */
export async function save<T>(
  outdated: readonly Topic[],
  task: (sql: Sql) => Promise<T>,
): Promise<T> {
  const result = await write(task);
  await outdate(outdated);
  return result;
}
