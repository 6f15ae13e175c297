import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { copy } from '@/copy';
import type { Tense } from '@/domain/checklist';
import type { ProductType } from '@/domain/records';
import { size, space } from '@/theme/measures';
import { useCramped } from '@/theme/type';
import { Icon } from '../Icon';
import { StepRail, StepTile, TickCircle } from '../stepParts';
import { Text } from '../Text';

interface Props {
  index: number;
  last: boolean;
  type: ProductType | null;
  name: string;
  /** What stands under the name, a line each. */
  details?: string;
  done: boolean;
  tense?: Tense;
}

function Outcome({ done }: { done: boolean }): ReactElement {
  const cramped = useCramped();
  if (done) return <Icon name="checkmark" size="large" tone="accent" />;
  if (cramped) return <Icon name="remove" size="large" tone="secondary" />;
  return (
    <Text variant="small" tone="secondary">
      {copy.checklist.notTicked}
    </Text>
  );
}

/** How one step of a checklist looks. */
export function StepLine(props: Props): ReactElement {
  const { index, last, type, name, details, done, tense = 'open' } = props;
  const cramped = useCramped();
  return (
    <View style={styles.row}>
      {!cramped && <StepRail index={index} last={last} done={done} />}
      {!cramped && <StepTile type={type} />}
      <View style={styles.words}>
        <Text variant="strong" tone={done && tense === 'open' ? 'secondary' : 'text'}>
          {name}
        </Text>
        {!!details && (
          <Text variant="small" tone="secondary">
            {details}
          </Text>
        )}
      </View>
      {tense === 'open' && <TickCircle on={done} />}
      {tense === 'past' && <Outcome done={done} />}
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
