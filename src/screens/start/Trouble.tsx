import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { common } from '@/components/layout';
import { EmptyState } from '@/components/Notice';
import { copy } from '@/copy';
import { space } from '@/theme/measures';

interface Props {
  cause: keyof typeof copy.start;
  onRetry: () => void;
}

/** Stands in for the whole app, so it depends on neither navigation nor the database. */
export function Trouble({ cause, onRetry }: Props): ReactElement {
  return (
    <SafeAreaView role="main" style={common.fill}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState heading={1} {...copy.start[cause]}>
          <Button kind="primary" label={copy.tryAgain} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: space.wide } });
