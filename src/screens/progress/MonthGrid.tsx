import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { common } from '@/components/layout';
import { weeksOf } from '@/domain/dates';
import type { DayStatus } from '@/domain/history';
import type { Day, Month } from '@/domain/records';
import { CalendarDay } from './CalendarDay';

interface Props {
  month: Month;
  today: Day;
  markers: ReadonlyMap<Day, DayStatus | null> | undefined;
}

export function MonthGrid({ month, today, markers }: Props): ReactElement {
  return (
    <View>
      {weeksOf(month).map((days, row) => (
        <View key={row} style={styles.week}>
          {days.map((day, column) =>
            day ? (
              <CalendarDay
                key={column}
                day={day}
                today={today}
                status={markers?.get(day) ?? null}
              />
            ) : (
              <View key={column} style={common.fill} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row' } });
