import type { ReactElement } from 'react';
import { StarterChooser } from '@/components/StarterChooser';
import { copy } from '@/copy';
import type { ScreenProps } from '@/navigation/routes';
import { chooseStarter, useOnboarding } from '@/state/app/onboarding';
import { QuestionPage } from './QuestionPage';

const PAGES = {
  StarterAM: { slot: 'AM', page: 1, next: 'StarterPM' },
  StarterPM: { slot: 'PM', page: 2, next: 'Summary' },
} as const;

export function StarterScreen({
  route,
  navigation,
}: ScreenProps<keyof typeof PAGES>): ReactElement {
  const { slot, page, next } = PAGES[route.name];
  const starter = useOnboarding((state) => state.starters[slot]);
  return (
    <QuestionPage
      page={page}
      question={copy.onboarding.question[slot]}
      hint={copy.onboarding.questionHint}
      action={copy.onboarding.next}
      onAction={() => navigation.navigate(next)}
    >
      <StarterChooser
        slot={slot}
        value={starter}
        opens
        onChange={(chosen) => chooseStarter(slot, chosen)}
      />
    </QuestionPage>
  );
}
