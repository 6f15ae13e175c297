import type { ReactElement } from 'react';
import { copy } from '@/copy';
import type { Reminder, Slot } from '@/domain/records';
import { useReminders } from '@/state/records/reminders';
import { Row } from './layout';
import { PermissionNotice } from './Notice';
import { Picker } from './Picker';
import { Text } from './Text';
import { Toggle } from './Toggle';

interface Props {
  slot: Slot;
  reminder: Reminder;
  onChange: (slot: Slot, change: Partial<Reminder>) => void;
}

export function ReminderRow({ slot, reminder, onChange }: Props): ReactElement {
  const label = copy.reminders.toggle(slot);
  return (
    <Row spread wrap>
      <Text variant="strong">{label}</Text>
      <Row wrap>
        <Picker
          mode="time"
          label={copy.reminders.time(slot)}
          value={reminder.time}
          onChange={(time) => onChange(slot, { time })}
        />
        <Toggle
          label={label}
          value={reminder.enabled}
          onChange={(enabled) => onChange(slot, { enabled })}
        />
      </Row>
    </Row>
  );
}

export function ReminderBanner(): ReactElement | null {
  const denied = useReminders((state) => state.denied);
  return denied ? <PermissionNotice text={copy.reminders.denied} /> : null;
}
