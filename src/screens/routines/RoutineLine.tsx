import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Card, common, Row } from '@/components/layout';
import { StepTile } from '@/components/stepParts';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { webOnly } from '@/components/webOnly';
import { copy } from '@/copy';
import { starterSteps } from '@/copy/starters';
import { WEEKDAYS, type Step } from '@/domain/records';
import { moveStep } from '@/state/steps';
import { themed } from '@/theme/colors';
import { size, space } from '@/theme/measures';
import { useCramped } from '@/theme/type';

interface Props {
  step: Step;
  first: boolean;
  last: boolean;
  lifted: boolean;
  onDrag: () => void;
}

export function RoutineLine({ step, first, last, lifted, onDrag }: Props): ReactElement {
  const styles = useStyles();
  const cramped = useCramped();
  const { navigate } = useNavigation();
  const { id, slot, name, kind, activeDays, products } = step;
  const guidance = kind && starterSteps[kind][slot];
  const details = products.map((product) => product.name);
  if (activeDays.length < WEEKDAYS.length)
    details.unshift(activeDays.map(copy.weekdayShort).join(', '));

  return (
    <Card gap="xs" testID="routine-line" style={[styles.card, lifted && styles.lifted]}>
      <Row gap="xs">
        <Tappable
          aria-label={copy.edit(name)}
          accessibilityHint={details.join(', ')}
          style={styles.edit}
          onPress={() => navigate('StepEditor', { slot, step })}
        >
          {!cramped && <StepTile type={kind} />}
          <View style={common.fill}>
            <Text variant="strong">{name}</Text>
            {details.map((detail, index) => (
              <Text key={index} variant="small" tone="onWash">
                {detail}
              </Text>
            ))}
          </View>
          <View style={styles.glyph}>
            <Icon name="create-outline" tone="secondary" />
          </View>
        </Tappable>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID={`drag-${name}`}
          style={[styles.glyph, styles.handle]}
          onPressIn={onDrag}
        >
          <Icon name="reorder-three-outline" size="large" tone="secondary" />
        </Pressable>
      </Row>
      <Row gap="xs" wrap={cramped} style={styles.foot}>
        <Text variant="small" tone="secondary" style={cramped ? styles.fullWidth : common.fill}>
          {guidance ? `${guidance.purpose} ${guidance.how}` : copy.routines.ownStep}
        </Text>
        <IconButton
          bare
          icon="arrow-up"
          label={copy.routines.moveUp(name)}
          disabled={first}
          onPress={() => void moveStep(slot, id, -1)}
        />
        <IconButton
          bare
          icon="arrow-down"
          label={copy.routines.moveDown(name)}
          disabled={last}
          onPress={() => void moveStep(slot, id, 1)}
        />
      </Row>
    </Card>
  );
}

const useStyles = themed((colors) => ({
  card: { marginBottom: space.md, paddingVertical: space.md, paddingRight: space.xs },
  lifted: { borderColor: colors.accent },
  edit: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  glyph: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: webOnly({ touchAction: 'none', cursor: 'grab' }),
  foot: { justifyContent: 'flex-end' },
  fullWidth: { width: '100%' },
}));
