import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { copy } from '@/copy';
import type { Outcome } from '@/state/core/attempt';
import { useUnsavedWork } from '@/state/view/unsavedWork';
import { ConfirmSheet, type Question } from '../ConfirmSheet';
import type { RunOnce } from '../useRunOnce';
import { whenInFront } from '../whenInFront';

export interface Removal extends Question {
  run: () => Promise<Outcome>;
}

interface Ways {
  dirty?: boolean;
  removal?: Removal;
  onDiscard?: () => void;
}

interface Leaving {
  /** Runs a write once, however often it is tapped, and leaves the screen if it succeeds. */
  finish: <T>(write: () => Promise<Outcome<T>>, leave?: (value: T) => void) => Promise<void>;
  askToDelete: () => void;
  discardSheet: ReactNode;
  deleteSheet: ReactNode;
}

/** The ways out of a screen that writes: finishing, deleting, or discarding unsaved changes. */
export function useLeaving(writing: RunOnce, { dirty, removal, onDiscard }: Ways = {}): Leaving {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const [deleting, setDeleting] = useState(false);
  const unsaved = dirty || writing.stage === 'running';

  useUnsavedWork(unsaved);
  usePreventRemove(unsaved || deleting, ({ data }) => {
    if (writing.stageNow() === 'running') return;
    if (writing.stageNow() === 'done') navigation.dispatch(data.action);
    else if (deleting) setDeleting(false);
    else setExit(exit ? null : data.action);
  });

  const finish: Leaving['finish'] = async (write, leave) => {
    const outcome = await writing.run(write, ({ ok }) => ok);
    if (!outcome) return;
    if (!outcome.ok) return setDeleting(false);
    await whenInFront(navigation);
    if (leave) leave(outcome.value);
    else navigation.goBack();
  };

  return {
    finish,
    askToDelete: () => setDeleting(true),
    discardSheet: exit && (
      <ConfirmSheet
        title={copy.editor.discardTitle}
        body={copy.editor.discardBody}
        confirm={copy.editor.discard}
        dismiss={copy.editor.keepEditing}
        onConfirm={() =>
          void finish(
            async () => ({ ok: true, value: onDiscard?.() }),
            () => navigation.dispatch(exit),
          )
        }
        onDismiss={() => setExit(null)}
      />
    ),
    deleteSheet: deleting && removal && (
      <ConfirmSheet
        {...removal}
        dismiss={copy.cancel}
        onConfirm={() => void finish(removal.run)}
        onDismiss={() => setDeleting(false)}
      />
    ),
  };
}
