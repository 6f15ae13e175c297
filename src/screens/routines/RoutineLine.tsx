import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { StepTile } from '@/components/stepParts';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { webOnly } from '@/components/webOnly';
import { copy } from '@/copy';
import { productWords, repeatLine } from '@/copy/steps';
import type { Step } from '@/domain/records';
import { typeOf } from '@/domain/steps';
import { useToday } from '@/state/core/clock';
import { moveStep } from '@/state/records/steps';
import { themed } from '@/theme/colors';
import { radius, size, space, stroke } from '@/theme/measures';
import { useCramped } from '@/theme/type';

const MOVE_UP = { name: 'moveUp', label: copy.step.moveUp };
const MOVE_DOWN = { name: 'moveDown', label: copy.step.moveDown };

interface Props {
  step: Step;
  first: boolean;
  last: boolean;
  lifted: boolean;
  onDrag: () => void;
}

/** One row of the card that the list's header opens and its footer closes. */
export function RoutineLine({ step, first, last, lifted, onDrag }: Props): ReactElement {
  const styles = useStyles();
  const cramped = useCramped();
  const { navigate } = useNavigation();
  const { id, slot, name } = step;
  const products = step.products.map((product) => productWords(product));
  const repeat = repeatLine(step, useToday());

  return (
    <View testID="routine-line" style={[styles.row, lifted && styles.lifted]}>
      <Tappable
        aria-label={copy.edit(name)}
        accessibilityHint={[...products, repeat].filter(Boolean).join(', ')}
        accessibilityActions={[...(first ? [] : [MOVE_UP]), ...(last ? [] : [MOVE_DOWN])]}
        onAccessibilityAction={({ nativeEvent }) =>
          void moveStep(slot, id, nativeEvent.actionName === MOVE_UP.name ? -1 : 1)
        }
        style={styles.edit}
        onPress={() => navigate('StepEditor', { slot, step })}
      >
        {!cramped && <StepTile type={typeOf(step)} />}
        <View style={styles.words}>
          <Text variant="strong">{name}</Text>
          {products.map((product, index) => (
            <Text key={index} variant="small" tone="secondary">
              {product}
            </Text>
          ))}
          {repeat && (
            <Row gap="xs">
              <Icon name={step.paused ? 'pause' : 'repeat'} size="fine" tone="onWash" />
              <Text variant="small" tone="onWash">
                {repeat}
              </Text>
            </Row>
          )}
        </View>
      </Tappable>
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`drag-${name}`}
        style={styles.handle}
        onPressIn={onDrag}
      >
        <Icon name="reorder-three-outline" size="large" tone="secondary" />
      </Pressable>
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    paddingStart: space.inner,
    paddingEnd: space.xs,
    borderLeftWidth: stroke.hairline,
    borderRightWidth: stroke.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  lifted: { borderRadius: radius.tile, backgroundColor: colors.wash },
  edit: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.stepRow,
  },
  words: { flex: 1, gap: space.hair, paddingVertical: space.sm },
  handle: {
    width: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    ...webOnly({ touchAction: 'none', cursor: 'grab' }),
  },
}));
