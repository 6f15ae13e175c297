import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ReadOnlyLine } from '@/components/checklist/ReadOnlyLine';
import { common, Row, Stack } from '@/components/layout';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { pickDay } from '@/state/view/pickedDay';
import { useCramped } from '@/theme/type';

export function EarlierDayLine({ editable }: { editable: boolean }): ReactElement {
  const cramped = useCramped();
  const Line = cramped ? Stack : Row;
  return (
    <Line gap="sm">
      <View style={!cramped && common.fill}>
        {editable ? (
          <Text variant="small" tone="onWash">
            {copy.today.earlierDay}
          </Text>
        ) : (
          <ReadOnlyLine tense="past" />
        )}
      </View>
      <Button
        kind="quiet"
        label={copy.today.backToToday}
        style={common.start}
        onPress={() => pickDay('todayTab', null)}
      />
    </Line>
  );
}
