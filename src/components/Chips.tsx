import type { ReactElement } from 'react';
import { haptics } from '@/device/haptics';
import { themed } from '@/theme/colors';
import { radius, size, space, stroke } from '@/theme/measures';
import { Labelled } from './Field';
import { Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<T> {
  label: string;
  role: 'radio' | 'checkbox';
  options: readonly T[];
  selected: readonly (T | null)[];
  nameOf: (option: T) => string;
  /** What the chip shows, if shorter than its name. */
  textOf?: (option: T) => string;
  onPress: (option: T) => void;
}

export function ChipGroup<T extends string | number>(props: Props<T>): ReactElement {
  const { label, role, options, selected, nameOf, textOf = nameOf, onPress } = props;
  const styles = useStyles();
  const short = props.textOf !== undefined;
  return (
    <Row
      wrap
      gap={short ? 'xs' : 'sm'}
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
    >
      {options.map((option) => {
        const on = selected.includes(option);
        return (
          <Tappable
            key={option}
            role={role}
            aria-label={nameOf(option)}
            aria-checked={on}
            style={[styles.chip, short && styles.short, on && styles.on]}
            onPress={() => {
              haptics.chose();
              onPress(option);
            }}
          >
            <Text variant={short ? 'smallStrong' : 'control'} tone={on ? 'onAccent' : 'secondary'}>
              {textOf(option)}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

export function Chips<T extends string | number>(props: Props<T>): ReactElement {
  return (
    <Labelled label={props.label}>
      <ChipGroup {...props} />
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
  short: { minWidth: size.target + 2, paddingHorizontal: space.sm },
  on: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
