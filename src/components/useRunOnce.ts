import { useState } from 'react';
import { createStore, useStore } from 'zustand';

type Stage = 'idle' | 'running' | 'done';

export interface RunOnce {
  stage: Stage;
  /** For an event that arrives before the screen has been redrawn. */
  stageNow: () => Stage;
  /** Runs the task only when idle. After a result that `isFinal` accepts, nothing runs again. */
  run: <T>(task: () => Promise<T>, isFinal?: (result: T) => boolean) => Promise<T | undefined>;
}

/** The stage of something that must not start twice, however often it is tapped. */
export function useRunOnce(): RunOnce {
  const [store] = useState(() => createStore<Stage>(() => 'idle'));
  const run: RunOnce['run'] = async (task, isFinal) => {
    if (store.getState() !== 'idle') return undefined;
    store.setState('running');
    const result = await task().catch((error) => {
      store.setState('idle');
      throw error;
    });
    store.setState(isFinal?.(result) ? 'done' : 'idle');
    return result;
  };
  return { stage: useStore(store), stageNow: store.getState, run };
}
