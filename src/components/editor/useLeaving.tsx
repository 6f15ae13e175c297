import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { copy } from '@/copy';
import type { Outcome } from '@/state/core/attempt';
import { useUnsavedWork } from '@/state/view/unsavedWork';
import { ConfirmSheet, type Question } from '../ConfirmSheet';

export interface Removal extends Question {
  run: () => Promise<Outcome>;
}

interface Leaving {
  /** Runs a write once, however often it is tapped, and leaves the screen if it succeeds. */
  finish: <T>(write: () => Promise<Outcome<T>>, leave?: (value: T) => void) => Promise<void>;
  askToDelete: () => void;
  discardSheet: ReactNode;
  deleteSheet: ReactNode;
}

/** The ways out of a screen that writes: finishing, deleting, or discarding unsaved changes. */
export function useLeaving(dirty: boolean, removal?: Removal, onDiscard?: () => void): Leaving {
  const navigation = useNavigation();
  const stage = useRef<'editing' | 'writing' | 'done'>('editing');
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const [deleting, setDeleting] = useState(false);

  useUnsavedWork(dirty);
  usePreventRemove(dirty || deleting, ({ data }) => {
    if (stage.current === 'done') navigation.dispatch(data.action);
    else if (deleting) setDeleting(false);
    else if (stage.current === 'editing') setExit(exit ? null : data.action);
  });

  const finish: Leaving['finish'] = async (write, leave) => {
    if (stage.current !== 'editing') return;
    stage.current = 'writing';
    const outcome = await write();
    stage.current = outcome.ok ? 'done' : 'editing';
    if (!outcome.ok) setDeleting(false);
    else if (!navigation.isFocused()) return;
    else if (leave) leave(outcome.value);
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
        onConfirm={() => {
          onDiscard?.();
          navigation.dispatch(exit);
        }}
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
