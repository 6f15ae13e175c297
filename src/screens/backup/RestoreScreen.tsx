import { useEffect, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/Button';
import { useStartRestore } from '@/components/DataActions';
import { Guarded } from '@/components/Guarded';
import { Notice } from '@/components/Notice';
import { BackButton, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import type { ScreenProps } from '@/navigation/routes';
import { abandonRestore, useRestore } from '@/state/app/restore';
import { useUnsavedWork } from '@/state/view/unsavedWork';
import { BackupOffer, RepairOffer } from './offers';
import { toStep, Working } from './Working';

export function RestoreScreen({ navigation, route }: ScreenProps<'Restore'>): ReactElement {
  const now = useRestore(
    useShallow(({ now }) => (now.stage === 'checking' ? { ...now, part: toStep(now.part) } : now)),
  );
  const chooseAnother = useStartRestore();
  useUnsavedWork(now.stage !== 'refused');
  useEffect(() => abandonRestore, []);

  const repair = route.params.from === 'journal';
  const { title, checking } = repair ? copy.repair : copy.restore;
  const Offered = repair ? RepairOffer : BackupOffer;

  return (
    <Guarded top={<BackButton />}>
      <Screen top={<BackButton />}>
        <Text variant="page" heading={1}>
          {title}
        </Text>
        {now.stage === 'checking' && <Working label={checking} step={now.part} />}
        {now.stage === 'ready' && <Offered offer={now.offer} onConfirm={now.confirm} />}
        {now.stage === 'refused' ? (
          <>
            <Notice
              text={`${repair ? copy.repair.failed : copy.restore.causes[now.cause]} ${copy.restore.unchanged}`}
            />
            {!repair && <Button label={copy.restore.another} onPress={chooseAnother} />}
          </>
        ) : (
          <Button label={copy.cancel} onPress={navigation.goBack} />
        )}
      </Screen>
    </Guarded>
  );
}
