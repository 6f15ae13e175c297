import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { BackButton, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useRunAsOwner } from '@/components/useRunAsOwner';
import { copy } from '@/copy';
import { nameKey } from '@/domain/text';
import { eraseEverything } from '@/state/app/erase';

export function EraseScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const { run } = useRunAsOwner();
  const word = nameKey(copy.erase.word);

  return (
    <Screen top={<BackButton />}>
      <Text variant="page" heading={1}>
        {copy.erase.title}
      </Text>
      <Text tone="secondary">{copy.erase.body}</Text>
      <Field
        label={copy.erase.field}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        problem={word.startsWith(nameKey(typed)) ? undefined : WRONG_WORD}
        onChangeText={setTyped}
      />
      <Button
        kind="destructive"
        label={copy.erase.confirm}
        disabled={nameKey(typed) !== word}
        onPress={() => void run(eraseEverything)}
      />
    </Screen>
  );
}

const WRONG_WORD = { code: 'wrongWord' } as const;
