import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { copy } from '@/copy';
import { isComplete, type DayItem, type Tally } from '@/domain/history';
import { useChecklist } from '@/state/history';
import { tapStep, type Place } from '@/state/ticks';
import { Icon } from '../Icon';
import { Card, Row, Stack } from '../layout';
import { SlotHeading } from '../stepParts';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { listCard, StepLine } from './StepLine';

function Count(count: Tally): ReactElement | null {
  if (count.total === 0) return null;
  const complete = isComplete(count);
  return (
    <Row gap="xs" aria-live="polite">
      {complete && <Icon name="checkmark-circle" size="small" tone="done" />}
      <Text variant="smallStrong" tone={complete ? 'done' : 'secondary'}>
        {copy.checklist.tally(count.done, count.total)}
      </Text>
    </Row>
  );
}

interface ItemProps extends Place, DayItem {
  index: number;
  last: boolean;
  readOnly: boolean;
}

function Item(props: ItemProps): ReactElement {
  const { view, day, slot, stepId, type, name, products, done, standing } = props;
  const { index, last, readOnly } = props;
  const details = [
    ...products.map((product) => product.name),
    ...(standing === 'scheduled' ? [] : [copy.checklist[standing]]),
  ];
  return (
    <Tappable
      role="checkbox"
      aria-label={[name, slot, ...details].join(', ')}
      aria-checked={done}
      disabled={readOnly}
      onPress={() => void tapStep({ view, day, slot }, stepId)}
    >
      <StepLine {...{ index, last, type, name, details, done, readOnly }} />
    </Tappable>
  );
}

interface Props extends Place, Pick<ViewProps, 'onLayout'> {
  /** Shown beside "No steps yet". */
  whenEmpty?: ReactNode;
  children?: ReactNode;
}

/** One routine on one day. */
export function RoutineSection(props: Props): ReactElement | null {
  const { view, day, slot, whenEmpty, children, onLayout } = props;
  const checklist = useChecklist(day, slot, view);
  if (!checklist) return null;
  const { items, count, hasSteps, editable } = checklist;

  return (
    <Stack gap="sm" testID={`routine-${slot}`} onLayout={onLayout}>
      <SlotHeading slot={slot}>
        <Count {...count} />
      </SlotHeading>
      {items.length > 0 ? (
        <Card style={listCard}>
          {items.map((item, index) => (
            <Item
              key={item.stepId}
              {...{ ...item, view, day, index }}
              last={index === items.length - 1}
              readOnly={!editable}
            />
          ))}
        </Card>
      ) : (
        <Card>
          <Row spread wrap>
            <Text tone="secondary">
              {hasSteps ? copy.checklist.nothingScheduled : copy.checklist.noSteps}
            </Text>
            {!hasSteps && whenEmpty}
          </Row>
        </Card>
      )}
      {children}
    </Stack>
  );
}
