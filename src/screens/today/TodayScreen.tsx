import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { RoutineSection } from '@/components/checklist/RoutineSection';
import { AddButtons } from '@/components/journal/AddButtons';
import { LoadFailed, Notice } from '@/components/Notice';
import { BackButton, Screen, useCoveredBottom } from '@/components/Screen';
import { copy } from '@/copy';
import { isEditable, monthOf } from '@/domain/dates';
import { SLOTS, type Slot } from '@/domain/records';
import { useToday } from '@/state/clock';
import { useHistory } from '@/state/history';
import { pickDay, useShownDay } from '@/state/pickedDay';
import { useIsSmallHours } from '@/state/today';
import { DateSwitcher } from './DateSwitcher';
import { LastNightLink } from './LastNightLink';
import { useRevealSlot } from './useRevealSlot';

function RoutinesLink({ slot }: { slot: Slot }): ReactElement {
  const { navigate } = useNavigation();
  const open = (): void => navigate('Tabs', { screen: 'Routines', params: { slot } });
  return <Button label={copy.checklist.toRoutines} onPress={open} />;
}

export function TodayScreen({ overDraft }: { overDraft?: boolean }): ReactElement {
  const today = useToday();
  const smallHours = useIsSmallHours();
  const day = useShownDay('plan');
  const picked = day !== today;
  const { data: ready, error, retry } = useHistory(monthOf(day));
  const { ref, measure } = useRevealSlot(useCoveredBottom());
  const editable = isEditable(day, today);

  return (
    <Screen top={overDraft && <BackButton />} scroll={{ ref, onLayout: measure('viewport') }}>
      <DateSwitcher day={day} today={today} />
      {picked && (
        <Notice
          calm={editable}
          text={editable ? copy.today.earlierDay : copy.checklist.tooOld}
          action={{ label: copy.today.backToToday, onPress: () => pickDay('plan', null) }}
        />
      )}
      {error && <LoadFailed retry={retry} />}
      {ready &&
        SLOTS.map((slot) => (
          <RoutineSection
            key={slot}
            day={day}
            slot={slot}
            view="plan"
            onLayout={measure(slot)}
            whenEmpty={!overDraft && <RoutinesLink slot={slot} />}
          >
            {slot === 'PM' && smallHours && !picked && <LastNightLink today={today} />}
          </RoutineSection>
        ))}
      {ready && !overDraft && <AddButtons source="today" />}
    </Screen>
  );
}

/** Today for a reminder that is tapped while an editor holds unsaved work. Back returns to it. */
export function TodayOverDraft(): ReactElement {
  return <TodayScreen overDraft />;
}
