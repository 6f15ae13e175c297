import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { IconButton } from '@/components/Button';
import { Card, fixed, Row, Stack } from '@/components/layout';
import { LoadFailed } from '@/components/Notice';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import { asUtc, monthOf, shiftMonth } from '@/domain/dates';
import { WEEKDAYS, type Month } from '@/domain/records';
import { useChecklist, useMonth } from '@/state/checklist';
import { selectMarkers, type Markers } from '@/state/days';
import { useProgress } from '@/state/progress';
import { size, space } from '@/theme/measures';
import { Marks } from './Marks';
import { MonthGrid } from './MonthGrid';

const STATUSES = ['full', 'partial', 'none', 'unscheduled'] as const;
const SAMPLE = { width: size.marker, height: size.marker };

const Legend = memo(function Legend(): ReactElement {
  return (
    <Row wrap gap="md" style={styles.legend}>
      {STATUSES.map((status) => (
        <Row key={status} gap="xs">
          <View style={SAMPLE}>
            <Marks marks={[{ status, x: 0, y: 0 }]} {...SAMPLE} />
          </View>
          <Text variant="small" tone="secondary">
            {copy.calendar.legend[status]}
          </Text>
        </Row>
      ))}
    </Row>
  );
});

const Weekdays = memo(function Weekdays(): ReactElement {
  return (
    <View aria-hidden style={styles.week}>
      {WEEKDAYS.map((weekday) => (
        <Text key={weekday} variant="tiny" tone="secondary" style={styles.weekday}>
          {copy.weekday(weekday).charAt(0)}
        </Text>
      ))}
    </View>
  );
});

function useMarkers(month: Month): Markers {
  return useChecklist(useShallow((state) => selectMarkers(state, month)));
}

/** Reads a month and works out its markers, so that paging to it waits for neither. */
function ReadAhead({ month }: { month: Month }): null {
  useMonth(month);
  useMarkers(month);
  return null;
}

export function Calendar(): ReactElement {
  const shown = useProgress((state) => state.month);
  const today = useChecklist((state) => state.today);
  const month = shown ?? monthOf(today);
  const { ready, failed, retry } = useMonth(month);
  const markers = useMarkers(month);

  const page = (by: number): void => {
    const next = shiftMonth(month, by);
    useProgress.setState({ month: next < monthOf(today) ? next : null });
  };

  return (
    <Stack>
      <Card gap="sm" style={styles.card}>
        <Row style={styles.title}>
          <Text variant="strong" heading={2} aria-live="polite" style={fixed.fill}>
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
      {failed ? (
        <LoadFailed retry={retry} />
      ) : (
        <Text>
          {ready ? copy.calendar.fullDays(markers.filter((m) => m === 'full').length) : '\u00a0'}
        </Text>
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
