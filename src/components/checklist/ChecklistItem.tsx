import type { ReactElement } from 'react';
import { copy } from '@/copy';
import { starterSteps } from '@/copy/starters';
import { productWords } from '@/copy/steps';
import type { DayItem } from '@/domain/history';
import { kindOf, typeOf } from '@/domain/steps';
import { tapStep, type Place } from '@/state/view/taps';
import { Tappable } from '../Tappable';
import { StepLine, type Mark } from './StepLine';

interface Props extends Place, DayItem {
  /** Its place on the rail that joins the scheduled steps. */
  index?: number;
  last?: boolean;
  mark: Mark;
}

export function ChecklistItem(props: Props): ReactElement {
  const { view, day, slot, stepId, name, products, done, scheduled, paused } = props;
  const { index, last, mark } = props;
  const facts = products.map((product) => productWords(product, view === 'dayDetail')).join('\n');
  const unscheduledAs = done ? copy.checklist.extra : paused ? copy.step.paused : '';
  const tag = scheduled ? undefined : unscheduledAs;
  const guided = view === 'todayTab' && mark === 'circle' && scheduled && !facts;
  const kind = kindOf(name);
  const type = typeOf({ name, products });
  const hint = guided && kind ? starterSteps[kind].hint : undefined;

  return (
    <Tappable
      role="checkbox"
      aria-label={[name, slot, ...facts.split('\n'), tag].filter(Boolean).join(', ')}
      accessibilityHint={hint}
      aria-checked={done}
      disabled={mark !== 'circle'}
      onPress={() => void tapStep({ view, day, slot }, { stepId, name })}
    >
      <StepLine {...{ index, last, type, name, tag, done, mark }} details={hint ?? facts} />
    </Tappable>
  );
}
