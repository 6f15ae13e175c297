import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { useLeaving } from '@/components/editor/useLeaving';
import { common, Stack } from '@/components/layout';
import { LoadFailed } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { StarterChooser } from '@/components/StarterChooser';
import { Text } from '@/components/Text';
import { useRunOnce } from '@/components/useRunOnce';
import { copy } from '@/copy';
import type { ScreenProps } from '@/navigation/routes';
import { useRoutines } from '@/state/records/routines';
import { changeStarter, useStarterPlan } from '@/state/records/starters';
import { StarterPreview } from './StarterPreview';

export function ChangeStarter({ route, navigation }: ScreenProps<'ChangeStarter'>): ReactElement {
  const { slot } = route.params;
  const [starter, setStarter] = useState(useRoutines((state) => state.starters[slot]));
  const { data: plan, error, retry } = useStarterPlan(slot, starter);
  const saving = useRunOnce();
  const { finish } = useLeaving(saving);

  // The button follows the list of changes, so that it is never pressed with the list out of view.
  return (
    <Screen
      busy={saving.stage !== 'idle'}
      top={
        <Button kind="quiet" label={copy.cancel} style={common.start} onPress={navigation.goBack} />
      }
    >
      <Stack gap="sm">
        <Text variant="question" heading={1}>
          {copy.starter.change}
        </Text>
        <Text tone="secondary">{copy.starter.changeHint(slot)}</Text>
      </Stack>
      <StarterChooser slot={slot} value={starter} onChange={setStarter} />
      <LoadFailed error={error} retry={retry} />
      {plan && (
        <>
          <StarterPreview plan={plan} />
          <Button
            kind="primary"
            label={copy.starter.use}
            onPress={() => void finish(() => changeStarter(slot, starter))}
          />
        </>
      )}
    </Screen>
  );
}
