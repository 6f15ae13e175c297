// What stands above and below a routine's rows.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { GuideLink } from '@/components/GuideLink';
import { Card, common, Divider, Row, Stack } from '@/components/layout';
import { EmptyState } from '@/components/Notice';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { starterNames } from '@/copy/starters';
import { SLOTS, type Slot } from '@/domain/records';
import { useHasGuide, useRoutines } from '@/state/records/routines';
import { changeStarter } from '@/state/records/starters';
import { themed } from '@/theme/colors';
import { radius, space, stroke } from '@/theme/measures';

interface Props {
  slot: Slot;
  empty: boolean;
}

export function RoutineHead(props: Props & { onSlot: (slot: Slot) => void }): ReactElement {
  const { slot, empty, onSlot } = props;
  const styles = useStyles();
  const { navigate } = useNavigation();
  return (
    <Stack gap="md">
      <Text variant="page" heading={1}>
        {copy.tabs.Routines}
      </Text>
      <Segmented options={SLOTS} value={slot} onChange={onSlot} />
      <Row wrap>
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
      {empty ? <StarterOffer slot={slot} /> : <View style={[styles.end, styles.top]} />}
    </Stack>
  );
}

function StarterOffer({ slot }: { slot: Slot }): ReactElement {
  return (
    <Card style={useStyles().offer}>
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

export function RoutineFoot({ slot, empty }: Props): ReactElement {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const starter = useRoutines((state) => state.starters[slot]);
  const hasGuide = useHasGuide(slot);
  return (
    <Stack gap="sm">
      {!empty && (
        <View style={[styles.end, styles.bottom]}>
          {hasGuide && <Divider />}
          <Row>{hasGuide && <GuideLink slot={slot} />}</Row>
        </View>
      )}
      <Row spread wrap style={styles.starter}>
        <Text variant="small" tone="secondary">
          {copy.starter.beganFrom(starterNames[starter])}
        </Text>
        <Button
          kind="quiet"
          label={copy.starter.change}
          onPress={() => navigate('ChangeStarter', { slot })}
        />
      </Row>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  end: {
    minHeight: radius.tile,
    paddingHorizontal: space.inner,
    borderWidth: stroke.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  top: {
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottom: {
    paddingVertical: space.xs,
    borderTopWidth: 0,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  starter: { rowGap: 0 },
  offer: { marginBottom: space.sm, paddingVertical: 0 },
}));
