import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import DraggableFlatList, { type DragEndParams } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { common } from '@/components/layout';
import { Frame } from '@/components/Screen';
import { useCoveredBottom, useScrollProps } from '@/components/Scroll';
import type { Slot, Step } from '@/domain/records';
import type { TabRoutes } from '@/navigation/routes';
import { useStepsOf } from '@/state/records/routines';
import { moveStep } from '@/state/records/steps';
import { motion } from '@/theme/measures';
import { RoutineFoot, RoutineHead } from './RoutineEnds';
import { RoutineLine } from './RoutineLine';

/** The drag gesture must wait longer than the scroll view does, or it takes slow swipes from it. */
const DRAG_AFTER = 20;

function StepList({ slot, onSlot }: { slot: Slot; onSlot: (slot: Slot) => void }): ReactElement {
  const saved = useStepsOf(slot);
  // The order as dropped, until it is saved.
  const [dropped, setDropped] = useState<Step[]>();
  // A drop makes the rows anew: the old ones would keep their offsets for a frame in the new order.
  const [drops, setDrops] = useState(0);
  const steps = dropped?.[0]?.slot === slot ? dropped : saved;
  const empty = steps.length === 0;

  const onDragEnd = async ({ data, from, to }: DragEndParams<Step>): Promise<void> => {
    const moved = data[to];
    setDrops(drops + 1);
    if (!moved || from === to) return;
    setDropped(data);
    await moveStep(slot, moved.id, to - from);
    setDropped((latest) => (latest === data ? undefined : latest));
  };

  return (
    <DraggableFlatList
      {...useScrollProps()}
      containerStyle={common.fill}
      data={steps}
      initialNumToRender={steps.length}
      keyExtractor={(step) => `${drops} ${step.id}`}
      coveredBottom={useCoveredBottom()}
      animationConfig={motion.spring}
      activationDistance={DRAG_AFTER}
      onDragEnd={onDragEnd}
      renderItem={({ item, drag, isActive }) => (
        <RoutineLine
          step={item}
          first={item === steps[0]}
          last={item === steps.at(-1)}
          lifted={isActive}
          onDrag={drag}
        />
      )}
      ListHeaderComponent={<RoutineHead slot={slot} empty={empty} onSlot={onSlot} />}
      ListFooterComponent={<RoutineFoot slot={slot} empty={empty} />}
    />
  );
}

export function RoutinesScreen(props: BottomTabScreenProps<TabRoutes, 'Routines'>): ReactElement {
  return (
    <Frame>
      <GestureHandlerRootView>
        <StepList
          slot={props.route.params?.slot ?? 'AM'}
          onSlot={(slot) => props.navigation.setParams({ slot })}
        />
      </GestureHandlerRootView>
    </Frame>
  );
}
