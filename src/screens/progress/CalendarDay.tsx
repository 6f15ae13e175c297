import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import type { DayStatus } from '@/domain/history';
import type { Day } from '@/domain/records';
import { themed } from '@/theme/colors';
import { radius, size, space } from '@/theme/measures';
import { EntryDot, Marker } from './Marker';

interface Props {
  day: Day;
  today: Day;
  status: DayStatus | null;
  hasEntry: boolean;
  onOpen: (day: Day) => void;
}

export function CalendarDay({ day, today, status, hasEntry, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { spoken } = copy.calendar;
  const name = [format.fullDay(day), hasEntry && spoken.entry, status && spoken[status]];
  const isToday = day === today;
  return (
    <Tappable
      testID={`day-${day}`}
      aria-label={name.filter(Boolean).join(', ')}
      style={[styles.day, isToday && styles.today]}
      onPress={() => onOpen(day)}
    >
      <Text
        variant={isToday ? 'dayStrong' : 'day'}
        tone={isToday ? 'onWash' : day > today ? 'secondary' : 'text'}
      >
        {Number(day.slice(8))}
      </Text>
      {status ? <Marker status={status} /> : <View style={styles.noMarker} />}
      {hasEntry && (
        <View style={styles.corner}>
          <EntryDot />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.tiny,
    paddingTop: space.xs,
    paddingBottom: size.markerInset,
    borderRadius: radius.tile,
  },
  today: { backgroundColor: colors.wash },
  corner: { position: 'absolute', top: space.xs, end: space.xs },
  noMarker: { height: size.marker },
}));
