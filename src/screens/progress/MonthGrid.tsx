import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { common } from '@/components/layout';
import { Text } from '@/components/Text';
import { format } from '@/copy/format';
import { weeksOf } from '@/domain/dates';
import type { DayStatus } from '@/domain/history';
import { WEEKDAYS, type Day, type Month } from '@/domain/records';
import { space } from '@/theme/measures';
import { CalendarDay } from './CalendarDay';
import { useOpenDay } from './useOpenDay';

interface Props {
  month: Month;
  today: Day;
  markers: ReadonlyMap<Day, DayStatus | null> | undefined;
  entryDays: readonly Day[] | undefined;
}

function WeekdayLetters(): ReactElement {
  return (
    <View aria-hidden style={[styles.week, styles.letters]}>
      {WEEKDAYS.map((weekday) => (
        <Text
          key={weekday}
          variant="tiny"
          tone="secondary"
          style={[common.fill, common.centerText]}
        >
          {format.weekdayLetter(weekday)}
        </Text>
      ))}
    </View>
  );
}

export function MonthGrid({ month, today, markers, entryDays }: Props): ReactElement {
  const openDay = useOpenDay();
  return (
    <View>
      <WeekdayLetters />
      {weeksOf(month).map((days, row) => (
        <View key={row} style={styles.week}>
          {days.map((day, column) =>
            day ? (
              <CalendarDay
                key={column}
                day={day}
                today={today}
                status={markers?.get(day) ?? null}
                hasEntry={!!entryDays?.includes(day)}
                onOpen={openDay}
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

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  letters: { paddingBottom: space.sm },
});
