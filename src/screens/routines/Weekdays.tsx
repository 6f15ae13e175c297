import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Chip, toggled } from '@/components/Chips';
import { common, Row } from '@/components/layout';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import { WEEKDAYS } from '@/domain/records';

/** Where the week does not fit one row, it breaks after Thursday. */
const HALVES = [WEEKDAYS.slice(0, 4), WEEKDAYS.slice(4)];

interface Props {
  days: readonly number[];
  onChange: (days: readonly number[]) => void;
}

export function Weekdays({ days, onChange }: Props): ReactElement {
  const all = days.length === WEEKDAYS.length;
  return (
    <>
      <Row wrap gap="tiny" role="group" aria-label={copy.step.days}>
        {HALVES.map((half) => (
          <Row key={half.length} wrap gap="tiny" style={{ flexGrow: half.length }}>
            {half.map((day) => (
              <Chip
                key={day}
                role="checkbox"
                name={format.weekday(day)}
                short={format.shortWeekday(day)}
                on={days.includes(day)}
                onPress={() => onChange(toggled(days, day))}
              />
            ))}
          </Row>
        ))}
      </Row>
      <Button
        kind="quiet"
        label={all ? copy.step.clearDays : copy.step.everyDay}
        style={common.start}
        onPress={() => onChange(all ? [] : WEEKDAYS)}
      />
    </>
  );
}
