import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { Problems } from '@/domain/validation';
import { useRunOnce, type RunOnce } from '../useRunOnce';

export interface Form<Draft> {
  draft: Draft;
  /** The fields that the user has set. */
  edits: Partial<Draft>;
  dirty: boolean;
  problems: Problems;
  saving: RunOnce;
  /** It is ignored from Save on, unless the save fails. */
  change: (values: Partial<Draft>) => void;
  showProblems: (problems: Problems) => void;
}

/** Lists are equal in any order. */
const same = (a: unknown, b: unknown): boolean =>
  Array.isArray(a) && Array.isArray(b) ? shallow(new Set(a), new Set(b)) : shallow(a, b);

/** An editor's draft. Any change clears the last save's problems, since it may have mended them. */
export function useForm<Draft extends object>(
  saved: Draft,
  start: Partial<Draft> = {},
): Form<Draft> {
  const [initial] = useState(saved);
  const [edits, setEdits] = useState(start);
  const draft = { ...initial, ...edits };
  const [problems, showProblems] = useState<Problems>({});
  const saving = useRunOnce();
  const { stageNow } = saving;
  const fields = Object.keys(initial) as (keyof Draft)[];
  return {
    draft,
    edits,
    dirty: fields.some((key) => !same(draft[key], initial[key])),
    problems,
    saving,
    showProblems,
    change: (values) => {
      if (stageNow() !== 'idle') return;
      setEdits((current) => ({ ...current, ...values }));
      showProblems({});
    },
  };
}
