import type { ReactElement } from 'react';
import { View } from 'react-native';
import { haptics } from '@/device/haptics';
import { themed } from '@/theme/colors';
import { radius, size, space, stroke } from '@/theme/measures';
import { useCramped } from '@/theme/type';
import { common } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<T extends string> {
  options: readonly T[];
  value: T;
  names?: Record<T, string>;
  onChange: (option: T) => void;
  /** Makes it a setting with this name, rather than a switch between views. */
  setting?: string;
}

export function Segmented<T extends string>(props: Props<T>): ReactElement {
  const { options, value, names, onChange, setting } = props;
  const styles = useStyles();
  const cramped = useCramped();
  return (
    <View
      role={setting ? 'radiogroup' : 'tablist'}
      aria-label={setting}
      style={[styles.track, cramped && common.wrap]}
    >
      {options.map((option) => {
        const on = option === value;
        return (
          <Tappable
            key={option}
            aria-label={names?.[option] ?? option}
            {...(setting
              ? { role: 'radio', 'aria-checked': on }
              : { role: 'tab', 'aria-selected': on })}
            style={[styles.segment, cramped ? common.grow : common.fill, on && styles.on]}
            onPress={() => {
              haptics.chose();
              onChange(option);
            }}
          >
            <Text variant="control" tone={on ? 'onWash' : 'secondary'} style={common.centerText}>
              {names?.[option] ?? option}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: {
    flexDirection: 'row',
    minHeight: size.segmented,
    padding: space.hair,
    borderRadius: size.segmented / 2,
    borderWidth: stroke.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: stroke.inset,
    borderColor: colors.card,
  },
  on: { backgroundColor: colors.wash },
}));
