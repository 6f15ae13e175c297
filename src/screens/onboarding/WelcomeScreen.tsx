import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { listCard, StepLine } from '@/components/checklist/StepLine';
import { useStartRestore } from '@/components/DataActions';
import { Icon } from '@/components/Icon';
import { Card, Row, Stack } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { SlotHeading } from '@/components/stepParts';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { STARTERS } from '@/domain/starters';
import { STEP_NAMES } from '@/domain/steps';
import type { ScreenProps } from '@/navigation/routes';
import { size, space } from '@/theme/measures';
import { useCramped } from '@/theme/type';

function Preview(): ReactElement {
  const kinds = STARTERS.basic.AM;
  const last = kinds.length - 1;
  return (
    <View accessible role="img" aria-label={copy.onboarding.preview} style={styles.preview}>
      <Stack aria-hidden gap="sm">
        <SlotHeading slot="AM">
          <Text variant="smallStrong" tone="secondary">
            {copy.checklist.tally(last, kinds.length)}
          </Text>
        </SlotHeading>
        <Card style={listCard}>
          {kinds.map((kind, index) => (
            <StepLine
              key={kind}
              index={index}
              type={kind}
              name={STEP_NAMES[kind]}
              last={index === last}
              done={index < last}
            />
          ))}
        </Card>
      </Stack>
    </View>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const begin = (): void => navigation.navigate('StarterAM');
  const cramped = useCramped();
  const restore = <Button kind="quiet" label={copy.restore.title} onPress={useStartRestore()} />;
  const promise = (
    <Row style={styles.promise}>
      <Icon name="lock-closed-outline" size="fine" tone="secondary" />
      <Text variant="small" tone="secondary">
        {copy.onboarding.privacy}
      </Text>
    </Row>
  );
  return (
    <Screen
      gutter={space.wide}
      footer={
        <Stack gap="md">
          {!cramped && promise}
          <Button kind="ink" label={copy.onboarding.begin} onPress={begin} />
          {!cramped && restore}
        </Stack>
      }
    >
      <Stack style={styles.words}>
        <Text variant="label" tone="onWash">
          {copy.appName}
        </Text>
        <Text variant="welcome" heading={1} style={styles.headline}>
          {copy.onboarding.headline}
        </Text>
        <Text tone="secondary">{copy.onboarding.intro}</Text>
      </Stack>
      <Preview />
      {cramped && promise}
      {cramped && restore}
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { paddingTop: space.sm },
  headline: { maxWidth: size.line.headline },
  preview: { flexGrow: 1, justifyContent: 'center' },
  promise: { justifyContent: 'center' },
});
