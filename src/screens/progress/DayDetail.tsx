import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RoutineSection } from '@/components/checklist/RoutineSection';
import { Guarded } from '@/components/Guarded';
import { EntryCard } from '@/components/journal/EntryCard';
import { LoadFailed, Notice } from '@/components/Notice';
import { BackButton, Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import { asUtc, isEditable, monthOf } from '@/domain/dates';
import { SLOTS, type Day } from '@/domain/records';
import { useToday } from '@/state/clock';
import { useHistory } from '@/state/history';
import { useShownDay } from '@/state/pickedDay';
import { useDayEntries } from '@/state/journal';

function Entries({ day }: { day: Day }): ReactElement {
  const { data, error, retry } = useDayEntries(day);
  return (
    <Section label={copy.journal.title}>
      {error && <LoadFailed retry={retry} />}
      {data?.length === 0 && <Text tone="secondary">{copy.journal.emptyDay}</Text>}
      {data?.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}

export function DayDetail(): ReactElement {
  const day = useShownDay('record');
  const today = useToday();
  const { error, retry } = useHistory(monthOf(day));
  const readOnly = !isEditable(day, today);
  return (
    <Guarded top={<BackButton />}>
      <Screen top={<BackButton />}>
        <View>
          <Text variant="page" heading={1}>
            {format.weekday(asUtc(day))}
          </Text>
          <Text tone="secondary">{format.date(asUtc(day))}</Text>
        </View>
        {readOnly && <Notice text={day > today ? copy.checklist.future : copy.checklist.tooOld} />}
        {error && <LoadFailed retry={retry} />}
        {SLOTS.map((slot) => (
          <RoutineSection key={slot} day={day} slot={slot} view="record" />
        ))}
        <Entries day={day} />
      </Screen>
    </Guarded>
  );
}
