import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { copy } from '@/copy';
import type { Outcome } from '@/state/core/attempt';
import { Button } from '../Button';
import { Guarded } from '../Guarded';
import { common, Row } from '../layout';
import { Screen } from '../Screen';
import { Text } from '../Text';
import type { Form } from './useForm';
import { useLeaving, type Removal } from './useLeaving';

interface Props<Draft, Saved> {
  title: string;
  form: Form<Draft>;
  save: (draft: Draft) => Promise<Outcome<Saved>>;
  /** Where to go after saving, if not back. */
  onSaved?: (saved: Saved) => void;
  onDiscard?: () => void;
  removal?: Removal;
  /** It shows a saved journal entry, so the lock covers it. */
  guarded?: boolean;
  whileLocked?: ReactNode;
  children: ReactNode;
}

export function EditorFrame<Draft, Saved>(props: Props<Draft, Saved>): ReactElement {
  const { title, form, save, onSaved, onDiscard, removal, guarded, whileLocked, children } = props;
  const navigation = useNavigation();
  const { finish, askToDelete, discardSheet, deleteSheet } = useLeaving(form.saving, {
    dirty: form.dirty,
    removal,
    onDiscard,
  });

  const write = async (): Promise<Outcome<Saved>> => {
    form.showProblems({});
    const outcome = await save(form.draft);
    if (!outcome.ok) form.showProblems(outcome.problems);
    return outcome;
  };

  const cancel = (
    <Button kind="quiet" label={copy.cancel} style={common.start} onPress={navigation.goBack} />
  );
  const screen = (
    <Screen
      busy={form.saving.stage !== 'idle'}
      sheet={discardSheet || deleteSheet}
      top={
        <Row spread>
          {cancel}
          <Button kind="compact" label={copy.save} onPress={() => void finish(write, onSaved)} />
        </Row>
      }
    >
      <Text variant="question" heading={1}>
        {title}
      </Text>
      {children}
      {removal && (
        <Button kind="quietDanger" icon="trash-outline" label={copy.delete} onPress={askToDelete} />
      )}
    </Screen>
  );

  return guarded ? (
    <Guarded top={cancel} sheet={discardSheet} otherwise={whileLocked}>
      {screen}
    </Guarded>
  ) : (
    screen
  );
}
