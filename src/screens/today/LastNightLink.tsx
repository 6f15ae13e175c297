import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { copy } from '@/copy';
import { stillOpen } from '@/domain/checklist';
import { shiftDay } from '@/domain/dates';
import type { Day } from '@/domain/records';
import { useChecklist } from '@/state/history';
import { pickDay } from '@/state/pickedDay';

export function LastNightLink({ today }: { today: Day }): ReactElement | null {
  const yesterday = shiftDay(today, -1);
  const lastNight = useChecklist(yesterday, 'PM', 'plan');
  if (!lastNight || stillOpen(lastNight.items).length === 0) return null;
  return (
    <Button
      kind="quiet"
      icon="moon-outline"
      label={copy.today.lastNight}
      onPress={() => pickDay('plan', yesterday)}
    />
  );
}
