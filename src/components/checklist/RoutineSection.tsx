import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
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
import { webOnly } from '../webOnly';
import { ChecklistItem } from './ChecklistItem';
import { OtherSteps } from './OtherSteps';
import { listCard } from './StepLine';

/** With nothing to count it keeps its line, which the tick of an extra will fill. */
function Count({ done, total, beforeStart }: Tally & { beforeStart: boolean }): ReactElement {
  const complete = isComplete({ done, total });
  const words = beforeStart ? copy.checklist.beforeStart : copy.checklist.tally(done, total);
  const text = total > 0 ? words : undefined;
  return (
    <Row gap="xs" {...useAnnouncement(text)}>
      {complete && <Icon name="checkmark-circle" size="small" tone="done" />}
      <Text variant="smallStrong" tone={complete ? 'done' : 'secondary'}>
        {text ?? '\u00a0'}
      </Text>
    </Row>
  );
}

interface FootProps extends Place {
  tickable: boolean;
  finished: boolean;
}

/** Once the routine is done, "Tick all" leaves its room behind, so that the card keeps its height. */
function Foot({ view, day, slot, tickable, finished }: FootProps): ReactElement | null {
  const guided = useHasGuide(slot) && view === 'todayTab';
  if (!guided && !tickable) return null;
  return (
    <>
      <Divider />
      <Row wrap style={styles.foot}>
        {guided && <GuideLink slot={slot} />}
        {tickable && (
          <View aria-hidden={finished} style={[common.atEnd, finished && styles.gone]}>
            <Button
              kind="quiet"
              icon="checkmark-done"
              label={copy.checklist.tickAll}
              aria-label={`${copy.checklist.tickAll}, ${slot}`}
              disabled={finished}
              onPress={() => void tickAll({ view, day, slot })}
            />
          </View>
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
  const { items, others, count, hasSteps, beforeStart, tense } = checklist;
  const mark = tense === 'open' ? 'circle' : tense === 'past' && !beforeStart ? 'outcome' : 'none';

  return (
    <Stack gap="sm" testID={`routine-${slot}`} onLayout={onLayout}>
      <SlotHeading slot={slot}>
        <Count key={day} {...count} beforeStart={beforeStart} />
      </SlotHeading>
      <Card style={listCard}>
        {items.map((item, index) => (
          <ChecklistItem
            key={item.stepId}
            {...item}
            view={view}
            day={day}
            mark={mark}
            index={item.scheduled ? index : undefined}
            last={!items[index + 1]?.scheduled}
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
        <OtherSteps
          key={`${day} ${tense}`}
          {...{ view, day, slot, others }}
          nothingScheduled={items.length === 0}
        />
        <Foot
          {...{ view, day, slot }}
          tickable={tense === 'open' && items.length > 0}
          finished={stillOpen(items).length === 0}
        />
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  foot: { paddingTop: space.xs, rowGap: 0 },
  gone: { opacity: 0, ...webOnly({ visibility: 'hidden' }) },
  empty: { paddingVertical: space.md },
});
