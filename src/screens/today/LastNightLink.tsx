import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { copy } from '@/copy';
import { monthOf, shiftDay } from '@/domain/dates';
import type { Day } from '@/domain/records';
import { useChecklist, useMonth } from '@/state/checklist';
import { pickDay, selectLastNightUnfinished } from '@/state/today';

export function LastNightLink({ today }: { today: Day }): ReactElement | null {
  const yesterday = shiftDay(today, -1);
  const { ready } = useMonth(monthOf(yesterday));
  const unfinished = useChecklist(selectLastNightUnfinished);
  if (!ready || !unfinished) return null;
  return (
    <Button
      kind="quiet"
      icon="moon-outline"
      label={copy.today.lastNight}
      onPress={() => pickDay(yesterday)}
    />
  );
}
