import type { ReactElement } from 'react';
import { DataActions } from '@/components/DataActions';
import { Card, Divider, Stack } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { ReminderBanner, ReminderRow } from '@/components/ReminderRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { ToggleCard } from '@/components/Toggle';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import { mayDelayReminders } from '@/device/system';
import { THEMES } from '@/domain/records';
import { setLockEnabled, useLock } from '@/state/app/lock';
import { allowExactAlarms, changeReminder, useReminders } from '@/state/records/reminders';
import { chooseTheme, useSettings } from '@/state/records/settings';

function Reminders(): ReactElement {
  const { AM, PM } = useReminders();
  return (
    <Section label={copy.reminders.title}>
      <Card>
        <ReminderRow slot="AM" reminder={AM} onChange={changeReminder} />
        <Divider />
        <ReminderRow slot="PM" reminder={PM} onChange={changeReminder} />
      </Card>
      <ReminderBanner />
      {mayDelayReminders && (AM.enabled || PM.enabled) && (
        <Notice
          calm
          text={copy.reminders.exactHint}
          action={{ label: copy.reminders.exact, onPress: allowExactAlarms }}
        />
      )}
    </Section>
  );
}

function Privacy(): ReactElement {
  const enabled = useSettings((state) => state.lockEnabled);
  const passcodeGone = useLock((state) => state.passcodeGone);
  return (
    <Section label={copy.settings.privacy}>
      <ToggleCard
        label={copy.lock.toggle}
        hint={copy.lock.hint}
        value={enabled}
        onChange={setLockEnabled}
      />
      {passcodeGone && <Notice text={copy.lock.passcodeGone} />}
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const backupSavedOn = useSettings((state) => state.backupSavedOn);
  const theme = useSettings((state) => state.theme);
  return (
    <Screen>
      <Text variant="page" heading={1}>
        {copy.tabs.Settings}
      </Text>
      <Stack gap="gutter">
        <Reminders />
        <Privacy />
        <Section label={copy.settings.theme}>
          <Segmented
            setting={copy.settings.theme}
            options={THEMES}
            names={copy.settings.themes}
            value={theme}
            onChange={chooseTheme}
          />
        </Section>
        <Section label={copy.settings.data}>
          <DataActions saveHint={copy.backup.hint(backupSavedOn && format.date(backupSavedOn))} />
        </Section>
        <Section label={copy.settings.about}>
          <Card gap="xs">
            <Text variant="strong">{copy.settings.aboutTitle}</Text>
            <Text variant="small" tone="secondary">
              {copy.settings.aboutBody}
            </Text>
          </Card>
        </Section>
      </Stack>
    </Screen>
  );
}
