import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { copy } from '@/copy';
import { stillOpen } from '@/domain/checklist';
import { isComplete, type Tally } from '@/domain/history';
import { useChecklist } from '@/state/records/history';
import { useHasGuide } from '@/state/records/routines';
import { tickAll, type Place } from '@/state/view/taps';
import { space } from '@/theme/measures';
import { useAnnouncement } from '../announce';
import { Button } from '../Button';
import { GuideLink } from '../GuideLink';
import { Icon } from '../Icon';
import { Card, common, Divider, Row, Stack } from '../layout';
import { SlotHeading } from '../stepParts';
import { Text } from '../Text';
import { ChecklistItem } from './ChecklistItem';
import { listCard } from './StepLine';

function Count({ done, total, beforeStart }: Tally & { beforeStart: boolean }): ReactElement {
  const complete = isComplete({ done, total });
  const text = beforeStart ? copy.checklist.beforeStart : copy.checklist.tally(done, total);
  return (
    <Row gap="xs" {...useAnnouncement(text)}>
      {complete && <Icon name="checkmark-circle" size="small" tone="done" />}
      <Text variant="smallStrong" tone={complete ? 'done' : 'secondary'}>
        {text}
      </Text>
    </Row>
  );
}

interface FootProps extends Place {
  tickable: boolean;
  finished: boolean;
}

/** "Tick all" stays once the routine is done, so that the card keeps its height. */
function Foot({ view, day, slot, tickable, finished }: FootProps): ReactElement | null {
  const guided = useHasGuide(slot) && view === 'todayTab';
  if (!guided && !tickable) return null;
  return (
    <>
      <Divider />
      <Row wrap style={styles.foot}>
        {guided && <GuideLink slot={slot} />}
        {tickable && (
          <Button
            kind="quiet"
            icon="checkmark-done"
            label={copy.checklist.tickAll}
            aria-label={`${copy.checklist.tickAll}, ${slot}`}
            disabled={finished}
            style={common.atEnd}
            onPress={() => void tickAll({ view, day, slot })}
          />
        )}
      </Row>
    </>
  );
}

interface Props extends Place, Pick<ViewProps, 'onLayout'> {
  /** Shown beside "No steps yet". */
  whenEmpty?: ReactNode;
}

/** One routine on one day. */
export function RoutineSection({
  view,
  day,
  slot,
  whenEmpty,
  onLayout,
}: Props): ReactElement | null {
  const checklist = useChecklist(day, slot, view);
  if (!checklist) return null;
  const { items, count, hasSteps, beforeStart, tense } = checklist;
  const mark = tense === 'open' ? 'circle' : tense === 'past' && !beforeStart ? 'outcome' : 'none';

  return (
    <Stack gap="sm" testID={`routine-${slot}`} onLayout={onLayout}>
      <SlotHeading slot={slot}>
        {count.total > 0 && <Count key={day} {...count} beforeStart={beforeStart} />}
      </SlotHeading>
      <Card style={listCard}>
        {items.map((item, index) => (
          <ChecklistItem
            key={item.stepId}
            {...{ ...item, view, day, index, mark }}
            last={index === items.length - 1}
          />
        ))}
        {items.length === 0 && (
          <Row spread wrap style={styles.empty}>
            <Text tone="secondary">
              {hasSteps ? copy.checklist.nothingScheduled : copy.checklist.noSteps}
            </Text>
            {!hasSteps && whenEmpty}
          </Row>
        )}
        <Foot
          {...{ view, day, slot }}
          tickable={tense === 'open' && items.some((item) => item.standing === 'scheduled')}
          finished={stillOpen(items).length === 0}
        />
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  foot: { paddingTop: space.xs, rowGap: 0 },
  empty: { paddingVertical: space.md },
});
