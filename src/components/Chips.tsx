import type { ReactElement } from 'react';
import { haptics } from '@/device/haptics';
import { themed } from '@/theme/colors';
import { radius, size, space, stroke } from '@/theme/measures';
import { Labelled } from './Field';
import { Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  role: 'radio' | 'checkbox';
  name: string;
  /** Shown in place of its name, on a narrow chip that shares its row. */
  short?: string;
  on: boolean;
  onPress: () => void;
}

export function Chip({ role, name, short, on, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-label={name}
      aria-checked={on}
      style={[styles.chip, !!short && styles.narrow, on && styles.on]}
      onPress={() => {
        haptics.chose();
        onPress();
      }}
    >
      <Text
        variant={short ? 'smallStrong' : 'control'}
        tone={on ? 'onAccent' : 'secondary'}
        style={!!short && styles.short}
      >
        {short ?? name}
      </Text>
    </Tappable>
  );
}

interface Props<T> {
  label: string;
  options: readonly T[];
  value: T | null;
  nameOf: (option: T) => string;
  onPress: (option: T) => void;
}

/** A choice of one among a few. */
export function Chips<T extends string>(props: Props<T>): ReactElement {
  const { label, options, value, nameOf, onPress } = props;
  return (
    <Labelled label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            name={nameOf(option)}
            on={option === value}
            onPress={() => onPress(option)}
          />
        ))}
      </Row>
    </Labelled>
  );
}

/** The list without the item if it was there, else with it at the end. */
export function toggled<T>(list: readonly T[], item: T): T[] {
  return list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
}

const useStyles = themed((colors) => ({
  chip: {
    minWidth: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.block,
    borderRadius: radius.pill,
    borderWidth: stroke.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  narrow: { flexGrow: 1, paddingHorizontal: 0 },
  // The chips grow from the width of their text, so this keeps them equal.
  short: {
    minWidth: size.target - 2 * stroke.hairline,
    paddingHorizontal: space.xs,
    textAlign: 'center',
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
