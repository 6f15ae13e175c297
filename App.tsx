import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LessMotionContext, useSystemLessMotion } from '@/components/motion';
import { applySystemTheme, startOver } from '@/device/system';
import { Navigation } from '@/navigation/Navigation';
import { Replacing, Trouble } from '@/screens/start/Trouble';
import { useGuardedWindow } from '@/state/app/lock';
import { openApp, useStart } from '@/state/app/start';
import { useSettings } from '@/state/records/settings';
import { palettes, SchemeContext } from '@/theme/colors';
import { size } from '@/theme/measures';
import { fonts } from '@/theme/type';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <Trouble cause="crashed" onRetry={resetErrorBoundary} />;
}

function Phase(): ReactElement {
  const { phase, opening } = useStart();
  if (phase === 'replacing') return <Replacing />;
  if (phase === 'newer' || phase === 'elsewhere') {
    return <Trouble cause={phase} onRetry={() => startOver(openApp)} />;
  }
  return <Navigation key={opening} opened={phase === 'ready'} />;
}

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(fonts);
  const { phase } = useStart();
  const lessMotion = useSystemLessMotion();
  const choice = useSettings((state) => state.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  const { page } = palettes[scheme];
  const waiting = phase === 'opening' || !(fontsLoaded || fontError);

  const barStyle = scheme === 'dark' ? 'light' : 'dark';

  useGuardedWindow();
  useEffect(() => {
    if (waiting) return;
    applySystemTheme(choice, page);
    hideSplash();
  }, [waiting, choice, page]);

  if (waiting) return null;
  return (
    <SchemeContext value={scheme}>
      <LessMotionContext value={lessMotion}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: page }}>
          <StatusBar style={barStyle} />
          <NavigationBar style={barStyle} />
          <View style={styles.column}>
            <ErrorBoundary FallbackComponent={Crashed}>
              <Phase />
            </ErrorBoundary>
          </View>
        </SafeAreaProvider>
      </LessMotionContext>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: size.page },
});
