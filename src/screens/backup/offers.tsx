// What a restore or a repair would give, and the button that confirms it.
import { Fragment, type ReactElement } from 'react';
import { useAnnouncement } from '@/components/announce';
import { Button } from '@/components/Button';
import { Card, Divider, Stack } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import type { Holdings } from '@/domain/holdings';
import type { Offer } from '@/state/app/restoreOffer';

interface Props {
  offer: Offer;
  onConfirm: () => void;
}

type Journal = [title: string, holds: Holdings | null];

function Journals({ journals }: { journals: Journal[] }): ReactElement {
  const lines = journals.map(([title, holds]) => [
    title,
    holds ? copy.restore.holds(holds) : copy.restore.uncounted,
  ]);
  return (
    <Card {...useAnnouncement(lines.flat().join('. '), true)}>
      {lines.map(([title, counts], index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          <Stack accessible gap="xs">
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="secondary">
              {counts}
            </Text>
          </Stack>
        </Fragment>
      ))}
    </Card>
  );
}

export function BackupOffer({ offer, onConfirm }: Props): ReactElement {
  const { savedOn, holds, lost, gaps, lockLost, replaces } = offer;
  const words = copy.restore;
  const losses = words.losses(lost, gaps);
  const newPhone = replaces?.upTo === null;
  const backup: Journal = [words.holder(savedOn && format.date(savedOn)), holds];
  const phone: Journal = [
    words.phone(replaces?.upTo ? format.date(replaces.upTo) : null),
    replaces,
  ];
  return (
    <>
      <Journals journals={newPhone ? [backup] : [backup, phone]} />
      {losses && <Notice text={losses} />}
      {lockLost && <Notice text={words.lockLost} />}
      {newPhone ? (
        <Button kind="primary" label={words.confirmOnNewPhone} onPress={onConfirm} />
      ) : (
        <>
          <Text tone="secondary">{words.warning}</Text>
          <Button kind="destructive" label={words.confirm} onPress={onConfirm} />
        </>
      )}
    </>
  );
}

export function RepairOffer({ offer: { holds, lost, gaps }, onConfirm }: Props): ReactElement {
  const words = copy.repair;
  const losses = words.losses(lost, gaps);
  const whole = lost.length === 0;
  return (
    <>
      <Journals journals={[[words.holder, holds]]} />
      {losses && <Notice text={losses} />}
      <Text tone="secondary">{whole ? words.whole : words.warning}</Text>
      <Button kind={whole ? 'primary' : 'destructive'} label={words.confirm} onPress={onConfirm} />
    </>
  );
}
