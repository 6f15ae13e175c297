import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import type { ChecklistView } from '@/domain/checklist';
import { daysApart, monthOf, shiftDay, weekdayOf } from '@/domain/dates';
import { useToday } from '@/state/core/clock';
import { useReadAhead } from '@/state/core/queries';
import { monthRead } from '@/state/records/history';
import { pickDay, useShownDay } from '@/state/view/pickedDay';
import { space } from '@/theme/measures';
import { useCramped } from '@/theme/type';
import { useAnnouncement } from '../announce';
import { IconButton } from '../Button';
import { common, Row } from '../layout';
import { Text } from '../Text';

/** Which day a list is for, and the way to its neighbours. With large text it is compact. */
export function DayHeader({ view }: { view: ChecklistView }): ReactElement {
  const cramped = useCramped();
  const today = useToday();
  const day = useShownDay(view);
  const previous = shiftDay(day, -1);
  useReadAhead(monthRead(monthOf(previous)));

  const named = [copy.today.title, copy.today.yesterday][daysApart(day, today)];
  const title = named ?? format.weekday(weekdayOf(day));
  const date = format[cramped ? 'shortDate' : named ? 'day' : 'date'](day);
  return (
    <Row>
      <View {...useAnnouncement(`${title}, ${date}`)} style={common.fill}>
        <Text variant={cramped ? 'dayStrong' : 'page'} heading={1}>
          {title}
        </Text>
        <Text variant={cramped ? 'day' : 'body'} tone="secondary">
          {date}
        </Text>
      </View>
      <Row style={styles.arrows}>
        <IconButton
          icon="chevron-back"
          label={copy.today.previous}
          onPress={() => pickDay(view, previous)}
        />
        <IconButton
          icon="chevron-forward"
          label={copy.today.next}
          disabled={day >= today}
          onPress={() => pickDay(view, shiftDay(day, 1))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Held at the top, so that a date that wraps does not move them from under the finger.
  arrows: { alignSelf: 'flex-start', marginTop: space.sm },
});
