import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import type { Step } from '@/domain/records';

export function StepName({ name, slot }: Pick<Step, 'name' | 'slot'>): ReactElement {
  return (
    <Row>
      <Text>{name}</Text>
      <Text variant="small" tone="secondary" style={styles.slot}>
        {slot}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ slot: { flexShrink: 0 } });
