import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { RoutinesScreen } from '@/screens/routines/RoutinesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';
import { pickDay } from '@/state/view/pickedDay';
import type { ScreenProps, TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { useStartUpJobs } from './useStartUpJobs';

// Off by default in the browser, where the tabs out of view would then stay in the focus order.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

const backToToday = {
  blur: () => pickDay('todayTab', null),
  tabPress: () => pickDay('todayTab', null),
};

export function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  useStartUpJobs(navigation);
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" getComponent={() => TodayScreen} listeners={backToToday} />
      <Tab.Screen name="Routines" getComponent={() => RoutinesScreen} />
      <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
