import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { DataActions, useStartRestore } from '@/components/DataActions';
import { BackButton, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { startOver } from '@/device/system';
import { openApp, useStart } from '@/state/app/start';

/** The ways out of a journal that will not open, or that has opened with a part damaged. */
export function RecoveryScreen(): ReactElement {
  const { phase } = useStart();
  const opened = phase === 'ready';
  const trouble = opened ? 'partlyDamaged' : phase === 'damaged' ? phase : 'broken';
  const { title, body } = copy.start[trouble];
  const repair = useStartRestore('journal');
  return (
    <Screen top={opened && <BackButton />}>
      <Text variant="page" heading={1}>
        {title}
      </Text>
      <Text tone="secondary">{body}</Text>
      {trouble !== 'broken' && <Button kind="primary" label={copy.repair.title} onPress={repair} />}
      {!opened && (
        <Button
          kind={trouble === 'broken' ? 'primary' : 'secondary'}
          label={copy.tryAgain}
          onPress={() => startOver(openApp)}
        />
      )}
      <DataActions saveHint={copy.backup.rescueHint} />
    </Screen>
  );
}
