import type { ReactElement } from 'react';
import { DayHeader } from '@/components/checklist/DayHeader';
import { ReadOnlyLine } from '@/components/checklist/ReadOnlyLine';
import { RoutineSection } from '@/components/checklist/RoutineSection';
import { Guarded } from '@/components/Guarded';
import { EntryCard } from '@/components/journal/EntryCard';
import { Stack } from '@/components/layout';
import { LoadFailed } from '@/components/Notice';
import { BackButton, Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { tenseOf } from '@/domain/checklist';
import { monthOf } from '@/domain/dates';
import { SLOTS, type Day } from '@/domain/records';
import { useToday } from '@/state/core/clock';
import { useMonthError } from '@/state/records/history';
import { useDayEntries } from '@/state/records/journal';
import { useShownDay } from '@/state/view/pickedDay';

function Entries({ day }: { day: Day }): ReactElement {
  const { data, error, retry } = useDayEntries(day);
  return (
    <Section label={copy.journal.title}>
      <LoadFailed error={error} retry={retry} />
      {data?.length === 0 && <Text tone="secondary">{copy.journal.emptyDay}</Text>}
      {data?.map((entry) => (
        <EntryCard key={entry.id} entry={entry} whole />
      ))}
    </Section>
  );
}

function DayRecord(): ReactElement {
  const day = useShownDay('dayDetail');
  const tense = tenseOf(day, useToday());
  const { error, retry } = useMonthError(monthOf(day));
  return (
    <Screen
      top={
        <Stack gap="sm">
          <BackButton />
          <DayHeader view="dayDetail" />
        </Stack>
      }
    >
      {tense !== 'open' && <ReadOnlyLine tense={tense} />}
      <LoadFailed error={error} retry={retry} />
      {SLOTS.map((slot) => (
        <RoutineSection key={slot} view="dayDetail" day={day} slot={slot} />
      ))}
      <Entries day={day} />
    </Screen>
  );
}

export function DayDetail(): ReactElement {
  return (
    <Guarded top={<BackButton />}>
      <DayRecord />
    </Guarded>
  );
}
