import { useState, type ReactElement } from 'react';
import { copy } from '@/copy';
import type { DayItem } from '@/domain/history';
import { useRoutines } from '@/state/records/routines';
import type { Place } from '@/state/view/taps';
import { Disclosure } from '../Disclosure';
import { Divider } from '../layout';
import { Text } from '../Text';
import { ChecklistItem } from './ChecklistItem';

interface Props extends Place {
  others: readonly DayItem[];
  nothingScheduled: boolean;
}

/** Only its tick puts a deleted step on a day. Unticked, its row stays until the day is left. */
function useSteadyRows(others: readonly DayItem[]): DayItem[] {
  const steps = useRoutines((state) => state.steps);
  const [deleted] = useState(() =>
    others.filter(({ stepId }) => !steps.some(({ id }) => id === stepId)),
  );
  const among = (items: readonly DayItem[], { stepId }: DayItem): DayItem | undefined =>
    items.find((item) => item.stepId === stepId);
  return [
    ...others.filter((item) => !among(deleted, item)),
    ...deleted.map((item) => among(others, item) ?? { ...item, done: false }),
  ];
}

/** The steps that a day does not schedule. Give it the day as its key. */
export function OtherSteps({
  view,
  day,
  slot,
  others,
  nothingScheduled,
}: Props): ReactElement | null {
  const rows = useSteadyRows(others);
  const [open, setOpen] = useState<boolean>();
  if (rows.length === 0) return null;
  if (open === undefined && (nothingScheduled || rows.some((item) => item.done))) setOpen(true);

  return (
    <>
      <Divider />
      <Disclosure label={`${copy.checklist.others}, ${slot}`} open={!!open} onChange={setOpen}>
        <Text tone="secondary">{copy.checklist.others}</Text>
      </Disclosure>
      {open &&
        rows.map((item) => (
          <ChecklistItem key={item.stepId} {...item} view={view} day={day} mark="circle" />
        ))}
    </>
  );
}
