import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { fixed } from '@/components/layout';
import { weeksOf } from '@/domain/dates';
import { WEEKDAYS, type Day, type Month } from '@/domain/records';
import type { DayStatus } from '@/domain/schedule';
import type { Markers } from '@/state/days';
import { size } from '@/theme/measures';
import { CalendarDay } from './CalendarDay';
import { Marks, type Mark } from './Marks';
import { useSize, type Size } from './useSize';

interface Props {
  month: Month;
  today: Day;
  markers: Markers;
}

/** Where a day's marker goes, given the size of a week's row. */
function place(row: number, column: number, week: Size): Omit<Mark, 'status'> {
  const centre = (week.width * (column + 0.5)) / WEEKDAYS.length;
  return {
    x: (I18nManager.isRTL ? week.width - centre : centre) - size.marker / 2,
    y: week.height * (row + 1) - size.markerInset - size.marker,
  };
}

/** The days of a month, with their markers drawn in one layer over them. */
export function MonthGrid({ month, today, markers }: Props): ReactElement {
  const { navigate } = useNavigation();
  const open = useCallback((day: Day) => navigate('DayDetail', { day }), [navigate]);
  const [week, measuring] = useSize();
  const weeks = weeksOf(month);
  const statusOf = (day: Day): DayStatus | null => markers[Number(day.slice(8)) - 1] ?? null;

  return (
    <View>
      {weeks.map((days, row) => (
        <View key={row} style={styles.week} {...(row === 0 && measuring)}>
          {days.map((day, column) =>
            day ? (
              <CalendarDay
                key={column}
                day={day}
                today={today}
                status={statusOf(day)}
                onOpen={open}
              />
            ) : (
              <View key={column} style={fixed.fill} />
            ),
          )}
        </View>
      ))}
      {week && (
        <View aria-hidden testID="markers" style={styles.layer}>
          <Marks
            width={week.width}
            height={week.height * weeks.length}
            marks={weeks.flatMap((days, row) =>
              days.flatMap((day, column) => {
                const status = day && statusOf(day);
                return status ? { status, ...place(row, column, week) } : [];
              }),
            )}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
