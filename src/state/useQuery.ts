import { useEffect, useState } from 'react';

export interface Query<T> {
  /** The latest answer. It stays while a newer one loads. */
  data: T | undefined;
  failed: boolean;
  retry: () => void;
}

/** Runs `load` again whenever it or `revision` changes, so pass a stable function. */
export function useQuery<T>(load: () => Promise<T>, revision: unknown): Query<T> {
  const [answer, setAnswer] = useState<{ data?: T; failed: boolean }>({ failed: false });
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let current = true;
    load().then(
      (data) => current && setAnswer({ data, failed: false }),
      () => current && setAnswer({ failed: true }),
    );
    return () => {
      current = false;
    };
  }, [load, revision, tries]);

  return { data: answer.data, failed: answer.failed, retry: () => setTries(tries + 1) };
}
