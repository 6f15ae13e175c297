import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { themed, type Tone } from '@/theme/colors';
import { radius, size, space, stroke } from '@/theme/measures';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONES = {
  primary: 'onAccent',
  ink: 'page',
  destructive: 'page',
  compact: 'onAccent',
  secondary: 'onWash',
  quiet: 'accent',
  quietDanger: 'danger',
} satisfies Record<string, Tone>;

interface Props {
  label: string;
  onPress: () => void;
  'aria-label'?: string;
  kind?: keyof typeof TONES;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, kind = 'secondary', icon, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const large = kind === 'primary' || kind === 'ink' || kind === 'destructive';
  return (
    <Tappable
      aria-label={label}
      style={[styles.pill, large && styles.large, styles[kind], rest.disabled && styles.off, style]}
      {...rest}
    >
      {icon && <Icon name={icon} size="button" tone={TONES[kind]} />}
      <Text variant={large ? 'strong' : 'control'} tone={TONES[kind]} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({ label, icon, ...rest }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      style={[styles.round, styles.ring, rest.disabled && styles.off]}
      {...rest}
    >
      <Icon name={icon} />
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.block,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
  },
  label: { textAlign: 'center' },
  large: { minHeight: size.primaryButton },
  primary: { backgroundColor: colors.accent },
  ink: { backgroundColor: colors.text },
  destructive: { backgroundColor: colors.danger },
  compact: { backgroundColor: colors.accent, paddingHorizontal: space.wide },
  secondary: { backgroundColor: colors.wash },
  quiet: { paddingHorizontal: space.xs },
  quietDanger: {},
  off: { opacity: 0.35 },
  round: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    borderRadius: radius.pill,
    borderWidth: stroke.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
