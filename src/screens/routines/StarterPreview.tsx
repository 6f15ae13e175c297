import type { ReactElement } from 'react';
import { useAnnouncement } from '@/components/announce';
import { Card, Divider, Row, Stack } from '@/components/layout';
import { StepTile } from '@/components/stepParts';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { bothNames, formerName } from '@/copy/steps';
import type { Step } from '@/domain/records';
import type { StarterPlan } from '@/domain/starters';
import { inUse, typeOf } from '@/domain/steps';

const PARTS = ['kept', 'added', 'removed'] as const;
const TONES = { kept: 'secondary', added: 'done', removed: 'danger' } as const;

/** A renamed step has a comma of its own. */
function list(steps: readonly Step[]): string {
  return steps.map(bothNames).join(steps.some(formerName) ? '; ' : ', ') || copy.starter.nothing;
}

/** The routine as it will be, and what changes on the way there. */
export function StarterPreview({ plan }: { plan: StarterPlan }): ReactElement {
  const result = inUse(plan.steps);
  const spoken = PARTS.map((part) => `${copy.starter[part]}: ${list(plan[part])}`).join('. ');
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
      <Divider />
      {PARTS.map((part) => (
        <Row key={part} spread wrap testID={`plan-${part}`}>
          <Text variant="label" tone={TONES[part]}>
            {copy.starter[part]}
          </Text>
          <Text>{list(plan[part])}</Text>
        </Row>
      ))}
      {plan.removed.length > 0 && (
        <Text variant="small" tone="secondary">
          {copy.starter.removedHint}
        </Text>
      )}
    </Card>
  );
}
