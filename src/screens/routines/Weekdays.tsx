import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { Button } from '@/components/Button';
import { Chip, toggled } from '@/components/Chips';
import { common, Row } from '@/components/layout';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import { WEEKDAYS } from '@/domain/records';
import { size, space } from '@/theme/measures';
import { useTextScale } from '@/theme/textScale';

/** Where the week does not fit one row, it breaks after Thursday. */
const HALVES = [WEEKDAYS.slice(0, 4), WEEKDAYS.slice(4)];

/** Without a basis, Yoga gives a whole row to anything whose children grow. */
function roomFor(days: number, textScale: number): ViewStyle {
  const flexBasis = days * size.target * Math.max(textScale, 1) + (days - 1) * space.tiny;
  return { flexBasis, flexGrow: days, flexShrink: 1 };
}

interface Props {
  days: readonly number[];
  onChange: (days: readonly number[]) => void;
}

export function Weekdays({ days, onChange }: Props): ReactElement {
  const textScale = useTextScale();
  const all = days.length === WEEKDAYS.length;
  return (
    <>
      <Row wrap gap="tiny" role="group" aria-label={copy.step.days}>
        {HALVES.map((half) => (
          <Row key={half.length} wrap gap="tiny" style={roomFor(half.length, textScale)}>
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
