import { createBottomTabNavigator, type BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { RoutinesScreen } from '@/screens/routines/RoutinesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';
import { showNow, useVisit } from '@/state/view/today';
import type { ScreenProps, TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { useStartUpJobs } from './useStartUpJobs';

// Off by default in the browser, where the tabs out of view would then stay in the focus order.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

/** Today also loses the focus to a screen that is opened over it, and then keeps its day. */
const backToToday = ({ navigation }: BottomTabScreenProps<TabRoutes>) => ({
  tabPress: () => showNow(),
  blur: () => navigation.getState().index !== 0 && showNow(),
});

export function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  useStartUpJobs(navigation);
  useEffect(
    () =>
      useVisit.subscribe((visit, last) => {
        if (visit.on !== last.on && navigation.isFocused())
          navigation.navigate('Tabs', { screen: 'Today' });
      }),
    [navigation],
  );
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" getComponent={() => TodayScreen} listeners={backToToday} />
      <Tab.Screen name="Routines" getComponent={() => RoutinesScreen} />
      <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
