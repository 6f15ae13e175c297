import type { ReactElement } from 'react';
import { useAnnouncement } from '@/components/announce';
import { Card, Divider, Row, Stack } from '@/components/layout';
import { StepTile } from '@/components/stepParts';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import type { StarterPlan } from '@/domain/starters';
import { inUse, typeOf } from '@/domain/steps';

/** The routine as it will be, and what it loses. */
export function StarterPreview({ plan }: { plan: StarterPlan }): ReactElement {
  const result = inUse(plan.steps);
  const removed = plan.removed.length > 0 && copy.starter.removed(plan.removed);
  const names = result.map(({ name }) => name).join(', ') || copy.checklist.noSteps;
  const spoken = [`${copy.starter.result}: ${names}.`, removed].filter(Boolean).join(' ');
  return (
    <Card {...useAnnouncement(spoken)}>
      <Text variant="label" tone="onWash" heading={2}>
        {copy.starter.result}
      </Text>
      <Stack gap="sm" testID="plan-result">
        {result.map((step, index) => (
          <Row key={step.id} gap="md">
            <StepTile bare type={typeOf(step)} />
            <Text>{`${index + 1}. ${step.name}`}</Text>
          </Row>
        ))}
        {result.length === 0 && <Text tone="secondary">{copy.checklist.noSteps}</Text>}
      </Stack>
      {removed && (
        <>
          <Divider />
          <Text tone="secondary">{removed}</Text>
        </>
      )}
    </Card>
  );
}
