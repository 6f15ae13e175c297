import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { common, Divider, Stack } from '@/components/layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { changeWords } from '@/copy/changes';
import { format } from '@/copy/format';
import type { StepChange } from '@/domain/changes';
import { space } from '@/theme/measures';
import { StepName } from './StepName';
import { useOpenDay } from './useOpenDay';

function ChangeLine({ change }: { change: StepChange }): ReactElement {
  const openDay = useOpenDay();
  const { name, slot } = change.step;
  const [date, words] = [format.dayOfMonth(change.day), changeWords(change)];
  return (
    <Tappable
      testID="step-change"
      aria-label={[name, slot, date, words].join(', ')}
      style={[common.row, styles.line]}
      onPress={() => openDay(change.day)}
    >
      <Stack gap="hair" style={common.fill}>
        <StepName name={name} slot={slot} />
        <Text variant="small" tone="secondary">{`${date} · ${words}`}</Text>
      </Stack>
      <Icon name="chevron-forward" size="button" tone="secondary" />
    </Tappable>
  );
}

export function WhatChanged({ changes }: { changes: readonly StepChange[] }): ReactElement | null {
  if (changes.length === 0) return null;
  return (
    <>
      <Text variant="label" tone="secondary" heading={2} style={styles.heading}>
        {copy.calendar.changes}
      </Text>
      {changes.map((change) => (
        <Fragment key={change.day + change.step.id}>
          <Divider />
          <ChangeLine change={change} />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.block, paddingBottom: space.sm },
  line: { gap: space.sm, paddingVertical: space.sm },
});
