import { write } from '@/db/connection';
import { writeTheme } from '@/db/settings';
import type { Settings, ThemeChoice } from '@/domain/records';
import { attempt, type Outcome } from '@/state/core/attempt';
import { createStore } from '@/state/core/store';

export const useSettings = createStore<Settings>(() => ({
  onboardedOn: null,
  lockEnabled: false,
  theme: 'system',
  backupSavedOn: null,
}));

export function chooseTheme(theme: ThemeChoice): Promise<Outcome> {
  return attempt(async () => {
    await write((sql) => writeTheme(sql, theme));
    useSettings.setState({ theme });
  });
}
