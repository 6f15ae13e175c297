import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { BackButton, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import type { ScreenProps } from '@/navigation/routes';
import { saveBackup } from '@/state/app/backup';
import { tellNextScreen } from '@/state/core/toast';
import { useUnsavedWork } from '@/state/view/unsavedWork';
import { toStep, Working } from './Working';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const running = useRef<AbortController>(null);
  const [step, setStep] = useState<number>();
  const [rescued, setRescued] = useState(false);
  useUnsavedWork(step !== undefined);
  useEffect(() => () => running.current?.abort(), []);

  const save = async (): Promise<void> => {
    if (running.current) return;
    running.current = new AbortController();
    setStep(0);
    const saved = await saveBackup(running.current.signal, (part) => setStep(toStep(part)));
    running.current = null;
    setStep(undefined);
    setRescued(saved === 'rescued');
    if (saved !== 'saved') return;
    if (!navigation.isFocused()) return;
    tellNextScreen(copy.backup.saved);
    navigation.goBack();
  };

  return (
    <Screen top={<BackButton />}>
      <Text variant="page" heading={1}>
        {copy.backup.title}
      </Text>
      <Text tone="secondary">{copy.backup.body}</Text>
      <Text variant="control">{copy.backup.warning}</Text>
      {rescued && <Notice text={copy.backup.rescued} />}
      {step === undefined ? (
        <Button kind="primary" label={copy.backup.confirm} onPress={() => void save()} />
      ) : (
        <>
          <Working label={copy.backup.saving} step={step} />
          <Button label={copy.cancel} onPress={() => running.current?.abort()} />
        </>
      )}
    </Screen>
  );
}
