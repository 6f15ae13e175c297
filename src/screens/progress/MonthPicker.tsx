import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/components/announce';
import { IconButton } from '@/components/Button';
import { Row, Stack } from '@/components/layout';
import { LoadFailed } from '@/components/Notice';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import { monthOf, shiftMonth } from '@/domain/dates';
import type { Month } from '@/domain/records';
import { useToday } from '@/state/core/clock';
import { useFirstRecordDay } from '@/state/view/progress';
import { themed } from '@/theme/colors';
import { radius, space } from '@/theme/measures';

const QUARTERS = [0, 3, 6, 9].map((first) => [first, first + 1, first + 2]);

interface Props {
  shown: Month;
  onChoose: (month: Month) => void;
}

/** The months from the first record to this one, a year at a time. */
export function MonthPicker({ shown, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { data: firstDay, error, retry } = useFirstRecordDay();
  const [january, setJanuary] = useState(`${shown.slice(0, 4)}-01`);
  const year = january.slice(0, 4);
  const last = monthOf(today);
  const first = firstDay && firstDay < today ? monthOf(firstDay) : last;

  return (
    <Stack gap="sm">
      <Row spread>
        <IconButton
          icon="chevron-back"
          label={copy.calendar.previousYear}
          disabled={january <= first}
          onPress={() => setJanuary(shiftMonth(january, -12))}
        />
        <Text variant="sheet" {...useAnnouncement(year)}>
          {year}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={copy.calendar.nextYear}
          disabled={year >= last.slice(0, 4)}
          onPress={() => setJanuary(shiftMonth(january, 12))}
        />
      </Row>
      <LoadFailed error={error} retry={retry} />
      {QUARTERS.map((offsets, row) => (
        <View key={row} style={styles.quarter}>
          {offsets.map((offset) => {
            const month = shiftMonth(january, offset);
            const outside = month < first || month > last;
            return (
              <Tappable
                key={offset}
                aria-label={format.monthName(month)}
                disabled={outside}
                style={[styles.month, month === shown && styles.shown, outside && styles.outside]}
                onPress={() => onChoose(month)}
              >
                <Text variant="dayStrong" tone={month === shown ? 'onWash' : 'text'}>
                  {format.shortMonthName(month)}
                </Text>
              </Tappable>
            );
          })}
        </View>
      ))}
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  quarter: { flexDirection: 'row', gap: space.sm },
  month: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  shown: { backgroundColor: colors.wash },
  outside: { opacity: 0.35 },
}));
