import type { ReactElement } from 'react';
import { Card, Divider } from '@/components/layout';
import { ReminderBanner, ReminderRow } from '@/components/ReminderRow';
import { SlotHeading } from '@/components/stepParts';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { starterNames } from '@/copy/starters';
import { SLOTS } from '@/domain/records';
import { STARTERS } from '@/domain/starters';
import { STEP_NAMES } from '@/domain/steps';
import { chooseReminder, beginJournal, useOnboarding } from '@/state/app/onboarding';
import { QuestionPage } from './QuestionPage';

export function SummaryScreen(): ReactElement {
  const { starters, reminders } = useOnboarding();
  return (
    <QuestionPage
      page={3}
      question={copy.onboarding.reminders}
      hint={copy.onboarding.remindersHint}
      action={copy.onboarding.finish}
      onAction={beginJournal}
    >
      {SLOTS.map((slot) => {
        const kinds = STARTERS[starters[slot]][slot];
        return (
          <Card key={slot}>
            <SlotHeading slot={slot}>
              <Text variant="small" tone="secondary">
                {copy.onboarding.chosen(starterNames[starters[slot]], kinds.length)}
              </Text>
            </SlotHeading>
            {kinds.length > 0 && (
              <Text tone="secondary">{kinds.map((kind) => STEP_NAMES[kind]).join(', ')}</Text>
            )}
            <Divider />
            <ReminderRow slot={slot} reminder={reminders[slot]} onChange={chooseReminder} />
          </Card>
        );
      })}
      <ReminderBanner />
    </QuestionPage>
  );
}
