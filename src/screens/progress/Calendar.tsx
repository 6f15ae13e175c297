import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/components/announce';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Card, Row, Stack } from '@/components/layout';
import { LoadFailed } from '@/components/Notice';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import { monthOf, shiftMonth } from '@/domain/dates';
import { countFullDays, markersOf } from '@/domain/month';
import { useToday } from '@/state/core/clock';
import { useReadAhead } from '@/state/core/queries';
import { monthRead, useHistory } from '@/state/records/history';
import { entryDaysRead, useEntryDays } from '@/state/records/journal';
import { showMonth, useProgress } from '@/state/view/progress';
import { space } from '@/theme/measures';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';
import { MonthPicker } from './MonthPicker';
import { StepCounts } from './StepCounts';

export function Calendar(): ReactElement {
  const today = useToday();
  const month = useProgress((state) => state.month) ?? monthOf(today);
  const choosing = useProgress((state) => state.choosingMonth);
  const { data: history, error, retry } = useHistory(month);
  const entries = useEntryDays(month);
  const previous = shiftMonth(month, -1);
  useReadAhead(monthRead(previous));
  useReadAhead(entryDaysRead(previous));

  const title = format.month(month);
  const markers = history && markersOf(history, month);
  const countLine = markers ? copy.calendar.fullDays(countFullDays(markers)) : '\u00a0';
  const announcement = useAnnouncement(title);

  return (
    <Stack>
      <Card gap="sm" style={styles.card}>
        <Row>
          <Tappable
            aria-label={copy.calendar.choose(title)}
            aria-expanded={choosing}
            style={styles.title}
            onPress={() => useProgress.setState({ choosingMonth: !choosing })}
          >
            <Text variant="monthTitle" {...announcement}>
              {title}
            </Text>
            <Icon name={choosing ? 'chevron-up' : 'chevron-down'} size="small" tone="secondary" />
          </Tappable>
          {!choosing && (
            <Row style={styles.arrows}>
              <IconButton
                icon="chevron-back"
                label={copy.calendar.previous}
                onPress={() => showMonth(previous)}
              />
              <IconButton
                icon="chevron-forward"
                label={copy.calendar.next}
                disabled={month >= monthOf(today)}
                onPress={() => showMonth(shiftMonth(month, 1))}
              />
            </Row>
          )}
        </Row>
        {choosing ? (
          <MonthPicker shown={month} onChoose={showMonth} />
        ) : (
          <>
            <MonthGrid month={month} today={today} markers={markers} entryDays={entries.data} />
            <Legend />
          </>
        )}
      </Card>
      {error ? <LoadFailed error={error} retry={retry} /> : <Text>{countLine}</Text>}
      <StepCounts history={history} month={month} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingStart: space.sm,
  },
  arrows: { alignSelf: 'flex-start' },
});
