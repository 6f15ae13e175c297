import { useEffect, useState } from 'react';

export interface Query<T> {
  /** The latest answer. It stays while a newer one loads. */
  data: T | undefined;
  failed: boolean;
  retry: () => void;
}

/** Runs `load` again whenever it or `revision` changes, so pass a stable function. */
export function useQuery<T>(load: () => Promise<T>, revision: unknown): Query<T> {
  // Two states, so that an answer that changes nothing redraws nothing.
  const [data, setData] = useState<T>();
  const [failed, setFailed] = useState(false);
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let current = true;
    const settle = (answer: T | undefined, failure: boolean): void => {
      if (!current) return;
      setData(answer);
      setFailed(failure);
    };
    load().then(
      (answer) => settle(answer, false),
      () => settle(undefined, true),
    );
    return () => {
      current = false;
    };
  }, [load, revision, tries]);

  return { data, failed, retry: () => setTries(tries + 1) };
}
