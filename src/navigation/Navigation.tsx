import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, type ReactElement } from 'react';
import { useLessMotion } from '@/components/motion';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { RestoreScreen } from '@/screens/backup/RestoreScreen';
import { GuideScreen } from '@/screens/guide/GuideScreen';
import { NoteEditor } from '@/screens/journal/NoteEditor';
import { SavedNoteEditor } from '@/screens/journal/SavedNoteEditor';
import { StarterScreen } from '@/screens/onboarding/StarterScreen';
import { SummaryScreen } from '@/screens/onboarding/SummaryScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { CompareScreen } from '@/screens/photos/CompareScreen';
import { PhotoEditor } from '@/screens/photos/PhotoEditor';
import { PhotoViewer } from '@/screens/photos/PhotoViewer';
import { SavedPhotoEditor } from '@/screens/photos/SavedPhotoEditor';
import { ProductEditor } from '@/screens/products/ProductEditor';
import { ProductLibrary } from '@/screens/products/ProductLibrary';
import { DayDetail } from '@/screens/progress/DayDetail';
import { ChangeStarter } from '@/screens/routines/ChangeStarter';
import { StepEditor } from '@/screens/routines/StepEditor';
import { EraseScreen } from '@/screens/settings/EraseScreen';
import { RecoveryScreen } from '@/screens/start/RecoveryScreen';
import { TodayOverWork } from '@/screens/today/TodayScreen';
import { useSettings } from '@/state/records/settings';
import { palettes, SchemeContext } from '@/theme/colors';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

/** Rises like a modal. One that iOS presents would lie over the app switcher's blur. */
const MODAL = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

/** From iOS 26 a swipe anywhere goes back, which is also how a zoomed photo is moved. */
const ZOOMING = { fullScreenGestureEnabled: false };

/**
 * It starts on the first screen listed: Today, the welcome page, or the ways out of a journal that
 * has not opened. With Metro's inline requires, `getComponent` loads a screen when first opened.
 */
export function Navigation({ opened }: { opened: boolean }): ReactElement {
  const onboarded = useSettings((state) => state.onboardedOn !== null);
  const scheme = useContext(SchemeContext);
  const noAnimation = useLessMotion() ? ({ animation: 'none' } as const) : {};
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: palettes[scheme].page } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, ...noAnimation }}>
        {opened && onboarded && (
          <>
            <Stack.Screen name="Tabs" getComponent={() => Tabs} />
            <Stack.Screen name="DayDetail" getComponent={() => DayDetail} />
            <Stack.Screen name="Guide" getComponent={() => GuideScreen} />
            <Stack.Screen name="ProductLibrary" getComponent={() => ProductLibrary} />
            <Stack.Group screenOptions={ZOOMING}>
              <Stack.Screen name="PhotoViewer" getComponent={() => PhotoViewer} />
              <Stack.Screen name="Compare" getComponent={() => CompareScreen} />
            </Stack.Group>
            <Stack.Group screenOptions={{ ...MODAL, ...noAnimation }}>
              <Stack.Screen name="ChangeStarter" getComponent={() => ChangeStarter} />
              <Stack.Screen name="StepEditor" getComponent={() => StepEditor} />
              <Stack.Screen name="ProductEditor" getComponent={() => ProductEditor} />
              <Stack.Screen name="NoteEditor" getComponent={() => NoteEditor} />
              <Stack.Screen name="SavedNoteEditor" getComponent={() => SavedNoteEditor} />
              <Stack.Screen name="PhotoEditor" getComponent={() => PhotoEditor} />
              <Stack.Screen name="SavedPhotoEditor" getComponent={() => SavedPhotoEditor} />
              <Stack.Screen name="TodayOverWork" getComponent={() => TodayOverWork} />
            </Stack.Group>
          </>
        )}
        {opened && !onboarded && (
          <>
            <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
            <Stack.Screen name="StarterAM" getComponent={() => StarterScreen} />
            <Stack.Screen name="StarterPM" getComponent={() => StarterScreen} />
            <Stack.Screen name="Summary" getComponent={() => SummaryScreen} />
          </>
        )}
        <Stack.Screen name="Recovery" getComponent={() => RecoveryScreen} />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
        <Stack.Screen name="Erase" getComponent={() => EraseScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
