import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { BackButton, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { nameKey } from '@/domain/text';
import { eraseEverything } from '@/state/app/erase';

export function EraseScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const [busy, setBusy] = useState(false);
  const word = nameKey(copy.erase.word);

  const erase = async (): Promise<void> => {
    setBusy(true);
    await eraseEverything();
    setBusy(false);
  };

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
        disabled={busy || nameKey(typed) !== word}
        onPress={erase}
      />
    </Screen>
  );
}

const WRONG_WORD = { code: 'wrongWord' } as const;
