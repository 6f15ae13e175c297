import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { copy } from '@/copy';
import type { ProductType } from '@/domain/records';
import { size, space } from '@/theme/measures';
import { useTextScale } from '@/theme/textScale';
import { useCramped } from '@/theme/type';
import { Icon } from '../Icon';
import { StepRail, StepTile, TickCircle } from '../stepParts';
import { Text } from '../Text';

/** A circle to tick, what became of the step, or nothing on a day outside the journal. */
export type Mark = 'circle' | 'outcome' | 'none';

interface Props {
  /** Without it, the step has no number. */
  index?: number;
  last?: boolean;
  type: ProductType | null;
  name: string;
  /** What stands under the name, a line each. */
  details?: string;
  /** A word after the details. Its room is kept while it is empty, so that a tick wraps nothing. */
  tag?: string;
  done: boolean;
  mark?: Mark;
}

function Outcome({ done }: { done: boolean }): ReactElement {
  const cramped = useCramped();
  if (done) return <Icon name="checkmark" size="large" tone="accent" />;
  if (cramped) return <Icon name="close" size="large" tone="secondary" />;
  return (
    <Text variant="small" tone="secondary">
      {copy.checklist.notTicked}
    </Text>
  );
}

function Tagged({ details, tag }: Pick<Props, 'details' | 'tag'>): ReactElement {
  const minWidth = size.line.tag * useTextScale();
  return (
    <View style={styles.tagged}>
      {!!details && (
        <Text variant="small" tone="secondary">
          {details}
        </Text>
      )}
      <Text variant="small" tone="secondary" style={{ minWidth }}>
        {(details && tag ? `· ${tag}` : tag) || '\u00a0'}
      </Text>
    </View>
  );
}

/** How one step of a checklist looks. */
export function StepLine(props: Props): ReactElement {
  const { index, last, type, name, details, tag, done, mark = 'circle' } = props;
  const cramped = useCramped();
  return (
    <View style={styles.row}>
      {!cramped &&
        (index === undefined ? (
          <View style={styles.noNumber} />
        ) : (
          <StepRail index={index} last={last} done={done} />
        ))}
      {!cramped && <StepTile type={type} />}
      <View style={styles.words}>
        <Text variant="strong" tone={done && mark === 'circle' ? 'secondary' : 'text'}>
          {name}
        </Text>
        {tag !== undefined && <Tagged details={details} tag={tag} />}
        {tag === undefined && !!details && (
          <Text variant="small" tone="secondary">
            {details}
          </Text>
        )}
      </View>
      {mark === 'circle' && <TickCircle on={done} />}
      {mark === 'outcome' && <Outcome done={done} />}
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
  noNumber: { width: size.stepDot },
  tagged: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.xs },
  words: { flex: 1, gap: space.hair, paddingVertical: space.sm },
});
