import { useEffect } from 'react';

let open = 0;

/** Marks a screen as holding unfinished work, which nothing may close. */
export function useUnsavedWork(dirty: boolean): void {
  useEffect(() => {
    if (!dirty) return;
    open += 1;
    return () => {
      open -= 1;
    };
  }, [dirty]);
}

export function hasUnsavedWork(): boolean {
  return open > 0;
}
