import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Card, common, Row, Stack } from '@/components/layout';
import { StepTile } from '@/components/stepParts';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { starterSteps } from '@/copy/starters';
import { productWords } from '@/copy/steps';
import type { Step, StepKind } from '@/domain/records';
import { size, space } from '@/theme/measures';
import { useTextScale } from '@/theme/textScale';
import { useCramped } from '@/theme/type';
import { ProductOffer } from './ProductOffer';

interface Props {
  step: Step;
  kind: StepKind;
}

function Fact({ label, text }: { label: string; text: string }): ReactElement {
  const cramped = useCramped(size.line.factTable);
  const width = size.line.factLabel * useTextScale();
  return (
    <View style={!cramped && styles.fact}>
      <Text variant="smallStrong" tone="secondary" style={!cramped && [styles.label, { width }]}>
        {label}
      </Text>
      <Text style={!cramped && common.fill}>{text}</Text>
    </View>
  );
}

export function GuideCard({ step, kind }: Props): ReactElement {
  const cramped = useCramped();
  const { amount, lookFor } = starterSteps[kind];
  const { purpose, how } = starterSteps[kind][step.slot];
  return (
    <Card>
      <Row gap="md">
        {!cramped && <StepTile type={kind} />}
        <View style={common.fill}>
          <Text variant="sheet" heading={2}>
            {step.name}
          </Text>
          <Text variant="small" tone="secondary">
            {purpose}
          </Text>
        </View>
      </Row>
      <Stack gap="sm">
        <Fact label={copy.guide.how} text={how} />
        <Fact label={copy.guide.amount} text={amount} />
        <Fact label={copy.guide.lookFor} text={lookFor} />
      </Stack>
      {step.products.map((product) => (
        <Row key={product.id}>
          <Icon name="checkmark-circle" size="button" tone="accent" />
          <Text variant="control" tone="onWash">
            {productWords(product)}
          </Text>
        </Row>
      ))}
      {step.products.length === 0 && <ProductOffer stepId={step.id} kind={kind} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.sm },
  label: { paddingTop: space.xs },
});
