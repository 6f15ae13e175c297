import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Card, common, Divider, Row } from '@/components/layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import type { History } from '@/domain/history';
import { stepCounts } from '@/domain/month';
import type { Month } from '@/domain/records';
import { space } from '@/theme/measures';

interface Props {
  history: History | undefined;
  month: Month;
}

export function StepCounts({ history, month }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const counts = open && history ? stepCounts(history, month) : undefined;
  return (
    <Card style={styles.card}>
      <Tappable
        aria-label={copy.calendar.steps}
        aria-expanded={open}
        style={common.row}
        onPress={() => setOpen(!open)}
      >
        <Text variant="control" style={common.fill}>
          {copy.calendar.steps}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size="button" tone="secondary" />
      </Tappable>
      {counts?.map(({ stepId, name, slot, days }) => (
        <Fragment key={stepId}>
          <Divider />
          <Row accessible spread wrap testID="step-count" style={styles.line}>
            <Row>
              <Text>{name}</Text>
              <Text variant="small" tone="secondary" style={styles.slot}>
                {slot}
              </Text>
            </Row>
            <Text tone="secondary">{copy.calendar.days(days)}</Text>
          </Row>
        </Fragment>
      ))}
      {counts?.length === 0 && (
        <Text tone="secondary" style={styles.line}>
          {copy.calendar.noSteps}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  line: { paddingVertical: space.md, rowGap: 0 },
  slot: { flexShrink: 0 },
});
