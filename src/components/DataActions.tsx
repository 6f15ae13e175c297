import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { copy } from '@/copy';
import type { Routes } from '@/navigation/routes';
import { beginRepair, chooseBackup } from '@/state/app/restore';
import type { Tone } from '@/theme/colors';
import { size, space } from '@/theme/measures';
import { Icon } from './Icon';
import { Card, common, Divider } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useRunAsOwner } from './useRunAsOwner';

/** Begins a restore, once however often it is tapped, and then shows its check. */
export function useStartRestore(from: Routes['Restore']['from'] = 'backup'): () => void {
  const { navigate } = useNavigation();
  const { run } = useRunAsOwner();
  return async () => {
    if (await run(from === 'backup' ? chooseBackup : beginRepair)) navigate('Restore', { from });
  };
}

interface LineProps {
  label: string;
  hint?: string;
  tone?: Tone;
  onPress: () => void;
}

function Line({ label, hint, tone, onPress }: LineProps): ReactElement {
  return (
    <Tappable aria-label={label} accessibilityHint={hint} style={styles.line} onPress={onPress}>
      <View style={common.fill}>
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
        {hint && (
          <Text variant="small" tone="secondary">
            {hint}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size="button" tone="secondary" />
    </Tappable>
  );
}

/** Save, restore and erase. */
export function DataActions({ saveHint }: { saveHint: string }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Card style={styles.card}>
      <Line label={copy.backup.title} hint={saveHint} onPress={() => navigate('Backup')} />
      <Divider />
      <Line label={copy.restore.title} onPress={useStartRestore()} />
      <Divider />
      <Line label={copy.erase.title} tone="danger" onPress={() => navigate('Erase')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.primaryButton,
    paddingVertical: space.md,
  },
});
