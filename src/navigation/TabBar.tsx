import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { haptics } from '@/device/haptics';
import { themed } from '@/theme/colors';
import { cardShadow, radius, size, space, stroke } from '@/theme/measures';
import type { TabRoutes } from './routes';

const ICONS = {
  Today: 'checkmark-circle',
  Routines: 'list',
  Progress: 'calendar',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.dock, { bottom: insets.bottom + space.md }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const active = index === state.index;
          const tone = active ? 'text' : 'secondary';
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-label={copy.tabs[name]}
              aria-selected={active}
              style={styles.tab}
              onPress={() => {
                haptics.chose();
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name, route.params);
              }}
            >
              <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} size="tab" tone={tone} />
              <Text variant="tiny" tone={tone}>
                {copy.tabs[name]}
              </Text>
              <View style={[styles.dot, active && styles.dotOn]} />
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  dock: {
    position: 'absolute',
    left: space.block,
    right: space.block,
    height: size.tabBar,
    borderRadius: radius.dock,
    borderWidth: stroke.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: cardShadow(colors.shadow),
  },
  tabs: { flex: 1, flexDirection: 'row', paddingHorizontal: space.sm },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tiny,
    paddingTop: space.xs,
  },
  dot: { width: size.thin, height: size.thin, borderRadius: radius.pill },
  dotOn: { backgroundColor: colors.accent },
}));
