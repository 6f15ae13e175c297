import { useEffect, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAnnouncement } from '@/components/announce';
import { Button } from '@/components/Button';
import { useStartRestore } from '@/components/DataActions';
import { Guarded } from '@/components/Guarded';
import { Card } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { BackButton, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import type { ScreenProps } from '@/navigation/routes';
import { abandonRestore, installBackup, useRestore } from '@/state/app/restore';
import { useUnsavedWork } from '@/state/view/unsavedWork';
import { toStep, Working } from './Working';

function Holds({ date, counts }: { date: string; counts: string }): ReactElement {
  return (
    <Card gap="xs" {...useAnnouncement(`${date}. ${counts}`, true)}>
      <Text variant="strong">{date}</Text>
      <Text tone="secondary">{counts}</Text>
    </Card>
  );
}

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const now = useRestore(
    useShallow(({ now }) => (now.stage === 'checking' ? { ...now, part: toStep(now.part) } : now)),
  );
  const chooseAnother = useStartRestore();
  useUnsavedWork(now.stage !== 'refused');
  useEffect(() => abandonRestore, []);

  return (
    <Guarded top={<BackButton />}>
      <Screen top={<BackButton />}>
        <Text variant="page" heading={1}>
          {copy.restore.title}
        </Text>
        {now.stage === 'checking' && <Working label={copy.restore.checking} step={now.part} />}
        {now.stage === 'refused' && (
          <>
            <Notice text={`${copy.restore.causes[now.cause]} ${copy.restore.unchanged}`} />
            <Button label={copy.restore.another} onPress={chooseAnother} />
          </>
        )}
        {now.stage === 'ready' && (
          <>
            <Holds
              date={copy.restore.savedOn(format.date(now.savedOn))}
              counts={copy.restore.holds(now.holdings)}
            />
            <Text tone="secondary">{copy.restore.warning}</Text>
            <Button
              kind="destructive"
              label={copy.restore.confirm}
              onPress={() => void installBackup()}
            />
          </>
        )}
        {now.stage !== 'refused' && <Button label={copy.cancel} onPress={navigation.goBack} />}
      </Screen>
    </Guarded>
  );
}
