import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { BackButton, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useRunAsOwner } from '@/components/useRunAsOwner';
import { whenInFront } from '@/components/whenInFront';
import { copy } from '@/copy';
import type { ScreenProps } from '@/navigation/routes';
import { saveBackup } from '@/state/app/backup';
import { notify, tellNextScreen } from '@/state/core/toast';
import { useUnsavedWork } from '@/state/view/unsavedWork';
import { STEPS, toStep, Working } from './Working';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { stage, run } = useRunAsOwner();
  const [stopper, setStopper] = useState<AbortController>();
  const [step, setStep] = useState(0);
  const [shortfall, setShortfall] = useState<string>();
  useUnsavedWork(stage === 'running');
  useEffect(() => () => stopper?.abort(), [stopper]);

  const save = async (): Promise<void> => {
    const controller = new AbortController();
    setStopper(controller);
    setStep(0);
    setShortfall(undefined);
    const saved = await saveBackup(controller.signal, (part) => setStep(toStep(part)));
    if (!saved) return;
    const detail = copy.backup.shortfall(saved.journal, saved.gaps);
    // The user has left while the file was being delivered.
    if (controller.signal.aborted) return notify({ text: copy.backup.saved, detail });
    if (detail) return setShortfall(detail);
    await whenInFront(navigation);
    tellNextScreen(copy.backup.saved);
    navigation.goBack();
  };

  return (
    <Screen top={<BackButton />}>
      <Text variant="page" heading={1}>
        {copy.backup.title}
      </Text>
      <Text tone="secondary">{copy.backup.body}</Text>
      <Text tone="secondary">{copy.backup.where}</Text>
      <Text variant="control">{copy.backup.warning}</Text>
      {shortfall && <Notice text={shortfall} />}
      {stage === 'idle' ? (
        <Button kind="primary" label={copy.backup.confirm} onPress={() => void run(save)} />
      ) : (
        <>
          <Working label={copy.backup.saving} step={step} />
          {step < STEPS && <Button label={copy.cancel} onPress={() => stopper?.abort()} />}
        </>
      )}
    </Screen>
  );
}
