import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { common } from '@/components/layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import { stillOpen } from '@/domain/checklist';
import { shiftDay, weekdayOf } from '@/domain/dates';
import type { Day } from '@/domain/records';
import { useChecklist } from '@/state/records/history';
import { showEvening } from '@/state/view/today';
import { themed } from '@/theme/colors';
import { radius, space } from '@/theme/measures';
import { useCramped } from '@/theme/type';

export function LastNightLink({ day }: { day: Day }): ReactElement | null {
  const styles = useStyles();
  const cramped = useCramped();
  const lastNight = useChecklist(day, 'PM', 'todayTab');
  if (!lastNight || stillOpen(lastNight.items).length === 0) return null;
  const hint = copy.today.pastMidnight(format.weekday(weekdayOf(shiftDay(day, 1))));
  return (
    <Tappable
      aria-label={copy.today.lastNight}
      accessibilityHint={hint}
      style={styles.card}
      onPress={() => showEvening(day)}
    >
      {!cramped && <Icon name="moon-outline" tone="onWash" />}
      <View style={common.fill}>
        <Text variant="control" tone="onWash">
          {copy.today.lastNight}
        </Text>
        <Text variant="small" tone="secondary">
          {hint}
        </Text>
      </View>
      <Icon name="chevron-forward" size="button" tone="onWash" />
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.block,
    paddingVertical: space.md,
    borderRadius: radius.choice,
    backgroundColor: colors.wash,
  },
}));
