import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type DragEndParams } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '@/components/Button';
import { Card, common, Row, Stack } from '@/components/layout';
import { EmptyState } from '@/components/Notice';
import { Screen, useScrollProps } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { starterNames } from '@/copy/starters';
import { SLOTS, type Slot, type Step } from '@/domain/records';
import type { TabRoutes } from '@/navigation/routes';
import { useStepsOf, useRoutines } from '@/state/routines';
import { changeStarter } from '@/state/starters';
import { moveStep } from '@/state/steps';
import { motion, size, space } from '@/theme/measures';
import { RoutineLine } from './RoutineLine';

function StarterOffer({ slot }: { slot: Slot }): ReactElement {
  return (
    <Card style={styles.offer}>
      <EmptyState title={copy.checklist.noSteps} body={copy.routines.emptyHint}>
        {(['basic', 'hydrating'] as const).map((starter) => (
          <Button
            key={starter}
            label={copy.starter.startWith(starterNames[starter])}
            onPress={() => void changeStarter(slot, starter)}
          />
        ))}
      </EmptyState>
    </Card>
  );
}

function StepList({ slot, onSlot }: { slot: Slot; onSlot: (slot: Slot) => void }): ReactElement {
  const { navigate } = useNavigation();
  const starter = useRoutines((state) => state.starters[slot]);
  const saved = useStepsOf(slot);
  // The order as dropped, until it is saved.
  const [dropped, setDropped] = useState<Step[] | null>(null);
  const steps = dropped ?? saved;

  const onDragEnd = async ({ data, from, to }: DragEndParams<Step>): Promise<void> => {
    const moved = data[to];
    if (!moved || from === to) return;
    setDropped(data);
    await moveStep(slot, moved.id, to - from);
    setDropped(null);
  };

  return (
    <DraggableFlatList
      {...useScrollProps()}
      containerStyle={common.fill}
      data={steps}
      keyExtractor={(step) => step.id}
      animationConfig={motion.spring}
      // Without a threshold, the drag gesture takes every swipe and the list cannot scroll.
      activationDistance={space.sm}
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
      ListHeaderComponent={
        <Stack style={styles.header}>
          <Text variant="page" heading={1}>
            {copy.tabs.Routines}
          </Text>
          <Segmented options={SLOTS} value={slot} onChange={onSlot} />
          <Row spread wrap style={styles.starter}>
            <Text variant="small" tone="secondary" style={styles.origin}>
              {copy.starter.beganFrom(starterNames[starter])}
            </Text>
            <Button
              kind="quiet"
              label={copy.starter.change}
              onPress={() => navigate('ChangeStarter', { slot })}
            />
          </Row>
        </Stack>
      }
      ListEmptyComponent={<StarterOffer slot={slot} />}
      ListFooterComponent={
        <Row wrap gap="md">
          <Button
            kind="compact"
            icon="add"
            label={copy.routines.addStep}
            style={common.grow}
            onPress={() => navigate('StepEditor', { slot })}
          />
          <Button
            icon="flask-outline"
            label={copy.products.library}
            style={common.grow}
            onPress={() => navigate('ProductLibrary')}
          />
        </Row>
      }
    />
  );
}

export function RoutinesScreen(props: BottomTabScreenProps<TabRoutes, 'Routines'>): ReactElement {
  return (
    <Screen list>
      <GestureHandlerRootView>
        <StepList
          slot={props.route.params?.slot ?? 'AM'}
          onSlot={(slot) => props.navigation.setParams({ slot })}
        />
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.xs },
  starter: { marginTop: -space.sm, rowGap: 0 },
  origin: { flexGrow: 1, flexBasis: size.line.aside },
  offer: { marginBottom: space.md, paddingVertical: 0 },
});
