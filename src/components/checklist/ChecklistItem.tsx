import type { ReactElement } from 'react';
import { copy } from '@/copy';
import { starterSteps } from '@/copy/starters';
import { formerName, productWords } from '@/copy/steps';
import type { DayItem } from '@/domain/history';
import { tapStep, type Place } from '@/state/view/taps';
import { Tappable } from '../Tappable';
import { StepLine, type Mark } from './StepLine';

interface Props extends Place, DayItem {
  index: number;
  last: boolean;
  mark: Mark;
}

export function ChecklistItem(props: Props): ReactElement {
  const { view, day, slot, stepId, kind, type, name, products, done, standing } = props;
  const { index, last, mark } = props;
  const facts = [
    ...products.map((product) => productWords(product, view === 'dayDetail')),
    ...(standing === 'scheduled' ? [] : [copy.checklist[standing]]),
  ].join('\n');
  const guided = view === 'todayTab' && mark === 'circle' && !facts && !formerName({ kind, name });
  const hint = guided && kind ? starterSteps[kind].hint : undefined;

  return (
    <Tappable
      role="checkbox"
      aria-label={[name, slot, ...facts.split('\n')].filter(Boolean).join(', ')}
      accessibilityHint={hint}
      aria-checked={done}
      disabled={mark !== 'circle'}
      onPress={() => void tapStep({ view, day, slot }, stepId)}
    >
      <StepLine {...{ index, last, type, name, done, mark }} details={hint ?? facts} />
    </Tappable>
  );
}
