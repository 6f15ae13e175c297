import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { space } from '@/theme/measures';
import { EntryDot, Marker } from './Marker';

const STATUSES = ['full', 'partial', 'none', 'unscheduled'] as const;

function Key({ text, children }: { text: string; children: ReactNode }): ReactElement {
  return (
    <Row gap="xs">
      {children}
      <Text variant="small" tone="secondary">
        {text}
      </Text>
    </Row>
  );
}

export function Legend(): ReactElement {
  return (
    <Row wrap gap="md" style={styles.legend}>
      {STATUSES.map((status) => (
        <Key key={status} text={copy.calendar.legend[status]}>
          <Marker status={status} />
        </Key>
      ))}
      <Key text={copy.calendar.legend.entry}>
        <EntryDot />
      </Key>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', rowGap: space.xs, paddingBottom: space.xs },
});
