import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { DayHeader } from '@/components/checklist/DayHeader';
import { RoutineSection } from '@/components/checklist/RoutineSection';
import { AddButtons } from '@/components/journal/AddButtons';
import { Stack } from '@/components/layout';
import { LoadFailed } from '@/components/Notice';
import { BackButton, Frame } from '@/components/Screen';
import { Scroll } from '@/components/Scroll';
import { copy } from '@/copy';
import { isEditable, monthOf } from '@/domain/dates';
import type { Slot } from '@/domain/records';
import { useToday } from '@/state/core/clock';
import { useMonthError } from '@/state/records/history';
import { useShownDay } from '@/state/view/pickedDay';
import { useLastNight } from '@/state/view/today';
import { themed } from '@/theme/colors';
import { radius, space } from '@/theme/measures';
import { useCramped } from '@/theme/type';
import { EarlierDayLine } from './EarlierDayLine';
import { LastNightLink } from './LastNightLink';
import { useRevealSlot } from './useRevealSlot';

function RoutinesLink({ slot }: { slot: Slot }): ReactElement {
  const { navigate } = useNavigation();
  const open = (): void => navigate('Tabs', { screen: 'Routines', params: { slot } });
  return <Button label={copy.checklist.toRoutines} onPress={open} />;
}

export function TodayScreen({ overWork }: { overWork?: boolean }): ReactElement {
  const styles = useStyles();
  const cramped = useCramped();
  const today = useToday();
  const day = useShownDay('todayTab');
  const lastNight = useLastNight();
  const { error, retry } = useMonthError(monthOf(day));
  const { scroll, measure } = useRevealSlot();
  const linkFor = (slot: Slot): ReactNode => !overWork && <RoutinesLink slot={slot} />;
  const earlier = day !== today;

  // It stays in view with the date, unless large text would leave the list no room.
  const aboutTheDay = earlier ? (
    <EarlierDayLine editable={isEditable(day, today)} />
  ) : (
    lastNight && <LastNightLink day={lastNight} />
  );

  return (
    <Frame
      top={
        <Stack gap="sm">
          {overWork && <BackButton />}
          <Stack gap={earlier ? 'tiny' : 'md'} style={[styles.header, earlier && styles.earlier]}>
            <DayHeader view="todayTab" />
            {!cramped && aboutTheDay}
          </Stack>
        </Stack>
      }
    >
      <Scroll {...scroll}>
        <Stack testID="above-PM" onLayout={(event) => measure('above', event)}>
          {cramped && aboutTheDay}
          <LoadFailed error={error} retry={retry} />
          <RoutineSection view="todayTab" day={day} slot="AM" whenEmpty={linkFor('AM')} />
        </Stack>
        <RoutineSection
          view="todayTab"
          day={day}
          slot="PM"
          whenEmpty={linkFor('PM')}
          onLayout={(event) => measure('PM', event)}
        />
        {!overWork && <AddButtons source="today" day={day} />}
      </Scroll>
    </Frame>
  );
}

/** Today for a reminder that is tapped while an editor holds unsaved work. Back returns to it. */
export function TodayOverWork(): ReactElement {
  return <TodayScreen overWork />;
}

const useStyles = themed((colors) => ({
  header: {
    marginHorizontal: -space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  earlier: { backgroundColor: colors.wash },
}));
