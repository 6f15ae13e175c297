import { confirmOwner } from '@/state/app/lock';
import { useRunOnce, type RunOnce } from './useRunOnce';

/**
 * For saving, restoring and erasing the journal. The prompt comes before the run begins, so one
 * that is never answered leaves its button working.
 */
export function useRunAsOwner(): RunOnce {
  const once = useRunOnce();
  return {
    ...once,
    run: async (task, isFinal) => ((await confirmOwner()) ? once.run(task, isFinal) : undefined),
  };
}
