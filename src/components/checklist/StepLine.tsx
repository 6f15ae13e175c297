import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProductType } from '@/domain/records';
import { size, space } from '@/theme/measures';
import { useCramped } from '@/theme/type';
import { StepRail, StepTile, TickCircle } from '../stepParts';
import { Text } from '../Text';

interface Props {
  index: number;
  last: boolean;
  type: ProductType | null;
  name: string;
  details?: readonly string[];
  done: boolean;
  readOnly?: boolean;
}

function Detail({ text }: { text: string }): ReactElement {
  return (
    <Text variant="small" tone="secondary">
      {text}
    </Text>
  );
}

/** How one step of a checklist looks. */
export function StepLine(props: Props): ReactElement {
  const { index, last, type, name, details = [], done, readOnly } = props;
  const cramped = useCramped();
  return (
    <View style={styles.row}>
      {!cramped && <StepRail index={index} last={last} />}
      {!cramped && <StepTile type={type} />}
      <View style={styles.words}>
        <Text variant="strong" tone={done ? 'secondary' : 'text'}>
          {name}
        </Text>
        {details.map((detail, position) => (
          <Detail key={position} text={detail} />
        ))}
      </View>
      <TickCircle on={done} faded={readOnly} />
    </View>
  );
}

export const listCard = {
  gap: 0,
  paddingVertical: space.xs,
  paddingHorizontal: space.inner,
} as const;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.stepRow },
  words: { flex: 1, gap: space.hair, paddingVertical: space.sm },
});
