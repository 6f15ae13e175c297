import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { BackButton, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import type { ScreenProps } from '@/navigation/routes';
import { saveCopy } from '@/state/app/saveCopy';
import { tellNextScreen } from '@/state/core/toast';
import { useHoldDraft } from '@/state/view/drafts';
import { toStep, Working } from './Working';

export function SaveCopyScreen({ navigation }: ScreenProps<'SaveCopy'>): ReactElement {
  const running = useRef<AbortController>(null);
  const [step, setStep] = useState<number>();
  const [rescued, setRescued] = useState(false);
  useHoldDraft(step !== undefined);
  useEffect(() => () => running.current?.abort(), []);

  const save = async (): Promise<void> => {
    if (running.current) return;
    running.current = new AbortController();
    setStep(0);
    const saved = await saveCopy(running.current.signal, (part) => setStep(toStep(part)));
    running.current = null;
    setStep(undefined);
    setRescued(saved === 'rescued');
    if (saved !== 'saved') return;
    if (!navigation.isFocused()) return;
    tellNextScreen(copy.copies.saved);
    navigation.goBack();
  };

  return (
    <Screen top={<BackButton />}>
      <Text variant="page" heading={1}>
        {copy.copies.title}
      </Text>
      <Text tone="secondary">{copy.copies.body}</Text>
      <Text variant="control">{copy.copies.warning}</Text>
      {rescued && <Notice text={copy.copies.rescued} />}
      {step === undefined ? (
        <Button kind="primary" label={copy.copies.confirm} onPress={() => void save()} />
      ) : (
        <>
          <Working label={copy.copies.saving} step={step} />
          <Button label={copy.cancel} onPress={() => running.current?.abort()} />
        </>
      )}
    </Screen>
  );
}
