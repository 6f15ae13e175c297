import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Disclosure } from '@/components/Disclosure';
import { Card, Divider, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { changesIn } from '@/domain/changes';
import type { History } from '@/domain/history';
import { stepCounts } from '@/domain/month';
import type { Month } from '@/domain/records';
import { space } from '@/theme/measures';
import { StepName } from './StepName';
import { WhatChanged } from './WhatChanged';

interface Props {
  history: History | undefined;
  month: Month;
}

export function StepCounts({ history, month }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const counts = open && history ? stepCounts(history, month) : undefined;
  return (
    <Card style={styles.card}>
      <Disclosure label={copy.calendar.steps} open={open} onChange={setOpen}>
        <Text variant="control">{copy.calendar.steps}</Text>
      </Disclosure>
      {counts?.map(({ name, slot, days }) => (
        <Fragment key={slot + name}>
          <Divider />
          <Row accessible spread wrap testID="step-count" style={styles.line}>
            <StepName name={name} slot={slot} />
            <Text tone="secondary">{copy.calendar.days(days)}</Text>
          </Row>
        </Fragment>
      ))}
      {counts?.length === 0 && (
        <Text tone="secondary" style={styles.line}>
          {copy.calendar.noSteps}
        </Text>
      )}
      {open && history && <WhatChanged changes={changesIn(history, month)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  line: { paddingVertical: space.md, rowGap: 0 },
});
