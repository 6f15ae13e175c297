import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { common, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import { asUtc, shiftDay } from '@/domain/dates';
import type { Day } from '@/domain/records';
import { pickDay } from '@/state/pickedDay';
import { useCramped } from '@/theme/type';

export function DateSwitcher({ day, today }: { day: Day; today: Day }): ReactElement {
  const cramped = useCramped();
  const date = asUtc(day);
  const named = { [today]: copy.today.title, [shiftDay(today, -1)]: copy.today.yesterday }[day];
  return (
    <Row wrap={cramped} spread>
      <View aria-live="polite" style={cramped ? { width: '100%' } : common.fill}>
        <Text variant="page" heading={1}>
          {named ?? format.weekday(date)}
        </Text>
        <Text tone="secondary">{named ? format.day(date) : format.date(date)}</Text>
      </View>
      <Row>
        <IconButton
          icon="chevron-back"
          label={copy.today.previous}
          onPress={() => pickDay('plan', shiftDay(day, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={copy.today.next}
          disabled={day === today}
          onPress={() => pickDay('plan', shiftDay(day, 1))}
        />
      </Row>
    </Row>
  );
}
