import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useThrottledCallback } from 'use-debounce';
import { useForm, type Form } from '@/components/editor/useForm';
import type { NoteDraft } from '@/domain/validation';
import { useJournalAccess } from '@/state/app/lock';
import { keepDraft } from '@/state/records/noteDrafts';

const KEEP_EVERY_MS = 700;

/** A note's form, whose unsaved changes are stored under `id` as they are made. */
export function useNoteForm(
  id: string,
  saved: NoteDraft,
  resumed: NoteDraft | null,
): Form<NoteDraft> {
  const form = useForm(saved, resumed ?? undefined);
  const { draft, edits, dirty, saving } = form;
  const [untouched] = useState(edits);
  const keep = useThrottledCallback(() => {
    if (saving.stageNow() === 'idle') keepDraft(id, dirty ? draft : null);
  }, KEEP_EVERY_MS);

  // A save that fails leaves the stage idle again, with its last changes still to keep.
  useEffect(() => {
    if (edits !== untouched && saving.stage === 'idle') keep();
  }, [edits, untouched, saving.stage, keep]);

  useEffect(() => {
    const leaving = AppState.addEventListener('change', keep.flush);
    return () => {
      leaving.remove();
      keep.flush();
    };
  }, [keep]);

  // A draft from before the app was closed is under the lock, and only its owner can discard it.
  const hidden = useJournalAccess() === 'locked' && !!resumed;
  return { ...form, dirty: dirty && !hidden };
}
