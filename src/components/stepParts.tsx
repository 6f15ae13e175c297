import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/copy';
import { starterSteps } from '@/copy/starters';
import type { Slot, StepKind } from '@/domain/records';
import { themed } from '@/theme/colors';
import { radius, size } from '@/theme/measures';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export function StepTile({ kind, bare }: { kind: StepKind | null; bare?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={!bare && styles.tile}>
      <Icon name={kind ? starterSteps[kind].icon : 'sparkles-outline'} tone="onWash" />
    </View>
  );
}

interface RailProps {
  index: number;
  last: boolean;
  done?: boolean;
}

/** A step's number, on the thin line that joins it to its neighbours. */
export function StepRail({ index, last, done }: RailProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.rail}>
      <View style={[styles.line, index > 0 && styles.drawn]} />
      <View style={[styles.dot, done && styles.dotDone]}>
        <Text variant="tiny" tone={done ? 'onWash' : 'secondary'} style={styles.number}>
          {index + 1}
        </Text>
      </View>
      <View style={[styles.line, !last && styles.drawn]} />
    </View>
  );
}

export function TickCircle({ on }: { on: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tick, on && styles.tickOn]}>
      {on && <Icon name="checkmark" size={18} tone="onAccent" />}
    </View>
  );
}

/** "AM routine" with its sun or moon, and something at the other end of the line. */
export function SlotHeading({
  slot,
  children,
}: {
  slot: Slot;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row spread wrap>
      <Row>
        <Icon name={slot === 'AM' ? 'sunny-outline' : 'moon-outline'} size={16} tone="onWash" />
        <Text variant="label" tone="onWash" heading={2}>
          {copy.checklist.routine(slot)}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themed((colors) => ({
  tile: {
    ...centred,
    width: size.stepTile,
    height: size.stepTile,
    borderRadius: radius.tile,
    backgroundColor: colors.wash,
  },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 1.5 },
  drawn: { backgroundColor: colors.hairline },
  dot: {
    ...centred,
    width: size.stepDot,
    height: size.stepDot,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  dotDone: { backgroundColor: colors.wash },
  number: { flexShrink: 0 },
  tick: {
    ...centred,
    width: size.tick,
    height: size.tick,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  tickOn: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
