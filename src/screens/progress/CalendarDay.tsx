import { memo, type ReactElement } from 'react';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import { asUtc } from '@/domain/dates';
import type { Day } from '@/domain/records';
import type { DayStatus } from '@/domain/schedule';
import { themed } from '@/theme/colors';
import { radius, size, space } from '@/theme/measures';

interface Props {
  day: Day;
  today: Day;
  status: DayStatus | null;
  onOpen: (day: Day) => void;
}

export const CalendarDay = memo(function CalendarDay(props: Props): ReactElement {
  const { day, today, status, onOpen } = props;
  const styles = useStyles();
  const date = format.fullDay(asUtc(day));
  const isToday = day === today;
  return (
    <Tappable
      testID={`day-${day}`}
      aria-label={status ? `${date}, ${copy.calendar.spoken[status]}` : date}
      style={[styles.day, isToday && styles.today]}
      onPress={() => onOpen(day)}
    >
      <Text
        variant={isToday ? 'dayStrong' : 'day'}
        tone={isToday ? 'onWash' : day > today ? 'secondary' : 'text'}
      >
        {Number(day.slice(8))}
      </Text>
    </Tappable>
  );
});

const useStyles = themed((colors) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: space.xs,
    // Room for the marker, which the grid draws.
    paddingBottom: space.tiny + size.marker + size.markerInset,
    borderRadius: radius.tile,
  },
  today: { backgroundColor: colors.wash },
}));
