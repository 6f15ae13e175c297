import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card, common, Row, Stack } from '@/components/layout';
import { LoadFailed } from '@/components/Notice';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import { asUtc, monthOf, shiftMonth } from '@/domain/dates';
import { countFullDays, markersOf } from '@/domain/month';
import { WEEKDAYS, type Month } from '@/domain/records';
import { useToday } from '@/state/clock';
import { useHistory } from '@/state/history';
import { useProgress } from '@/state/progress';
import { space } from '@/theme/measures';
import { Marker } from './Marker';
import { MonthGrid } from './MonthGrid';

const STATUSES = ['full', 'partial', 'none', 'unscheduled'] as const;

function Legend(): ReactElement {
  return (
    <Row wrap gap="md" style={styles.legend}>
      {STATUSES.map((status) => (
        <Row key={status} gap="xs">
          <Marker status={status} />
          <Text variant="small" tone="secondary">
            {copy.calendar.legend[status]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function Weekdays(): ReactElement {
  return (
    <View aria-hidden style={styles.week}>
      {WEEKDAYS.map((weekday) => (
        <Text key={weekday} variant="tiny" tone="secondary" style={styles.weekday}>
          {copy.weekday(weekday).charAt(0)}
        </Text>
      ))}
    </View>
  );
}

/** Reads a month, so that paging to it does not wait. */
function ReadAhead({ month }: { month: Month }): null {
  useHistory(month);
  return null;
}

export function Calendar(): ReactElement {
  const shown = useProgress((state) => state.month);
  const today = useToday();
  const month = shown ?? monthOf(today);
  const { data: history, error, retry } = useHistory(month);
  const markers = history && markersOf(history, month);
  const fullDays = markers && countFullDays(markers);

  const page = (by: number): void => {
    const next = shiftMonth(month, by);
    useProgress.setState({ month: next < monthOf(today) ? next : null });
  };

  return (
    <Stack>
      <Card gap="sm" style={styles.card}>
        <Row style={styles.title}>
          <Text variant="strong" heading={2} aria-live="polite" style={common.fill}>
            {format.month(asUtc(`${month}-01`))}
          </Text>
          <IconButton icon="chevron-back" label={copy.calendar.previous} onPress={() => page(-1)} />
          <IconButton
            icon="chevron-forward"
            label={copy.calendar.next}
            disabled={!shown}
            onPress={() => page(1)}
          />
        </Row>
        <Weekdays />
        <MonthGrid month={month} today={today} markers={markers} />
        <Legend />
      </Card>
      <ReadAhead month={shiftMonth(month, -1)} />
      {error ? (
        <LoadFailed retry={retry} />
      ) : (
        <Text>{fullDays !== undefined ? copy.calendar.fullDays(fullDays) : '\u00a0'}</Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  title: { paddingLeft: space.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center' },
  legend: { justifyContent: 'center', rowGap: space.xs, paddingBottom: space.xs },
});
