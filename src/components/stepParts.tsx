import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/copy';
import type { ProductType, Slot } from '@/domain/records';
import { themed } from '@/theme/colors';
import { radius, size, stroke } from '@/theme/measures';
import { useCramped } from '@/theme/type';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

const ICONS: Record<ProductType, IconName> = {
  cleanser: 'water-outline',
  toner: 'rainy-outline',
  serum: 'eyedrop-outline',
  treatment: 'flask-outline',
  moisturizer: 'leaf-outline',
  sunscreen: 'sunny-outline',
  oil: 'color-fill-outline',
  mask: 'happy-outline',
  other: 'sparkles-outline',
};

interface TileProps {
  type: ProductType | null;
  bare?: boolean;
}

export function StepTile({ type, bare }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={!bare && styles.tile}>
      <Icon name={ICONS[type ?? 'other']} tone="onWash" />
    </View>
  );
}

interface RailProps {
  index: number;
  last?: boolean;
  done?: boolean;
}

/** A step's number, on the thin line that joins it to its neighbours. */
export function StepRail({ index, last, done }: RailProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.rail}>
      <View style={[styles.line, index > 0 && styles.drawn]} />
      <View style={[styles.dot, done && styles.tinted]}>
        <Text variant="tiny" tone={done ? 'onWash' : 'secondary'} style={styles.number}>
          {index + 1}
        </Text>
      </View>
      <View style={[styles.line, !last && styles.drawn]} />
    </View>
  );
}

/** The filled circle lies over the ring all the time, so that a tick mounts nothing. */
export function TickCircle({ on }: { on: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      <View style={on ? styles.filled : styles.unfilled}>
        <Icon name="checkmark" size="button" tone="onAccent" />
      </View>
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
  // It does not wrap by itself: a count that grew would then move the rows.
  const cramped = useCramped();
  return (
    <Row spread style={cramped && STACKED}>
      <Row>
        <Icon name={slot === 'AM' ? 'sunny-outline' : 'moon-outline'} size="small" tone="onWash" />
        <Text variant="label" tone="onWash" heading={2}>
          {copy.checklist.routine(slot)}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

const STACKED = { flexDirection: 'column', alignItems: 'flex-start' } as const;

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const circle = { ...centred, width: size.tick, height: size.tick, borderRadius: radius.pill };

const useStyles = themed((colors) => ({
  tile: {
    ...centred,
    width: size.stepTile,
    height: size.stepTile,
    borderRadius: radius.tile,
    backgroundColor: colors.wash,
  },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: stroke.control },
  drawn: { backgroundColor: colors.hairline },
  dot: {
    ...centred,
    width: size.stepDot,
    height: size.stepDot,
    borderRadius: radius.pill,
    borderWidth: stroke.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tinted: { borderColor: colors.wash, backgroundColor: colors.wash },
  number: { flexShrink: 0 },
  ring: { ...circle, borderWidth: stroke.control, borderColor: colors.outline },
  filled: { ...circle, backgroundColor: colors.accent },
  unfilled: { ...circle, opacity: 0 },
}));
