import type { ReactElement, ReactNode } from 'react';
import { copy } from '@/copy';
import { FIRST_DAY } from '@/domain/dates';
import type { Day } from '@/domain/records';
import type { Problem } from '@/domain/validation';
import { useToday } from '@/state/core/clock';
import { Labelled } from './Field';
import { Row } from './layout';
import { Picker } from './Picker';

interface Props {
  label?: string;
  value: Day;
  problem?: Problem;
  onChange: (day: Day) => void;
  /** Shown beside the date. */
  children?: ReactNode;
}

/** The date of something that has happened. */
export function DateField(props: Props): ReactElement {
  const { label = copy.journal.date, value, problem, onChange, children } = props;
  const today = useToday();
  return (
    <Labelled label={label} problem={problem}>
      <Row wrap gap="md">
        <Picker mode="date" {...{ label, value, onChange }} earliest={FIRST_DAY} latest={today} />
        {children}
      </Row>
    </Labelled>
  );
}
