import type { ReactElement } from 'react';
import { Card, Stack } from '@/components/layout';
import { BackButton, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { somethingNew } from '@/copy/starters';
import { kindOf } from '@/domain/steps';
import type { ScreenProps } from '@/navigation/routes';
import { useStepsOf } from '@/state/records/routines';
import { GuideCard } from './GuideCard';

export function GuideScreen({ route }: ScreenProps<'Guide'>): ReactElement {
  const { slot } = route.params;
  const steps = useStepsOf(slot);
  return (
    <Screen top={<BackButton />}>
      <Stack gap="xs">
        <Text variant="question" heading={1}>
          {copy.guide.title[slot]}
        </Text>
        <Text tone="secondary">{copy.guide.caution}</Text>
      </Stack>
      {steps.map((step) => {
        const kind = kindOf(step.name);
        return kind && <GuideCard key={step.id} step={step} kind={kind} />;
      })}
      <Card>
        <Text variant="sheet" heading={2}>
          {somethingNew.title}
        </Text>
        {somethingNew.advice.map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </Card>
    </Screen>
  );
}
