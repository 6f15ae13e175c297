import { memo, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { copy } from '@/copy';
import type { Day, Slot } from '@/domain/records';
import { isComplete, tally, type Tally } from '@/domain/schedule';
import { useChecklist } from '@/state/checklist';
import { selectItems, selectRoutineIsEmpty } from '@/state/days';
import { tapStep } from '@/state/ticks';
import { Icon } from '../Icon';
import { Card, Row, Stack } from '../layout';
import { SlotHeading } from '../stepParts';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { listCard, StepLine } from './StepLine';

interface Place {
  day: Day;
  slot: Slot;
}

interface ListProps extends Place {
  /** `plan` is Today's list. `record` is Day detail's, with every tick under its saved name. */
  view: 'plan' | 'record';
  readOnly: boolean;
  followsClock?: boolean;
}

const CountLine = memo(function CountLine(count: Tally): ReactElement | null {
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
});

/** New text lays the page out again, so the count follows the frame that shows the tick. */
function Count({ day, slot }: Place): ReactElement {
  const count = useChecklist(useShallow((state) => tally(selectItems(state, day, slot))));
  return <CountLine {...useDeferredValue(count)} />;
}

function Item(
  props: ListProps & { id: string; index: number; last: boolean },
): ReactElement | null {
  const { day, slot, id, view, readOnly, followsClock, index, last } = props;
  const item = useChecklist(
    useShallow((state) => selectItems(state, day, slot).find(({ stepId }) => stepId === id)),
  );
  const isToday = useChecklist((state) => state.today === day);
  if (!item) return null;

  const name = view === 'plan' && isToday ? item.name : item.tickedAs;
  const details = item.products.map((product) => product.name);
  if (item.standing !== 'scheduled') details.push(copy.checklist[item.standing]);
  return (
    <Tappable
      role="checkbox"
      aria-label={[name, slot, ...details].join(', ')}
      aria-checked={item.done}
      disabled={readOnly}
      onPress={() => void tapStep(day, slot, id, followsClock)}
    >
      <StepLine {...{ index, last, name, details, readOnly }} kind={item.kind} done={item.done} />
    </Tappable>
  );
}

interface Props extends ListProps, Pick<ViewProps, 'onLayout'> {
  /** Shown beside "No steps yet". */
  whenEmpty?: ReactNode;
  children?: ReactNode;
}

/** One routine on one day. Rows and the count subscribe by themselves, so a tick redraws only them. */
export function RoutineSection({ whenEmpty, children, onLayout, ...list }: Props): ReactElement {
  const { day, slot, view } = list;
  const ids = useChecklist(
    useShallow((state) =>
      selectItems(state, day, slot)
        .filter((item) => view === 'record' || item.standing !== 'dropped')
        .map((item) => item.stepId),
    ),
  );
  const empty = useChecklist((state) => selectRoutineIsEmpty(state, day, slot));

  return (
    <Stack gap="sm" testID={`routine-${slot}`} onLayout={onLayout}>
      <SlotHeading slot={slot}>
        <Count day={day} slot={slot} />
      </SlotHeading>
      {ids.length > 0 ? (
        <Card style={listCard}>
          {ids.map((id, index) => (
            <Item key={id} {...list} id={id} index={index} last={index === ids.length - 1} />
          ))}
        </Card>
      ) : (
        <Card>
          <Row spread wrap>
            <Text tone="secondary">
              {empty ? copy.checklist.noSteps : copy.checklist.nothingScheduled}
            </Text>
            {empty && whenEmpty}
          </Row>
        </Card>
      )}
      {children}
    </Stack>
  );
}
