import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { common } from '@/components/layout';
import { EmptyState } from '@/components/Notice';
import { useAwake } from '@/components/useAwake';
import { copy } from '@/copy';
import { useColors } from '@/theme/colors';
import { space } from '@/theme/measures';

/** Stands in for the whole app, so it depends on neither navigation nor the database. */
function Page(props: { title: string; body?: string; children: ReactNode }): ReactElement {
  return (
    <SafeAreaView role="main" style={common.fill}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState heading={1} {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

interface Props {
  cause: 'newer' | 'elsewhere' | 'crashed';
  onRetry: () => void;
}

export function Trouble({ cause, onRetry }: Props): ReactElement {
  return (
    <Page {...copy.start[cause]}>
      <Button kind="primary" label={copy.tryAgain} onPress={onRetry} />
    </Page>
  );
}

export function Replacing(): ReactElement {
  useAwake();
  return (
    <Page title={copy.replacing}>
      <ActivityIndicator
        accessible
        accessibilityLabel={copy.replacing}
        color={useColors().accent}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: space.wide } });
